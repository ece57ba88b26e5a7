import type { Lang } from '@lts/protocol';
import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

import type { Entry } from './entry';

const MAX_ENTRIES = 40;
const REMEMBERED_SPELLINGS = 4000;

type Query = Database.Statement<string[], string>;

/** The imported dictionaries. Every look-up gives its entries commonest first. */
export class Dictionary {
  private readonly recent = new LRUCache<string, Entry[]>({ max: REMEMBERED_SPELLINGS });
  private readonly bySpelling: Query;
  private readonly byGloss: Query;
  private readonly byGlossWords: Query;
  private readonly bySound: Query;
  private readonly nextSpelling: Query;

  constructor(path: string) {
    const database = new Database(path, { readonly: true });
    const query = (sql: string): Query => database.prepare<string[], string>(sql).pluck();
    const entriesIn = (ids: string): Query =>
      query(
        `SELECT json FROM entries WHERE id IN (${ids})
         ORDER BY commonness DESC, id LIMIT ${MAX_ENTRIES}`,
      );
    this.bySpelling = entriesIn('SELECT entry FROM spellings WHERE lang = ? AND spelling = ?');
    this.byGloss = entriesIn('SELECT entry FROM glosses WHERE lang = ? AND gloss = ?');
    this.byGlossWords = entriesIn(
      `SELECT rowid FROM gloss_words WHERE gloss_words MATCH ? ORDER BY rank LIMIT ${MAX_ENTRIES}`,
    );
    this.bySound = entriesIn('SELECT entry FROM sounds WHERE sound = ?');
    this.nextSpelling = query(
      'SELECT spelling FROM spellings WHERE lang = ? AND spelling >= ? ORDER BY spelling LIMIT 1',
    );
  }

  find(lang: Lang, spelling: string): Entry[] {
    const key = `${lang} ${spelling}`;
    const entries = this.recent.get(key) ?? parsed(this.bySpelling.all(lang, spelling));
    // Only what the dictionary has is remembered, so the keys are never someone's own words.
    if (entries.length > 0) this.recent.set(key, entries);
    return entries;
  }

  /** Whether any spelling starts so, which lets a search for longer phrases stop early. */
  hasPrefix(lang: Lang, prefix: string): boolean {
    return this.nextSpelling.get(lang, prefix)?.startsWith(prefix) ?? false;
  }

  /** The Chinese words with these `roughSyllables`. */
  soundingLike(syllables: string[]): Entry[] {
    return parsed(this.bySound.all(syllables.join(' ')));
  }

  /** Reads the dictionary backwards, from a `glossKey`. */
  glossedAs(lang: Lang, key: string): Entry[] {
    return parsed(this.byGloss.all(lang, key));
  }

  /** The entries whose glosses share most with these English words. */
  glossedLike(lang: Lang, words: string[]): Entry[] {
    if (words.length === 0) return [];
    const any = words.map((word) => `"${word.replaceAll('"', '')}"`).join(' OR ');
    return parsed(this.byGlossWords.all(`lang: ${lang} AND words: (${any})`));
  }
}

function parsed(rows: string[]): Entry[] {
  return rows.map((json) => JSON.parse(json) as Entry);
}
