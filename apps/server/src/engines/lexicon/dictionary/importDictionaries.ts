import { readFileSync, renameSync, rmSync } from 'node:fs';

import type { Lang } from '@lts/protocol';
import Database from 'better-sqlite3';

import type { EngineMethods } from '../../process/messages';
import { roughSyllables } from '../languages/chinese/roughSyllables';
import type { SourceEntry } from './entry';
import { glossKey } from './glossKey';
import { parseCedict } from './sources/cedict';
import { parseEdict } from './sources/edict';
import { readWordFrequency } from './sources/wordFrequency';
import { readWordnet } from './sources/wordnet';

export interface ImportJob {
  path: string;
  edictPath: string;
  cedictPath: string;
  jiebaPath: string;
  vocabularyPath: string;
}

const SCHEMA = `
  CREATE TABLE entries (id INTEGER PRIMARY KEY, commonness REAL, json TEXT);
  CREATE TABLE spellings (
    lang TEXT, spelling TEXT, entry INTEGER, PRIMARY KEY (lang, spelling, entry)
  ) WITHOUT ROWID;
  CREATE TABLE glosses (
    lang TEXT, gloss TEXT, entry INTEGER, PRIMARY KEY (lang, gloss, entry)
  ) WITHOUT ROWID;
  CREATE TABLE sounds (sound TEXT, entry INTEGER, PRIMARY KEY (sound, entry)) WITHOUT ROWID;
  CREATE VIRTUAL TABLE gloss_words USING fts5(lang, words, content='', tokenize='porter');
`;

function insertEntries(database: Database.Database, lang: Lang, entries: SourceEntry[]): void {
  const addEntry = database.prepare('INSERT INTO entries (commonness, json) VALUES (?, ?)');
  const addSpelling = database.prepare('INSERT OR IGNORE INTO spellings VALUES (?, ?, ?)');
  const addGloss = database.prepare('INSERT OR IGNORE INTO glosses VALUES (?, ?, ?)');
  const addSound = database.prepare('INSERT INTO sounds VALUES (?, ?)');
  const addWords = database.prepare(
    'INSERT INTO gloss_words (rowid, lang, words) VALUES (?, ?, ?)',
  );
  for (const { spellings, ...entry } of entries) {
    const id = addEntry.run(entry.commonness, JSON.stringify(entry)).lastInsertRowid;
    for (const spelling of spellings) addSpelling.run(lang, spelling, id);
    if (lang === 'zh') addSound.run(roughSyllables(entry.headword).join(' '), id);
    if (lang === 'en') continue;
    const keys = entry.senses.flatMap((sense) => sense.glosses.map(glossKey)).filter(Boolean);
    for (const key of keys) addGloss.run(lang, key, id);
    addWords.run(id, lang, keys.join(' '));
  }
}

/** The file gets its name only once it is whole, so an interrupted import is simply done again. */
export function load(job: ImportJob): EngineMethods {
  const unfinished = `${job.path}.${process.pid}.unfinished`;
  const read = (path: string): string => readFileSync(path, 'utf8');
  const database = new Database(unfinished);
  try {
    database.pragma('journal_mode = MEMORY');
    database.exec(SCHEMA);
    database.transaction(() => {
      const edict = new TextDecoder('euc-jp').decode(readFileSync(job.edictPath));
      insertEntries(database, 'ja', parseEdict(edict, readWordFrequency(read(job.vocabularyPath))));
      const english = readWordnet();
      insertEntries(database, 'en', english);
      const classes = new Map(english.map(({ headword, senses }) => [headword, senses[0]!.pos[0]]));
      const chinese = parseCedict(read(job.cedictPath), read(job.jiebaPath), (word) =>
        classes.get(word),
      );
      insertEntries(database, 'zh', chinese);
    })();
    database.close();
    renameSync(unfinished, job.path);
    return {};
  } finally {
    rmSync(unfinished, { force: true });
  }
}
