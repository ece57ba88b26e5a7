import type { Analysis, Range, Word } from './analysis';
import { crossesPause, standsInLine } from './boundaries';
import type { Inflection, LanguageRules, Respelling } from './languages/languageRules';
import { splitsContraction } from './latinWords';
import { append, SubstringIndex } from './SubstringIndex';

export interface Entry {
  cardId: string;
  phrase: Analysis;
}

export type Report = (entry: Entry, range: Range) => void;

function pairs(first: string[], second: string[]): string[] {
  const keys: string[] = [];
  for (const a of first) for (const b of second) keys.push(`${a} ${b}`);
  return keys;
}

/** Such a hit has been judged already, by stricter rules. */
function isAsWritten({ words }: Analysis, heard: Word[]): boolean {
  return words.length === heard.length && words.every(({ text }, at) => text === heard[at]!.text);
}

/** The phrases of one language, found as written, in another spelling, and in another form. */
export class LanguageIndex {
  private readonly written = new SubstringIndex<Entry>();
  private readonly respelled = new SubstringIndex<Entry>();
  /** By the keys of the core's first two words, or of its only one. */
  private readonly inflected = new Map<string, { entry: Entry; core: Word[] }[]>();

  constructor(private readonly rules: LanguageRules) {}

  add(entry: Entry): void {
    const { respelling, inflection } = this.rules;
    this.written.add(entry.phrase.text, entry);
    if (respelling) this.respelled.add(respelling.of(entry.phrase).text, entry);
    if (!inflection) return;
    const core = inflection.core(entry.phrase.words);
    const [first = [], second] = core.slice(0, 2).map(inflection.keys);
    for (const key of second ? pairs(first, second) : first) {
      append(this.inflected, key, { entry, core });
    }
  }

  /** Reports the surest kind of hit first. One place may be reported more than once. */
  search(line: Analysis, report: Report): void {
    const { respelling, inflection } = this.rules;
    this.written.search(line.text, (entry, range) => {
      if (standsInLine(entry.phrase, line, range, this.rules)) report(entry, range);
    });
    if (respelling) this.searchRespelled(line, respelling, report);
    if (inflection) this.searchForms(line, inflection, report);
  }

  private searchRespelled(line: Analysis, respelling: Respelling, report: Report): void {
    const { text, place } = respelling.of(line);
    this.respelled.search(text, (entry, found) => {
      const range = place(found);
      if (!range || line.text.slice(range.from, range.to) === entry.phrase.text) return;
      if (respelling.isSamePhrase(entry.phrase, line, range)) report(entry, range);
    });
  }

  private searchForms(line: Analysis, inflection: Inflection, report: Report): void {
    const keys = line.words.map(inflection.keys);
    keys.forEach((own, index) => {
      for (const key of [...own, ...pairs(own, keys[index + 1] ?? [])]) {
        for (const { entry, core } of this.inflected.get(key) ?? []) {
          const heard = line.words.slice(index, index + core.length);
          if (heard.length < core.length || isAsWritten(entry.phrase, heard)) continue;
          if (!inflection.isForm(core, heard, line)) continue;
          const last = line.words[inflection.lastOfEnding(line, index + core.length - 1)]!;
          const range = { from: heard[0]!.from, to: last.to };
          if (crossesPause(entry.phrase, line, heard) || splitsContraction(line, range)) continue;
          report(entry, range);
        }
      }
    });
  }
}
