import type { Lang } from '@lts/protocol';

import type { Dictionary } from '../dictionary/Dictionary';
import { withoutAsides } from '../dictionary/glossKey';
import type { Line } from '../parts';
import { contextOf, rankSenses } from '../senses/chooseSense';
import type { Embedder } from '../senses/Embedder';
import { Equivalents } from '../senses/Equivalents';
import type { Reading } from '../senses/likelySenses';
import { partOfSpeechOf, type Term } from '../terms';
import { inflect } from './inflect';

const MAX_GLOSSES = 3;
/** A second word is shown where it scores nearly as well as the first. */
const MAX_RUNNER_UP_GAP = 0.5;

/** A sense, with words for it that the reader knows, best first. */
export interface WordedSense extends Reading {
  /** None where the reader's dictionary has no fair match. */
  words: string[];
}

export function englishWords({ sense }: Reading): string[] {
  if (sense.definition) return [sense.definition];
  return sense.glosses
    .slice(0, sense.equivalents ? 2 : MAX_GLOSSES)
    .map((gloss) => gloss.replace(/\bsb\b/g, 'someone').replace(/\bsth\b/g, 'something'));
}

/** An English reader needs an English word defined, which the table of everyday words does not do. */
export function withDefinitions(readings: Reading[]): Reading[] {
  const defined = readings.filter(({ sense }) => sense.definition || sense.isSetPhrase);
  return defined.length > 0 ? defined : readings;
}

/** Says what a term means, in the reader's language. */
export class Wording {
  private readonly equivalents: Equivalents;

  constructor(
    private readonly dictionary: Dictionary,
    private readonly embedder: Embedder,
  ) {
    this.equivalents = new Equivalents(dictionary, embedder);
  }

  /** At most `count` senses, with the one meant in the line first. */
  async sensesOf(term: Term, line: Line, readerLang: Lang, count = 1): Promise<WordedSense[]> {
    const ranked = await rankSenses(term, line, this.embedder);
    const isOwnEnglish = line.lang === 'en' && readerLang === 'en';
    const senses: WordedSense[] = [];
    for (const reading of (isOwnEnglish ? withDefinitions(ranked) : ranked).slice(0, count)) {
      const words = await this.wordsFor(reading, term, line, readerLang, senses.length === 0);
      senses.push({ ...reading, words });
    }
    return senses;
  }

  /** One of a term's words, with the term's own negative, wish or request put onto it. */
  inflected(word: string, term: Term, readerLang: Lang): string {
    const bare = readerLang === 'en' ? withoutAsides(word) || word : word;
    const isVerb = partOfSpeechOf(term) === 'verb';
    return inflect(bare, term.effects, isVerb, { lang: readerLang, dictionary: this.dictionary });
  }

  private async wordsFor(
    reading: Reading,
    term: Term,
    line: Line,
    target: Lang,
    isMeant: boolean,
  ): Promise<string[]> {
    const { sense, entry } = reading;
    const { lang } = line;
    const isMadeVerb =
      lang === 'ja' &&
      partOfSpeechOf(term) === 'verb' &&
      entry.wordClass === 'vs' &&
      sense.pos[0] === 'noun';
    if (target === 'en') {
      const verbs = isMadeVerb ? [...new Set(this.equivalents.verbsFor(sense))] : [];
      return verbs.length > 0 ? verbs.map((verb) => `to ${verb}`) : englishWords(reading);
    }
    const given = sense.equivalents?.[target].filter(
      (w) => lang !== target || w !== entry.headword,
    );
    if (given?.length) return given.slice(0, 2);
    const pos = isMadeVerb ? 'verb' : (sense.pos[0] ?? 'noun');
    const context = isMeant
      ? await this.embedder.speech(contextOf(line, term.part), line)
      : undefined;
    const found = await this.equivalents.find({ reading, pos, lang, target, context });
    const words = found
      .filter(({ score }) => score >= found[0]!.score - MAX_RUNNER_UP_GAP)
      .map(({ entry: { headword, wordClass } }) =>
        pos === 'verb' && wordClass === 'vs' ? `${headword}する` : headword,
      );
    return [...new Set(words)].slice(0, 2);
  }
}
