import type { Lang, Span } from '@lts/protocol';

import type { Card } from '../cards/card';
import type { CardState } from '../review/schedule';
import type { Segment } from '../sessions/session';

export type DeckRow = Pick<
  Card,
  | 'id'
  | 'phrase'
  | 'lang'
  | 'reading'
  | 'translation'
  | 'isWordByWord'
  | 'state'
  | 'returnCount'
  | 'createdAt'
>;

export interface DeckPageQuery {
  states: readonly CardState[];
  /** As the user typed it. */
  search: string;
  /** The last row of the page before. */
  after: Pick<DeckRow, 'createdAt' | 'id'> | null;
  limit: number;
}

export type NearbyLine = Pick<Segment, 'lang' | 'text'>;

export interface Surroundings {
  /** The Session's title today, which may differ from the one copied onto the card. */
  title: string;
  before: NearbyLine | null;
  after: NearbyLine | null;
}

export interface DeckQueries {
  withPhrase(lang: Lang, normPhrase: string): Promise<Card | null>;
  /** Newest first. */
  deckPage(query: DeckPageQuery): Promise<DeckRow[]>;
  countMatches(search: string): Promise<Partial<Record<CardState, number>>>;
  savedSpans(sessionId: string): Promise<(Span & { segmentId: string })[]>;
  /** Null once the line's Session is gone. */
  surroundings(segmentId: string): Promise<Surroundings | null>;
  /** Cards that the dictionaries alone translated, soonest due first. */
  withLesserTranslation(nativeLang: Lang, limit: number): Promise<Card[]>;
  /** Those of these cards that have no image. */
  lackingImage(ids: string[]): Promise<Pick<Card, 'id' | 'phrase'>[]>;
  nameImages(names: { id: string; name: string }[]): Promise<void>;
  /** Every card, oldest first. */
  imageIndex(): Promise<Pick<Card, 'id' | 'imageUri'>[]>;
}
