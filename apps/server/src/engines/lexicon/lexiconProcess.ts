import type { Lang, PhraseInLine, TranslateRequest } from '@lts/protocol';

import type { Lexicon } from '../engines';
import { loadMeaning } from '../meaning/loadMeaning';
import type { MeaningFiles } from '../meaning/prepareMeaning';
import { Dictionary } from './dictionary/Dictionary';
import { Vocabulary } from './dictionary/Vocabulary';
import { loadLanguages } from './languages/loadLanguages';
import { describe } from './notes/describe';
import { keyWords } from './notes/keyWords';
import { lookUp } from './notes/lookUp';
import { tokensOf } from './notes/tokens';
import { Wording } from './notes/Wording';
import { Phrasebook } from './phrasebook/Phrasebook';
import { Reader } from './Reader';
import { Embedder } from './senses/Embedder';
import { suggestPhrase } from './suggest';

/** A phrase longer than this is its own context. */
const LONG_PHRASE = 200;

export interface LexiconConfig {
  dictionaryPath: string;
  meaningFiles: MeaningFiles;
}

type Result<Name extends keyof Lexicon> = ReturnType<Lexicon[Name]>;

export type LexiconMethods = {
  embed(texts: string[]): Result<'embed'>;
  analyse(input: { text: string; lang: Lang }): Result<'analyse'>;
  keyWords(input: { text: string; lang: Lang; readerLang: Lang }): Result<'keyWords'>;
  lookUp(request: PhraseInLine): Result<'lookUp'>;
  describe(request: TranslateRequest): Result<'describe'>;
};

export async function load(config: LexiconConfig): Promise<LexiconMethods> {
  const meaning = await loadMeaning(config.meaningFiles);
  const dictionary = new Dictionary(config.dictionaryPath);
  const vocabulary = new Vocabulary(dictionary, new Phrasebook());
  const reader = new Reader(loadLanguages(dictionary, vocabulary));
  const wording = new Wording(dictionary, new Embedder(meaning), reader);
  return {
    embed: (texts) => meaning.embed(texts),
    async analyse({ text, lang }) {
      const passage = reader.readLine(text, lang);
      return { tokens: tokensOf(passage), suggested: suggestPhrase(passage.line, passage.terms) };
    },
    keyWords: async ({ text, lang, readerLang }) =>
      keyWords(await reader.readInTurns(text, lang), readerLang, wording),
    lookUp: async (request) => lookUp(reader.readPhrase(request)),
    async describe(request) {
      const passage =
        request.phrase.length > LONG_PHRASE
          ? await reader.readInTurns(request.phrase, request.lang)
          : reader.readPhrase(request);
      return describe(passage, reader.enclosing(passage), request.nativeLang, wording);
    },
  };
}
