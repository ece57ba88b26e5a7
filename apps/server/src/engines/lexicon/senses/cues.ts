import type { Span } from '@lts/protocol';

import type { Sense } from '../dictionary/entry';
import type { Word } from '../languages/word';

const REACH = 40;
/** The dictionary's "(not) easily" is meant only before a negative. */
const BEFORE_NEGATIVE = /_[^。、]*(?:な[いくかけ]|ません|ず)/;

/** Some senses show in the words around them, more surely than the meaning model can tell. */
export function cueOf({ cue, glosses }: Sense): RegExp | undefined {
  return cue ?? (glosses[0]?.startsWith('(not)') ? BEFORE_NEGATIVE : undefined);
}

/** What a cue is tested on: the words near a span, with `_` in its place. */
export function surroundingsOf(words: Word[], span: Span): string {
  const near = [
    ...words.filter(({ end }) => end <= span.start && end > span.start - REACH),
    { start: span.start, end: span.end, text: '_' },
    ...words.filter(({ start }) => start >= span.end && start < span.end + REACH),
  ];
  return near
    .map(({ text, start }, at) => (at > 0 && near[at - 1]!.end < start ? ` ${text}` : text))
    .join('');
}
