export const privacy = {
  promise: 'Audio is never recorded',
  promiseDetail:
    'It exists only in memory, on this device and on the server, for the seconds that its line takes to be recognised and translated. It is never written to a file, a database or a log.',
  leaves: {
    title: 'What leaves this device',
    items: {
      live: [
        'While listening',
        'The microphone’s audio, your languages, and up to 500 of your phrases, so that they are heard better. None of it is kept. Pause turns the microphone off.',
      ],
      cards: [
        'For a card',
        'Its phrase and the line it came from, to get its reading, translation, picture, voice and explanation. An explanation also sends your time zone. The text is not kept.',
      ],
      late: [
        'After a lost connection',
        'A line whose translation was cut off, to translate it. It is not kept.',
      ],
      share: ['When you share', 'That conversation’s text and translations.'],
      sync: [
        'If you turn on sync',
        'Cards with the lines they quote, reviews and gold days, encrypted on this device. Never transcripts.',
      ],
    },
  },
  kept: {
    title: 'What the server keeps',
    items: {
      device: [
        'For this device',
        'A scrambled device id, the time left, when and how much was used, and counts of requests by device and network address, for its limits.',
      ],
      account: [
        'With an account',
        'Your email, hashes of your password and recovery proof, your purchases, and synced data that it cannot read.',
      ],
      share: ['For a share link', 'The shared text, until you revoke the link.'],
    },
  },
  stays: {
    title: 'What stays here',
    items: {
      data: [
        'Transcripts and your deck',
        'On this device, and out of its cloud backups. Settings can erase them.',
      ],
      shadowing: ['Shadowing', 'Your voice is scored in memory on this device, and discarded.'],
    },
  },
  server: (address: string) =>
    `The app talks to one server, and to no third party: ${address}. Its operator may run the text models on another machine of theirs.`,
};
