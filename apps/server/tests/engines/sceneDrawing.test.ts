import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';

import sharp from 'sharp';

import { IDEAS } from '../../src/engines/scene/catalogue/ideas';
import { MOODS } from '../../src/engines/scene/catalogue/moods';
import {
  FINE_WEATHER,
  type PlaceName,
  PLACES,
  WEATHERS,
} from '../../src/engines/scene/catalogue/places';
import { iconNameOf, listProps, symbol } from '../../src/engines/scene/catalogue/props';
import { OTHER_NAMES } from '../../src/engines/scene/catalogue/things';
import { Dice } from '../../src/engines/scene/Dice';
import { drawScene } from '../../src/engines/scene/drawing/drawScene';
import { Handwriting } from '../../src/engines/scene/drawing/Handwriting';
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
const draw = (phrase: string, more: Partial<Reading> = {}) =>
  drawScene(planScene({ ...reading, ...more }, new Dice('')), { phrase, lang: 'ja' }, handwriting);

test('every emoji in the catalogue has a picture', () => {
  const catalogue = JSON.stringify([IDEAS, OTHER_NAMES, MOODS, PLACES, WEATHERS]);
  const emoji = catalogue.match(
    /\p{Extended_Pictographic}(?:\p{Extended_Pictographic}|\u200d|\ufe0f)*/gu,
  )!;
  assert.ok(emoji.length > 300);
  assert.deepEqual(
    emoji.filter((each) => !iconNameOf(each)),
    [],
  );
});

test('every object that has other names is a prop', () => {
  const names = new Set(
    listProps().flatMap(({ isIdea, icons }) => (isIdea ? [] : iconNameOf(icons[0]!))),
  );
  assert.deepEqual(
    Object.keys(OTHER_NAMES).filter((icon) => !names.has(iconNameOf(icon))),
    [],
  );
});

test('every place draws as a small WebP file', async () => {
  for (const [index, place] of (Object.keys(PLACES) as PlaceName[]).entries()) {
    const image = await draw('お疲れ様でした', {
      place,
      mood: MOODS[index]!,
      subject: symbol('💡'),
    });
    const { format, width, height } = await sharp(image).metadata();
    assert.deepEqual([format, width, height], ['webp', 768, 512]);
    assert.ok(image.length < 45_000, `${place}: ${image.length} bytes`);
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
  assert.equal((await sharp(await draw('مرحبا 🙂')).metadata()).format, 'webp');
});

test('a denied subject is crossed out, and a handy one stands on the table', () => {
  const subject = listProps().find(({ icons }) => icons[0] === '🍺')!;
  const plan = (isDenied: boolean) =>
    planScene({ ...reading, place: 'cafe', subject, isDenied }, new Dice(''));
  assert.deepEqual([plan(false).picture, plan(false).things[0]!.icon], [[], '🍺']);
  assert.deepEqual(plan(true).picture, ['🍺', '❌']);
});
