import type { Analysis, Entry, Report } from './analysis';
import { standsInLine } from './boundaries';
import { FormIndex } from './FormIndex';
import type { LanguageRules, Respelling } from './languages/languageRules';
import { SubstringIndex } from './SubstringIndex';

/** The phrases of one language, found as written, in another spelling, and in another form. */
export class LanguageIndex {
  private readonly written = new SubstringIndex<Entry>();
  private readonly respelled = new SubstringIndex<Entry>();
  private readonly forms: FormIndex | undefined;

  constructor(private readonly rules: LanguageRules) {
    this.forms = rules.inflection && new FormIndex(rules.inflection);
  }

  add(entry: Entry): void {
    const { respelling } = this.rules;
    this.written.add(entry.phrase.text, entry);
    const respelled = respelling?.of(entry.phrase).text ?? '';
    if (respelling && respelled.length >= respelling.shortest) this.respelled.add(respelled, entry);
    this.forms?.add(entry);
  }

  /** Reports the surest kind of hit first. One place may be reported more than once. */
  search(line: Analysis, report: Report): void {
    const { respelling } = this.rules;
    // Where no part of a word can count, none is looked up.
    const isSolid = this.rules.standsInside
      ? []
      : line.wordIndexes.map((word, at, all) => word >= 0 && word === all[at - 1]);
    this.written.search(line.text, isSolid, (entry, range) => {
      if (standsInLine(entry.phrase, line, range, this.rules)) report(entry, range);
    });
    if (respelling) this.searchRespelled(line, respelling, report);
    this.forms?.search(line, report);
  }

  private searchRespelled(line: Analysis, respelling: Respelling, report: Report): void {
    const { text, isSolid, place } = respelling.of(line);
    this.respelled.search(text, isSolid, (entry, found) => {
      const range = place(found);
      if (line.text.slice(range.from, range.to) === entry.phrase.text) return;
      if (respelling.isSamePhrase(entry.phrase, line, range)) report(entry, range);
    });
  }
}
