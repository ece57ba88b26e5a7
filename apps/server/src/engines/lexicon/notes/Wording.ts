import type { Lang } from '@lts/protocol';

import type { Dictionary } from '../dictionary/Dictionary';
import { withoutAsides } from '../dictionary/glossKey';
import { type Equivalents, scoreOf } from '../senses/Equivalents';
import type { Reading } from '../senses/likelySenses';
import { partOfSpeechOf, type Term } from '../terms';
import { inflect } from './inflect';

const MAX_GLOSSES = 3;
/** A second word is shown where it scores nearly as well as the first. */
const MAX_RUNNER_UP_GAP = 0.6;
const MIN_SCORE = 4;

export interface Languages {
  lang: Lang;
  readerLang: Lang;
}

export function englishWords({ sense }: Reading, lang: Lang): string[] {
  if (lang === 'en' && sense.definition) return [sense.definition];
  return sense.glosses
    .slice(0, MAX_GLOSSES)
    .map((gloss) => gloss.replace(/\bsb\b/g, 'someone').replace(/\bsth\b/g, 'something'));
}

/** Says a sense in the reader's language. */
export class Wording {
  constructor(
    private readonly dictionary: Dictionary,
    private readonly equivalents: Equivalents,
  ) {}

  /** Words for a sense, best first; none where the reader's dictionary has no fair match. */
  async wordsFor(reading: Reading, term: Term, { lang, readerLang }: Languages): Promise<string[]> {
    const { sense, entry } = reading;
    const isMadeVerb =
      lang === 'ja' && partOfSpeechOf(term) === 'verb' && sense.pos.includes('noun');
    if (readerLang === 'en') {
      const verbs = isMadeVerb ? [...new Set(this.equivalents.verbsFor(sense))] : [];
      return verbs.length > 0 ? verbs.map((verb) => `to ${verb}`) : englishWords(reading, lang);
    }
    const given = sense.equivalents?.[readerLang].filter((word) => word !== entry.headword) ?? [];
    if (given.length > 0) return given.slice(0, 2);
    const pos = isMadeVerb ? 'verb' : (sense.pos[0] ?? 'noun');
    const found = await this.equivalents.find(reading, pos, lang, readerLang);
    const least = Math.max(MIN_SCORE, found[0] ? scoreOf(found[0]) - MAX_RUNNER_UP_GAP : 0);
    const words = found
      .filter((candidate) => scoreOf(candidate) >= least)
      .map(({ entry: { headword, wordClass } }) =>
        pos === 'verb' && wordClass === 'vs' ? `${headword}する` : headword,
      );
    return [...new Set(words)].slice(0, 2);
  }

  /** One of a term's words, with the term's own negative, wish or request put onto it. */
  inflected(word: string, term: Term, readerLang: Lang): string {
    const bare = readerLang === 'en' ? withoutAsides(word) || word : word;
    const isVerb = partOfSpeechOf(term) === 'verb';
    return inflect(bare, term.effects, isVerb, { lang: readerLang, dictionary: this.dictionary });
  }
}
