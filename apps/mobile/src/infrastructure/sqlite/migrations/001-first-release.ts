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
  UNIQUE (lang, normPhrase)
);
CREATE INDEX cardsBySession ON cards (sourceSessionId);
`;
