import { type Analysis, gapBefore, neighbour, type Word, wordAt } from '../analysis';
import { surroundings } from '../surroundings';
import { agreeInKanji, isOneHan } from './han';
import { dictionaryKana, hasDoubtfulLemma, mayBeHomophones } from './japaneseHomophones';
import { setPhraseAround } from './japaneseSetPhrases';
import type { Inflection } from './languageRules';

/** Politeness, tense, negation and the like: any of these may take another's place. */
const PLAIN_ENDINGS = new Set('ます た ない ん ぬ う よう たい いる てる でる'.split(' '));
/** These add a meaning of their own, which a card that has them must be heard with. */
const MEANINGFUL_ENDINGS = new Set(
  'れる られる せる させる ちゃう じゃう しまう すぎる にくい やすい ながら'.split(' '),
);
const GUESSES = new Set(['でしょ', 'だろ']);
/** What shows that a bare stem is a verb, where the tokenizer has not marked it as an ending. */
const AFTER_STEM =
  /^(?:[、,，]|[ただ][りら]?|[てで](?!す)|[ちじ]ゃ[ういっわえお]|と[きくい]|つつ|ながら|がち|そう|な[いかくきさ]|ま[すしせ]|ず|ば|[すや過]|にくい)/;
/** 見に行く has a verb; 初売りに has none. */
const PURPOSE = /^に[もはで]?[行い来きく出]/;
const DICTIONARY_FORM = /[うくぐすつぬぶむる]$/;
/** What follows the stem in お聞きします and お待ちください. */
const POLITE = /^(?:[しす]|いた|くださ|下さ|にな)/;
const COMMAND = /(?:[えけげせてねべめれろ]|[さゃ]い)$/;
const SHORTEST_IN_KANA = 3;
const SOME_DAY = 'いつか';
const LINKS = new Set(['て', 'で', 'ば', 'たり', 'だり']);
/** バー is not バ, but サーバー is サーバ. */
const SHORTEST_WITH_OPTIONAL_BAR = 4;

function conjugates({ pos }: Word): boolean {
  return pos === 'verb' || pos === 'adjective' || pos === 'auxiliary';
}

function isPlainEnding(word: Word, before: Word): boolean {
  if (word.pos === 'particle') return LINKS.has(word.text) && conjugates(before);
  if (word.pos !== 'auxiliary' || GUESSES.has(word.text)) return false;
  if (word.lemma === 'です') return conjugates(before) && before.pos !== 'verb';
  // After a verb this is the past, as in 読んだ.
  if (word.lemma === 'だ')
    return before.pos === 'adjective' || (before.pos === 'verb' && word.text !== 'な');
  return PLAIN_ENDINGS.has(word.lemma) && (conjugates(before) || LINKS.has(before.text));
}

function keyOf({ lemma, pos }: Word): string {
  if (pos === 'auxiliary' && lemma === 'です') return 'だ';
  const hasOptionalBar = lemma.length >= SHORTEST_WITH_OPTIONAL_BAR && lemma.endsWith('ー');
  return hasOptionalBar ? lemma.slice(0, -1) : lemma;
}

/** The dictionary form in kana, where it is long enough to name one word: できる for 出来ます. */
function kanaOf(word: Word): string | null {
  const kana = word.pos === 'verb' || word.pos === 'auxiliary' ? dictionaryKana(word) : null;
  return kana && kana.length >= SHORTEST_IN_KANA ? kana : null;
}

function keys(word: Word): string[] {
  const [key, kana] = [keyOf(word), kanaOf(word)];
  const all = key === word.text ? [key] : [key, word.text];
  return kana ? [...all, kana] : all;
}

function isSameWord(a: Word, b: Word): boolean {
  return keyOf(a) === keyOf(b) || kanaOf(a) === b.lemma || kanaOf(b) === a.lemma;
}

function core(words: Word[]): Word[] {
  let length = words.length;
  while (length > 1 && isPlainEnding(words[length - 1]!, words[length - 2]!)) length--;
  return words.slice(0, length);
}

/** A verb's stem with no ending is often part of another word: 初売り, 置き場所, 流し見る. */
function isStemAsNoun(text: Analysis, stem: Word): boolean {
  if (stem.pos !== 'verb' || (stem.text.length > 1 && DICTIONARY_FORM.test(stem.text)))
    return false;
  const next = wordAt(text, stem.to);
  if (next && (isPlainEnding(next, stem) || MEANINGFUL_ENDINGS.has(next.lemma))) return false;
  const { before, after } = surroundings(text, stem);
  // A typed stem has nothing around it to go by.
  if (!before && !after) return false;
  if (AFTER_STEM.test(after) || PURPOSE.test(after)) return false;
  if (before.endsWith('を') ? after.startsWith('に') : before.endsWith('お') && POLITE.test(after))
    return false;
  const isCommand = COMMAND.test(stem.text) && stem.text.length >= stem.lemma.length;
  return !isCommand;
}

/** The tokenizer may take a noun's second kanji and the って after it for a verb: 気|分って. */
function endsNoun(verb: Word, line: Analysis): boolean {
  if (verb.text[1] !== 'っ' || neighbour(line, verb, 1)?.text !== 'て') return false;
  const before = neighbour(line, verb, -1);
  return before?.pos === 'noun' && isOneHan(before.text);
}

/** Short words share a lemma too readily: あのー with あの, 元 with ほん, いつか with 5日. */
function isSameUninflected(a: Word, b: Word): boolean {
  if (a.text === SOME_DAY || b.text === SOME_DAY) return a.pos === b.pos;
  const isShort = Math.min(a.reading.length, b.reading.length) < SHORTEST_IN_KANA;
  return agreeInKanji(a.text, b.text) && (!isShort || a.reading === b.reading);
}

function isFixed(text: Analysis, words: Word[]): boolean {
  const last = words[words.length - 1];
  if (!last) return true;
  // Other words make a set phrase of their own, which conjugates (うまくいく). そういえば does not.
  if (words.length > 1) return last.lemma === '言う' && setPhraseAround(text, last) !== null;
  return (
    hasDoubtfulLemma(text, last) ||
    setPhraseAround(text, last) !== null ||
    isStemAsNoun(text, last) ||
    endsNoun(last, text)
  );
}

function isForm(words: Word[], heard: Word[]): boolean {
  if (words.length === 1 && conjugates(words[0]!) && mayBeHomophones(words[0]!, heard[0]!))
    return false;
  // 安い is not the ending of 覚えやすい.
  if (words[0]!.pos === 'adjective' && heard[0]!.pos === 'auxiliary') return false;
  return words.every((word, index) => {
    const other = heard[index]!;
    const isLast = index === words.length - 1;
    if (!isLast && word.text === other.text) return true;
    if (!isSameWord(word, other)) return false;
    if (!conjugates(word) && !conjugates(other)) return isSameUninflected(word, other);
    if (word.text !== other.text && word.reading === other.reading) return true;
    return isLast && word.pos === other.pos;
  });
}

function lastOfEnding(line: Analysis, index: number): number {
  let last = index;
  for (let next = line.words[last + 1]; next; next = line.words[++last + 1]) {
    const before = line.words[last]!;
    const isMeaningful =
      MEANINGFUL_ENDINGS.has(next.lemma) && (conjugates(before) || LINKS.has(before.text));
    if (gapBefore(line, next.from).trim() || !(isMeaningful || isPlainEnding(next, before))) break;
  }
  return last;
}

export const conjugation: Inflection = {
  core,
  isFixed,
  keys,
  isForm,
  lastOfEnding,
};
