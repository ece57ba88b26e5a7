import type { Lang } from '@lts/protocol';

import { similarity } from '../../meaning/vectors';
import type { Dictionary } from '../dictionary/Dictionary';
import { isIdiom } from '../dictionary/entry';
import { withoutAsides } from '../dictionary/glossKey';
import type { Line } from '../parts';
import type { Reader } from '../Reader';
import { contextOf, rankSenses, senseText } from '../senses/chooseSense';
import type { Embedder } from '../senses/Embedder';
import { Equivalents } from '../senses/Equivalents';
import type { Reading } from '../senses/likelySenses';
import { shareAWord } from '../senses/overlap';
import { partOfSpeechOf, type Term } from '../terms';
import { inflect } from './inflect';

const MAX_WORDS: Record<Lang, number> = { en: 3, ja: 2, zh: 2 };
const MAX_PARAPHRASE_WORDS = 2;
const MAX_NEAR_TIE = 1.5;
const MAX_RIVALS = 2;
/** A second word is shown where it scores nearly as well as the first. */
const MAX_RUNNER_UP_GAP = 0.6;
const MIN_PLAIN_TRUST = -0.4;
const MIN_KINSHIP = 0.55;

const TELLING = ['noun', 'verb', 'adjective', 'adverb', 'other'];

/** A sense, with words for it that the reader knows, best first. */
export interface WordedSense extends Reading {
  /** None where the reader's dictionary has no fair match. */
  words: string[];
  /** The match is a doubtful one. */
  isRough?: boolean;
}

export function englishWords({ sense }: Reading): string[] {
  if (sense.definition) return [sense.definition];
  return sense.glosses
    .slice(0, sense.equivalents ? 2 : MAX_WORDS.en)
    .map((gloss) => gloss.replace(/\bsb\b/g, 'someone').replace(/\bsth\b/g, 'something'));
}

/** Marks a doubtful match as one. */
export function marked(meaning: string, sense: WordedSense | undefined): string {
  return sense?.isRough ? `≈ ${meaning}` : meaning;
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
    private readonly reader: Reader,
  ) {
    this.equivalents = new Equivalents(dictionary, embedder);
  }

  /** At most `count` senses, with the one meant in the line first. */
  async sensesOf(term: Term, line: Line, readerLang: Lang, count = 1): Promise<WordedSense[]> {
    const ranked = await rankSenses(term, line, this.embedder);
    const isOwnEnglish = line.lang === 'en' && readerLang === 'en';
    const senses: WordedSense[] = [];
    for (const reading of (isOwnEnglish ? withDefinitions(ranked) : ranked).slice(0, count)) {
      const { words, isRough } = await this.wordsFor(
        reading,
        term,
        line,
        readerLang,
        senses.length === 0,
      );
      senses.push({
        ...reading,
        isRough,
        words: this.distinct(words, readerLang).slice(0, MAX_WORDS[readerLang]),
      });
    }
    const [first] = senses;
    if (first?.words.length !== 0) return senses;
    // In a near tie, a sense that can be said in the reader's language serves them better.
    for (const rival of ranked.slice(1, 1 + MAX_RIVALS)) {
      if (first.score - rival.score > MAX_NEAR_TIE) break;
      const { words, isRough } = await this.wordsFor(rival, term, line, readerLang, true);
      const others = senses.filter(({ sense }) => sense !== rival.sense);
      if (words.length > 0) return [{ ...rival, isRough, words: words.slice(0, 1) }, ...others];
    }
    return senses;
  }

  /** Whether a piece's sense can be seen in that of the whole, as "screen" can in "touch screen". */
  async isSeenIn(piece: Reading, whole: Reading, lang: Lang): Promise<boolean> {
    if (lang !== 'en' && shareAWord(piece.sense.glosses, whole.sense.glosses)) return true;
    const [own, theirs] = await this.embedder.dictionaryWords([piece, whole].map(senseText));
    return similarity(own!, theirs!) >= MIN_KINSHIP;
  }

  /** One of a term's words, with the term's own negative, wish or request put onto it. */
  inflected(word: string, term: Term, readerLang: Lang): string {
    const isDenial = word.startsWith('(not)');
    const bare = readerLang === 'en' && !isDenial ? withoutAsides(word) || word : word;

    return inflect(bare, term.effects, partOfSpeechOf(term), {
      lang: readerLang,
      dictionary: this.dictionary,
    });
  }

  /**
   * The words of a sense's English gloss, one by one, for a sense that has no word of its own.
   * A long gloss would give a jumble, and an idiom's is apt to be an idiom too, so those give none.
   */
  async paraphrase(reading: Reading, readerLang: Lang): Promise<string[]> {
    const gloss = withoutAsides(englishWords(reading)[0] ?? '');
    const { line, terms } = this.reader.readLine(gloss, 'en');
    const telling = terms.filter((term) => TELLING.includes(partOfSpeechOf(term)));
    if (isIdiom(reading.entry) || reading.sense.definition || telling.length > MAX_PARAPHRASE_WORDS)
      return [];
    const words: string[] = [];
    for (const term of telling) {
      const [word] = (await this.sensesOf(term, line, readerLang))[0]?.words ?? [];
      if (word) words.push(this.inflected(word, term, readerLang));
    }
    return words;
  }

  /** 言う and いう are one word. */
  private distinct(words: string[], lang: Lang): string[] {
    const soundOf = (word: string): string =>
      (lang === 'ja' ? (this.dictionary.find('ja', word)[0]?.reading ?? word) : word).replace(
        /[ー・]/g,
        '',
      );
    const sounds = words.map(soundOf);
    return words.filter((_, at) => sounds.indexOf(sounds[at]!) === at);
  }

  private async wordsFor(
    reading: Reading,
    term: Term,
    line: Line,
    target: Lang,
    isMeant: boolean,
  ): Promise<Pick<WordedSense, 'words' | 'isRough'>> {
    const { sense, entry } = reading;
    const { lang } = line;
    const isMadeVerb =
      !term.isBare &&
      lang === 'ja' &&
      partOfSpeechOf(term) === 'verb' &&
      entry.wordClass === 'vs' &&
      sense.pos[0] === 'noun';
    if (target === 'en') {
      const verbs = isMadeVerb ? [...new Set(this.equivalents.verbsFor(sense))] : [];
      return {
        words: verbs.length > 0 ? verbs.map((verb) => `to ${verb}`) : englishWords(reading),
      };
    }
    const given = sense.equivalents?.[target].filter(
      (w) => lang !== target || w !== entry.headword,
    );
    if (given?.length) return { words: given };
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
    return { words, isRough: found[0] && found[0].trust < MIN_PLAIN_TRUST };
  }
}
