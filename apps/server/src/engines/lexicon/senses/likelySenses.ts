import type { Lang, PartOfSpeech } from '@lts/protocol';

import type { Entry, Sense, Usage } from '../dictionary/entry';
import { partOfSpeechOf, type Term } from '../terms';
import { cueOf } from './cues';

/** One thing that a term may mean. Scores are on a scale of log odds. */
export interface Reading {
  entry: Entry;
  sense: Sense;
  score: number;
}

const SELDOM_MEANT: Partial<Record<Usage, number>> = {
  dated: 2.5,
  rare: 2,
  literary: 1.5,
  vulgar: 1.5,
  dialect: 1.2,
  derogatory: 1,
  bound: 1,
  slang: 0.7,
  technical: 0.6,
  abbreviation: 0.3,
};

/** Taggers are surest of English, and a Chinese word's class is only a guess. */
const PART_OF_SPEECH_WORTH: Record<Lang, number> = { en: 3.2, ja: 1.5, zh: 0.9 };
/** WordNet's senses repeat the phrasebook's, and are carried into other languages less surely. */
const PHRASEBOOK_WORTH: Record<Lang, number> = { en: 3, ja: 2, zh: 2 };
const STRAY_COST = 5;
/** A sense that has a cue is unlikely until the cue is met. */
const UNCUED_COST = 5;
const ONLY_AS_TAGGED: PartOfSpeech[] = ['name', 'suffix'];
const NEAR_CLASSES: Partial<Record<PartOfSpeech, PartOfSpeech[]>> = {
  noun: ['adjective', 'adverb', 'pronoun', 'other'],
  name: ['noun'],
  adjective: ['noun', 'determiner', 'adverb'],
  adverb: ['adjective', 'other', 'conjunction', 'pronoun', 'determiner'],
  determiner: ['adjective', 'pronoun'],
  pronoun: ['determiner', 'noun'],
  preposition: ['conjunction', 'adverb'],
  conjunction: ['preposition', 'adverb'],
  auxiliary: ['verb'],
  interjection: ['other'],
};

export function unlikeliness({ usage }: Sense): number {
  return usage.reduce((sum, label) => sum + (SELDOM_MEANT[label] ?? 0), 0);
}

export function classFit(pos: PartOfSpeech, sense: Sense): number {
  if (sense.pos.includes(pos)) return 1;
  return NEAR_CLASSES[pos]?.some((near) => sense.pos.includes(near)) ? 0.4 : 0;
}

/** A term's senses, likeliest first, from the dictionary's order and labels and the word's class. */
export function likelySenses(term: Term, lang: Lang): Reading[] {
  const pos = partOfSpeechOf(term);
  const isPhrase = term.part.words.length > 1;
  const readings = term.part.entries.flatMap((entry) => {
    const mostUses = Math.max(...entry.senses.map((sense) => sense.uses ?? 0));
    return entry.senses.map((sense, at) => {
      const earlier = entry.senses.slice(0, at).filter(({ cue }) => !cue);
      const rank = earlier.filter((s) => s.pos[0] === sense.pos[0]).length;
      const order =
        sense.uses === undefined
          ? -0.6 * Math.log1p(rank) - 0.4 * Math.log1p(earlier.length)
          : 0.5 * Math.log((sense.uses + 1) / (mostUses + 1)) - 0.5 * Math.log1p(rank);
      const fit = isPhrase ? 0 : PART_OF_SPEECH_WORTH[lang] * classFit(pos, sense);
      // A name or a suffix is meant only where the line shows it to be one.
      const isStray = ONLY_AS_TAGGED.includes(sense.pos[0]!) && !sense.pos.includes(pos);
      const stray = cueOf(sense) ? UNCUED_COST : isStray ? STRAY_COST : 0;
      const isOtherClass = lang === 'en' && !isPhrase && fit === 0;
      const known =
        (sense.equivalents ? PHRASEBOOK_WORTH[lang] / (isOtherClass ? 3 : 1) : 0) +
        Number(sense.isSetPhrase ?? false);
      const score = 3 * entry.commonness + order + fit + known - stray - unlikeliness(sense);
      return { entry, sense, score };
    });
  });
  return readings.sort((a, b) => b.score - a.score);
}
