import type { Lang, LookupResponse, PhraseInLine, TranslateResponse } from '@lts/protocol';

import type { Card } from './card';
import { hasTypedTranslation } from './edits';
import { readingOf } from './reading';

/** What the server adds to a card, each by a request of its own. `line` translates the source line. */
export const CARD_PARTS = ['reading', 'meaning', 'line', 'image', 'explanation'] as const;
export type CardPart = (typeof CARD_PARTS)[number];

function present(parts: Partial<Record<CardPart, boolean>>): CardPart[] {
  return CARD_PARTS.filter((part) => parts[part]);
}

/** The free parts that have not come. An explanation is asked for, so it is never missing. */
export function missingParts(card: Card, nativeLang: Lang): CardPart[] {
  return present({
    reading: card.reading === null || card.tokens.length === 0,
    meaning: card.notes === null || (!card.translation && !card.translationBy),
    line: !!card.sourceSnippet && card.lang !== nativeLang && !card.sourceTranslationBy,
    image: card.imageUri === null,
  });
}

/** The parts that a translator would do better. */
export function lesserParts(card: Card, nativeLang: Lang): CardPart[] {
  if (card.lang === nativeLang) return [];
  return present({
    meaning: card.translationBy === 'dictionary',
    line: !!card.sourceSnippet && card.sourceTranslationBy === 'dictionary',
  });
}

export function phraseInLine(card: Card): PhraseInLine {
  const { phrase, lang, sourceSnippet: snippet } = card;
  return snippet
    ? { phrase, lang, snippet, phraseStart: card.sourcePhraseStart }
    : { phrase, lang, snippet: phrase };
}

/** The look-up's gloss is left out: the one that comes with the meaning is in the reader's language. */
export function fromLookup(card: Card, { ruby, tokens }: LookupResponse): Partial<Card> {
  return {
    ...(card.reading === null && { ruby, reading: readingOf(card.phrase, card.lang, ruby) }),
    ...(card.tokens.length === 0 && { tokens }),
  };
}

export function fromTranslation(card: Card, answer: TranslateResponse): Partial<Card> {
  const { text, by, isWordByWord, gloss, notes } = answer;
  if (hasTypedTranslation(card)) return { gloss, notes };
  return { gloss, notes, translation: text, translationBy: by, isWordByWord };
}
