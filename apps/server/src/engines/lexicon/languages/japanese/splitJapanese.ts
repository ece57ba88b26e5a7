import type { Dictionary } from '../../dictionary/Dictionary';
import { type Entry, isCommon } from '../../dictionary/entry';
import { loadReadingRules } from '../readingRules';
import { joined, mapInText, type Piece } from '../word';
import { countedReading, inKanji, numberReading } from './counters';
import { hasKanji, toHiragana } from './kana';
import { loadMorphemeSplitter } from './morphemes';
import { plainVerbOf } from './potential';

const MAX_COMPOUND_PIECES = 3;
const MAX_SPOKEN_DIGITS = 11;
const NOMINAL = ['noun', 'name', 'number', 'prefix', 'suffix', 'adjective', 'pronoun'];

/** The reading of a word's dictionary form, from that of its inflected one. */
export function baseReading({ text, base, reading }: Piece): string {
  let shared = 0;
  while (shared < text.length && text[shared] === base[shared]) shared += 1;
  if (base.endsWith('来る')) return `${reading.replace(/[きくこ][^きくこ]*$/, '')}くる`;
  return reading.slice(0, reading.length - (text.length - shared)) + toHiragana(base.slice(shared));
}

/** IPADIC's reading, unless it has none, or picks a rare one for a compound with a common one. */
function commonReading({ text, reading, pos }: Piece, dictionary: Dictionary): string {
  if (reading && (pos !== 'noun' || text.length < 2)) return reading;
  const entries = dictionary.find('ja', text);
  const common = entries.filter((entry) => isCommon(entry) && entry.headword === text);
  if (!reading) return entries[0]?.reading ?? '';
  const isKnown = entries.some((entry) => isCommon(entry) && entry.reading === reading);
  return isKnown || !common[0] ? reading : common[0].reading;
}

function isCounter(piece: Piece | undefined): piece is Piece {
  return /助数詞/.test(piece?.detail ?? '') || /^(?:月|つ)$/.test(piece?.text ?? '');
}

function numeralReading({ text, reading }: Piece): string {
  return /^\d+$/.test(text) && text.length <= MAX_SPOKEN_DIGITS ? numberReading(+text) : reading;
}

/** A number with its counter is one word, and IPADIC misreads it: 二人, 六本. */
function joinNumber(pieces: Piece[], at: number, dictionary: Dictionary): Piece[] {
  let end = at;
  while (pieces[end]?.pos === 'number') end += 1;
  const counter = pieces[end];
  const numerals = pieces.slice(at, end).map(numeralReading);
  const number = numerals.reduce((head, next) =>
    /^(?:ひゃく|せん|ちょう)$/.test(next) ? countedReading(head, next) : head + next,
  );
  const run = pieces.slice(at, isCounter(counter) ? end + 1 : end);
  const text = joined(run);
  const unit = isCounter(counter) ? (counter.text === '月' ? 'がつ' : counter.reading) : '';
  const head = number.replace('さんせん', 'さんぜん');
  // A foreign unit changes no sound: いちヘクタール.
  const byRule = /[ァ-ヴ]/.test(text) ? head + unit : countedReading(head, unit);
  const listed = dictionary.find('ja', inKanji(text));
  // Only these counters take the native numbers: ふたり, みっか, ひとつ, はたち.
  const isNative = /^(?:[一二]人|.*[つ日]間?|二十[歳才])$/.test(inKanji(text));
  const isFirstOfMonth = inKanji(text) === '一日' && pieces[at - 1]?.text.endsWith('月');
  const irregular = isFirstOfMonth ? 'ついたち' : isNative && inKanji(text) !== '一日';
  const reading = irregular === true ? (listed[0]?.reading ?? byRule) : irregular || byRule;
  return [{ ...run[0]!, text, base: text, lemma: text, reading }, ...run.slice(1)];
}

/** A compound that the dictionary reads otherwise than its parts: 一日中, 日本人. */
function joinCompound(pieces: Piece[], at: number, dictionary: Dictionary): Piece[] {
  for (let length = MAX_COMPOUND_PIECES; length > 1; length -= 1) {
    const run = pieces.slice(at, at + length);
    const isNominal = run.every((piece) => NOMINAL.includes(piece.pos) && hasKanji(piece.text));
    if (run.length < length || !isNominal) continue;
    const text = joined(run);
    const entries = dictionary.find('ja', text).filter(isInUse);
    const [entry] = entries;
    if (!entry || entries.some(({ reading }) => reading === joined(run, 'reading'))) continue;
    const word = { text, base: text, lemma: text, reading: entry.reading, detail: '名詞,一般' };
    return [{ ...word, pos: 'noun' }, ...run.slice(1)];
  }
  return pieces.slice(at, at + 1);
}

function isInUse({ commonness, senses }: Entry): boolean {
  return commonness > 0 && !senses[0]?.usage.some((usage) => ['dated', 'rare'].includes(usage));
}

/** `join` gives the joined word, followed by the pieces that it swallowed. */
function joinAll(pieces: Piece[], join: (at: number) => Piece[]): Piece[] {
  const words: Piece[] = [];
  for (let at = 0; at < pieces.length;) {
    const run = join(at);
    words.push(run[0]!);
    at += run.length;
  }
  return words;
}

/** One spelling for each dictionary word, so that わかる and 分かる share a lemma. */
function withLemma(piece: Piece, dictionary: Dictionary): Piece {
  if (!['noun', 'verb', 'adjective', 'adverb', 'interjection'].includes(piece.pos)) return piece;
  const plain = plainVerbOf(piece, dictionary);
  if (plain) return { ...piece, lemma: plain };
  const reading = baseReading(piece);
  const entries = dictionary.find('ja', piece.base).filter((entry) => entry.reading === reading);
  const found = entries.length > 0 ? entries : dictionary.find('ja', piece.base);
  const common = found.filter(isCommon);
  const [entry, rival] = common.length > 0 ? common : found;
  const isSameWord =
    entry && !rival && entry.reading.replace(/ー$/, '') === reading.replace(/ー$/, '');
  return isSameWord ? { ...piece, lemma: entry.headword } : piece;
}

export function loadJapaneseSplitter(dictionary: Dictionary): (text: string) => Piece[] {
  const splitMorphemes = loadMorphemeSplitter();
  const readingByRule = loadReadingRules(new URL('./readings.tsv', import.meta.url));
  const reread = (piece: Piece, text: string, start: number): Piece => {
    if (!hasKanji(piece.text)) return piece;
    const reading = readingByRule(text, start, piece.text) ?? commonReading(piece, dictionary);
    return { ...piece, reading };
  };
  return (text) =>
    text.split(' ').flatMap((stretch) => {
      const morphemes = mapInText(splitMorphemes(stretch), reread);
      const counted = joinAll(morphemes, (at) =>
        morphemes[at]!.pos === 'number' ? joinNumber(morphemes, at, dictionary) : [morphemes[at]!],
      );
      return joinAll(counted, (at) => joinCompound(counted, at, dictionary)).map((piece) =>
        withLemma(piece, dictionary),
      );
    });
}
