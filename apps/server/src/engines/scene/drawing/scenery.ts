import { HEIGHT, WIDTH } from '../geometry';
import { BACKDROPS } from './backdrops';
import { OUTDOORS } from './outdoors';
import { COLOURS } from './palette';
import type { Pen } from './Pen';
import { FLOOR_Y, ROOMS } from './rooms';

const SETS = { ...ROOMS, ...OUTDOORS };
export type Scenery = keyof typeof SETS | keyof typeof BACKDROPS;

export const isBackdrop = (scenery: Scenery): scenery is keyof typeof BACKDROPS =>
  scenery in BACKDROPS;

/** All that is behind the people. Without a wall, they are out of doors. */
export function drawScenery(pen: Pen, scenery: Scenery, sky: string, wall?: string): void {
  pen.add(`<rect width="${WIDTH}" height="${HEIGHT}" fill="${wall ?? sky}"/>`);
  if (isBackdrop(scenery)) return BACKDROPS[scenery](pen, wall ?? sky);
  if (wall) pen.rect(-5, FLOOR_Y, WIDTH + 10, HEIGHT, COLOURS.sand);
  SETS[scenery](pen, sky);
}
