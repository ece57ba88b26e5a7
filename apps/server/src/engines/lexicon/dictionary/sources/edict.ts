import type { PartOfSpeech } from '@lts/protocol';

import { hasKanji, toHiragana } from '../../languages/japanese/kana';
import type { Sense, SourceEntry, Usage } from '../entry';

const LINE = /^(\S+) (?:\[(\S+)\] )?\/(.+)\/$/;
const LEADING_TAGS = /^\(([\w,:-]+)\) /;
const IRREGULAR_SPELLING = /^(?:[io][kK]|io|rK|s[kK]|ateji|gikun)$/;
const CONJUGATION_CLASS = /^(?:v[15k].*|vs(?:-[is])?|adj-(?:ix?|na))$/;

const PARTS_OF_SPEECH: [RegExp, PartOfSpeech | null][] = [
  [/^(?:n|n-t|n-pr|adj-no|adj-f)$/, 'noun'],
  [/^(?:vi|vt|unc)$/, null],
  [/^v(?:[1245knrsz](?:[a-z]?(?:-\w+)?|aru)|-unspec)$/, 'verb'],
  [/^adj-pn$/, 'determiner'],
  [/^adj-/, 'adjective'],
  [/^(?:adv|adv-to|n-adv)$/, 'adverb'],
  [/^pn$/, 'pronoun'],
  [/^num$/, 'number'],
  [/^int$/, 'interjection'],
  [/^conj$/, 'conjunction'],
  [/^prt$/, 'particle'],
  [/^(?:aux|aux-v|aux-adj|cop|cop-da)$/, 'auxiliary'],
  [/^(?:pref|n-pref)$/, 'prefix'],
  [/^(?:suf|n-suf|ctr)$/, 'suffix'],
  [/^exp$/, 'other'],
];

const USAGES: [RegExp, Usage][] = [
  [/^pol$/, 'polite'],
  [/^hon$/, 'honorific'],
  [/^hum$/, 'humble'],
  [/^form$/, 'formal'],
  [/^(?:col|fam|male|fem)$/, 'casual'],
  [/^(?:sl|net-sl|m-sl)$/, 'slang'],
  [/^(?:vulg|X)$/, 'vulgar'],
  [/^(?:derog|sens)$/, 'derogatory'],
  [/^joc$/, 'humorous'],
  [/^chn$/, 'childish'],
  [/^(?:litf|poet)$/, 'literary'],
  [/^(?:arch|obs|dated|hist)$/, 'dated'],
  [/^(?:obsc|rare)$/, 'rare'],
  [/^(?:\w\wb|hob|nab|rkb):$/, 'dialect'],
  [/^(?:id|yoji)$/, 'idiom'],
  [/^proverb$/, 'proverb'],
  [/^on-mim$/, 'mimetic'],
  [/^abbr$/, 'abbreviation'],
  [/^uk$/, 'kana'],
  [
    /^(?:comp|Buddh|math|med|ling|sports|music|sumo|baseb|astron|physics|chem|mahj|law|biol|anat|geol|MA|hanaf|finc|bot|mil|shogi|Shinto|archit|engr|econ|zool|bus|gramm|go|golf|cards|geom|biochem|Christn|elec|logic|phil|psych|stat|print|photo|pharm|physiol|vidg)$/,
    'technical',
  ],
];

function lookUpTag<Value>(table: [RegExp, Value][], tag: string): Value | undefined {
  return table.find(([pattern]) => pattern.test(tag))?.[1];
}

function isTag(tag: string): boolean {
  return (
    /^(?:\d+|food)$/.test(tag) ||
    IRREGULAR_SPELLING.test(tag) ||
    lookUpTag(PARTS_OF_SPEECH, tag) !== undefined ||
    lookUpTag(USAGES, tag) !== undefined
  );
}

