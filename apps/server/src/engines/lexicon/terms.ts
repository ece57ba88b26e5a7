import type { PartOfSpeech, Span } from '@lts/protocol';

import type { Effect } from './languages/grammar';
import type { Language } from './languages/language';
import { isTerm, type Part } from './parts';

const NEGATABLE: PartOfSpeech[] = ['verb', 'adjective', 'auxiliary', 'noun', 'other'];
const MAX_PARTS_TO_NEGATED_WORD = 4;

/** A word or phrase with the grammar that belongs to it: 行き and たく and ない. */
export interface Term extends Span {
  part: Part;
  /** Innermost first. */
  effects: Effect[];
  /** To be worded without its effects, which still help to choose its sense. */
  isBare?: boolean;
}

/** The part of speech that the line gives it; a phrase has its first sense's. */
export function partOfSpeechOf({ part, effects }: Term): PartOfSpeech {
  const isActed = part.words[0]!.detail.includes('サ変接続') && effects[0] === 'can';
  if (effects.includes('verb') || isActed) return 'verb';
  const own = part.words[0]!.pos;
  return part.words.length === 1 ? own : (part.entries[0]?.senses[0]?.pos[0] ?? own);
}

function termOf(part: Part): Term {
  const effect = part.grammar?.effect;
  return { part, start: part.start, end: part.end, effects: effect ? [effect] : [] };
}

function bindBackwards(parts: Part[]): Term[] {
  const terms: Term[] = [];
  let open: Term | undefined;
  for (const [at, part] of parts.entries()) {
    const effect = part.grammar?.effect;
    if (isTerm(part)) terms.push((open = termOf(part)));
    else if (part.words[0]!.pos === 'punctuation') open = undefined;
    else if (open && effect && effect !== 'question') {
      // After a particle, as in 行くとは限らない, only a negative still matters.
      if (open.end === parts[at - 1]!.end || isNegative(effect)) {
        open.effects.push(effect);
        open.end = part.end;
      }
    } else if (effect && isNegative(effect)) terms.push(termOf(part));
  }
  return terms;
}

function bindForwards(parts: Part[]): Term[] {
  const terms = new Map(parts.filter(isTerm).map((part) => [part, termOf(part)]));
  parts.forEach((part, at) => {
    const effect = part.grammar?.effect;
    if (isTerm(part) || !effect || !isNegative(effect)) return;
    const previous = terms.get(parts[at - 1]!);
    const ahead = parts.slice(at + 1, at + 1 + MAX_PARTS_TO_NEGATED_WORD);
    const stop = ahead.findIndex(({ words }) => words[0]!.pos === 'punctuation');
    const next = ahead
      .slice(0, stop < 0 ? undefined : stop)
      .flatMap((candidate) => terms.get(candidate) ?? [])
      .find((term) => NEGATABLE.includes(partOfSpeechOf(term)));
    // "Cannot" and 忘不了 put the negative after its word.
    const isAfter =
      effect === 'cannot' || /^(?:can|could)$/.test(previous?.part.words[0]!.lemma ?? '');
    const bound = (isAfter ? previous : undefined) ?? next;
    if (!bound) return void terms.set(part, termOf(part));
    bound.effects.push(effect);
    const isContracted = part.words[0]!.text === "n't" && bound === next;
    bound.start = Math.min(bound.start, (isContracted ? (parts[at - 1] ?? part) : part).start);
    bound.end = Math.max(bound.end, part.end);
  });
  return [...terms.values()].sort((a, b) => a.part.start - b.part.start);
}

export function isNegative(effect: Effect): boolean {
  return ['negative', 'pastNegative', 'never', 'absent', 'forbidden', 'cannot'].includes(effect);
}

/** A negative that finds no word of its own stands as a term, so that it is never lost. */
export function termsOf(language: Language, parts: Part[]): Term[] {
  return language.grammarBinds === 'previous' ? bindBackwards(parts) : bindForwards(parts);
}
