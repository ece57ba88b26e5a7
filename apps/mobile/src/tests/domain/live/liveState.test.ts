import fc from 'fast-check';

import { type LiveEvent, lowTimeOf, NOT_YET_LIVE, reduceLive } from '@/domain/live/liveState';
import { aSegment } from '@/tests/support/samples';

const after = (...events: LiveEvent[]) => events.reduce(reduceLive, NOT_YET_LIVE);
const textsAfter = (...events: LiveEvent[]) => after(...events).lines.map(({ text }) => text);

const connected: LiveEvent = { type: 'connected' };
const disconnected: LiveEvent = { type: 'disconnected' };
const heard = (id: string, text: string, isFinal: boolean): LiveEvent => ({
  type: 'lineHeard',
  line: { ...aSegment({ id, sessionId: 's', text }), isFinal },
});
const began = (id: string, text: string) => heard(id, text, false);
const said = (id: string, text: string) => heard(id, text, true);
const drafted = (id: string, text: string): LiveEvent => ({
  type: 'lineTranslated',
  id,
  lang: 'en',
  text,
  by: null,
});
const translated = (id: string, text: string): LiveEvent => ({
  type: 'lineTranslated',
  id,
  lang: 'en',
  text,
  by: 'speech',
});
const ticked = (billedSeconds: number, secondsLeft: number): LiveEvent => ({
  type: 'ticked',
  billedSeconds,
  secondsLeft,
  translator: 'none',
});

test('a line grows while it is spoken, and keeps its place when the next one overtakes it', () => {
  expect(
    textsAfter(began('a', '会'), began('a', '会議'), began('b', '次'), said('a', '会議です')),
  ).toEqual(['会議です', '次']);
});

test('a final line never changes, comes twice or is taken back', () => {
  expect(
    textsAfter(said('a', 'はい'), began('a', 'は'), said('a', 'いいえ'), {
      type: 'lineRetracted',
      id: 'a',
    }),
  ).toEqual(['はい']);
});

test('a cough that looked like speech leaves nothing', () => {
  expect(textsAfter(began('a', 'え'), { type: 'lineRetracted', id: 'a' })).toEqual([]);
});

test('a translation is written, replaced by a lesser final, and then stands', () => {
  const story = [said('a', 'はい'), drafted('a', 'Ye')];
  expect(after(...story).lines[0]).toMatchObject({ translation: 'Ye', translationBy: null });
  expect(after(...story, translated('a', 'Right'), drafted('a', 'Yes')).lines[0]).toMatchObject({
    translation: 'Right',
    translationBy: 'speech',
  });
});

test('a translation into a language that nobody reads is passed over', () => {
  const stray: LiveEvent = { type: 'lineTranslated', id: 'a', lang: 'zh', text: '是', by: 'model' };
  expect(after(said('a', 'はい'), stray).lines[0]!.translation).toBe('');
});

test('a drop takes the partial and the half-written translation, and the next line marks the gap', () => {
  const { lines } = after(
    ...[connected, said('a', '一'), drafted('a', 'On'), began('b', '二'), disconnected],
    ...[
      connected,
      began('c', 'え'),
      { type: 'lineRetracted', id: 'c' } as const,
      said('d', '三'),
      said('e', '四'),
    ],
  );
  expect(lines).toMatchObject([
    { text: '一', translation: '', isStreaming: false, followsGap: false },
    { text: '三', followsGap: true },
    { text: '四', followsGap: false },
  ]);
});

test('billed time adds up over connections, each of which counts from zero', () => {
  expect(
    after(connected, ticked(1, 99), ticked(2, 98), disconnected, connected, ticked(1, 97)),
  ).toMatchObject({
    billedSeconds: 3,
    secondsLeft: 97,
  });
});

test('the last utterance arrives after a pause, and Resume forgets the reason', () => {
  const story: LiveEvent[] = [connected, { type: 'paused', halt: 'away' }, said('a', 'はい')];
  expect(after(...story)).toMatchObject({
    status: 'paused',
    halt: 'away',
    lines: [{ text: 'はい' }],
  });
  expect(after(...story, { type: 'resumed' })).toMatchObject({ status: 'starting', halt: null });
});

test('only a stream that had started is said to be reconnecting', () => {
  expect(after({ type: 'outageBegan' }).status).toBe('starting');
  expect(after(connected, { type: 'outageBegan' }).status).toBe('reconnecting');
});

test('the warnings come at five minutes and at one', () => {
  expect([null, 301, 300, 61, 60, 0].map(lowTimeOf)).toEqual([
    null,
    null,
    'fiveMinutes',
    'fiveMinutes',
    'oneMinute',
    'oneMinute',
  ]);
});

test('in any order of events, each final line is there once, as first heard', () => {
  const id = fc.constantFrom('a', 'b', 'c', 'd');
  const event = fc.oneof(
    fc.tuple(id, fc.string(), fc.boolean()).map((parts) => heard(...parts)),
    id.map((lineId): LiveEvent => ({ type: 'lineRetracted', id: lineId })),
    id.map((lineId) => translated(lineId, 'x')),
    fc.constantFrom(connected, disconnected),
  );
  fc.assert(
    fc.property(fc.array(event, { maxLength: 40, size: 'max' }), (events) => {
      const finals = new Map<string, string>();
      for (const told of events) {
        if (told.type === 'lineHeard' && told.line.isFinal && !finals.has(told.line.id))
          finals.set(told.line.id, told.line.text);
      }
      const { lines } = after(...events, disconnected);
      expect(lines.map((line) => [line.id, line.text]).sort()).toEqual([...finals].sort());
    }),
    { seed: 1 },
  );
});
