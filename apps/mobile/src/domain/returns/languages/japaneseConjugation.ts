import { type Analysis, gapBefore, type Word } from '../analysis';
import type { Inflection } from './languageRules';

/** Politeness, tense, negation and the like: any of these may take another's place. */
const PLAIN_ENDINGS = new Set('ます た ない ん ぬ う よう です たい いる てる でる'.split(' '));
/** These add a meaning of their own, which a card that has them must be heard with. */
const MEANINGFUL_ENDINGS = new Set('れる られる せる させる ちゃう じゃう しまう'.split(' '));
const LINKS = new Set(['て', 'で', 'ば', 'たり', 'だり']);
/** バー is not バ, but サーバー is サーバ. */
const SHORTEST_WITH_OPTIONAL_BAR = 4;

function conjugates({ pos }: Word): boolean {
  return pos === 'verb' || pos === 'adjective' || pos === 'auxiliary';
}

function isPlainEnding(word: Word, before: Word): boolean {
  if (word.pos === 'particle') return LINKS.has(word.text) && conjugates(before);
  if (word.pos !== 'auxiliary' || word.text === 'でしょ') return false;
  const isPast = word.lemma === 'だ' && before.pos === 'verb' && word.text !== 'だろ';
  return (
    (isPast || PLAIN_ENDINGS.has(word.lemma)) && (conjugates(before) || LINKS.has(before.text))
  );
}

function keyOf({ lemma, pos }: Word): string {
  if (pos === 'auxiliary' && lemma === 'です') return 'だ';
  const hasOptionalBar = lemma.length >= SHORTEST_WITH_OPTIONAL_BAR && lemma.endsWith('ー');
  return hasOptionalBar ? lemma.slice(0, -1) : lemma;
}

function core(words: Word[]): Word[] {
  let length = words.length;
  while (length > 1 && isPlainEnding(words[length - 1]!, words[length - 2]!)) length--;
  return words.slice(0, length);
}

function isForm(words: Word[], heard: Word[]): boolean {
  return words.every((word, index) => {
    const other = heard[index]!;
    const isLast = index === words.length - 1;
    if (!isLast && word.text === other.text) return true;
    if (keyOf(word) !== keyOf(other)) return false;
    if (!conjugates(word) && !conjugates(other))
      return word.text !== other.text || words.length > 1;
    return isLast ? word.pos === other.pos : word.reading === other.reading;
  });
}

function lastOfEnding(line: Analysis, index: number): number {
  let last = index;
  for (let next = line.words[last + 1]; next; next = line.words[++last + 1]) {
    const before = line.words[last]!;
    const isMeaningful = next.pos === 'auxiliary' && MEANINGFUL_ENDINGS.has(next.lemma);
    if (gapBefore(line, next.from).trim() || !(isMeaningful || isPlainEnding(next, before))) break;
  }
  return last;
}

export const conjugation: Inflection = {
  core,
  keys: (word) => (keyOf(word) === word.text ? [word.text] : [keyOf(word), word.text]),
  isForm,
  lastOfEnding,
};
