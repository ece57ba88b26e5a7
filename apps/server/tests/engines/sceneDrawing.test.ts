import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';

import sharp from 'sharp';

import { MOODS } from '../../src/engines/scene/catalogue/moods';
import {
  FINE_WEATHER,
  type Place,
  type PlaceName,
  PLACES,
  WEATHERS,
} from '../../src/engines/scene/catalogue/places';
import { iconNameOf, listProps, symbol } from '../../src/engines/scene/catalogue/props';
import { OTHER_NAMES } from '../../src/engines/scene/catalogue/things';
import { Dice } from '../../src/engines/scene/Dice';
import { drawScene } from '../../src/engines/scene/drawing/drawScene';
import { Handwriting } from '../../src/engines/scene/drawing/Handwriting';
import { OWN_ICONS } from '../../src/engines/scene/drawing/ownIcons';
import { planScene } from '../../src/engines/scene/planScene';
import type { Reading } from '../../src/engines/scene/readScene';

const font = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/klee-one/600SemiBold/KleeOne_600SemiBold.ttf',
);
const handwriting = new Handwriting({ ja: font, en: font, zh: font });
const reading: Reading = {
  weather: FINE_WEATHER,
  mood: MOODS[0]!,
  isDenied: false,
  otherProps: [],
};
const plan = (more: Partial<Reading> = {}) => planScene({ ...reading, ...more }, new Dice(''));
const propFor = (word: string) => listProps().find(({ cues }) => cues.split(', ').includes(word))!;

test('every emoji in the catalogue has a picture', () => {
  const catalogue = JSON.stringify([listProps(), OTHER_NAMES, MOODS, PLACES, WEATHERS]);
  const emoji = catalogue.match(
    /\p{Extended_Pictographic}(?:\p{Extended_Pictographic}|\u200d|\ufe0f)*/gu,
  )!;
  assert.ok(emoji.length > 300);
  assert.deepEqual(
    emoji.filter((each) => !iconNameOf(each)),
    [],
  );
});

test('every icon that is no emoji is one of our own', () => {
  const icons = [
    ...listProps().map(({ icons }) => icons),
    ...Object.values(PLACES).map(({ things }) => things),
  ];
  assert.deepEqual(
    icons.flat().filter((icon) => !iconNameOf(icon) && !OWN_ICONS[icon]),
    [],
  );
});

test('every object that has other names is a prop', () => {
  const names = new Set(
    listProps().flatMap(({ kind, icons }) => (kind === 'thing' ? iconNameOf(icons[0]!) : [])),
  );
  assert.deepEqual(
    Object.keys(OTHER_NAMES).filter((icon) => !names.has(iconNameOf(icon))),
    [],
  );
});

test('every scenery draws as a small WebP file', async () => {
  const places = Object.entries(PLACES) as [PlaceName, Place][];
  const placeOf = new Map(
    places.flatMap(([name, { sceneries }]) => sceneries.map((each) => [each, name])),
  );
  for (const [index, [scenery, place]] of [...placeOf].entries()) {
    const mood = MOODS[index % MOODS.length]!;
    const scene = { ...plan({ place, mood, subject: symbol('💡') }), scenery };
    const image = await drawScene(scene, { phrase: 'お疲れ様でした', lang: 'ja' }, handwriting);
    const { format, width, height } = await sharp(image).metadata();
    assert.deepEqual([format, width, height], ['webp', 768, 512]);
    assert.ok(image.length < 45_000, `${scenery}: ${image.length} bytes`);
  }
});

test('markup in a phrase is lettered like any other text', () => {
  const lines = ['</g><image href="x"/>&amp;'];
  const svg = handwriting.write({ lines, size: 20, width: 0, height: 0 }, 'en', {
    x: 0,
    y: 0,
    width: 700,
    height: 100,
  });
  assert.match(svg, /^<g [^<>]*>(<path d="[MLQCZ\d .-]*"\/>){26}<\/g>$/);
});

test('a phrase in a script that no font has still gets its scene', async () => {
  const image = await drawScene(plan(), { phrase: 'مرحبا 🙂', lang: 'ja' }, handwriting);
  assert.equal((await sharp(image).metadata()).format, 'webp');
});

test('a denied subject is crossed out, and a handy one stands on the table', () => {
  const subject = propFor('beer');
  const { picture, things } = plan({ subject });
  assert.deepEqual([picture, things[0]!.icon], [[], '🍺']);
  assert.deepEqual(plan({ subject, isDenied: true }).picture, ['🍺', '❌']);
});

test('a word with nothing to draw shows what its line is about', () => {
  const subject = propFor('however');
  const { picture, mark } = plan({ subject, otherProps: [propFor('commute')] });
  assert.deepEqual([picture, mark], [['🚃'], '✋']);
  assert.deepEqual(plan({ subject, place: 'clinic' }).picture, ['🩺']);
});

test('"many" and "bring" show what the line names', () => {
  const { picture } = plan({ subject: propFor('many'), otherProps: [propFor('paperwork')] });
  assert.deepEqual(picture, ['📄', '📄', '📄']);
  const brought = plan({ subject: propFor('bring'), otherProps: [propFor('umbrella')] });
  assert.match(brought.picture.join(''), /^🫳☂/u);
});

test('a line that names no place gets no props that it does not name', () => {
  for (const seed of 'abcdefghijkl')
    assert.deepEqual(planScene(reading, new Dice(seed)).things, []);
});
