import type { Lang, Span, Token } from '@lts/protocol';

import { loadMeaning } from '../meaning/loadMeaning';
import type { MeaningFiles } from '../meaning/prepareMeaning';
import { Dictionary } from './dictionary/Dictionary';
import { splitChinese } from './languages/chinese/splitChinese';
import { loadEnglishSplitter } from './languages/english/splitEnglish';
import { loadJapaneseSplitter } from './languages/japanese/splitJapanese';
import { placeWords } from './languages/placeWords';

export interface LexiconConfig {
  dictionaryPath: string;
  meaningFiles: MeaningFiles;
}

export type LexiconMethods = {
  analyse(input: { text: string; lang: Lang }): { tokens: Token[]; suggested: Span };
  embed(texts: string[]): Promise<Float32Array[]>;
};

export async function load(config: LexiconConfig): Promise<LexiconMethods> {
  const meaning = await loadMeaning(config.meaningFiles);
  const dictionary = new Dictionary(config.dictionaryPath);
  const split = {
    ja: loadJapaneseSplitter(dictionary),
    en: loadEnglishSplitter(dictionary),
    zh: (text: string) => splitChinese(text, dictionary),
  };
  return {
    embed: meaning.embed,
    analyse: ({ text, lang }) => ({
      tokens: placeWords(text, split[lang]).map(({ start, end, lemma, reading, pos }) => ({
        start,
        end,
        lemma,
        reading,
        pos,
      })),
      suggested: { start: 0, end: text.length },
    }),
  };
}
