import type { Token } from '@lts/protocol';

import type { Word } from '../languages/word';
import type { Part } from '../parts';
import type { Passage } from '../Reader';

/** The dictionary lists it as a surname too, but next to a name it is the verb. */
const COPULA = '是';

function toToken({ start, end, lemma, reading, pos }: Word): Token {
  return { start, end, lemma, reading, pos };
}

/** A made-up entry has no commonness. */
function isUnlistedName({ entries: [entry] }: Part): boolean {
  return entry?.commonness === 0 && entry.senses[0]?.pos[0] === 'name';
}

function joinedAsName(words: Word[]): Token[] {
  const tokens: Token[] = [];
  for (const word of words) {
    const last = tokens.at(-1);
    if (!last || last.lemma === COPULA || word.lemma === COPULA) {
      tokens.push(toToken(word));
      continue;
    }
    last.end = word.end;
    last.lemma += word.lemma;
    last.reading += ` ${word.reading}`;
    last.pos = 'name';
  }
  return tokens;
}

/** A passage's words as the app gets them. 科波拉 is one, so that no card for 拉 is heard in it. */
export function tokensOf({ line, parts }: Passage): Token[] {
  return parts.flatMap((part) =>
    line.lang === 'zh' && isUnlistedName(part) ? joinedAsName(part.words) : part.words.map(toToken),
  );
}
