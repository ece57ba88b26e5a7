import { setImmediate } from 'node:timers/promises';

import type { Lang, PhraseInLine, Span } from '@lts/protocol';

import { isIdiom } from './dictionary/entry';
import type { Language, Languages } from './languages/language';
import { placeWords } from './languages/placeWords';
import { type Line, type Part, partsOf } from './parts';
import { rubyOf } from './ruby';
import { type Term, termsOf } from './terms';

/** How much of a long line, on each side of a phrase, is read with it. */
const CONTEXT_LENGTH = 120;
/** A long text is read in stretches, which end with a sentence, or at least a clause, if they can. */
const STRETCH = /.{1,200}(?:[。！？\n]|[.!?]\s|$)|.{1,200}[\s、，]|.{1,200}/gsu;

/** A span of a line, parsed. */
export interface Passage {
  line: Line;
  language: Language;
  span: Span;
  parts: Part[];
  terms: Term[];
}

/** Parses lines, and phrases as they stand in their lines. */
export class Reader {
  constructor(private readonly languages: Languages) {}

  readLine(text: string, lang: Lang): Passage {
    return this.passage(this.split(text, lang), { start: 0, end: text.length });
  }

  /** Reads a text of any length, and lets waiting calls have their turn between its stretches. */
  async readInTurns(text: string, lang: Lang): Promise<Passage> {
    const language = this.languages[lang];
    const parts: Part[] = [];
    for (const { 0: stretch, index } of text.matchAll(STRETCH)) {
      if (index > 0) await setImmediate();
      const words = placeWords(stretch, language.split).map((word) => ({
        ...word,
        start: word.start + index,
        end: word.end + index,
      }));
      parts.push(...partsOf(language, words, { start: index, end: index + stretch.length }));
    }
    const line = { text, lang, words: parts.flatMap((part) => part.words) };
    const span = { start: 0, end: text.length };
    return { line, language, span, parts, terms: termsOf(language, parts) };
  }

  /** A phrase that is not in its line, or that cuts one of its words, is split alone. */
  readPhrase({ phrase, lang, snippet, phraseStart }: PhraseInLine): Passage {
    const isPlaced = phraseStart !== undefined && snippet.startsWith(phrase, phraseStart);
    const found = isPlaced ? phraseStart : snippet.indexOf(phrase);
    if (found < 0) return this.readLine(phrase, lang);
    const from = Math.max(0, found - CONTEXT_LENGTH);
    const line = this.split(snippet.slice(from, found + phrase.length + CONTEXT_LENGTH), lang);
    const span = { start: found - from, end: found - from + phrase.length };
    const cuts = (at: number): boolean =>
      line.words.some(({ start, end }) => start < at && at < end);
    if (!cuts(span.start) && !cuts(span.end)) return this.passage(line, span);
    const ruby = line.lang === 'zh' ? rubyOf(line.words, line.text, lang) : [];
    const own = this.split(phrase, lang).words.map((word) => {
      const [start, end] = [word.start + span.start, word.end + span.start];
      // A hanzi keeps the reading that it has in the whole word: 行 in 银行.
      const syllables = ruby.filter((each) => each.start >= start && each.end <= end);
      return {
        ...word,
        start,
        end,
        reading: syllables.map((s) => s.reading).join(' ') || word.reading,
      };
    });
    const words = [
      ...line.words.filter((word) => word.end <= span.start),
      ...own,
      ...line.words.filter((word) => word.start >= span.end),
    ];
    return this.passage({ ...line, words }, span);
  }

  /** The set phrase, name or grammar of which a passage is only a bit, as "work" may be of "work out". */
  enclosing({ line, span }: Passage): Passage | undefined {
    if (span.end - span.start > CONTEXT_LENGTH) return undefined;
    const { parts } = this.passage(line, { start: 0, end: line.text.length });
    const part = parts.find(({ start, end }) => start <= span.start && span.end <= end);
    if (!part || part.end - part.start <= line.text.slice(span.start, span.end).trim().length)
      return undefined;
    const [entry] = part.entries;
    if (!entry) return part.grammar && part.words.length > 1 ? this.passage(line, part) : undefined;
    const sense = entry.senses.find(({ equivalents }) => equivalents) ?? entry.senses[0]!;
    // The words of a compound or a number keep their own meanings.
    const isSetPhrase =
      sense.isSetPhrase || (sense.equivalents && !['noun', 'number'].includes(sense.pos[0]!));
    // A lone hanzi has too many senses to be read without the rest of its word.
    const isHanzi = line.lang === 'zh' && span.end - span.start === 1;
    const isOpaque = part.words.length > 1 && (isSetPhrase || isHanzi || isIdiom(entry));
    return isOpaque ? this.passage(line, part) : undefined;
  }

  private split(text: string, lang: Lang): Line {
    return { text, lang, words: placeWords(text, this.languages[lang].split) };
  }

  private passage(line: Line, span: Span): Passage {
    const language = this.languages[line.lang];
    const parts = partsOf(language, line.words, span);
    return { line, language, span, parts, terms: termsOf(language, parts) };
  }
}
