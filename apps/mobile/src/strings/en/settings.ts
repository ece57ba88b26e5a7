export const settings = {
  languages: 'Languages',
  server: 'Server',
  serverAddress: 'Server address',
  connect: 'Connect',
  connected: 'Connected.',
  addressProblems: {
    malformed: 'Enter an address such as https://talk.example.org or 192.168.1.20:8787.',
    insecure: 'A server outside your own network needs https://, so that speech travels encrypted.',
    unanswered: 'No translation server answers at this address.',
  },
  data: 'Your data',
  eraseAll: 'Delete all local data',
  eraseTitle: 'Delete everything on this device?',
  eraseDetail:
    'Your cards, reviews, gold days and conversations are deleted for good, your share links are revoked, and you are signed out. Your minutes and anything in cloud sync are kept. Export your deck first if you want a copy.',
  eraseConfirm: 'Delete everything',
  eraseFailed: 'Not everything could be deleted. Try again.',
  about: 'About',
  credits: 'Licences and credits',
  creditGroups: {
    models: 'Models',
    dictionaries: 'Dictionaries',
    pictures: 'Pictures and fonts',
    software: 'Software',
  },
  version: (version: string): string => `Version ${version}`,
};
