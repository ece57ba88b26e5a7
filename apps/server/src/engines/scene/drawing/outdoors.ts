import { HEIGHT, WIDTH } from '../geometry';
import { assorted, COLOURS } from './palette';
import type { Pen } from './Pen';
import { across } from './rooms';

function ground(pen: Pen, top: number, colour: string): void {
  pen.rect(-5, top, WIDTH + 10, HEIGHT, colour);
}

function hills(pen: Pen): void {
  pen.path(`M-5 370q170-70 370-10t410-20V${HEIGHT}H-5z`, COLOURS.grass);
}

function tree(pen: Pen, x: number, footY: number): void {
  pen.rect(x - 7, footY - 80, 14, 80, COLOURS.wood);
  pen.path(
    `M${x - 34} ${footY - 66}c-36-4-34-50-8-54c-6-44 52-58 66-24c40-6 46 40 22 48c8 34-50 44-80 30z`,
    COLOURS.leaf,
  );
}

function pagoda(pen: Pen, x: number, footY: number): void {
  for (let floor = 0; floor < 3; floor++) {
    const [half, y] = [66 - floor * 14, footY - floor * 66];
    pen.rect(x - half, y - 44, 2 * half, 44, COLOURS.red);
    pen.rect(x - 11, y - 30, 22, 30, COLOURS.white);
    pen.path(
      `M${x - half - 32} ${y - 50}q30 2 46-18h${2 * half - 28}q16 20 46 18l-14 10h${-2 * half - 36}z`,
      COLOURS.teal,
    );
  }
  pen.line([x, footY - 200], [x, footY - 226]);
}

/** Each is drawn over the bare sky. */
export const OUTDOORS = {
  park(pen) {
    hills(pen);
    for (const x of [40, 250, 530, 730]) tree(pen, x, 385);
    pen.path(`M330 ${HEIGHT}q-120-60 30-140h50q-60 70 130 140z`, COLOURS.sand);
  },
  street(pen) {
    across(110, (x, index) => {
      const top = 175 + ((index * 53) % 95);
      pen.rect(x, top, 106, 420 - top, index % 2 ? COLOURS.paleWood : '#F4F1EC');
      for (let y = top + 18; y < 330; y += 46) {
        for (const left of [18, 62]) pen.rect(x + left, y, 26, 28, COLOURS.glass);
      }
      pen.rect(x + 36, 376, 34, 44, COLOURS.glass);
      pen.path(`M${x + 14} 358h78l8 18h-94z`, assorted(index));
    });
    ground(pen, 420, COLOURS.stone);
  },
  train(pen) {
    for (const x of [-90, 390]) {
      pen.roundRect(x, 205, 472, 215, '#F7F8FA');
      pen.rect(x, 335, 472, 24, COLOURS.teal);
      for (const left of [24, 108, 300, 384]) pen.roundRect(x + left, 240, 66, 72, COLOURS.glass);
      for (const left of [194, 236]) {
        pen.rect(x + left, 232, 42, 180, COLOURS.white);
        pen.rect(x + left + 9, 246, 24, 66, COLOURS.glass);
      }
    }
    ground(pen, 416, COLOURS.stone);
    pen.rect(-5, 428, WIDTH + 10, 13, COLOURS.yellow);
  },
  runway(pen) {
    ground(pen, 380, COLOURS.stone);
    across(96, (x) => pen.rect(x + 10, 412, 56, 7, COLOURS.white));
    pen.path('M40 205h44l70 85h440q90 6 110 56q-10 20-70 20H180q-90-10-110-70z', COLOURS.white);
    pen.path('M40 205h44l70 85H69z', COLOURS.blue);
    across(34, (x) => x < 600 && pen.ellipse([x, 316], 14, 16, COLOURS.glass), 190);
    pen.path('M350 340h110l-120 60h-50z', COLOURS.blue);
  },
  temple(pen) {
    hills(pen);
    pen.rect(-5, 345, WIDTH + 10, 65, COLOURS.red);
    pen.rect(-5, 333, WIDTH + 10, 14, COLOURS.yellow);
    for (const x of [235, WIDTH - 235]) pagoda(pen, x, 410);
    for (const x of [30, WIDTH - 30]) tree(pen, x, 410);
    ground(pen, 410, COLOURS.stone);
  },
  mountains(pen) {
    for (const [x, top] of [
      [90, 215],
      [690, 225],
      [270, 175],
      [510, 190],
    ] as const) {
      pen.path(`M${x - 220} ${top + 240}l220-240 220 240z`, COLOURS.blue);
      pen.path(`M${x} ${top}l55 60-32-10-20 20-24-22-34 12z`, COLOURS.white);
    }
    hills(pen);
    across(
      128,
      (x, index) => {
        pen.path(`M${x} ${330 + (index % 3) * 12}l22 40h-10l18 34h-60l18-34h-10z`, COLOURS.leaf);
      },
      30,
    );
  },
  sea(pen) {
    ground(pen, 280, COLOURS.water);
    across(110, (x, index) => pen.path(`M${x} ${305 + (index % 3) * 28}q12-12 24 0t24 0t24 0`), 10);
    pen.path(`M-5 410q120-30 250-5t270 0t260-10V${HEIGHT}H-5z`, COLOURS.sand);
  },
  pitch(pen) {
    for (let row = 0; row < 3; row++) {
      pen.rect(-5, 250 + row * 40, WIDTH + 10, 40, COLOURS.stone);
      across(
        42,
        (x, index) => pen.ellipse([x, 270 + row * 40], 22, 22, assorted(index * 2 + row)),
        12 + row * 14,
      );
    }
    ground(pen, 370, COLOURS.grass);
    pen.add(`<path d="M0 400H${WIDTH}M384 400v112" stroke="#fff" stroke-width="6"/>`);
  },
} satisfies Record<string, (pen: Pen) => void>;
