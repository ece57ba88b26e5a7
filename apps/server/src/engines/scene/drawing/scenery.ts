import type { Place } from '../catalogue/places';
import { HEIGHT, WIDTH } from '../geometry';
import { OUTDOORS } from './outdoors';
import { COLOURS } from './palette';
import type { Pen } from './Pen';
import { FLOOR_Y, ROOMS } from './rooms';

export type Scenery = keyof typeof ROOMS | keyof typeof OUTDOORS;

/** All that is behind the people. */
export function drawScenery(pen: Pen, { wall, scenery }: Place, sky: string): void {
  pen.add(`<rect width="${WIDTH}" height="${HEIGHT}" fill="${wall ?? sky}"/>`);
  if (wall) pen.rect(-5, FLOOR_Y, WIDTH + 10, HEIGHT, COLOURS.sand);
  ({ ...ROOMS, ...OUTDOORS })[scenery](pen, sky);
}
