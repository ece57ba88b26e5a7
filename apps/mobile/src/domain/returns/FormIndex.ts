import type { Analysis, Entry, Range, Report, Word } from './analysis';
import { crossesPause } from './boundaries';
import type { Inflection } from './languages/languageRules';
import { splitsContraction } from './latinWords';
import { append } from './SubstringIndex';

/** A run of words that begins some phrases. */
interface Node {
  words: Word[];
  /** The phrases that are these words, apart from their endings. */
  entries: Entry[];
  /** By each key of their last word. */
  longer?: Map<string, Node[]>;
}

interface Search {
  line: Analysis;
  /** Those of each of the line's words. */
  keys: string[][];
  /** The word at which the phrase would start. */
  first: number;
  report: Report;
}

function isAlike(a: Word, b: Word): boolean {
  return (
    a.text === b.text &&
    a.lemma === b.lemma &&
    a.pos === b.pos &&
    a.reading === b.reading &&
    a.written === b.written
  );
}

/** Such a hit has been judged already, by stricter rules. */
function isAsWritten({ words }: Analysis, heard: Word[]): boolean {
  if (words.length !== heard.length) return false;
  for (let at = 0; at < words.length; at++) if (words[at]!.text !== heard[at]!.text) return false;
  return true;
}

/** Each node once. Most words are under one key at most, and then nothing is copied. */
function nodesUnder(longer: Map<string, Node[]>, keys: string[]): Node[] | undefined {
  let nodes: Node[] | undefined;
  for (let at = 0; at < keys.length; at++) {
    const more = longer.get(keys[at]!);
    if (more) nodes = nodes ? [...new Set(nodes.concat(more))] : more;
  }
  return nodes;
}

/** A tree of words, which finds phrases in another tense or number. */
export class FormIndex {
  private readonly root: Node = { words: [], entries: [] };

  constructor(private readonly inflection: Inflection) {}

  add(entry: Entry): void {
    const core = this.inflection.core(entry.phrase.words);
    if (this.inflection.isFixed(entry.phrase, core)) return;
    core.reduce((node, word) => this.extend(node, word), this.root).entries.push(entry);
  }

  search(line: Analysis, report: Report): void {
    const keys = line.words.map(this.inflection.keys);
    for (let first = 0; first < keys.length; first++)
      this.walk(this.root, { line, keys, first, report });
  }

  private walk({ words, longer }: Node, search: Search): void {
    const keys = search.keys[search.first + words.length];
    if (!longer || !keys) return;
    const nodes = nodesUnder(longer, keys);
    if (!nodes) return;
    const heard = search.line.words.slice(search.first, search.first + words.length + 1);
    // Many forms of one phrase meet here, and what depends on the line alone is worked out once.
    let range: Range | null | undefined;
    for (let at = 0; at < nodes.length; at++) {
      const next = nodes[at]!;
      if (next.longer) this.walk(next, search);
      const { entries } = next;
      if (entries.length === 0 || range === null) continue;
      if (entries.length === 1 && isAsWritten(entries[0]!.phrase, heard)) continue;
      if (!this.inflection.isForm(next.words, heard, search.line)) continue;
      range ??= this.rangeOf(heard, search);
      if (range) this.reportEntries(entries, heard, range, search);
    }
  }

  private extend(node: Node, word: Word): Node {
    const longer = (node.longer ??= new Map<string, Node[]>());
    const keys = this.inflection.keys(word);
    const known = longer.get(keys[0]!)?.find(({ words }) => isAlike(words.at(-1)!, word));
    if (known) return known;
    const added: Node = { words: [...node.words, word], entries: [] };
    for (const key of keys) append(longer, key, added);
    return added;
  }

  /** The words heard with their ending, or null if they are no form of anything. */
  private rangeOf(heard: Word[], { line, first }: Search): Range | null {
    if (this.inflection.isFixed(line, heard)) return null;
    const last = line.words[this.inflection.lastOfEnding(line, first + heard.length - 1)]!;
    const range = { from: heard[0]!.from, to: last.to };
    return splitsContraction(line, range) ? null : range;
  }

  private reportEntries(
    entries: Entry[],
    heard: Word[],
    range: Range,
    { line, report }: Search,
  ): void {
    for (let at = 0; at < entries.length; at++) {
      const entry = entries[at]!;
      if (isAsWritten(entry.phrase, heard) || crossesPause(entry.phrase, line, heard)) continue;
      if (!this.inflection.isOtherUse?.(entry.phrase, heard, line)) report(entry, range);
    }
  }
}
