import type { Lang } from '@lts/protocol';

import type { Phrasebook } from '../phrasebook/Phrasebook';
import type { Dictionary } from './Dictionary';
import { type Entry, isCommon, type Sense } from './entry';
import { glossKey } from './glossKey';

const PHRASEBOOK_COMMONNESS = 0.7;

function sharesGloss(a: Sense, b: Sense): boolean {
  const keys = b.glosses.map(glossKey);
  return a.glosses.some((gloss) => keys.includes(glossKey(gloss)));
}

/** The dictionaries and the phrasebook as one. The phrasebook's senses lead, but for those with a cue. */
export class Vocabulary {
  constructor(
    private readonly dictionary: Dictionary,
    private readonly phrasebook: Phrasebook,
  ) {}

  find(lang: Lang, spelling: string): Entry[] {
    const entries = this.dictionary.find(lang, spelling);
    const [main] = entries;
    const direct = this.phrasebook.sensesOf(lang, spelling.toLowerCase());
    // A word in kana may be any of those that sound so.
    const byHeadword = direct.some(({ cue }) => !cue)
      ? []
      : entries.filter(isCommon).flatMap((entry) => this.phrasebook.sensesOf(lang, entry.headword));
    const own = [...new Set([...direct, ...byHeadword])];
    if (own.length === 0) return entries;
    if (!main) {
      return [{ headword: spelling, reading: '', commonness: PHRASEBOOK_COMMONNESS, senses: own }];
    }
    const ownerOf = (sense: Sense): Entry =>
      entries.find((entry) => entry.senses.some((listed) => sharesGloss(listed, sense))) ??
      entries.find(({ headword }) => this.phrasebook.sensesOf(lang, headword).includes(sense)) ??
      main;
    return entries.map((entry) => {
      const added = own.filter((sense) => ownerOf(sense) === entry);
      // WordNet's glosses are synonyms, so a shared one does not show that two senses are one.
      const twins = added.map((sense) =>
        lang === 'en' || sense.cue
          ? undefined
          : entry.senses.find((listed) => sharesGloss(listed, sense)),
      );
      const leading = added.map((sense, at) => ({
        ...sense,
        pos: [...new Set([...sense.pos, ...(twins[at]?.pos ?? [])])],
        usage: sense.usage.length > 0 ? sense.usage : (twins[at]?.usage ?? []).filter(isTone),
      }));
      const senses = [...leading, ...entry.senses.filter((s) => !twins.includes(s))];
      return { ...entry, senses: senses.sort((a, b) => Number(!!a.cue) - Number(!!b.cue)) };
    });
  }
}

function isTone(usage: string): boolean {
  return ['polite', 'honorific', 'humble', 'casual', 'mimetic', 'idiom'].includes(usage);
}
