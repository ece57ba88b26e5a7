import type { Lang } from '@lts/protocol';

import type { Entry, Sense } from './dictionary/entry';
import type { Word } from './languages/word';
import { readTable } from './tsv';

const MAX_NUMBER_WORDS = 12;
const MAX_UNIT_WORDS = 2;
const FIRST_CALENDAR_YEAR = 200;
const NUMERAL = /\d+(?:[.,:]\d+)*%?|[a-z]+|./gu;

const ENGLISH_UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const ENGLISH_TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const DIGITS = new Map<string, number>([
  ...ENGLISH_UNITS.split(' ').map((word, value) => [word, value] as const),
  ...ENGLISH_TENS.split(' ').map((word, at) => [word, 20 + 10 * at] as const),
  ...[...'零一二三四五六七八九'].map((numeral, value) => [numeral, value] as const),
  ['〇', 0],
  ['两', 2],
]);
const MULTIPLIERS = new Map(
  Object.entries({
    ...{ 十: 10, 百: 100, 千: 1000, 万: 1e4, 亿: 1e8, 億: 1e8 },
    ...{ hundred: 100, thousand: 1000, million: 1e6, billion: 1e9 },
  }),
);

const UNITS = readTable<Lang>(new URL('./phrasebook/units.tsv', import.meta.url));

/** A number in digits. Numerals that make no one number, as in 三四 or 3 4, give nothing. */
function inDigits(numerals: string[]): string | undefined {
  if (numerals.length === 1 && /^\d/.test(numerals[0]!)) return numerals[0];
  if (numerals.length > 2 && numerals.every((n) => n.length === 1 && DIGITS.has(n))) {
    return numerals.map((numeral) => DIGITS.get(numeral)).join('');
  }
  const groups: number[] = [];
  for (const [at, numeral] of numerals.entries()) {
    const multiplier = MULTIPLIERS.get(numeral);
    if (multiplier) {
      const smaller = groups.splice(groups.findLastIndex((group) => group >= multiplier) + 1);
      groups.push((smaller.reduce((a, b) => a + b, 0) || 1) * multiplier);
      continue;
    }
    const value = DIGITS.get(numeral) ?? Number(numeral.replaceAll(',', ''));
    const last = groups.at(-1);
    if (Number.isNaN(value) || (last && (last % 10 !== 0 || value >= last))) return undefined;
    // 两千五 is 2500, but 二千五 is 2005 in Japanese, so neither is guessed.
    if (at === numerals.length - 1 && /^[百千万]$/.test(numerals[at - 1] ?? '')) return undefined;
    groups.push(value);
  }
  return String(Math.round(groups.reduce((a, b) => a + b, 0)));
}

function withUnit(digits: string, spellings: string, reader: Lang): string {
  const [unit = '_'] = spellings.split('/');
  const value = Number(digits);
  if (unit === 'month _' && value >= 1 && value <= 12) {
    return new Date(2000, value - 1).toLocaleString(reader, { month: 'long' });
  }
  if (value === 1) return unit.replace('people', 'person').replace(/s\b/, '').replace('_', '1');
  const isLargeAndRound = value >= 1e4 && value % 1000 === 0;
  const compact = {
    notation: 'compact',
    compactDisplay: 'long',
    maximumFractionDigits: 6,
  } as const;
  return unit.replace('_', isLargeAndRound ? value.toLocaleString(reader, compact) : digits);
}

function numberEntry(headword: string, equivalents: Record<Lang, string[]>): Entry {
  const senses: Sense[] = [{ glosses: equivalents.en, pos: ['number'], usage: [], equivalents }];
  return { headword, reading: '', commonness: 1, senses };
}

/** "Fourteenth" or "14th". The first three are words with other senses too. */
function ordinalEntry(word: string): Entry | undefined {
  const stem = /^(\d+)(?:st|nd|rd|th)$|^(.{3,})th$/.exec(word);
  const cardinal = stem?.[2]
    ?.replace(/ie$/, 'y')
    .replace(/f$/, 've')
    .replace(/^(?:eigh|nin)$/, (s) => s + (s === 'nin' ? 'e' : 't'));
  const value = stem?.[1] ?? DIGITS.get(cardinal ?? '');
  if (value === undefined) return undefined;
  return numberEntry(word, {
    en: [`number ${value} in order`],
    ja: [`${value}番目`],
    zh: [`第${value}`],
  });
}

function entryFor(run: Word[], lang: Lang): Entry | undefined {
  const text = run.map((word) => word.text.toLowerCase()).join(lang === 'en' ? ' ' : '');
  const pieces = (text.match(NUMERAL) ?? []).filter((piece) => /[^ -]/.test(piece));
  const isNumeral = (piece: string): boolean =>
    /^\d/.test(piece) || DIGITS.has(piece) || MULTIPLIERS.has(piece);
  const count = [...pieces, ''].findIndex((piece) => !isNumeral(piece));
  const digits = count > 0 ? inDigits(pieces.slice(0, count)) : undefined;
  const suffix = pieces.slice(count).join('');
  const units = UNITS.filter((row) => row[lang].split('/').includes(`_${suffix}`));
  // 3年 is a length of time, and 2027年 a date.
  const unit = Number(digits) < FIRST_CALENDAR_YEAR ? units.at(-1) : units[0];
  if (!digits || (suffix && !unit)) return undefined;
  const said = (reader: Lang): string[] => [withUnit(digits, unit?.[reader] ?? '_', reader)];
  const equivalents = { ja: said('ja'), en: said('en'), zh: said('zh') };
  return numberEntry(text.replaceAll(' - ', '-'), equivalents);
}

/** The number that starts at a word, with its unit, as an entry that says it in digits. */
export function quantityAt(
  words: Word[],
  start: number,
  end: number,
  lang: Lang,
): { run: Word[]; entry: Entry } | undefined {
  const ordinal = ordinalEntry(words[start]!.text.toLowerCase());
  if (ordinal) return { run: [words[start]!], entry: ordinal };
  if (words[start]!.pos !== 'number') return undefined;
  let stop = start;
  const limit = Math.min(end, start + MAX_NUMBER_WORDS);
  while (stop < limit && (words[stop]!.pos === 'number' || words[stop]!.text === '-')) stop += 1;
  for (stop = Math.min(end, stop + MAX_UNIT_WORDS); stop > start; stop -= 1) {
    const run = words.slice(start, stop);
    const entry = run.at(-1)!.text === '-' ? undefined : entryFor(run, lang);
    if (entry) return { run, entry };
  }
  return undefined;
}
