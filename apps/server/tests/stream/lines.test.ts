import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { SCRIPTED_TRANSLATION } from '../../../../e2e/fake-server/scriptedTextModels';
import { finalsOf, finalTranslationsOf, gate, streamFixture, until } from './streamFixture';

const LINE = { lang: 'ja', text: '納期は来週です。', english: 'It is due next week.' } as const;
const KEY_WORDS = `en key words of ${LINE.text}`;

describe('lines', { concurrency: true }, () => {
  test('partials, then a final with tokens, then its translation as it is written', async (t) => {
    const { talk, listener, translator } = await streamFixture(t);
    const translation = gate();
    translator.midway = () => translation.opened;
    const stream = await talk();
    listener.say({
      ...LINE,
      partials: ['納期'],
      translations: { en: 'The deadline is next week.' },
    });

    const final = await stream.waitFor('segment', ({ isFinal }) => isFinal);
    assert.deepEqual(finalTranslationsOf(stream), []);
    assert.equal(
      final.tokens?.map(({ start, end }) => LINE.text.slice(start, end)).join(''),
      LINE.text,
    );
    assert.deepEqual(final.suggested, { start: 0, end: 2 });
    translation.open();
    assert.equal((await stream.stop())?.reason, 'stopped');

    assert.deepEqual(
      stream.messages.flatMap((sent) =>
        'text' in sent ? [[sent.id, sent.text, sent.isFinal]] : [],
      ),
      [
        [final.id, '納期', false],
        [final.id, LINE.text, true],
        [final.id, 'The deadline ', false],
        [final.id, 'The deadline is next week.', true],
      ],
    );
    assert.equal(stream.messages.at(-1)?.type, 'closed');
    assert.ok(listener.streams[0].isReleased);
  });

  test('a line is translated once into each target but its own language', async (t) => {
    const { talk, listener } = await streamFixture(t);
    const stream = await talk({ mode: 'f2f', targetLangs: ['ja', 'zh', 'zh'] });
    listener.say(LINE);
    await stream.stop();
    assert.deepEqual(finalTranslationsOf(stream), [['model', SCRIPTED_TRANSLATION.zh]]);
  });

  test('a partial that was noise is retracted', async (t) => {
    const { talk, listener } = await streamFixture(t);
    const stream = await talk();
    listener.say({ ...LINE, partials: ['あ'], isNoise: true });
    await stream.stop();
    assert.equal(stream.all('retract')[0].id, stream.all('segment')[0].id);
    assert.deepEqual(finalsOf(stream), []);
  });

  test('all 500 hints reach the recogniser', async (t) => {
    const { talk, listener } = await streamFixture(t);
    const hints = Array.from({ length: 500 }, (_, n) => ({
      lang: 'ja' as const,
      text: `${'𠮷'.repeat(77)}${n}`,
    }));
    await talk({ hints });
    assert.deepEqual(listener.streams[0].options.hints, hints);
  });

  test('finals keep their order and their words while the lexicon hangs or is down', async (t) => {
    const { talk, listener, lexicon } = await streamFixture(t);
    t.mock.method(lexicon, 'analyse').mock.mockImplementationOnce(() => new Promise(() => {}));
    lexicon.currentState = 'down';
    const stream = await talk();
    listener.say({ lang: 'en', text: 'First, the estimate.' }, { lang: 'en', text: 'Second.' });
    await stream.stop();
    const [first, second] = finalsOf(stream);
    assert.deepEqual(
      first.tokens?.map(({ lemma }) => lemma),
      ['first', ',', 'the', 'estimate', '.'],
    );
    assert.deepEqual(first.suggested, { start: 11, end: 19 });
    assert.equal(second.text, 'Second.');
  });

  test('the translator gets the previous lines, in a context that mostly only grows', async (t) => {
    const { talk, listener, translator } = await streamFixture(t);
    const stream = await talk();
    listener.say(...[...'一二三四五六七八九'].map((text) => ({ lang: 'zh' as const, text })));
    await stream.stop();
    assert.deepEqual(
      translator.jobs.map(({ context }) => context.join('')),
      ['', '一', '一二', '一二三', '一二三四', '一二三四五', '一二三四五六', '六七', '六七八'],
    );
  });
});

