import { readFileSync } from 'node:fs';

/** Reads one of the lexicon's own tables. Its first line names the columns. */
export function readTable<Column extends string>(url: URL): Record<Column, string>[] {
  const [header = [], ...rows] = readFileSync(url, 'utf8')
    .split(/\r?\n/)
    .filter(Boolean)
    .map((line) => line.split('\t'));
  return rows.map(
    (cells) =>
      Object.fromEntries(header.map((name, at) => [name, cells[at] ?? ''])) as Record<
        Column,
        string
      >,
  );
}
