import type { Lang, PartOfSpeech } from '@lts/protocol';
import { Converter } from 'opencc-js/t2cn';

import { similarity } from '../../meaning/vectors';
import type { Dictionary } from '../dictionary/Dictionary';
import { type Entry, isCommon, type Sense } from '../dictionary/entry';
import { glossKey } from '../dictionary/glossKey';
import { senseText } from './chooseSense';
import type { Embedder } from './Embedder';
import { classFit, type Reading, unlikeliness } from './likelySenses';
import { type Keys, keysOf, overlapOf } from './overlap';

const MAX_FINALISTS = 5;
/** A candidate that starts further behind than this cannot catch up. */
const MAX_HANDICAP = 2.5;
const MAX_SEARCH_WORDS = 8;
const SMALL_WORD = /^(?:an?|the|to|of|in|on|at|for|with|and|or|by|be|is|as|up|etc|eg|one|that|it)$/;
const DENIAL = /\b(?:no|not|never|cannot|can't|without|unable)\b/;

/** Fitted to how translators put such words in parallel text, then tempered by reading results. */
const WORTH = {
  overlap: 3.5,
  commonness: 4.5,
  wordClass: 1.2,
  unlikely: -1.3,
  sharedCharacters: 1.5,
  oneCharacter: -0.8,
  loanword: 0.6,
  likeWord: 3.5,
  likeSense: 2,
  likeLine: 4,
};

/** A wrong word is worse than none, so the less that the glosses agree, the more the model must. */
const FAIR_MATCHES = [
  { overlap: 0.95, likeWord: 0, likeSense: 0 },
  { overlap: 0.6, likeWord: 0.6, likeSense: 0.35 },
  { overlap: 0.3, likeWord: 0.75, likeSense: 0.45 },
  { overlap: 0, likeWord: 0.88, likeSense: 0.58 },
];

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
  overlap: number;
  score: number;
}

const toSimplified = Converter({ from: 'jp', to: 'cn' });

function kanjiOf(word: string): string[] {
  return toSimplified(word).match(/\p{sc=Han}/gu) ?? [];
}

function candidateOf(entry: Entry, keys: Keys, { reading, pos, lang, target }: Search): Candidate {
  const { overlap, sense } = overlapOf(entry, keys);
  const own = lang === target ? [] : kanjiOf(reading.entry.headword);
  const theirs = own.length > 0 ? kanjiOf(entry.headword) : [];
  const shared = own.filter((kanji) => theirs.includes(kanji)).length;
  const score =
    WORTH.overlap * overlap +
    WORTH.commonness * entry.commonness +
    WORTH.wordClass * (pos === 'verb' && entry.wordClass === 'vs' ? 1 : classFit(pos, sense)) +
    WORTH.unlikely * (unlikeliness(sense) + Number(sense.pos.includes('name') && pos !== 'name')) +
    (WORTH.sharedCharacters * shared) / Math.max(own.length, theirs.length, 1) +
    WORTH.oneCharacter * Number(entry.headword.length === 1) +
    WORTH.loanword * Number(isCommon(entry) && /^[ァ-ー]+$/.test(entry.headword));
  return { entry, overlap, score };
}

const byScore = (a: Candidate, b: Candidate): number => b.score - a.score;

/** Finds Japanese or Chinese words for a sense by reading their dictionary backwards. */
export class Equivalents {
  constructor(
    private readonly dictionary: Dictionary,
    private readonly embedder: Embedder,
  ) {}

  /** The fair matches, best first. */
  async find(search: Search): Promise<Candidate[]> {
    const { reading, context } = search;
    const finalists = this.shortlist(search);
    if (finalists.length === 0) return [];
    const [sense, word, ...vectors] = await this.embedder.dictionaryWords([
      senseText(reading),
      reading.entry.headword,
      ...finalists.map(({ entry }) => entry.headword),
    ]);
    const fair = finalists.flatMap((candidate, at) => {
      const likeSense = similarity(sense!, vectors[at]!);
      const likeWord = similarity(word!, vectors[at]!);
      const likeness =
        WORTH.likeWord * likeWord +
        WORTH.likeSense * likeSense +
        WORTH.likeLine * similarity(context ?? sense!, vectors[at]!);
      const isFair = FAIR_MATCHES.some(
        (least) =>
          candidate.overlap >= least.overlap &&
          likeWord >= least.likeWord &&
          likeSense >= least.likeSense,
      );
      return isFair ? { ...candidate, score: candidate.score + likeness } : [];
    });
    return fair.sort(byScore);
  }

  /** EDICT glosses 確認する as "confirmation"; this gives "confirm". */
  verbsFor(sense: Sense): string[] {
    if (!sense.pos.includes('noun')) return [];
    return sense.glosses.slice(0, 3).flatMap((gloss) => {
      const [entry] = this.dictionary.find('en', glossKey(gloss));
      const isVerb = entry?.senses.some(({ pos }) => pos.includes('verb'));
      return entry?.verb ?? (entry && isVerb ? entry.headword : []);
    });
  }

  private shortlist(search: Search): Candidate[] {
    const { reading, pos, lang, target } = search;
    const verbs = lang === 'en' ? [] : this.verbsFor(reading.sense);
    const { glosses } = reading.sense;
    const ordered = pos === 'verb' ? [...verbs, ...glosses] : [...glosses, ...verbs];
    // A name is its first words alone: "Madonna, US pop singer".
    const named = lang === 'en' ? [] : glosses.slice(0, 1).map((gloss) => gloss.split(',')[0]!);
    const keys = keysOf(reading, pos === 'name' ? named : ordered, lang);
    const isOther = (entry: Entry): boolean =>
      lang !== target || entry.reading !== reading.entry.reading;
    const exact = [...keys.keys()].flatMap((key) => this.dictionary.glossedAs(target, key));
    const isStrict = exact.some(isOther) || pos === 'name' || DENIAL.test(glosses[0] ?? '');
    const pool = [...(isStrict ? exact : this.alike(search)), ...this.cognates(search)];
    const distinct = new Map(pool.filter(isOther).map((e) => [e.headword + e.reading, e]));
    const ranked = [...distinct.values()]
      .map((entry) => candidateOf(entry, keys, search))
      .sort(byScore);
    return ranked
      .slice(0, MAX_FINALISTS)
      .filter(({ score }) => score > ranked[0]!.score - MAX_HANDICAP);
  }

  private cognates({ reading: { entry }, lang, target }: Search): Entry[] {
    if (lang === target || !/^\p{sc=Han}{2,}$/u.test(entry.headword)) return [];
    const spelling = target === 'zh' ? toSimplified(entry.headword) : entry.headword;
    return this.dictionary.find(target, spelling).filter(({ senses }) => senses.length > 0);
  }

  private alike({ reading: { sense, entry }, lang, target }: Search): Entry[] {
    const words = (lang === 'en' ? [entry.headword, ...sense.glosses] : sense.glosses)
      .flatMap((gloss) => glossKey(gloss).split(' '))
      .filter((word) => word && !SMALL_WORD.test(word));
    return this.dictionary.glossedLike(target, words.slice(0, MAX_SEARCH_WORDS));
  }
}
