export const deck = {
  search: 'Search the deck',
  searchPlaceholder: 'Phrase, reading or translation',
  filter: 'Filter by state',
  all: 'All',
  empty: 'No cards yet',
  emptyDetail: 'While you listen, tap the bookmark beside a line to save its phrase.',
  noMatch: 'No cards match',
  showAll: 'Show all cards',

  exportDeck: 'Export the deck',
  exportDeckDetail: 'Cards, history and pictures',
  importDeck: 'Import a deck',
  importDeckDetail: 'Adds an exported deck to this one',
  exportAnki: 'Export for Anki',
  exportAnkiDetail: 'A text file of phrases and translations',
  exporting: 'Exporting…',
  importing: 'Importing…',
  keepOpen: 'Keep the app open until this is done.',
  nothingToExport: 'Your deck has no cards to export yet.',
  exportFailed: 'The file could not be made. Check that the device has free space.',
  imported: 'Deck imported',
  importedDetail: (added: number, changed: number) =>
    added + changed === 0
      ? 'Your deck already had everything in this file.'
      : `Cards added: ${added}. Cards updated: ${changed}.`,
  notImported: 'Nothing was imported',
  importFaults: {
    foreign: 'This is not a deck file. Choose the .ltsdeck file that “Export the deck” made.',
    truncated: 'The file is cut short. Copy or download it again.',
    damaged: 'The file is damaged. Export the deck again.',
    newer: 'The file was made by a newer version of the app. Update the app, then import it.',
    oversized: 'The file is too large. The limit is 4 GB and 100,000 cards.',
    storage: 'The file could not be read or stored. Check that the device has free space.',
  },
};
