import { counted } from './counted';

export const returns = {
  cameBack: (...phrases: string[]) => `Came back: ${phrases.join(', ')}`,
  times: (count: number) => `Came back ${['once', 'twice'][count - 1] ?? `${count} times`}`,
  after: (days: number) =>
    days > 0 ? `Came back after ${counted(days, 'day')}` : 'Came back the same day',
  history: 'Gold history',
  saved: 'Saved',
  needsReview: 'Review this card once, and it will turn gold when you hear it again.',
  waiting: 'It will turn gold when you hear it in another conversation.',
  showEarlier: (count: number) => `Show ${counted(count, 'earlier return')}`,
  notIt: 'That wasn’t it',
  notItTitle: 'Remove this return?',
  notItDetail: 'It leaves your gold history, and the card is scheduled as if it had not come back.',
  remove: 'Remove return',
  settling: {
    title: 'Toward settling',
    hasReturned: (count: number, needed: number) =>
      `${counted(count, 'return')} (${needed} needed)`,
    isStable: (days: number, needed: number) =>
      `Memory lasts ${counted(days, 'day')} (${needed} needed)`,
    wasRecalled: 'Last grade Good or Easy',
    met: 'Done',
    unmet: 'Not yet',
    done: 'Settled',
    doneDetail: 'You know it, and you meet it in real life. It is no longer tested.',
  },
  calendar: {
    monthPattern: 'MMMM y',
    dayPattern: 'EEEE, MMMM d',
    previous: 'Previous month',
    next: 'Next month',
    summary: (count: number, days: number) =>
      `${counted(count, 'return')} on ${counted(days, 'day')}`,
    dayLabel: (date: string, count: number) => `${date}: ${counted(count, 'return')}`,
    empty: 'Nothing came back this month.',
    emptyDetail: 'A day turns gold when you hear a phrase that you have studied.',
  },
};
