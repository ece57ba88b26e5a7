/** A trigger cannot rely on REPLACE, since the statement that fires it may override that. */
const markUnsent = (cardId: string): string => `
  DELETE FROM unsentCards WHERE cardId = ${cardId};
  INSERT INTO unsentCards (cardId) VALUES (${cardId});`;

const rememberRemoved = (table: string): string => `
CREATE TRIGGER ${table}Removed AFTER DELETE ON ${table}
WHEN EXISTS (SELECT 1 FROM cards WHERE id = old.cardId) BEGIN
  INSERT INTO removedEvents (id, cardId) VALUES (old.id, old.cardId) ON CONFLICT DO NOTHING;
END;`;

/**
 * Triggers note every change, so no feature has to remember sync. Adding or removing an event
 * always updates its card's progress too, which marks the card.
 */
export const syncSchema = `
CREATE TABLE cardAliases (
  id TEXT PRIMARY KEY NOT NULL,
  cardId TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE
);
CREATE INDEX aliasesByCard ON cardAliases (cardId);

CREATE TABLE removedEvents (
  id TEXT NOT NULL,
  cardId TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
  PRIMARY KEY (cardId, id)
);

CREATE TABLE deletedCards (cardId TEXT PRIMARY KEY NOT NULL);

CREATE TABLE unsentCards (
  revision INTEGER PRIMARY KEY AUTOINCREMENT,
  cardId TEXT NOT NULL UNIQUE
);

CREATE TABLE syncState (
  id INTEGER PRIMARY KEY,
  scope TEXT NOT NULL,
  cursor INTEGER NOT NULL,
  skipped INTEGER NOT NULL
);

CREATE TRIGGER cardAdded AFTER INSERT ON cards BEGIN ${markUnsent('new.id')} END;
CREATE TRIGGER cardChanged AFTER UPDATE ON cards BEGIN ${markUnsent('new.id')} END;
CREATE TRIGGER returnChanged AFTER UPDATE ON returns BEGIN ${markUnsent('new.cardId')} END;
CREATE TRIGGER deletionAdded AFTER INSERT ON deletedCards BEGIN ${markUnsent('new.cardId')} END;
CREATE TRIGGER cardDeleted BEFORE DELETE ON cards BEGIN
  INSERT INTO deletedCards SELECT old.id UNION SELECT id FROM cardAliases WHERE cardId = old.id
  ON CONFLICT DO NOTHING;
END;
${['reviews', 'resets', 'returns'].map(rememberRemoved).join('')}
`;
