import { readTable } from '../tsv';

const CONTEXT_LENGTH = 20;

export type ReadingRules = (text: string, start: number, word: string) => string | undefined;

/**
 * Reads a table of words with several readings. The first row wins whose patterns fit the end of
 * the text before the word and the start of the text after it.
 */
export function loadReadingRules(table: URL): ReadingRules {
  const rules = new Map<string, { reading: string; before: RegExp; after: RegExp }[]>();
  for (const row of readTable<'word' | 'reading' | 'before' | 'after'>(table)) {
    const before = new RegExp(`(?:${row.before})$`, 'u');
    const after = new RegExp(`^(?:${row.after})`, 'u');
    rules.set(row.word, [...(rules.get(row.word) ?? []), { reading: row.reading, before, after }]);
  }
  return (text, start, word) => {
    const end = start + word.length;
    const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
    const after = text.slice(end, end + CONTEXT_LENGTH);
    return rules.get(word)?.find((rule) => rule.before.test(before) && rule.after.test(after))
      ?.reading;
  };
}