describe('the translation ladder', { concurrency: true }, () => {
  for (const state of ['loading', 'down', 'none'] as const) {
    test(`with the translator ${state}, English comes from speech and Chinese as key words`, async (t) => {
      const { talk, listener, translator } = await streamFixture(t);
      translator.currentState = state;
      const stream = await talk({ targetLangs: ['en', 'zh'] });
      assert.ok(listener.streams[0].options.wantsEnglish());
      listener.say(LINE);
      assert.equal((await stream.waitFor('tick')).translator, state);
      await stream.stop();
      assert.deepEqual(finalTranslationsOf(stream).sort(), [
        ['dictionary', `zh key words of ${LINE.text}`],
        ['speech', LINE.english],
      ]);
    });
  }

  for (const [fault, en] of Object.entries({
    'an echo': LINE.text,
    'the wrong script': '交货期是下周。',
    'a loop': 'The due date '.repeat(6),
    nothing: ' ',
  })) {
    test(`${fault} from the translator gives way to the next rung`, async (t) => {
      const { talk, listener } = await streamFixture(t);
      const stream = await talk();
      listener.say({ ...LINE, translations: { en } });
      await stream.stop();
      assert.deepEqual(finalTranslationsOf(stream), [['speech', LINE.english]]);
    });
  }

  test('a reply to the speaker is never sent as the translation', async (t) => {
    const { talk, listener } = await streamFixture(t);
    const stream = await talk();
    listener.say({
      lang: 'ja',
      text: '質問してもいいですか',
      translations: { en: 'Sure, go ahead and ask.' },
      english: 'May I ask a question?',
    });
    await stream.stop();
    assert.deepEqual(
      stream.all('translation').map(({ text }) => text),
      ['May I ask a question?'],
    );
  });

  test('a translator that falls behind is stopped, and what it streamed is replaced', async (t) => {
    const { talk, listener, translator } = await streamFixture(t);
    translator.midway = () => new Promise(() => {});
    const stream = await talk();
    listener.say(LINE);
    await stream.waitFor('translation', ({ isFinal }) => isFinal);
    translator.jobs[0].onText?.('Too late.');
    await stream.stop();
    assert.deepEqual(
      stream.all('translation').map(({ by, isFinal }) => [by, isFinal]),
      [
        ['model', false],
        ['speech', true],
      ],
    );
    assert.ok(translator.jobs[0].signal?.aborted);
  });

  test('a speech translation that fails its checks gives way to the next wording', async (t) => {
    const { talk, listener, translator } = await streamFixture(t);
    translator.currentState = 'none';
    const stream = await talk();
    listener.say({ ...LINE, english: ['The due date '.repeat(6), LINE.english] });
    await stream.stop();
    assert.deepEqual(finalTranslationsOf(stream), [['speech', LINE.english]]);
  });

  test('a crash and a bad speech translation leave key words; with none the final is empty', async (t) => {
    const { talk, listener, translator, lexicon } = await streamFixture(t);
    translator.midway = () => Promise.reject(new Error('Crashed.'));
    const stream = await talk();
    listener.say({ ...LINE, english: LINE.text });
    await until(() => finalTranslationsOf(stream).length === 1);
    lexicon.currentState = 'down';
    listener.say({ ...LINE, english: undefined });
    await stream.stop();
    assert.deepEqual(finalTranslationsOf(stream), [
      ['dictionary', KEY_WORDS],
      ['dictionary', ''],
    ]);
  });

  test('a dropped socket stops the work on its lines', async (t) => {
    const { talk, listener, translator, server } = await streamFixture(t);
    translator.midway = () => new Promise(() => {});
    const stream = await talk();
    listener.say(LINE);
    await stream.waitFor('translation');
    server.sockets.drop();
    await until(() => listener.streams[0].isReleased);
    assert.ok(translator.jobs[0].signal?.aborted);
  });
});
