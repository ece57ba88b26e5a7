import type {
  Lang,
  LookupResponse,
  PhraseInLine,
  Span,
  Token,
  TranslateRequest,
  TranslateResponse,
} from '@lts/protocol';

import type { Lexicon } from '../../apps/server/src/engines/engines';
import { ScriptedEngine } from './ScriptedEngine';

/** Needs no dictionary. Each map, keyed by the line or phrase, overrides the default answer. */
export class ScriptedLexicon extends ScriptedEngine implements Lexicon {
  readonly tokens = new Map<string, Token[]>();
  /** The phrase to suggest for a line; by default its longest word. */
  readonly suggestions = new Map<string, string>();
  readonly keyWordLines = new Map<string, string>();
  readonly lookups = new Map<string, Partial<LookupResponse>>();
  readonly descriptions = new Map<string, Partial<TranslateResponse>>();

  async analyse(text: string, lang: Lang): Promise<{ tokens: Token[]; suggested: Span }> {
    this.requireReady();
    const tokens = this.tokenize(text, lang);
    const phrase = this.suggestions.get(text);
    if (phrase) {
      const start = text.indexOf(phrase);
      return { tokens, suggested: { start, end: start + phrase.length } };
    }
    const [longest = { start: 0, end: text.length }] = tokens
      .filter(({ pos }) => pos !== 'punctuation')
      .sort((a, b) => b.end - b.start - (a.end - a.start));
    return { tokens, suggested: { start: longest.start, end: longest.end } };
  }

  async keyWords(text: string, _lang: Lang, readerLang: Lang): Promise<string> {
    this.requireReady();
    return this.keyWordLines.get(text) ?? `${readerLang} key words of ${text}`;
  }

  async lookUp({ phrase, lang }: PhraseInLine): Promise<LookupResponse> {
    this.requireReady();
    const tokens = this.tokenize(phrase, lang);
    return { ruby: [], gloss: `gloss of ${phrase}`, tokens, ...this.lookups.get(phrase) };
  }

  async describe({ phrase, nativeLang }: TranslateRequest): Promise<TranslateResponse> {
    this.requireReady();
    return {
      text: `${nativeLang} meaning of ${phrase}`,
      by: 'dictionary',
      isWordByWord: false,
      gloss: `gloss of ${phrase}`,
      notes: {
        headword: null,
        sense: `sense of ${phrase}`,
        otherSenses: [],
        pieces: [],
        literal: '',
        tone: [],
      },
      ...this.descriptions.get(phrase),
    };
  }

  async embed(texts: string[]): Promise<Float32Array[]> {
    this.requireReady();
    return texts.map(() => Float32Array.of(1));
  }

  private tokenize(text: string, lang: Lang): Token[] {
    const scripted = this.tokens.get(text);
    if (scripted) return scripted;
    return [...new Intl.Segmenter(lang, { granularity: 'word' }).segment(text)]
      .filter(({ segment }) => segment.trim())
      .map(({ segment, index, isWordLike }) => ({
        start: index,
        end: index + segment.length,
        lemma: segment.toLowerCase(),
        reading: '',
        pos: isWordLike ? 'noun' : 'punctuation',
      }));
  }
}
