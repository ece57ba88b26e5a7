import type { Lang, PartOfSpeech } from '@lts/protocol';

import type { Dictionary } from '../dictionary/Dictionary';
import type { Effect } from '../languages/grammar';
import { U_ROW } from '../languages/japanese/potential';

const A_ROW = 'わかがさたなばまら';
const IRREGULAR_NEGATIVES: [RegExp, string][] = [
  [/する$/, 'しない'],
  [/ある$/, 'ない'],
  [/くる$/, 'こない'],
  [/いる$/, 'いない'],
  [/(?:いい|良い)$/, 'よくない'],
  [/たい$/, 'たくない'],
  [/だ$/, 'ではない'],
];

/** `_` stands for the word. Japanese negatives are conjugated instead. */
const FRAMES: Partial<Record<Effect, Record<Lang, string>>> = {
  negative: { en: 'not _', ja: '_（否定）', zh: '不_' },
  pastNegative: { en: 'did not _', ja: '_（否定）', zh: '没_' },
  never: { en: '_ (have never done)', ja: '_（経験なし）', zh: '从没_过' },
  absent: { en: 'no _', ja: '_がない', zh: '没有_' },
  passive: { en: '_ (passive or respectful)', ja: '_（受身・尊敬）', zh: '_（被动或敬语）' },
  forbidden: { en: 'do not _', ja: '_（禁止）', zh: '不要_' },
  cannot: { en: 'cannot _', ja: '_（不可能）', zh: '不能_' },
  can: { en: 'can _', ja: '_（可能）', zh: '能_' },
  must: { en: 'have to _', ja: '_（義務）', zh: '必须_' },
  may: { en: 'may _', ja: '_（許可）', zh: '可以_' },
  maybe: { en: 'maybe _', ja: '_（かも）', zh: '也许_' },
  want: { en: 'want to _', ja: '_（希望）', zh: '想_' },
  try: { en: 'try to _', ja: '_（試しに）', zh: '试着_' },
  lets: { en: "let's _", ja: '_（勧誘）', zh: '_吧' },
  request: { en: 'please _', ja: '_（依頼）', zh: '请_' },
  cause: { en: 'make or let someone _', ja: '_（使役）', zh: '让人_' },
  seems: { en: '_ (it seems)', ja: '_（様子）', zh: '看起来_' },
  too: { en: '_ (too much)', ja: '_（過度）', zh: '过于_' },
  easy: { en: 'easy to _', ja: '_（容易）', zh: '容易_' },
  hard: { en: 'hard to _', ja: '_（困難）', zh: '难以_' },
};

const NOT_A_THING: Record<Lang, string> = { en: 'not _', ja: '_ではない', zh: '不是_' };

const TIDYING: [RegExp, string][] = [
  [/^(did )?not can /, 'cannot '],

  [/^not (?=want to|have to|try to)/, 'do not '],
  [/^(?:did )?not be /, 'not '],
  [/^[不没](?:有|存在)/, '没有'],
  [/^没(?=能|想|是)/, '不'],
];

function japaneseNegative(word: string, dictionary: Dictionary): string | undefined {
  const irregular = IRREGULAR_NEGATIVES.find(([ending]) => ending.test(word));
  if (irregular) return word.replace(...irregular);
  const wordClass = dictionary.find('ja', word)[0]?.wordClass ?? '';
  const stem = word.slice(0, -1);
  if (wordClass.startsWith('v5')) return `${stem}${A_ROW[U_ROW.indexOf(word.at(-1)!)]}ない`;
  if (/^v[1k]/.test(wordClass)) return `${stem}ない`;
  if (wordClass === 'adj-i') return `${stem}くない`;
  return wordClass === 'adj-na' ? `${word}ではない` : undefined;
}

/** Puts a term's grammar onto its meaning, in the reader's language: 行きたくない is 不想去. */
export function inflect(
  meaning: string,
  effects: Effect[],
  pos: PartOfSpeech,
  { lang, dictionary }: { lang: Lang; dictionary: Dictionary },
): string {
  const isVerb = pos === 'verb';
  if (pos === 'noun' && effects[0] === 'negative')
    return NOT_A_THING[lang].replace('_', () => meaning);
  return effects.reduce((text, given) => {
    const effect = given === 'pastNegative' && !isVerb ? 'negative' : given;
    const frame = FRAMES[effect]?.[lang];
    if (!frame) return text;
    const negative = lang === 'ja' ? japaneseNegative(text, dictionary) : undefined;
    if (negative && /egative$/.test(effect)) return negative;
    if (negative && effect === 'forbidden') return `${negative}で`;
    const framed = frame.replace('_', () => text.replace(/^to /, ''));
    const tidied = TIDYING.reduce((result, [from, to]) => result.replace(from, to), framed);
    return isVerb && effect === 'negative' ? tidied.replace(/^not /, 'do not ') : tidied;
  }, meaning);
}
