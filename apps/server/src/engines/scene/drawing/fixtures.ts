import type { Weather } from '../catalogue/places';
import { bottomOf, type Box, inset, middleOf, squaresIn } from '../geometry';
import { COLOURS } from './palette';
import type { Pen } from './Pen';

/** What fills a top corner. `sky` is the sun, moon or rain cloud. */
export type Fixture =
  | 'window'
  | 'clock'
  | 'lamp'
  | 'sky'
  | { shelf: string[] }
  | { frame: string }
  | { badge: string }
  | { hanging: string }
  | { floating: string };

export function drawFixture(pen: Pen, fixture: Fixture, box: Box, weather: Weather): void {
  const [x, y] = middleOf(box);
  if (fixture === 'window') {
    pen.box(inset(box, 4), COLOURS.white);
    pen.box(inset(box, 12), weather.sky);
    pen.icon(weather.sign, inset(box, 28));
    pen.rect(box.x, bottomOf(box) - 6, box.width, 6, COLOURS.wood);
  } else if (fixture === 'clock') {
    pen.ellipse([x, y], 84, 84, COLOURS.wood);
    pen.ellipse([x, y], 68, 68, COLOURS.white);
    pen.line([x, y - 25], [x, y], [x + 16, y + 9]);
  } else if (fixture === 'lamp') {
    pen.line([x, 0], [x, y - 26]);
    pen.ellipse([x, y + 16], 26, 26, COLOURS.yellow);
    pen.path(`M${x - 42} ${y + 14}q4-40 42-40t42 40z`, pen.accent);
  } else if (fixture === 'sky') {
    pen.icon(weather.sign, inset(box, 14));
  } else if ('shelf' in fixture) {
    const sides = fixture.shelf.map(() => box.width);
    squaresIn(inset(box, 2, 30), sides).forEach((at, index) =>
      pen.standingIcon(fixture.shelf[index]!, at),
    );
    pen.rect(box.x, bottomOf(box) - 32, box.width, 8, COLOURS.wood);
  } else if ('frame' in fixture) {
    pen.box(inset(box, 10), COLOURS.wood);
    pen.box(inset(box, 18), COLOURS.white);
    pen.icon(fixture.frame, inset(box, 28));
  } else if ('badge' in fixture) {
    pen.ellipse([x, y], 104, 104, COLOURS.white);
    pen.icon(fixture.badge, inset(box, 24));
  } else if ('hanging' in fixture) {
    pen.line([x, 0], [x, box.y + 26]);
    pen.icon(fixture.hanging, inset(box, 18));
  } else {
    pen.icon(fixture.floating, inset(box, 18));
  }
}
