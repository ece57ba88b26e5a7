export const firstRelease = `
CREATE TABLE sessions (
  id TEXT PRIMARY KEY NOT NULL,
  mode TEXT NOT NULL,
  langs TEXT NOT NULL,
  startedAt INTEGER NOT NULL,
  endedAt INTEGER,
  billedSeconds INTEGER NOT NULL,
  title TEXT NOT NULL
);
CREATE INDEX sessionsByStart ON sessions (startedAt);

CREATE TABLE segments (
  id TEXT PRIMARY KEY NOT NULL,
  sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  tStartMs INTEGER NOT NULL,
  speakerSide TEXT NOT NULL,
  lang TEXT NOT NULL,
  text TEXT NOT NULL,
  tokens TEXT NOT NULL,
  suggested TEXT NOT NULL,
  translation TEXT NOT NULL,
  translationLang TEXT,
  translationBy TEXT,
  gold TEXT NOT NULL,
  followsGap INTEGER NOT NULL
);
CREATE INDEX segmentsBySession ON segments (sessionId, tStartMs);
CREATE INDEX segmentsUntranslated ON segments (sessionId)
  WHERE translationLang IS NOT NULL AND translationBy IS NULL;

CREATE TABLE shareLinks (
  id TEXT PRIMARY KEY NOT NULL,
  sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  serverAddress TEXT NOT NULL,
  url TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  revoked INTEGER NOT NULL
);

-- The source ids are no foreign keys: a card outlives its Session, and syncs without it.
CREATE TABLE cards (
  id TEXT PRIMARY KEY NOT NULL,
  phrase TEXT NOT NULL,
  normPhrase TEXT NOT NULL,
  lang TEXT NOT NULL,
  state TEXT NOT NULL,
  due INTEGER NOT NULL,
  stability REAL NOT NULL,
  difficulty REAL NOT NULL,
  reps INTEGER NOT NULL,
  lapses INTEGER NOT NULL,
  learningSteps INTEGER NOT NULL,
  lastReview INTEGER,
  lastReviewDay TEXT,
  lastGrade INTEGER,
  settledAt INTEGER,
  returnCount INTEGER NOT NULL,
  lastReturnedAt INTEGER,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  tokens TEXT NOT NULL,
  ruby TEXT NOT NULL,
  reading TEXT,
  translation TEXT NOT NULL,
  translationBy TEXT,
  isWordByWord INTEGER NOT NULL,
  imageUri TEXT,
  note TEXT,
  typedAt TEXT NOT NULL,
  sourceSessionId TEXT,
  sourceSegmentId TEXT,
  sourceSnippet TEXT NOT NULL,
  sourcePhraseStart INTEGER NOT NULL,
  sourcePhraseEnd INTEGER NOT NULL,
  sourceTranslation TEXT NOT NULL,
  sourceTranslationBy TEXT,
  sourceTitle TEXT NOT NULL,
  sourceSpokenAt INTEGER NOT NULL,
  gloss TEXT,
  notes TEXT,
  explanation TEXT,
  searchText TEXT NOT NULL,
  UNIQUE (lang, normPhrase)
);
CREATE INDEX cardsForDeck ON cards (createdAt, id, state, searchText);
CREATE INDEX cardsBySession ON cards (sourceSessionId);
CREATE INDEX cardsAsReturnedHints ON cards (returnCount, createdAt, lang, phrase);
CREATE INDEX cardsAsNewHints ON cards (createdAt, lang, phrase);
CREATE INDEX cardsInQueue ON cards (returnCount DESC, due, state) WHERE state != 'settled';
CREATE INDEX cardsSettled ON cards (settledAt, state) WHERE state = 'settled';
CREATE INDEX cardsBySaving ON cards (createdAt);

CREATE TABLE reviews (
  id TEXT PRIMARY KEY NOT NULL,
  cardId TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
  sequence INTEGER NOT NULL,
  reviewedAt INTEGER NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  grade INTEGER NOT NULL,
  elapsedDays REAL NOT NULL,
  scheduledDays REAL NOT NULL
);
CREATE INDEX reviewsByCard ON reviews (cardId, sequence);

CREATE TABLE resets (
  id TEXT PRIMARY KEY NOT NULL,
  cardId TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
  sequence INTEGER NOT NULL,
  at INTEGER NOT NULL
);
CREATE INDEX resetsByCard ON resets (cardId, sequence);

-- A return outlives its Session too.
CREATE TABLE returns (
  id TEXT PRIMARY KEY NOT NULL,
  cardId TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
  sequence INTEGER NOT NULL,
  at INTEGER NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  day TEXT NOT NULL,
  sessionId TEXT NOT NULL,
  segmentId TEXT NOT NULL,
  line TEXT NOT NULL,
  phraseStart INTEGER NOT NULL,
  phraseEnd INTEGER NOT NULL,
  UNIQUE (cardId, sessionId)
);
CREATE INDEX returnsByTime ON returns (at);
CREATE INDEX returnsByDay ON returns (day, at);
CREATE INDEX returnsBySession ON returns (sessionId);

CREATE TABLE shadowAttempts (
  id TEXT PRIMARY KEY NOT NULL,
  cardId TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
  score INTEGER NOT NULL CHECK (score BETWEEN 0 AND 100),
  at INTEGER NOT NULL
);
CREATE INDEX shadowAttemptsByCard ON shadowAttempts (cardId, at);

-- Numbers each change to a card's wording, so that the matcher reads only what it has not seen.
CREATE TABLE wordings (
  revision INTEGER PRIMARY KEY AUTOINCREMENT,
  cardId TEXT NOT NULL UNIQUE REFERENCES cards (id) ON DELETE CASCADE
);
CREATE TRIGGER wordingAdded AFTER INSERT ON cards BEGIN
  INSERT INTO wordings (cardId) VALUES (new.id);
END;
CREATE TRIGGER wordingChanged AFTER UPDATE OF phrase, lang, tokens ON cards BEGIN
  DELETE FROM wordings WHERE cardId = new.id;
  INSERT INTO wordings (cardId) VALUES (new.id);
END;
`;
