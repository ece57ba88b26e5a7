import { z } from 'zod';

import { UNANSWERED } from './capture';
import type { Card, TypedField } from './card';
import { checkedPhrase, faultOfPhrase } from './phrase';
import { rubyFromTyped } from './reading';

export const MAX_TYPED_LENGTH = 2000;

const typedText = z.string().trim().max(MAX_TYPED_LENGTH, 'tooMuchText');

/** Each message is a key of the strings that the form shows. */
export const cardEditsSchema = z.object({
  phrase: z
    .string()
    .trim()
    .superRefine((phrase, context) => {
      const fault = faultOfPhrase(phrase);
      if (fault) context.addIssue(fault);
    }),
  reading: typedText,
  translation: typedText,
  note: typedText,
}) satisfies z.ZodType<Record<TypedField, string>>;
export type CardEdits = z.infer<typeof cardEditsSchema>;

export function hasTypedTranslation(card: Card): boolean {
  return card.translation !== '' && card.translationBy === null;
}

/** Marks the corrected phrase in its line: where it was heard, or else in place of what was. */
function markedInLine(card: Card, phrase: string): Partial<Card> {
  const { sourceSnippet: line, sourcePhraseStart: start, sourcePhraseEnd: end } = card;
  if (!line) return {};
  const heardAt = line.indexOf(phrase, start - phrase.length + 1);
  if (heardAt >= 0 && heardAt < end)
    return { sourcePhraseStart: heardAt, sourcePhraseEnd: heardAt + phrase.length };
  return {
    sourceSnippet: line.slice(0, start) + phrase + line.slice(end),
    sourcePhraseEnd: start + phrase.length,
  };
}

/** All that the server said of the misheard phrase goes with it. */
function withPhrase(card: Card, phrase: string): Card {
  return {
    ...card,
    ...UNANSWERED,
    ...checkedPhrase(phrase),
    ...markedInLine(card, phrase),
    translation: hasTypedTranslation(card) ? card.translation : '',
  };
}

/** The card with the fields that the user changed. An emptied one is left for the server to fill. */
export function editedCard(stored: Card, edits: Partial<CardEdits>, now: number): Card {
  const { phrase, reading, translation, note } = edits;
  const typedAt = { ...stored.typedAt };
  // Later than the edit it replaces, so that it wins a sync even from a phone whose clock is behind.
  const stamp = (field: TypedField): number =>
    (typedAt[field] = Math.max(now, (stored.typedAt[field] ?? 0) + 1));
  let card = stored;
  if (phrase !== undefined && phrase !== card.phrase && card.state === 'new') {
    card = withPhrase(card, phrase);
    stamp('phrase');
    delete typedAt.reading;
  }
  if (reading !== undefined) {
    const ruby = reading ? rubyFromTyped(card.phrase, card.lang, reading) : [];
    card = { ...card, reading: reading || null, ruby };
    stamp('reading');
  }
  if (translation !== undefined) {
    card = { ...card, translation, translationBy: null, isWordByWord: false };
    stamp('translation');
  }
  if (note !== undefined) {
    card = { ...card, note: note || null };
    stamp('note');
  }
  return { ...card, typedAt, updatedAt: now };
}
