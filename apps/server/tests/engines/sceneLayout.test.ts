import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LANGS } from '@lts/protocol';
import fc from 'fast-check';

import {
  LISTENING_POSES,
  MOODS,
  type Pose,
  SEATED_POSES,
  STANDING_LISTENING_POSES,
} from '../../src/engines/scene/catalogue/moods';
import { figureOf } from '../../src/engines/scene/drawing/figures';
import {
  bottomOf,
  type Box,
  clusterIn,
  HEIGHT,
  inset,
  overlap,
  rightOf,
  WIDTH,
} from '../../src/engines/scene/geometry';
import { layOut, LETTERING_ROOM } from '../../src/engines/scene/layout';
import { HAIRS } from '../../src/engines/scene/castPeople';
import { wrapPhrase } from '../../src/engines/scene/wrapPhrase';

const measure = (text: string) =>
  [...text].reduce((sum, letter) => sum + (letter < '\u0100' ? 0.45 : 1), 0);
const assertApart = (boxes: Box[]) =>
  boxes.forEach((box, at) => assert.ok(!boxes.slice(0, at).some((other) => overlap(box, other))));
const phrases = fc
  .array(fc.constantFrom(...'会議のっ。「」我还没 aW,-1\n'), {
    minLength: 1,
    maxLength: 80,
    size: 'max',
  })
  .map((letters) => `字${letters.slice(1).join('')}`);

test('any phrase of up to 80 characters fits the bubble, whole and legible', () => {
  fc.assert(
    fc.property(phrases, fc.constantFrom(...LANGS), (phrase, lang) => {
      const { lines, size, width, height } = wrapPhrase(phrase, lang, measure);
      assert.equal(lines.join('').replace(/\s/g, ''), phrase.replace(/\s/g, ''));
      assert.ok(width <= LETTERING_ROOM.width + 0.01 && height <= LETTERING_ROOM.height);
      assert.ok(size >= 18, `size ${size}`);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('lines break between words, and never before a closing mark', () => {
  const wrap = (phrase: string, lang: 'ja' | 'en') => wrapPhrase(phrase, lang, measure).lines;
  assert.deepEqual(wrap('get back to them by Friday', 'en'), ['get back to', 'them by Friday']);
  assert.deepEqual(wrap('すみません、お会計お願いします。', 'ja'), [
    'すみません、お会計',
    'お願いします。',
  ]);
});

test('no part of a scene overlaps another or leaves the picture', async () => {
  const extentsOf = (poses: Pose[]) =>
    Promise.all(
      [...new Set(poses)].flatMap((pose, index) =>
        (['BunCurly', HAIRS[index % HAIRS.length]!] as const).map(
          async (hair) =>
            (
              await figureOf({
                pose,
                hair,
                face: 'Smile',
                accessory: 'None',
                hairInk: '#000',
                clothesInk: '#000',
              })
            ).extent,
        ),
      ),
    );
  const cast = async (isWide: boolean, speakers: Pose[], listeners: Pose[]) =>
    fc.record({
      isWide: fc.constant(isWide),
      figures: fc.tuple(
        fc.constantFrom(...(await extentsOf(speakers))),
        fc.constantFrom(...(await extentsOf(listeners))),
      ),
    });
  const casts = fc.oneof(
    await cast(
      false,
      MOODS.flatMap((mood) => mood.poses),
      LISTENING_POSES,
    ),
    await cast(
      true,
      MOODS.flatMap((mood) => mood.standingPoses ?? []),
      STANDING_LISTENING_POSES,
    ),
    await cast(true, SEATED_POSES, SEATED_POSES),
  );
  const rest = fc.record({
    lettering: fc.record({
      width: fc.integer({ min: 0, max: LETTERING_ROOM.width }),
      height: fc.integer({ min: 0, max: LETTERING_ROOM.height }),
    }),
    isSpeakerOnRight: fc.boolean(),
    hasPicture: fc.boolean(),
    isOnGround: fc.boolean(),
    thingSides: fc.array(fc.integer({ min: 80, max: 180 }), { maxLength: 2 }),
  });

  fc.assert(
    fc.property(casts, rest, (cast, rest) => {
      const { bubble, people, mark, picture, things, furniture, corners, tailTip } = layOut({
        ...cast,
        ...rest,
      });
      const between = [bubble, ...corners, ...(picture ? [picture] : []), ...things];
      assertApart([...between, ...people, ...(rest.isOnGround ? [] : [furniture])]);
      // The mark is beside the speaker's head, within the width of their shoulders or hands.
      assertApart([...between, mark, people[1]]);
      for (const box of [...between, mark, ...people]) {
        assert.ok(box.x >= 0 && box.y >= 0 && rightOf(box) <= WIDTH);
      }
      for (const box of [...between, ...(cast.isWide ? people : [])])
        assert.ok(bottomOf(box) <= HEIGHT);
      assert.ok(things.length === 0 || things.some(({ width }) => width >= 75));
      assert.ok(!picture || picture.width >= 170);
      assert.ok(tailTip[0] > people[0].x && tailTip[0] < rightOf(people[0]));
      assert.ok(tailTip[1] > bottomOf(bubble) && tailTip[1] < people[0].y);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('the icons of one picture stay apart and inside it', () => {
  const side = fc.integer({ min: 20, max: 150 }).map((half) => 2 * half);
  fc.assert(
    fc.property(side, side, fc.integer({ min: 1, max: 3 }), (width, height, count) => {
      // A hair is taken off each, since neighbours touch.
      const squares = clusterIn({ x: 0, y: 0, width, height }, count).map((box) =>
        inset(box, 0.01),
      );
      assertApart(squares);
      for (const box of squares)
        assert.ok(box.x >= 0 && box.y >= 0 && rightOf(box) <= width && bottomOf(box) <= height);
    }),
    { seed: 1 },
  );
});
