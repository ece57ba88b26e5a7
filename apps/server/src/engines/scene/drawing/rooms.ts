import { WIDTH } from '../geometry';
import { assorted, COLOURS } from './palette';
import type { Pen } from './Pen';

export const FLOOR_Y = 452;

/** Calls `draw` at every `step` across the picture. */
export function across(step: number, draw: (x: number, index: number) => void, from = 0): void {
  for (let index = 0; from + index * step < WIDTH; index++) draw(from + index * step, index);
}

function shelves(pen: Pen, stock: (x: number, shelfY: number, index: number) => void): void {
  [250, 340].forEach((shelfY, row) => {
    across(24, (x, index) => (index * 7 + row * 3) % 9 > 0 && stock(x, shelfY, index + row * 2), 4);
    pen.rect(-5, shelfY, WIDTH + 10, 9, COLOURS.wood);
  });
}

/** What is on a room's back wall. Each is drawn over the bare wall and floor. */
export const ROOMS = {
  panelling(pen) {
    pen.rect(-5, 350, WIDTH + 10, FLOOR_Y - 350, COLOURS.paleWood);
    across(48, (x) => pen.line([x, 360], [x, FLOOR_Y]), 24);
    pen.line([0, 360], [WIDTH, 360]);
  },
  wallpaper(pen) {
    across(64, (x) => pen.add(`<path d="M${x} 0v${FLOOR_Y}h26V0z" fill="#fff" opacity=".5"/>`), 19);
  },
  officeWindows(pen, sky) {
    pen.rect(-5, 165, WIDTH + 10, 200, sky);
    across(58, (x, index) => {
      const top = 225 + ((index * 37) % 80);
      pen.rect(x + 4, top, 48, 365 - top, index % 2 ? COLOURS.white : COLOURS.stone);
      for (let y = top + 16; y < 355; y += 22) pen.line([x + 14, y], [x + 42, y]);
    });
    across(192, (x) => pen.rect(x, 165, 7, 200, COLOURS.white), 92);
    pen.rect(-5, 365, WIDTH + 10, 10, COLOURS.white);
  },
  bookshelves(pen) {
    shelves(pen, (x, y, index) => {
      const height = 50 + ((index * 13) % 22);
      pen.rect(x, y - height, 21, height, assorted(index * 3));
    });
  },
  bottles(pen) {
    shelves(pen, (x, y, index) => {
      if (index % 2) pen.path(`M${x} ${y}v-38l8-10v-18h8v18l8 10v38z`, assorted(index));
    });
  },
  bricks(pen) {
    pen.rect(-5, 316, WIDTH + 10, FLOOR_Y - 316, '#F5D3C0');
    for (let row = 0; row < 4; row++) {
      const y = 316 + row * 34;
      pen.line([0, y], [WIDTH, y]);
      across(84, (x) => pen.line([x, y], [x, y + 34]), row % 2 ? 20 : 62);
    }
  },
  tiles(pen) {
    pen.rect(-5, 276, WIDTH + 10, FLOOR_Y - 276, COLOURS.white);
    for (let y = 320; y < FLOOR_Y; y += 44) pen.line([0, y], [WIDTH, y]);
    across(48, (x) => pen.line([x, 276], [x, FLOOR_Y]), 24);
  },
  noren(pen) {
    pen.rect(-5, 330, WIDTH + 10, FLOOR_Y - 330, COLOURS.paleWood);
    across(26, (x) => pen.line([x, 330], [x, FLOOR_Y]), 7);
    across(96, (x) => {
      pen.rect(x + 3, 172, 90, 76, pen.accent);
      pen.ellipse([x + 48, 212], 30, 30, COLOURS.white);
    });
    pen.rect(-5, 165, WIDTH + 10, 8, COLOURS.wood);
  },
  sofa(pen) {
    for (const x of [150, 306, 462]) pen.roundRect(x, 325, 156, 95, pen.accent);
    pen.roundRect(130, 405, 508, 55, pen.accent);
    for (const x of [108, 616]) pen.roundRect(x, 372, 44, 92, pen.accent);
  },
  clothesRail(pen) {
    pen.line([0, 215], [WIDTH, 215]);
    across(
      96,
      (x, index) => {
        pen.line([x, 215], [x, 236]);
        pen.path(
          `M${x - 14} 232q14 12 28 0l30 22-12 20-10-6v78h-44v-78l-10 6-12-20z`,
          assorted(index),
        );
      },
      48,
    );
  },
  stall(pen) {
    across(64, (x, index) => {
      pen.path(`M${x} -5v48q32 34 64 0v-48z`, index % 2 ? COLOURS.white : COLOURS.red);
    });
    for (const y of [290, 380]) {
      across(32, (x, index) => pen.ellipse([x, y - 6], 30, 30, assorted(y + (index >> 2))), 16);
      across(128, (x) => pen.rect(x + 2, y, 124, 42, COLOURS.paleWood));
    }
  },
  curtains(pen) {
    for (const [edge, way] of [
      [-5, 1],
      [WIDTH + 5, -1],
    ] as const) {
      const drape = (width: number): string =>
        `M${edge + way * width} -5q0 210 ${-way * width * 0.6} 300q${way * width * 0.2} 60 ${way * width * 0.2} 157`;
      pen.path(`${drape(170)}H${edge}V-5z`, COLOURS.red);
      for (const width of [45, 88, 130]) pen.path(drape(width));
    }
    across(96, (x) => pen.path(`M${x} -5v16q48 30 96 0v-16z`, COLOURS.red));
  },
  spotlights(pen) {
    for (const [x, colour] of [
      [150, COLOURS.yellow],
      [WIDTH - 150, COLOURS.white],
    ] as const) {
      pen.add(`<path d="M${x - 14} 0h28L560 ${FLOOR_Y}H208z" fill="${colour}" opacity=".55"/>`);
    }
    pen.rect(-5, 2, WIDTH + 10, 12, COLOURS.stone);
  },
  stickyNotes(pen) {
    pen.rect(-5, 176, WIDTH + 10, 190, COLOURS.white);
    for (const [row, y] of [192, 250, 308].entries()) {
      across(
        66,
        (x, index) => {
          if ((index * 5 + row * 3) % 4 === 0) return;
          pen.rect(x, y, 42, 42, assorted(index + row * 2));
          pen.line([x + 9, y + 18], [x + 33, y + 18]);
        },
        8 + row * 9,
      );
    }
    pen.rect(-5, 366, WIDTH + 10, 9, COLOURS.stone);
  },
  pegboard(pen) {
    pen.rect(-5, 176, WIDTH + 10, 200, COLOURS.paleWood);
    for (let y = 196; y < 370; y += 32) {
      across(32, (x) => pen.add(`<circle cx="${x}" cy="${y}" r="3" fill="${COLOURS.wood}"/>`), 16);
    }
    pen.rect(-5, 376, WIDTH + 10, 12, COLOURS.wood);
  },
  marquee(pen) {
    for (const y of [-5, 392]) {
      pen.rect(-5, y, WIDTH + 10, 34, COLOURS.purple);
      across(48, (x) => pen.ellipse([x, y + 18], 16, 16, COLOURS.yellow), 24);
    }
  },
  studioLamps(pen) {
    for (const [x, way] of [
      [60, 1],
      [WIDTH - 60, -1],
    ] as const) {
      pen.add(
        `<path d="M${x} 150L384 230V${FLOOR_Y}H${x + way * 130}z" fill="#fff" opacity=".6"/>`,
      );
      pen.line([x, 170], [x, FLOOR_Y]);
      pen.path(`M${x - way * 28} 150l${way * 44}-6 ${way * 16} 44 ${way * -52} 4z`, COLOURS.slate);
    }
  },
  redCarpet(pen) {
    across(128, (x) => {
      pen.path(`M${x} 372q64 56 128 0v9q-64 56-128 0z`, COLOURS.red);
      pen.rect(x - 4, 366, 8, FLOOR_Y - 366, COLOURS.yellow);
      pen.ellipse([x, 360], 20, 20, COLOURS.yellow);
    });
    pen.rect(-5, FLOOR_Y, WIDTH + 10, 70, COLOURS.red);
    for (let piece = 0; piece < 36; piece++) {
      pen.blot([(piece * 173) % WIDTH, 20 + ((piece * 97) % 320)], 11, assorted(piece));
    }
  },
  soundBars(pen) {
    across(32, (x, index) => {
      const height = 50 + ((index * 47) % 150);
      pen.roundRect(x + 5, FLOOR_Y - height, 22, height, assorted(index >> 1));
    });
  },
  gallery(pen) {
    for (const x of [20, WIDTH - 90]) {
      pen.rect(x, 180, 70, FLOOR_Y - 180, COLOURS.white);
      for (const flute of [17, 35, 53]) pen.line([x + flute, 190], [x + flute, FLOOR_Y - 8]);
      pen.rect(x - 10, 164, 90, 18, COLOURS.stone);
    }
    across(192, (x) => pen.path(`M${x} 380q96 50 192 0`));
  },
  bunting(pen) {
    for (const top of [168, 300]) {
      pen.line([0, top], [WIDTH, top]);
      across(56, (x, index) => pen.path(`M${x + 6} ${top}h44l-22 42z`, assorted(index + top)));
    }
  },
} satisfies Record<string, (pen: Pen, sky: string) => void>;
