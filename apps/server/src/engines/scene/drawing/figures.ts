import { createRequire } from 'node:module';

import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type Peeps from 'react-peeps';
import type { AccessoryType, FaceType, HairType } from 'react-peeps';
import sharp from 'sharp';

import type { Pose } from '../catalogue/moods';
import { around, type Box, rightOf } from '../geometry';
import type { FigureExtent } from '../layout';
import { INK, PAPER } from './Pen';

const { default: Peep } = createRequire(import.meta.url)('react-peeps') as {
  default: typeof Peeps;
};

/** Holds any figure, in the figures' own units. */
const STUDIO: Box = { x: -600, y: -200, width: 2400, height: 3600 };
const UNITS_PER_PIXEL = 12;
const BLUSH = '<ellipse cx="452" cy="372" rx="36" ry="23" fill="#F4978A" opacity=".5"/>';

export interface Person {
  pose: Pose;
  face: FaceType;
  hair: HairType;
  accessory: AccessoryType;
  hairInk: string;
  clothesInk: string;
}

export interface Figure {
  svg: string;
  extent: FigureExtent;
}

type Pieces = { body?: Pose } & Partial<Pick<Person, 'face' | 'hair' | 'accessory'>>;

function draw(pieces: Pieces, strokeColor: string): string {
  return renderToStaticMarkup(
    createElement(Peep, { ...pieces, strokeColor, backgroundColor: PAPER }),
  ).replace(/^<svg[^>]*>|<\/svg>$/g, '');
}

/** The set gives no sizes, so a piece is drawn small and measured. */
async function measure(svg: string): Promise<Box> {
  const { x, y, width, height } = STUDIO;
  const size = `width="${width / UNITS_PER_PIXEL}" height="${height / UNITS_PER_PIXEL}"`;
  const { info } = await sharp(
    Buffer.from(`<svg ${size} viewBox="${x} ${y} ${width} ${height}">${svg}</svg>`),
  )
    .trim()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    x: x - info.trimOffsetLeft! * UNITS_PER_PIXEL,
    y: y - info.trimOffsetTop! * UNITS_PER_PIXEL,
    width: info.width * UNITS_PER_PIXEL,
    height: info.height * UNITS_PER_PIXEL,
  };
}

const extents = new Map<Pose | HairType, Box>();

async function extentOf(piece: Pose | HairType, svg: string): Promise<Box> {
  if (!extents.has(piece)) extents.set(piece, await measure(svg));
  return extents.get(piece)!;
}

export async function figureOf(person: Person): Promise<Figure> {
  const { pose, hair, face, accessory } = person;
  const [body, head] = [draw({ body: pose }, person.clothesInk), draw({ hair }, person.hairInk)];
  return {
    svg: body + head + BLUSH + draw({ face, accessory }, INK),
    extent: around(await extentOf(pose, body), await extentOf(hair, head)),
  };
}

export function placeFigure({ svg, extent }: Figure, box: Box, facesLeft: boolean): string {
  const scale = box.width / extent.width;
  const [x, across] = facesLeft ? [rightOf(box), -scale] : [box.x, scale];
  return `<g transform="translate(${x} ${box.y}) scale(${across} ${scale}) translate(${-extent.x} ${-extent.y})">${svg}</g>`;
}
