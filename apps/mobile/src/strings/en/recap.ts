export const recap = {
  dayPattern: 'MMM\u00A0d',
  previous: 'Previous week',
  next: 'Next week',
  minutes: 'Minutes listened',
  saved: 'Phrases saved',
  returns: 'Gold returns',
  settled: 'Cards settled',
  cameBack: 'Came back most',
  empty: 'A quiet week.',
  emptyDetail: 'Listen to a conversation or review your cards, and it shows here.',
};
