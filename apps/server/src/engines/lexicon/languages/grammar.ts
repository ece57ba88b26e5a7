import type { Lang } from '@lts/protocol';

import type { Usage } from '../dictionary/entry';
import { readTable } from '../tsv';
import type { Word } from './word';

/** What a piece of grammar does to the meaning of its word. An `ending` belongs to it, no more. */
export type Effect =
  | 'ending'
  | 'verb'
  | 'question'
  | 'negative'
  | 'pastNegative'
  | 'never'
  | 'absent'
  | 'passive'
  | 'forbidden'
  | 'cannot'
  | 'can'
  | 'must'
  | 'may'
  | 'maybe'
  | 'want'
  | 'try'
  | 'lets'
  | 'request'
  | 'cause'
  | 'seems'
  | 'too'
  | 'easy'
  | 'hard';

export interface GrammarPoint {
  /** In plain words, for each reader. */
  name: Record<Lang, string>;
  effect?: Effect;
  tone?: Usage;
}

export interface GrammarMatch {
  point: GrammarPoint;
  length: number;
}

interface Slot {
  place: 'before' | 'inside' | 'after';
  isOptional: boolean;
  fits(words: Word[], at: number): boolean;
}

const SLOT = /^([<>]?)([^:?]+)(?::(.+))?(\?)?$/;

/**
 * A slot is `a|b`, words by spelling or dictionary form, or `*` for any word. `:REGEX` also tests
 * its part of speech and detail, and `?` makes it optional. `<` and `>` look at the word before
 * and after, where `$` is a clause's end and `=` repeats the word before.
 */
function readSlot(slot: string): Slot {
  const [, side, choices = '', classes, optional] = SLOT.exec(slot) ?? [];
  const spellings = choices.split('|');
  const classPattern = new RegExp(classes ?? '');
  return {
    place: side === '<' ? 'before' : side === '>' ? 'after' : 'inside',
    isOptional: optional !== undefined,
    fits(words, at) {
      const word = words[at];
      if (choices === '$')
        return !word || word.pos === 'punctuation' || word.detail.includes('終助詞');
      if (!word) return false;
      if (choices === '=')
        return words[at - 2] !== undefined && word.text.startsWith(words[at - 2]!.text);
      const isSpelled = spellings.some((s) => s === '*' || s === word.base || s === word.text);
      return isSpelled && classPattern.test(`${word.pos},${word.detail}`);
    },
  };
}

function matchedLength(slots: Slot[], words: Word[], start: number): number {
  let at = start;
  for (const { place, isOptional, fits } of slots) {
    const isFound = fits(words, place === 'before' ? start - 1 : at);
    if (!isFound && !isOptional) return 0;
    if (isFound && place === 'inside') at += 1;
  }
  return at - start;
}

export type Grammar = (words: Word[], start: number, end: number) => GrammarMatch | undefined;

/** Gives a finder of the table's first point that starts at a word and stops by `end`. */
export function loadGrammar(table: URL): Grammar {
  const rules = readTable<'pattern' | 'effect' | 'tone' | Lang>(table).map(
    ({ pattern, effect, tone, ...name }) => ({
      slots: pattern.split(' ').map(readSlot),
      point: { name, effect: effect || undefined, tone: tone || undefined } as GrammarPoint,
    }),
  );
  return (words, start, end) => {
    for (const { slots, point } of rules) {
      const length = matchedLength(slots, words, start);
      if (length > 0 && start + length <= end) return { point, length };
    }
    return undefined;
  };
}
