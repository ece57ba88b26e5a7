import { counted } from './counted';

export const home = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  listenDetail: 'Translate the talk around you',
  minutesLeft: 'Minutes left',
  dueToday: 'Due today',
  goldReturns: 'Gold returns',
  settled: 'Settled',
  empty: 'Start listening to catch your first phrase.',
  emptyDetail: 'Save it with one tap and review it. When you hear it again, it turns gold.',
  review: (count: number) => `Review ${counted(count, 'card')}`,
  finished: (percent: number) => `Deck ${percent}% finished`,
  finishedDetail: (settled: number, all: number) => `${settled} of ${counted(all, 'card')} settled`,
  latestReturns: 'Latest gold returns',
  noReturns: 'Nothing has come back yet.',
  noReturnsDetail: 'A phrase that you have reviewed turns gold when you hear it again.',
};
