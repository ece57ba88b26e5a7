import { type Lang, LANGS, type PartOfSpeech } from '@lts/protocol';

import type { Sense, Usage } from '../dictionary/entry';
import { withoutAsides } from '../dictionary/glossKey';
import { readTable } from '../tsv';

type Row = Record<Lang | 'pos' | 'usage' | 'phrase' | 'cue', string>;

function readRows(file: string): Row[] {
  return readTable(new URL(`./${file}.tsv`, import.meta.url));
}

function toSense(row: Row): Sense {
  const equivalents = { ja: row.ja.split('/'), en: row.en.split('/'), zh: row.zh.split('/') };
  return {
    glosses: equivalents.en,
    pos: [row.pos as PartOfSpeech],
    usage: (row.usage?.split(' ').filter(Boolean) ?? []) as Usage[],
    equivalents,
  };
}

/**
 * The project's own table of everyday words and spoken phrases in all three languages. Reading a
 * dictionary backwards is at its worst on the commonest words, and WordNet lacks most idioms.
 */
export class Phrasebook {
  private readonly senses = new Map<string, Sense[]>();

  constructor() {
    const add = (key: string, sense: Sense): void =>
      void this.senses.set(key, [...(this.senses.get(key) ?? []), sense]);
    for (const lang of LANGS) {
      for (const row of readRows(`${lang}Phrases`)) {
        const sense = {
          ...toSense(row),
          isSetPhrase: true,
          cue: row.cue ? new RegExp(row.cue, 'i') : undefined,
        };
        for (const phrase of row.phrase.split('/')) add(`${lang} ${phrase}`, sense);
      }
    }
    for (const sense of readRows('everydayWords').map(toSense)) {
      for (const lang of LANGS) {
        // A pattern or a paraphrase is shown to readers, but is not met in speech.
        const words = sense.equivalents![lang].filter((word) => !/[（〜…]/.test(word));
        const spellings = new Set(words.map((word) => withoutAsides(word).toLowerCase()));
        for (const spelling of spellings) add(`${lang} ${spelling}`, sense);
      }
    }
  }

  sensesOf(lang: Lang, spelling: string): Sense[] {
    return this.senses.get(`${lang} ${spelling}`) ?? [];
  }
}
