import type { Lang, Span, Token } from '@lts/protocol';

import { freshSchedule } from '../review/schedule';
import type { Segment, Session } from '../sessions/session';
import type { Card } from './card';
import { checkedPhrase } from './phrase';
import { rubyFromTokens } from './reading';
import { overlaps } from './selection';

/** What a card holds until the server has answered. */
export const UNANSWERED = {
  tokens: [],
  ruby: [],
  reading: null,
  translation: '',
  translationBy: null,
  isWordByWord: false,
  gloss: null,
  notes: null,
  explanation: null,
  imageUri: null,
} satisfies Partial<Card>;

/** The line's own tokens know the context. None are taken where the span cuts through one. */
function tokensWithin(tokens: Token[], span: Span): Token[] {
  const touched = tokens.filter((token) => overlaps(token, span));
  if (touched.some(({ start, end }) => start < span.start || end > span.end)) return [];
  return touched.map((token) => ({
    ...token,
    start: token.start - span.start,
    end: token.end - span.start,
  }));
}

/** The line's translation, once it is final and in the reader's language. */
export function translationOfLine(
  segment: Segment,
  nativeLang: Lang,
): Pick<Card, 'sourceTranslation' | 'sourceTranslationBy'> {
  return segment.translationBy && segment.translationLang === nativeLang
    ? { sourceTranslation: segment.translation, sourceTranslationBy: segment.translationBy }
    : { sourceTranslation: '', sourceTranslationBy: null };
}

interface Capture {
  id: string;
  now: number;
  nativeLang: Lang;
  session: Session;
  segment: Segment;
  span: Span;
}

export function capturedCard({ id, now, nativeLang, session, segment, span }: Capture): Card {
  const { phrase, normPhrase } = checkedPhrase(segment.text.slice(span.start, span.end));
  const start = segment.text.indexOf(phrase, span.start);
  const end = start + phrase.length;
  const tokens = tokensWithin(segment.tokens, { start, end });
  return {
    ...UNANSWERED,
    ...freshSchedule(now),
    ...translationOfLine(segment, nativeLang),
    id,
    phrase,
    normPhrase,
    lang: segment.lang,
    tokens,
    ruby: rubyFromTokens(phrase, segment.lang, tokens),
    note: null,
    typedAt: {},
    sourceSessionId: session.id,
    sourceSegmentId: segment.id,
    sourceSnippet: segment.text,
    sourcePhraseStart: start,
    sourcePhraseEnd: end,
    sourceTitle: session.title,
    sourceSpokenAt: session.startedAt + segment.tStartMs,
    returnCount: 0,
    lastReturnedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}
