import type { Dictionary } from '../../dictionary/Dictionary';
import { type Entry, isFromPhrasebook, isIdiom } from '../../dictionary/entry';
import type { Vocabulary } from '../../dictionary/Vocabulary';
import { loadGrammar } from '../grammar';
import type { Language } from '../language';
import { joined, preferring, type Word } from '../word';
import { isName, nameEntry } from './names';
import { segment } from './segment';
import { classify, splitChinese } from './splitChinese';

const SHORTEST_COMPOUND = 3;
const ASPECT_MARKER = /^[了过着个]$/;

function entriesOf(run: Word[], next: Word | undefined, vocabulary: Vocabulary): Entry[] {
  // 还可以 is "not bad", but 还可以去 is "can also go".
  if (
    run.length > 1 &&
    run.at(-1)!.pos === 'auxiliary' &&
    run[0]!.text !== '不' &&
    next?.pos === 'verb'
  )
    return [];
  const entries = vocabulary.find('zh', joined(run)).filter(({ senses }) => senses.length > 0);
  if (entries.length === 0 && isName(run, vocabulary)) return [nameEntry(run)];
  if (run.length === 1) return preferring(entries, ({ reading }) => reading === run[0]!.reading);
  // A verb that is split by its aspect marker, as in 见过面.
  if (run.length === 3 && run[0]!.pos === 'verb' && ASPECT_MARKER.test(run[1]!.text)) {
    const whole = vocabulary.find('zh', run[0]!.text + run[2]!.text);
    const isVerb = (entry: Entry): boolean => entry.senses[0]?.pos.includes('verb') ?? false;
    if (entries.length === 0 && run[2]!.pos === 'noun') return whole.filter(isVerb);
  }
  // The segmenter has weighed every listed word already, and passed over the others.
  const isLong = joined(run).length >= SHORTEST_COMPOUND;
  return entries.filter((entry) => isFromPhrasebook(entry) || isIdiom(entry) || isLong);
}

function innerWords(word: Word, dictionary: Dictionary, vocabulary: Vocabulary): Word[] {
  const syllables = word.reading.split(' ');
  const isCompound = syllables.length >= SHORTEST_COMPOUND || /^[不没]./.test(word.text);
  if (!isCompound || word.pos === 'name') return [];
  if (word.text.length !== word.end - word.start || word.text.endsWith('儿')) return [];
  let end = word.start;
  const texts = segment(word.text, dictionary, word.text);
  // A lone character has so many senses that only a well-known one can be explained.
  const isPlain = (text: string): boolean =>
    text.length > 1 || vocabulary.find('zh', text).some(isFromPhrasebook) || /[不没]/.test(text);
  const hasImage = dictionary.find('zh', word.text).some((entry) => entry.literal);
  if (!hasImage && !isPlain(texts[0]!) && syllables.length > 2) return [];
  return texts.map((text) => {
    const reading = syllables.splice(0, [...text].length).join(' ');
    const piece = { ...word, text, base: text, lemma: text, reading };
    const start = end;
    end += text.length;
    return { ...piece, start, end, pos: classify(piece, dictionary.find('zh', text)) };
  });
}

export function loadChinese(dictionary: Dictionary, vocabulary: Vocabulary): Language {
  return {
    lang: 'zh',
    split: (text) => splitChinese(text, dictionary),
    entriesOf: (run, next) => entriesOf(run, next, vocabulary),
    grammar: loadGrammar(new URL('./grammar.tsv', import.meta.url)),
    grammarBinds: 'next',
    inflectionOf: () => undefined,
    opensQuestion: () => false,
    innerWords: (word) => innerWords(word, dictionary, vocabulary),
  };
}