function peelLabels(field: string): { tags: string[]; gloss: string } {
  const match = LEADING_TAGS.exec(field);
  const tags = match?.[1]?.split(',');
  if (!match || !tags?.every(isTag)) return { tags: [], gloss: field };
  const rest = peelLabels(field.slice(match[0].length));
  return { tags: [...tags, ...rest.tags], gloss: rest.gloss };
}

interface Spelling extends Omit<SourceEntry, 'spellings' | 'commonness'> {
  isCommon: boolean;
  isIrregular: boolean;
  /** The reading as it is written, which for 珈琲 is in katakana. */
  kana: string;
}

function parseLine(line: string): Spelling | null {
  const [, headword, kana, body] = LINE.exec(line) ?? [];
  if (!headword || !body) return null;
  const fields = body.split('/');
  const senses: Sense[] = [];
  const allTags: string[] = [];
  let literal: string | undefined;
  for (const { tags, gloss } of fields.filter((field) => field !== '(P)').map(peelLabels)) {
    allTags.push(...tags);
    const pos = tags.flatMap((tag) => lookUpTag(PARTS_OF_SPEECH, tag) ?? []);
    if (pos.length > 0 || senses.length === 0 || tags.some((tag) => /^\d+$/.test(tag))) {
      senses.push({
        glosses: [],
        pos: pos.length > 0 ? [...new Set(pos)] : (senses.at(-1)?.pos ?? []),
        usage: [...new Set(tags.flatMap((tag) => lookUpTag(USAGES, tag) ?? []))],
      });
    }
    literal ??= /\(lit: ([^)]+)\)/.exec(gloss)?.[1];
    const withoutOrigin = gloss.replace(/ ?\((?:[a-z]{3}|wasei):[^)]*\)/g, '').trim();
    if (withoutOrigin) senses.at(-1)?.glosses.push(withoutOrigin);
  }
  return {
    headword: headword.normalize('NFKC'),
    reading: toHiragana(kana ?? headword),
    kana: kana ?? headword,
    senses: senses.filter((sense) => sense.glosses.length > 0),
    literal,
    wordClass: allTags.find((tag) => CONJUGATION_CLASS.test(tag)),
    isCommon: fields.includes('(P)'),
    isIrregular: allTags.some((tag) => IRREGULAR_SPELLING.test(tag)),
  };
}

/** EDICT has a line for each spelling of a word; lines of one sound and meaning are one word. */
function groupSpellings(text: string): Spelling[][] {
  const words = new Map<string, Spelling[]>();
  for (const spelling of text.split('\n').slice(1).map(parseLine)) {
    if (!spelling?.senses[0]) continue;
    const key = `${spelling.reading.replace(/ー$/, '')} ${spelling.senses[0].glosses.join()}`;
    words.set(key, [...(words.get(key) ?? []), spelling]);
  }
  return [...words.values()];
}

/** `frequencyOf` tells, from 0 to 1, how often a spelling is met in running text. */
export function parseEdict(text: string, frequencyOf: (word: string) => number): SourceEntry[] {
  return groupSpellings(text).map((spellings) => {
    const merit = ({ headword, kana, isCommon, isIrregular }: Spelling): number =>
      2 * Number(isCommon) -
      4 * Number(isIrregular) +
      frequencyOf(headword) +
      frequencyOf(kana) / 2 +
      headword.length / 99;
    const { isCommon, isIrregular, kana, ...main } = spellings.reduce((a, b) =>
      merit(b) > merit(a) ? b : a,
    );
    const isKana = hasKanji(main.headword) && main.senses[0]?.usage.includes('kana');
    const headword = isKana ? kana : main.headword;
    // A rare word must not take the credit for a common one that is written the same.
    const frequency = frequencyOf(headword) * (isCommon ? 0.5 : 0.3);
    return {
      ...main,
      headword,
      commonness: isIrregular && !isCommon ? 0 : (isCommon ? 0.5 : 0.1) + frequency,
      spellings: spellings.flatMap((spelling) => [spelling.headword, spelling.kana]),
    };
  });
}
