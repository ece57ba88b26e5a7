import type { LookupResponse, Span } from '@lts/protocol';

import type { Passage } from '../Reader';
import { rubyOf } from '../ruby';
import { likelySenses } from '../senses/likelySenses';
import { tokensOf } from './tokens';
import { englishWords, withDefinitions } from './Wording';

const MAX_SENSES = 3;

export function numbered(senses: string[]): string {
  const shown = senses.slice(0, MAX_SENSES);
  return shown.map((sense, at) => (shown.length > 1 ? `${at + 1}. ${sense}` : sense)).join(' ');
}

/** In English, in the dictionary's own order, so that a look-up never waits for the model. */
function glossOf({ line, terms }: Passage): string {
  const glosses = terms.flatMap((term) => {
    const readings = likelySenses(term, line.lang);

    const senses = (line.lang === 'en' ? withDefinitions(readings) : readings).map((reading) =>
      englishWords(reading).join('; '),
    );
    if (senses.length === 0) return [];
    return terms.length === 1 ? numbered(senses) : `${readings[0]!.entry.headword}: ${senses[0]}`;
  });
  return glosses.join(' · ');
}

export function lookUp(passage: Passage): LookupResponse {
  const { line, span, parts } = passage;
  const words = parts.flatMap((part) => part.words);
  const inPhrase = <Item extends Span>(item: Item): Item => ({
    ...item,
    start: item.start - span.start,
    end: item.end - span.start,
  });
  return {
    ruby: rubyOf(words, line.text, line.lang).map(inPhrase),
    gloss: glossOf(passage),
    tokens: tokensOf(passage).map(inPhrase),
  };
}
