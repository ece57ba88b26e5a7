import type { Lang, Token } from '@lts/protocol';

/** A line or a phrase. It has no tokens where the server could not give any. */
export interface TokenisedText {
  lang: Lang;
  text: string;
  tokens: Token[];
}

/** All that the matcher knows of a card. */
export interface Wording extends TokenisedText {
  cardId: string;
  /** The line that it was saved from. */
  sourceSnippet?: string;
}
