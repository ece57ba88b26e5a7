import type { PartOfSpeech } from '@lts/protocol';
import { dictionary } from 'cmu-pronouncing-dictionary';

import { soundOut } from './soundOut';

/** ARPAbet's sounds that are not written as their own letter in lower case. */
const SOUNDS: Record<string, string> = {
  ...{ AA: 'ɑ', AE: 'æ', AH: 'ʌ', AH0: 'ə', AO: 'ɔ', AW: 'W', AY: 'I', EH: 'ɛ', EY: 'A' },
  ...{ ER: 'ɜɹ', ER0: 'əɹ', IH: 'ɪ', IY: 'i', OW: 'O', OY: 'Y', UH: 'ʊ', UW: 'u' },
  ...{ CH: 'ʧ', DH: 'ð', G: 'ɡ', HH: 'h', JH: 'ʤ', NG: 'ŋ', R: 'ɹ', SH: 'ʃ', TH: 'θ' },
  ...{ Y: 'j', ZH: 'ʒ' },
};
const STRESS_MARKS: Record<string, string> = { 1: 'ˈ', 2: 'ˌ' };
const FLAPPED_T = /(?<=[AIOWYɑæʌəɔɛɪiʊu]ɹ?)t(?=[ɪi]|ə(?!n))/gu;

/** The dictionary stresses these as if each were said alone. */
const UNSTRESSED = new Set(
  (
    'am an and are as at be been but by can for from had has have he her him his i if in is it its ' +
    "me my of on or our she than that them they to us was we were will with would you your i'm " +
    "it's i'll i've we're you're"
  ).split(' '),
);

/** Verbs that the dictionary lists second, after a word of the same spelling and stress. */
const VERBS_LISTED_SECOND = new Set(['close', 'excuse', 'lead', 'live', 'read', 'tear', 'use']);

const ENDINGS: [ending: RegExp, sound: (stem: string) => string][] = [
  [/'?s$/, (stem) => (/(S|Z|SH|CH|JH)$/.test(stem) ? 'IH0 Z' : /[PTKF]$/.test(stem) ? 'S' : 'Z')],
  [/ed$/, (stem) => (/[TD]$/.test(stem) ? 'IH0 D' : /([PKFS]|SH|CH)$/.test(stem) ? 'T' : 'D')],
  [/ing$/, () => 'IH0 NG'],
  [/er$/, () => 'ER0'],
];
const SHORTEST_PART = 3;

function listed(word: string): string | undefined {
  return Object.hasOwn(dictionary, word) ? dictionary[word]!.replace(/ *#.*/, '') : undefined;
}

const stressedSyllable = (sounds: string): number => sounds.replace(/\D/g, '').indexOf('1');

/** "To reCORD" but "a REcord". */
function listedAs(word: string, pos: PartOfSpeech | undefined): string | undefined {
  const [first, second] = [listed(word), listed(`${word}(2)`)];
  if (!first || !second) return first;
  if (pos === 'verb' && VERBS_LISTED_SECOND.has(word)) return second;
  const shift = stressedSyllable(second) - stressedSyllable(first);
  if (stressedSyllable(first) < 0 || stressedSyllable(second) < 0) return first;
  return (pos === 'verb' && shift > 0) || (pos === 'noun' && shift < 0) ? second : first;
}

function inflected(word: string): string | undefined {
  for (const [ending, sound] of ENDINGS) {
    const bare = word.replace(ending, '');
    if (bare === word || bare.length < SHORTEST_PART) continue;
    const stem = listed(bare) ?? listed(`${bare}e`) ?? listed(bare.replace(/(.)\1$/, '$1'));
    if (stem) return `${stem} ${sound(stem)}`;
  }
  return undefined;
}

function compound(word: string): string | undefined {
  for (let cut = word.length - SHORTEST_PART; cut >= SHORTEST_PART; cut--) {
    const [head, rest] = [listed(word.slice(0, cut)), word.slice(cut)];
    const tail = head && (listed(rest) ?? inflected(rest));
    if (tail) return `${head} ${tail.replace('1', '2')}`;
  }
  return undefined;
}

const spelledOut = (word: string): string =>
  [...word.replaceAll("'", '')].map((letter) => listed(`${letter}.`)).join(' ');

function arpabetOf(word: string, pos: PartOfSpeech | undefined, isAlone: boolean): string {
  const lower = word.toLowerCase();
  const sounds = listedAs(lower, pos);
  const isInitials = /^[A-Z]{2,3}$/.test(word) || (/^[A-Z]{4}$/.test(word) && !sounds);
  if (isInitials) return spelledOut(lower);
  if (sounds) return UNSTRESSED.has(lower) && !isAlone ? sounds.replace('1', '') : sounds;
  if (!/[aeiouy]/.test(lower)) return spelledOut(lower);
  return inflected(lower) ?? compound(lower) ?? soundOut(lower);
}

/** The American sounds of one word of ASCII letters and apostrophes. */
export function englishPhonemes(word: string, pos?: PartOfSpeech, isAlone = false): string {
  return arpabetOf(word, pos, isAlone)
    .split(' ')
    .map((symbol) => {
      const bare = symbol.replace(/\d/, '');
      const sound = SOUNDS[symbol] ?? SOUNDS[bare] ?? bare.toLowerCase();
      return (STRESS_MARKS[symbol.slice(-1)] ?? '') + sound;
    })
    .join('')
    .replace(FLAPPED_T, 'ɾ');
}
