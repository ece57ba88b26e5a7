import type { Lang, PartOfSpeech } from '@lts/protocol';

import { type Entry, isIdiom } from '../dictionary/entry';
import { toSimplified } from './characterForms';
import { classFit, type Reading, unlikeliness } from './likelySenses';
import { type Keys, nearnessOf, overlapOf } from './overlap';

/** Past this, being commoner makes a word only a little likelier. */
const FAMILIAR = 0.6;
const SAME_GLOSS = 0.85;

/** What ranks candidates. Fitted to parallel text, and then to model-labelled candidates. */
const RANK = {
  overlap: 5,
  nearness: 2.5,
  commonness: 2.7,
  familiarity: 2.7,
  wordClass: 1.5,
  otherClass: -3,
  unlikely: -0.9,
  strayName: -10,
  sharedCharacters: 1,
  sameCharacters: 1.6,
  oneCharacter: -1.3,
  loanword: 1.2,
  likeWord: 5.8,
  likeSense: 4.8,
  likeLine: 4.2,
};

/** The log odds that a candidate is right, fitted to the same labels. */
const TRUST = {
  base: -5.2,
  overlap: 1.8,
  familiarity: 1.1,
  oneCharacter: -0.7,
  sameCharacters: 0.8,
  fromEnglish: 0.5,
  bothIdioms: 1,
  plainGloss: 1.2,
  otherClass: -1,
  otherName: -10,
  strayName: -10,
  likeWord: 3,
  likeSense: 1.3,
};

export interface Search {
  reading: Reading;
  pos: PartOfSpeech;
  lang: Lang;
  target: Lang;
  /** What the line means, where the sense is the one meant in it. */
  context?: Float32Array;
  /** The first gloss can mean only one thing in English, so nothing is lost on the way through it. */
  isPlain?: boolean;
}

/** A word in the reader's language that may say the same. */
export interface Candidate {
  entry: Entry;
  score: number;
  trust: number;
}

function kanjiOf(word: string): string[] {
  return toSimplified(word.replace(/^御/, '')).match(/\p{sc=Han}/gu) ?? [];
}

/** Adds some evidence to a candidate's score and trust. */
export function weigh(candidate: Candidate, evidence: Record<string, number>): Candidate {
  const sum = (worth: Record<string, number>): number =>
    Object.entries(evidence).reduce(
      (total, [name, value]) => total + (worth[name] ?? 0) * value,
      0,
    );
  return { ...candidate, score: candidate.score + sum(RANK), trust: candidate.trust + sum(TRUST) };
}

/** An entry, weighed by all that the dictionaries alone can tell. */
export function candidateOf(entry: Entry, keys: Keys, search: Search): Candidate {
  const { reading, pos, lang, target } = search;
  const exact = overlapOf(entry, keys);
  const near = exact.overlap > 0 ? { ...exact, nearness: 0 } : nearnessOf(entry, keys);
  // Glosses that differ only in endings and small words are the same: "buy tickets", "buy a ticket".
  const isSameGloss = near.nearness >= SAME_GLOSS;
  const overlap = isSameGloss ? near.nearness * SAME_GLOSS : exact.overlap;
  const nearness = isSameGloss ? 0 : near.nearness;
  const { sense } = near;
  const own = lang === target ? [] : kanjiOf(reading.entry.headword);
  const theirs = own.length > 0 ? kanjiOf(entry.headword) : [];
  const shared = own.filter((kanji) => theirs.includes(kanji)).length;
  const isLoanword = /^[ァ-ー]+$/.test(entry.headword);
  return weigh(
    { entry, score: 0, trust: TRUST.base },
    {
      overlap,
      nearness,
      commonness: entry.commonness,
      familiarity: Math.min(entry.commonness, FAMILIAR),
      wordClass: pos === 'verb' && entry.wordClass === 'vs' ? 1 : classFit(pos, sense),
      // "To master" is not "a master". A Japanese noun may act as a verb, and so may be either.
      otherClass: Number(
        entry.wordClass !== 'vs' &&
          reading.entry.wordClass !== 'vs' &&
          [pos, sense.pos[0]].sort().join() === 'noun,verb',
      ),
      unlikely: unlikeliness(sense),
      otherName: Number(pos === 'name' && overlap === 0),
      // A bush is not 布什. EDICT calls its names nouns, and shows them only by a capital.
      strayName: Number(
        sense.pos.includes('name') &&
          pos !== 'name' &&
          (lang === 'en' || !/^[A-Z]/.test(reading.sense.glosses[0] ?? '')),
      ),
      sharedCharacters: shared / Math.max(own.length, theirs.length, 1),
      // Without a gloss in common, the same characters may be a false friend: 手紙.
      sameCharacters: Number(
        overlap + nearness > 0.4 && own.length > 1 && own.join() === theirs.join(),
      ),
      oneCharacter: Number(entry.headword.length === 1),
      loanword: isLoanword ? (pos === 'noun' ? 2 * entry.commonness - 0.3 : -0.5) : 0,
      plainGloss: Number(overlap >= SAME_GLOSS && search.isPlain === true),
      fromEnglish: Number(lang === 'en' && overlap > 0),
      bothIdioms: Number(overlap + nearness > 0.5 && isIdiom(entry) && isIdiom(reading.entry)),
    },
  );
}
