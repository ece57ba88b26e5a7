import type { Lang } from '@lts/protocol';
import sharp from 'sharp';

import { bottomOf, type Box, HEIGHT, clusterIn, type Point, rightOf, WIDTH } from '../geometry';
import { layOut } from '../layout';
import type { ScenePlan } from '../planScene';
import { wrapPhrase } from '../wrapPhrase';
import { figureOf, placeFigure } from './figures';
import { drawFixture } from './fixtures';
import { DISPLAYS, FURNITURE } from './furniture';
import type { Handwriting } from './Handwriting';
import { COLOURS } from './palette';
import { BOLD, MEDIUM, Pen, WOBBLE } from './Pen';
import { drawScenery } from './scenery';

const WEBP = { quality: 62, effort: 2, preset: 'drawing' } as const;
const TAIL_WIDTH = 30;

/** One outline round both the bubble and its tail. */
function drawBubble(pen: Pen, box: Box, tip: Point): void {
  const { x, y } = box;
  const [right, bottom] = [rightOf(box), bottomOf(box)];
  const [across, down] = [Math.min(64, box.width / 3), Math.min(46, box.height / 2)];
  const lean = tip[0] < WIDTH / 2 ? 20 : -20 - TAIL_WIDTH;
  const root = Math.max(x + across, Math.min(right - across - TAIL_WIDTH, tip[0] + lean));
  pen.path(
    `M${x + across} ${y}H${right - across}Q${right} ${y} ${right} ${y + down}V${bottom - down}` +
      `Q${right} ${bottom} ${right - across} ${bottom}H${root + TAIL_WIDTH}L${tip}L${root} ${bottom}` +
      `H${x + across}Q${x} ${bottom} ${x} ${bottom - down}V${y + down}Q${x} ${y} ${x + across} ${y}z`,
    COLOURS.white,
  );
}

/** The scene as a WebP file. */
export async function drawScene(
  plan: ScenePlan,
  { phrase, lang }: { phrase: string; lang: Lang },
  handwriting: Handwriting,
): Promise<Uint8Array> {
  const lettering = wrapPhrase(phrase, lang, (text) => handwriting.measure(text, lang));
  const [speaker, listener] = await Promise.all([figureOf(plan.speaker), figureOf(plan.listener)]);
  const layout = layOut({
    lettering,
    figures: [speaker.extent, listener.extent],
    isWide: plan.isWide,
    isSpeakerOnRight: plan.isSpeakerOnRight,
    hasPicture: plan.picture.length > 0,
    thingSides: plan.things.map(({ side }) => side),
    isOnGround: plan.furniture === 'ground',
  });

  const pen = new Pen(plan.seed);
  drawScenery(pen, plan.scenery, plan.weather.sky, plan.wall);
  if (!layout.picture) layout.things.forEach((thing) => pen.clear(thing));
  if (plan.mark) pen.clear(layout.mark);
  pen.nib = MEDIUM;
  layout.corners.forEach((corner, index) => {
    const fixture = plan.fixtures[index];
    if (fixture) drawFixture(pen, fixture, corner, plan.weather);
  });
  FURNITURE[plan.furniture](pen, layout.furniture);
  const pictureRoom = layout.picture && DISPLAYS[plan.display](pen, layout.picture);
  pen.nib = BOLD;
  if (pictureRoom) {
    clusterIn(pictureRoom, plan.picture.length).forEach((square, index) =>
      pen.icon(plan.picture[index]!, square),
    );
  }
  plan.things.forEach(({ icon }, index) => pen.standingIcon(icon, layout.things[index]!));
  pen.add(placeFigure(speaker, layout.people[0], plan.isSpeakerOnRight));
  pen.add(placeFigure(listener, layout.people[1], !plan.isSpeakerOnRight));
  if (plan.mark) pen.icon(plan.mark, layout.mark);
  drawBubble(pen, layout.bubble, layout.tailTip);
  pen.add(handwriting.write(lettering, lang, layout.bubble));

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" stroke-linecap="round" stroke-linejoin="round">${WOBBLE}${pen.svg}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().webp(WEBP).toBuffer();
}
