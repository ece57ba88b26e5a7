export const sync = {
  title: 'Cloud sync',
  about:
    'For members. Cards with their quoted lines, reviews and gold days are encrypted on this device first. Transcripts are never sent.',
  enterCode: 'Enter your recovery code',
  aboutCode:
    'Your synced deck is locked with it. You can see it under Account on the device where you signed up.',
  turnOn: 'Turn on sync',
  now: 'Sync now',
  running: 'Syncing…',
  syncedAt: (time: string): string => `Synced at ${time}.`,
  offline: 'Sync will carry on when you are back online.',
  needsMembership:
    'Sync is paused, because your membership has ended. Your deck stays on this device.',
  signedOut: 'This device was signed out, so sync is off. Sign in again under Settings.',
  full: 'Your account has no room left for sync. Your deck stays on this device.',
  newerRecords:
    'Another device has a newer version of the app. Update this one to carry on syncing.',
  skipped: (count: number): string =>
    `${count === 1 ? '1 damaged record was' : `${count} damaged records were`} skipped. Nothing on this device was lost. If cards are missing here, turn sync off and on again on the device that has them.`,
};
