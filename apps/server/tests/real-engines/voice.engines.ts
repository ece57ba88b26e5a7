import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { decodeWav, type Lang, LANGS } from '@lts/protocol';

import { errorPercent } from '../../../../bench/speech/errorRate';
import { hearAtOnce } from '../../../../bench/speech/hearAtOnce';
import { startLexicon } from '../../src/engines/lexicon/startLexicon';
import { startListener } from '../../src/engines/speech/startListener';
import { startVoice } from '../../src/engines/voice/startVoice';
import { readSettings } from '../../src/settings';
import { synthesise } from './support/spokenClips';

const settings = readSettings(process.env);
const listener = await startListener(settings);
const lexicon = await startLexicon(settings);
const voice = startVoice(settings, lexicon);
while (voice.state() === 'loading') await setTimeout(200);
after(() => Promise.all([voice.close(), lexicon.close(), listener.close()]));

const SENTENCES: Record<Lang, string> = {
  ja: '今日は東京で3人の友達に会いました。',
  en: 'We need to record the 21st meeting on Tuesday.',
  zh: '我们明天下午3点在学校门口见面。',
};

for (const lang of LANGS) {
  test(`the recogniser understands the voice in ${lang}`, async () => {
    const said = SENTENCES[lang];
    const lines = await hearAtOnce(listener, (await synthesise(voice, lang, said)).samples);
    const heard = lines.map(({ text }) => text).join(' ');
    assert.equal(lines[0]?.lang, lang);
    assert.ok(errorPercent([{ lang, said, heard }]) <= 15, heard);
  });
}

test('a phrase too long for one run of the model is read whole', async () => {
  const { samples, sampleRate } = decodeWav(
    await voice.speak({ phrase: '7777777 '.repeat(2), lang: 'en' }),
  );
  assert.ok(samples.length / sampleRate > 7);
});

test('a phrase with nothing to read aloud is refused', async () => {
  await assert.rejects(voice.speak({ phrase: 'Привет', lang: 'en' }), { code: 'unspeakable' });
});
