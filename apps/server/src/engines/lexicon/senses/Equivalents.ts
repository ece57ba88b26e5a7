import type { Lang, PartOfSpeech } from '@lts/protocol';
import { Converter } from 'opencc-js/t2cn';

import { similarity } from '../../meaning/vectors';
import type { Dictionary } from '../dictionary/Dictionary';
import type { Entry, Sense } from '../dictionary/entry';
import { glossKey } from '../dictionary/glossKey';
import type { Phrasebook } from '../phrasebook/Phrasebook';
import { senseText } from './chooseSense';
import type { Embedder } from './Embedder';
import { classFit, type Reading, unlikeliness } from './likelySenses';

const MAX_KEYS = 6;
export const LIMITS = { finalists: 5 };
const SMALL_WORD = /^(?:an?|the|to|of|in|on|at|for|with|and|or|by|be|is|as|up|etc|eg|one|that|it)$/;

export const WEIGHTS = {
  overlap: 2.5,
  commonness: 3,
  everyday: 0.5,
  class: 0.7,
  unlikely: 0.7,
  sameCharacters: 2,
  sharedCharacters: 1,
  oneCharacter: -0.7,
  loanword: -0.3,
  likeSense: 3,
  likeWord: 2,
  likeGloss: 0,
  mutual: 0,
  focus: 0,
};
export type Features = Record<keyof typeof WEIGHTS, number>;

/** A word in the reader's language that may say the same. */
export interface Candidate {
  entry: Entry;
  features: Features;
}

const toSimplified = Converter({ from: 'jp', to: 'cn' });

export function scoreOf({ features }: Candidate): number {
  return Object.entries(WEIGHTS).reduce(
    (sum, [k, w]) => sum + w * features[k as keyof Features],
    0,
  );
}

/** The English words through which a sense is carried over, each with its weight. */
function keysOf({ entry, sense }: Reading, lang: Lang, verbs: string[]): Map<string, number> {
  const glosses = lang === 'en' ? [entry.headword, ...sense.glosses] : [...verbs, ...sense.glosses];
  const keys = [...new Set(glosses.map(glossKey).filter(Boolean))].slice(0, MAX_KEYS);
  return new Map(
    keys.map((key, at) => [key, at === 0 ? 1 : lang === 'en' ? 0.35 : 0.8 / Math.sqrt(at)]),
  );
}

/** How well an entry's glosses agree with the keys. A gloss counts less the later it is listed. */
function overlapOf(entry: Entry, keys: Map<string, number>): { overlap: number; best: Sense } {
  const seen = new Set<string>();
  const bySense = entry.senses.map((sense, senseAt) =>
    sense.glosses.map(glossKey).reduce((sum, key, at) => {
      const weight = seen.has(key) ? 0 : (keys.get(key) ?? 0);
      seen.add(key);
      return sum + weight / Math.sqrt((1 + senseAt) * (1 + at / 2));
    }, 0),
  );
  const best = entry.senses[bySense.indexOf(Math.max(...bySense))]!;
  return { overlap: Math.sqrt(bySense.reduce((a, b) => a + b)), best };
}

function kanjiOf(word: string): string[] {
  return toSimplified(word).match(/\p{sc=Han}/gu) ?? [];
}

/** Finds Japanese or Chinese words for a sense by reading their dictionary backwards. */
export class Equivalents {
  constructor(
    private readonly dictionary: Dictionary,
    private readonly phrasebook: Phrasebook,
    private readonly embedder: Embedder,
  ) {}

  /** Best first. Where no entry has the same gloss, those with like glosses stand in. */
  async find(reading: Reading, pos: PartOfSpeech, lang: Lang, target: Lang): Promise<Candidate[]> {
    const keys = keysOf(reading, lang, pos === 'verb' ? this.verbsFor(reading.sense) : []);
    const isOther = (entry: Entry): boolean =>
      lang !== target || entry.reading !== reading.entry.reading;
    const exact = [...keys.keys()].flatMap((key) => this.dictionary.glossedAs(target, key));
    const cognates = lang === 'en' || lang === target ? [] : this.cognates(reading.entry, target);
    const pool = (exact.some(isOther) ? exact : this.alike(reading, target)).concat(cognates);
    const distinct = new Map(pool.filter(isOther).map((e) => [e.headword + e.reading, e]));
    const finalists = [...distinct.values()]
      .map((entry) => ({
        entry,
        features: this.featuresOf(entry, reading, keys, pos, lang, target),
      }))
      .sort((a, b) => scoreOf(b) - scoreOf(a))
      .slice(0, LIMITS.finalists);
    const [sense, word, ...vectors] = await this.embedder.dictionaryWords([
      senseText(reading),
      reading.entry.headword,
      ...finalists.map(({ entry }) => entry.headword),
      ...finalists.map(({ entry }) => senseText({ sense: overlapOf(entry, keys).best })),
    ]);
    finalists.forEach(({ features }, at) => {
      features.likeSense = similarity(sense!, vectors[at]!);
      features.likeWord = similarity(word!, vectors[at]!);
      features.likeGloss = similarity(sense!, vectors[at + finalists.length]!);
    });
    return finalists.sort((a, b) => scoreOf(b) - scoreOf(a));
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

  private cognates({ headword }: Entry, target: Lang): Entry[] {
    if (!/^\p{sc=Han}{2,}$/u.test(headword)) return [];
    const spelling = target === 'zh' ? toSimplified(headword) : headword;
    return this.dictionary.find(target, spelling).filter(({ senses }) => senses.length > 0);
  }

  private alike({ sense }: Reading, target: Lang): Entry[] {
    const words = (sense.definition ? [sense.definition] : sense.glosses.slice(0, 3))
      .flatMap((gloss) => glossKey(gloss).split(' '))
      .filter((word) => word && !SMALL_WORD.test(word));
    return this.dictionary.glossedLike(target, words.slice(0, 8));
  }

  private featuresOf(
    entry: Entry,
    reading: Reading,
    keys: Map<string, number>,
    pos: PartOfSpeech,
    lang: Lang,
    target: Lang,
  ): Features {
    const { overlap, best } = overlapOf(entry, keys);
    const own = lang === target ? [] : kanjiOf(reading.entry.headword);
    const theirs = own.length > 0 ? kanjiOf(entry.headword) : [];
    const shared = own.filter((kanji) => theirs.includes(kanji)).length;
    const isEveryday = this.phrasebook.sensesOf(target, entry.headword).length > 0;
    return {
      overlap,
      commonness: entry.commonness,
      everyday: Number(isEveryday),
      class: pos === 'verb' && entry.wordClass === 'vs' ? 1 : classFit(pos, best),
      unlikely: -unlikeliness(best),
      sameCharacters: Number(own.length > 1 && own.join() === theirs.join()),
      sharedCharacters: shared / Math.max(own.length, theirs.length, 1),
      oneCharacter: Number(entry.headword.length === 1),
      loanword: Number(/^[ァ-ー]+$/.test(entry.headword)),
      likeSense: 0,
      likeWord: 0,
      likeGloss: 0,
      mutual: Number(glossKey(entry.senses[0]?.glosses[0] ?? '') === [...keys.keys()][0]),
      focus: best.glosses.filter((gloss) => keys.has(glossKey(gloss))).length / best.glosses.length,
    };
  }
}
