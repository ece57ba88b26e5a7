import { bottomOf, type Box, inset, middleOf, type Point, rightOf } from '../geometry';
import { COLOURS } from './palette';
import type { Pen } from './Pen';

function legs(pen: Pen, box: Box, colour: string): void {
  for (const x of [box.x + 18, rightOf(box) - 30]) pen.rect(x, box.y, 12, box.height + 5, colour);
}

/** What things stand on: its top is the top of its box. */
export const FURNITURE = {
  desk(pen, box) {
    legs(pen, box, COLOURS.stone);
    pen.rect(box.x + 30, box.y + 12, box.width - 60, 24, COLOURS.white);
    pen.rect(box.x, box.y, box.width, 13, COLOURS.paleWood);
  },
  table(pen, box) {
    pen.rect(middleOf(box)[0] - 9, box.y, 18, box.height + 5, COLOURS.wood);
    pen.roundRect(box.x, box.y, box.width, 16, COLOURS.wood);
  },
  diningTable(pen, box) {
    legs(pen, box, COLOURS.wood);
    pen.rect(box.x, box.y, box.width, 42, COLOURS.white);
    pen.hatch(box.x + 3, box.y + 3, box.width - 6, 36, COLOURS.red);
  },
  counter(pen, box) {
    pen.rect(box.x + 8, box.y, box.width - 16, box.height + 5, COLOURS.paleWood);
    for (const x of [box.x + 20, middleOf(box)[0] + 5]) {
      pen.rect(x, box.y + 26, box.width / 2 - 25, box.height);
    }
    pen.rect(box.x, box.y, box.width, 14, COLOURS.wood);
  },
  bed(pen, box) {
    pen.roundRect(box.x + 6, box.y, box.width - 12, 46, COLOURS.white);
    pen.roundRect(box.x + box.width * 0.3, box.y, box.width * 0.7 - 6, 56, COLOURS.blue);
    for (const x of [box.x, rightOf(box) - 10])
      pen.rect(x, box.y, 10, box.height + 5, COLOURS.wood);
  },
  bench(pen, box) {
    legs(pen, { ...box, height: 50 }, COLOURS.slate);
    for (const down of [0, 14]) pen.rect(box.x, box.y + down, box.width, 11, COLOURS.wood);
  },
  seats(pen, box) {
    const width = box.width / 3;
    for (let seat = 0; seat < 3; seat++) {
      pen.roundRect(box.x + seat * width + 2, box.y, width - 4, box.height + 20, COLOURS.red);
    }
  },
  stage(pen, box) {
    pen.rect(box.x, box.y, box.width, box.height + 5, pen.accent);
    for (let bulb = 1; bulb < 6; bulb++) {
      pen.ellipse([box.x + (bulb * box.width) / 6, box.y + 26], 15, 15, COLOURS.yellow);
    }
  },
  ground() {},
} satisfies Record<string, (pen: Pen, box: Box) => void>;
export type Furniture = keyof typeof FURNITURE;

function framed(pen: Pen, box: Box, frame: string, ground: string): Box {
  pen.box(inset(box, 2), frame);
  pen.box(inset(box, 11), ground);
  return inset(box, 18);
}

/** What holds a picture. Each gives the room inside it. */
export const DISPLAYS = {
  whiteboard(pen, box) {
    pen.rect(rightOf(box) - 70, bottomOf(box) - 2, 34, 7, COLOURS.blue);
    return framed(pen, box, COLOURS.stone, COLOURS.white);
  },
  blackboard: (pen, box) => framed(pen, box, COLOURS.wood, COLOURS.blackboard),
  frame: (pen, box) => framed(pen, box, COLOURS.yellow, COLOURS.white),
  television(pen, box) {
    const [x] = middleOf(box);
    pen.line([x - 30, bottomOf(box) + 10], [x, bottomOf(box) - 8], [x + 30, bottomOf(box) + 10]);
    return framed(pen, box, COLOURS.slate, COLOURS.glass);
  },
  screen(pen, box) {
    pen.box(inset(box, 2), COLOURS.slate);
    pen.box(inset(box, 8, 20), COLOURS.white);
    for (let x = box.x + 12; x < rightOf(box) - 16; x += 22) {
      for (const y of [box.y + 7, bottomOf(box) - 15]) {
        pen.add(`<rect x="${x}" y="${y}" width="11" height="8" rx="2" fill="#fff"/>`);
      }
    }
    return inset(box, 18, 27);
  },
  glow(pen, box) {
    pen.blot(middleOf(box), Math.max(box.width, box.height) * 1.08, '#FFFFFFEB');
    return inset(box, 6, 14);
  },
  thought(pen, box) {
    const [x, y] = middleOf(box);
    const puffs = 11;
    const at = (step: number, reach: number): Point => [
      x + (Math.cos((2 * Math.PI * step) / puffs) * reach * box.width) / 2,
      y + (Math.sin((2 * Math.PI * step) / puffs) * reach * box.height) / 2,
    ];
    const arcs = Array.from(
      { length: puffs },
      (_, step) => `C${at(step + 0.1, 1.05)} ${at(step + 0.9, 1.05)} ${at(step + 1, 0.87)}`,
    );
    pen.path(`M${at(0, 0.87)}${arcs.join('')}z`, COLOURS.white);
    return inset(box, box.width * 0.11, box.height * 0.14);
  },
} satisfies Record<string, (pen: Pen, box: Box) => Box>;
export type Display = keyof typeof DISPLAYS;
