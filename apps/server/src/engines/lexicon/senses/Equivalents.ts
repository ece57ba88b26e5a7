import type { Lang, PartOfSpeech } from '@lts/protocol';
import { Converter } from 'opencc-js/t2cn';

import { similarity } from '../../meaning/vectors';
import type { Dictionary } from '../dictionary/Dictionary';
import { type Entry, isCommon, isIdiom, type Sense } from '../dictionary/entry';
import { glossKey } from '../dictionary/glossKey';
import { senseText } from './chooseSense';
import type { Embedder } from './Embedder';
import { classFit, type Reading, unlikeliness } from './likelySenses';
import { isFairMatch, WEAK_OVERLAP } from './isFairMatch';
import { type Keys, keysOf, nearnessOf, overlapOf, tellingWords } from './overlap';

const MAX_FINALISTS = 5;
/** A candidate that starts further behind than this cannot catch up. */
const MAX_HANDICAP = 2.5;
const MAX_SEARCH_WORDS = 8;
const DENIAL = /\b(?:no|not|never|cannot|can't|without|unable)\b/;

/** Fitted to how translators put such words in parallel text, then tempered by reading results. */
const WORTH = {
  overlap: 3.5,
  commonness: 4.5,
  wordClass: 1.2,
  unlikely: -1.3,
  sharedCharacters: 1.5,
  sameCharacters: 1.8,
  oneCharacter: -1.2,
  loanword: 0.6,
  likeWord: 3.5,
  likeSense: 2,
  likeLine: 4,
};

export interface Search {
  reading: Reading;
  pos: PartOfSpeech;
  lang: Lang;
  target: Lang;
  /** What the line means, where the sense is the one meant in it. */
  context?: Float32Array;
}

/** A word in the reader's language that may say the same. */
export interface Candidate {
  entry: Entry;
  sense: Sense;
  overlap: number;
  score: number;
}

const toSimplified = Converter({ from: 'jp', to: 'cn' });

function kanjiOf(word: string): string[] {
  return toSimplified(word.replace(/^御/, '')).match(/\p{sc=Han}/gu) ?? [];
}

function candidateOf(entry: Entry, keys: Keys, { reading, pos, lang, target }: Search): Candidate {
  const exact = overlapOf(entry, keys);
  const { overlap } = exact;
  const { nearness, sense } = overlap > 0 ? { ...exact, nearness: 0 } : nearnessOf(entry, keys);
  const own = lang === target ? [] : kanjiOf(reading.entry.headword);
  const theirs = own.length > 0 ? kanjiOf(entry.headword) : [];
  const shared = own.filter((kanji) => theirs.includes(kanji)).length;
  const score =
    WORTH.overlap * (overlap + nearness) +
    WORTH.commonness * entry.commonness +
    WORTH.wordClass * (pos === 'verb' && entry.wordClass === 'vs' ? 1 : classFit(pos, sense)) +
    WORTH.unlikely * (unlikeliness(sense) + Number(sense.pos.includes('name') && pos !== 'name')) +
    (WORTH.sharedCharacters * shared) / Math.max(own.length, theirs.length, 1) +
    WORTH.sameCharacters * Number(overlap > 0.5 && own.length > 1 && own.join() === theirs.join()) +
    WORTH.oneCharacter * Number(entry.headword.length === 1 && own.length !== 1) +
    (/^[ァ-ー]+$/.test(entry.headword)
      ? (pos === 'noun' ? Number(isCommon(entry)) : -2) * WORTH.loanword
      : 0);
  return { entry, sense, overlap, score };
}

const byScore = (a: Candidate, b: Candidate): number => b.score - a.score;

/** Finds Japanese or Chinese words for a sense by reading their dictionary backwards. */
export class Equivalents {
  constructor(
    private readonly dictionary: Dictionary,
    private readonly embedder: Embedder,
  ) {}

  /** The fair matches, best first. Where none has the same gloss, those with like ones are tried. */
  async find(search: Search): Promise<Candidate[]> {
    const { reading, pos, target } = search;
    const keys = this.keysFor(search);
    const exact = [...keys.keys()].flatMap((key) => this.dictionary.glossedAs(target, key));
    const found = await this.judge([...exact, ...this.cognates(search)], keys, search);
    const isStrict = pos === 'name' || DENIAL.test(reading.sense.glosses[0] ?? '');
    if (found.length > 0 || isStrict || !search.context) return found;
    return this.judge(this.alike(search), keys, search);
  }

  /** EDICT glosses 確認する as "confirmation"; this gives "confirm". */
  verbsFor(sense: Sense): string[] {
    if (!sense.pos.includes('noun')) return [];
    return sense.glosses.slice(0, 3).flatMap((gloss) => {
      const [head = '', ...rest] = glossKey(gloss).split(' ');
      if (rest.length > 0 && !head.endsWith('ing')) return [];
      const [entry] = this.dictionary.find('en', head);
      const isVerb = entry?.senses.some(({ pos }) => pos.includes('verb'));
      const verb = entry?.verb ?? (isVerb ? head : this.stemOf(head));
      return verb ? [verb, ...rest].join(' ') : [];
    });
  }

  private stemOf(gerund: string): string | undefined {
    const stem = /^(.{2,})ing$/.exec(gerund)?.[1];
    const isVerb = (word: string): boolean =>
      this.dictionary.find('en', word)[0]?.senses.some(({ pos }) => pos.includes('verb')) ?? false;
    return stem && [`${stem}e`, stem, stem.slice(0, -1)].find(isVerb);
  }

  private keysFor({ reading, pos, lang }: Search): Keys {
    const { glosses } = reading.sense;
    if (pos === 'name') {
      // A name is its first words alone: "Madonna, US pop singer".
      return keysOf(reading, lang === 'en' ? [] : glosses[0]!.split(',', 1), lang);
    }
    const verbs = lang === 'en' ? [] : this.verbsFor(reading.sense);
    return keysOf(reading, pos === 'verb' ? [...verbs, ...glosses] : [...glosses, ...verbs], lang);
  }

  private async judge(pool: Entry[], keys: Keys, search: Search): Promise<Candidate[]> {
    const { reading, context, lang, target } = search;
    const others = pool.filter(
      (entry) => lang !== target || entry.reading !== reading.entry.reading,
    );
    const distinct = new Map(others.map((entry) => [entry.headword + entry.reading, entry]));
    const ranked = [...distinct.values()].map((e) => candidateOf(e, keys, search)).sort(byScore);
    const finalists = ranked
      .slice(0, MAX_FINALISTS)
      .filter(({ score }) => score > ranked[0]!.score - MAX_HANDICAP);
    if (finalists.length === 0) return [];
    const unglossed = finalists.filter(
      ({ overlap, entry }) => context && (overlap < WEAK_OVERLAP || isIdiom(entry)),
    );
    const [sense, word, ...vectors] = await this.embedder.dictionaryWords([
      senseText(reading),
      reading.entry.headword,
      ...finalists.map(({ entry }) => entry.headword),
      ...unglossed.map(senseText),
    ]);
    const glossVectors = vectors.slice(finalists.length);
    const fair = finalists.flatMap((candidate, at) => {
      const gloss = glossVectors[unglossed.indexOf(candidate)];
      const likeness = {
        word: similarity(word!, vectors[at]!),
        sense: similarity(sense!, vectors[at]!),
        gloss: gloss ? similarity(sense!, gloss) : 0,
      };
      const score =
        candidate.score +
        WORTH.likeWord * likeness.word +
        WORTH.likeSense * likeness.sense +
        WORTH.likeLine * similarity(context ?? sense!, vectors[at]!);
      return isFairMatch(candidate, likeness, context !== undefined) ? { ...candidate, score } : [];
    });
    return fair.sort(byScore);
  }

  private cognates({ reading: { entry }, lang, target }: Search): Entry[] {
    if (lang === target || !/^\p{sc=Han}{2,}$/u.test(entry.headword)) return [];
    const spelling = target === 'zh' ? toSimplified(entry.headword) : entry.headword;
    return this.dictionary.find(target, spelling).filter(({ senses }) => senses.length > 0);
  }

  private alike({ reading: { sense, entry }, lang, target }: Search): Entry[] {
    const words = (lang === 'en' ? [entry.headword, ...sense.glosses] : sense.glosses).flatMap(
      tellingWords,
    );
    return this.dictionary.glossedLike(target, words.slice(0, MAX_SEARCH_WORDS));
  }
}
