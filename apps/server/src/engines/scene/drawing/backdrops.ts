import { HEIGHT, WIDTH } from '../geometry';
import { deepened } from './palette';
import type { Pen } from './Pen';
import { across } from './rooms';

const [MIDDLE_X, MIDDLE_Y] = [WIDTH / 2, 330];

/** For a line that could be said anywhere: patterns in the wall's own colour, which name no place. */
export const BACKDROPS = {
  crayon(pen, wall) {
    pen.add(`<rect width="${WIDTH}" height="${HEIGHT}" fill="#FFFDF7"/>`);
    pen.shade([MIDDLE_X, 400], 720, 470, deepened(wall, 2.6));
  },
  rays(pen, wall) {
    const rays = 14;
    const edge = (step: number): string => {
      const angle = (2 * Math.PI * step) / rays;
      return `${MIDDLE_X + WIDTH * Math.cos(angle)} ${MIDDLE_Y + WIDTH * Math.sin(angle)}`;
    };
    for (let ray = 0; ray < rays; ray++) {
      const outline = `M${MIDDLE_X} ${MIDDLE_Y}L${edge(ray)}L${edge(ray + 0.5)}z`;
      pen.add(`<path d="${outline}" fill="${deepened(wall, 1.7)}"/>`);
    }
  },
  dots(pen, wall) {
    for (let row = 0; row < 8; row++) {
      across(92, (x) => pen.blot([x, 24 + row * 66], 24, deepened(wall, 1.9)), row % 2 ? 16 : 62);
    }
  },
  halo(pen, wall) {
    pen.blot([MIDDLE_X, MIDDLE_Y + 20], 620, deepened(wall, 1.8));
    pen.blot([MIDDLE_X, MIDDLE_Y + 20], 440, wall);
  },
} satisfies Record<string, (pen: Pen, wall: string) => void>;
