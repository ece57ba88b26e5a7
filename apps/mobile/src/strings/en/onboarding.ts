export const onboarding = {
  title: 'Learn from real conversations',
  promises: {
    listen: 'Read Japanese, English and Chinese in your own language as they are spoken.',
    save: 'Save a phrase with one tap, and study it.',
    gold: 'When you hear it again in real life, it turns gold.',
  },
  nativeLang: 'Your language',
  sourceLangs: 'Languages you expect to hear',
  needOneLanguage: 'Keep at least one language.',
  microphone: 'The app needs the microphone. Audio is never recorded.',
  freeHour: 'Your first hour is free, with no account.',
  begin: 'Continue',
};
