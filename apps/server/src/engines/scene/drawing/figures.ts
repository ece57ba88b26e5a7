import { createRequire } from 'node:module';

import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type Peeps from 'react-peeps';
import type { AccessoryType, FaceType, HairType } from 'react-peeps';
import sharp from 'sharp';

import type { Pose } from '../catalogue/moods';
import { type Box, rightOf } from '../geometry';
import type { FigureExtent } from '../layout';
import { INK, PAPER } from './Pen';

const { default: Peep } = createRequire(import.meta.url)('react-peeps') as {
  default: typeof Peeps;
};

/** Holds any figure, in the figures' own units. */
const STUDIO: Box = { x: -600, y: -200, width: 2400, height: 3600 };
const UNITS_PER_PIXEL = 12;

export interface Person {
  pose: Pose;
  face: FaceType;
  hair: HairType;
  accessory: AccessoryType;
}

export interface Figure {
  svg: string;
  extent: FigureExtent;
}

/** The set gives no sizes, so the figure is drawn small and measured. */
export async function figureOf({ pose, ...head }: Person): Promise<Figure> {
  const svg = renderToStaticMarkup(
    createElement(Peep, { body: pose, ...head, strokeColor: INK, backgroundColor: PAPER }),
  ).replace(/^<svg[^>]*>|<\/svg>$/g, '');
  const { x, y, width, height } = STUDIO;
  const size = `width="${width / UNITS_PER_PIXEL}" height="${height / UNITS_PER_PIXEL}"`;
  const { info } = await sharp(
    Buffer.from(`<svg ${size} viewBox="${x} ${y} ${width} ${height}">${svg}</svg>`),
  )
    .trim()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const extent = {
    x: x - info.trimOffsetLeft! * UNITS_PER_PIXEL,
    y: y - info.trimOffsetTop! * UNITS_PER_PIXEL,
    width: info.width * UNITS_PER_PIXEL,
    height: info.height * UNITS_PER_PIXEL,
  };
  return { svg, extent };
}

export function placeFigure({ svg, extent }: Figure, box: Box, facesLeft: boolean): string {
  const scale = box.width / extent.width;
  const [x, across] = facesLeft ? [rightOf(box), -scale] : [box.x, scale];
  return `<g transform="translate(${x} ${box.y}) scale(${across} ${scale}) translate(${-extent.x} ${-extent.y})">${svg}</g>`;
}
