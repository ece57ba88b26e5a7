import type { PartOfSpeech } from '@lts/protocol';
import { convert } from 'pinyin-pro';

import type { Sense, SourceEntry, Usage } from '../entry';
import { glossKey } from '../glossKey';

type Row = [traditional: string, simplified: string, pinyin: string, meanings: string | string[]];

/** A word's count and tag in jieba's corpus. */
interface CorpusWord {
  count: number;
  tag: string;
}

/** An English word's usual part of speech. */
type ClassOf = (word: string) => PartOfSpeech | undefined;

const COMMONEST_COUNT = 100_000;
const CITED_WORD = /(?:[^\s|(:,]+\|)?([^\s|[(:,]+)\[[^\]]*\]/g;
const POINTER = /^(?:\(.*\) )?(?:erhua variant of|erhua form of|see|same as) (\p{sc=Han}+)$/u;
const NO_MEANING =
  /^(?:\([^)]*\) )?(?:(?:\w+ )?variant of|erhua form of|see |used in |CL:|(?:Taiwan|also|\w+) pr\.|also written|abbr\. (?:for|to) \p{sc=Han}+$|Kangxi radical)/u;
const NAME_TAG = /^n[rstz]/;

const USAGES: Record<string, Usage> = {
  polite: 'polite',
  courteous: 'polite',
  honorific: 'honorific',
  humble: 'humble',
  formal: 'formal',
  'coll.': 'casual',
  slang: 'slang',
  'Internet slang': 'slang',
  neologism: 'slang',
  vulgar: 'vulgar',
  'derog.': 'derogatory',
  jocular: 'humorous',
  literary: 'literary',
  classical: 'literary',
  old: 'dated',
  archaic: 'dated',
  dialect: 'dialect',
  Tw: 'dialect',
  Cantonese: 'dialect',
  idiom: 'idiom',
  proverb: 'proverb',
  'fig.': 'figurative',
  'onom.': 'mimetic',
  'bound form': 'bound',
  'math.': 'technical',
  computing: 'technical',
  medicine: 'technical',
  chemistry: 'technical',
  physics: 'technical',
  Buddhism: 'technical',
  law: 'technical',
};
const LABEL = new RegExp(
  `\\((${Object.keys(USAGES).join('|').replaceAll('.', '\\.')})\\)|\\(loanword\\)|\\(CL:[^)]*\\)`,
  'g',
);

const PARTS_OF_SPEECH: Record<string, PartOfSpeech> = {
  a: 'adjective',
  b: 'adjective',
  z: 'adjective',
  c: 'conjunction',
  d: 'adverb',
  e: 'interjection',
  o: 'interjection',
  p: 'preposition',
  r: 'pronoun',
  u: 'particle',
  y: 'particle',
  i: 'other',
  l: 'other',
};

function readCorpus(text: string): Map<string, CorpusWord> {
  const rows = text.split('\n').map((line) => line.trim().split(' '));
  return new Map(rows.map(([word = '', count, tag = '']) => [word, { count: Number(count), tag }]));
}

/** CC-CEDICT names no parts of speech, so they come from the gloss and the corpus's tag. */
function partOfSpeech(gloss: string, pinyin: string, tag: string, classOf: ClassOf): PartOfSpeech {
  if (/^[A-Z]/.test(pinyin)) return 'name';
  if (/^\(?classifier /.test(gloss)) return 'suffix';
  if (/\bparticle\b|\bmarker\b/.test(gloss)) return 'particle';
  if (/^(?:\([^)]*\) )?to /.test(gloss)) return 'verb';
  const words = glossKey(gloss).split(' ');
  const english = classOf(words.join(' ')) ?? (words.length === 2 ? classOf(words[1]!) : undefined);
  const isDescriptive = english === 'adjective' || english === 'adverb';
  const described = isDescriptive && !/^n(?![rst])/.test(tag) ? english : undefined;
  return PARTS_OF_SPEECH[tag.charAt(0)] ?? described ?? 'noun';
}

function toEntry(
  [, headword, pinyin, meanings]: Row,
  word: CorpusWord | undefined,
  classOf: ClassOf,
): SourceEntry {
  const senses: Sense[] = [];
  const labelsOf = (text: string): Usage[] =>
    [...text.matchAll(LABEL)].flatMap(([, label = '']) => USAGES[label] ?? []);
  const items = [meanings].flat().map((item) => item.replace(CITED_WORD, '$1'));
  const shared = labelsOf(items.join()).filter((usage) => ['idiom', 'proverb'].includes(usage));
  let literal: string | undefined;
  for (const item of items.filter((text) => !NO_MEANING.test(text))) {
    const parts = item.replace(LABEL, '').split(/; (?![^(]*\))/);
    const glosses = parts.map((part) => part.replace(/^\s*fig\. /, '').trim()).filter(Boolean);
    if (/^\(?lit\.\)? (?!and)/.test(glosses[0] ?? '') && glosses.length + items.length > 2) {
      literal ??= glosses.shift()?.replace(/^\S+ /, '');
    }
    if (!glosses[0]) continue;
    const usage = [...new Set([...shared, ...labelsOf(item)])];
    senses.push({
      glosses,
      pos: [partOfSpeech(glosses[0], pinyin, word?.tag ?? '', classOf)],
      usage,
    });
  }
  return {
    headword,
    reading: convert(pinyin.toLowerCase().replaceAll('u:', 'ü').replaceAll('5', '0')).replaceAll(
      '0',
      '',
    ),
    commonness: Math.min(1, Math.log(word?.count ?? 3) / Math.log(COMMONEST_COUNT)),
    senses,
    literal,
    wordClass: word?.tag,
    spellings: [headword],
  };
}

/**
 * Gives CC-CEDICT's entries, weighed by jieba's word counts, and an entry with no senses for each
 * name that only jieba knows.
 */
export function parseCedict(
  cedictModule: string,
  jiebaWords: string,
  classOf: ClassOf,
): SourceEntry[] {
  const json = cedictModule.slice(cedictModule.indexOf('{'), cedictModule.lastIndexOf('}') + 1);
  const { all: rows } = JSON.parse(json) as { all: Row[] };
  const corpus = readCorpus(jiebaWords);
  const entries = rows.map((row) => toEntry(row, corpus.get(row[1]), classOf));
  const defined = new Map(
    entries.filter(({ senses }) => senses.length > 0).map((entry) => [entry.headword, entry]),
  );
  rows.forEach(([, , , meanings], at) => {
    const [, target = ''] =
      POINTER.exec([meanings].flat().join('; ').replace(CITED_WORD, '$1')) ?? [];
    if (entries[at]!.senses.length === 0) entries[at]!.senses = defined.get(target)?.senses ?? [];
  });
  const names = [...corpus]
    .filter(([word, { tag }]) => NAME_TAG.test(tag) && word.length > 1 && !defined.has(word))
    .map(([word, found]) => toEntry([word, word, '', []], found, classOf));
  return [...entries.filter(({ senses }) => senses.length > 0), ...names];
}
