import { createRequire } from 'node:module';

import rough from 'roughjs';
import type { Drawable, Options } from 'roughjs/bin/core';

import { iconNameOf } from '../catalogue/props';
import { type Box, middleOf, type Point } from '../geometry';
import { OWN_ICONS } from './ownIcons';
import { assorted, deepened } from './palette';

export const INK = '#27231F';
export const PAPER = '#FFFDF7';
const ICON_GRID = 32;
const ICON_MARGIN = 2.2;
/** The wobble is the slowest part of a picture, and does not show on a smaller icon. */
const LEAST_WOBBLY_SIDE = 90;

const { icons } = createRequire(import.meta.url)('@iconify-json/fluent-emoji-flat/icons.json') as {
  icons: Record<string, { body: string }>;
};

/** Bends an icon's ruled edges as a hand would. */
export const WOBBLE = `<filter id="wobble" filterUnits="userSpaceOnUse" x="-1" y="-1" width="34" height="34" color-interpolation-filters="sRGB">
<feTurbulence type="fractalNoise" baseFrequency=".17"/>
<feDisplacementMap in="SourceGraphic" scale="1.3" xChannelSelector="R" yChannelSelector="G"/>
</filter>`;

/** Thins a screen colour to a watercolour. */
const washed = (colour: string): string => deepened(colour, 0.85);

export interface Nib {
  colour: string;
  width: number;
}
export const BOLD: Nib = { colour: INK, width: 2.4 };
export const MEDIUM: Nib = { colour: '#4A443D', width: 1.7 };
/** For scenery, which must stay behind the people. */
export const FAINT: Nib = { colour: '#8C857C', width: 1.3 };

/** Draws wavering lines and flat washes, and collects them as SVG. */
export class Pen {
  private readonly generator = rough.generator();
  private readonly parts: string[] = [];
  nib = FAINT;

  /** This picture's colour for sofas, lampshades and the like. */
  readonly accent: string;

  constructor(private seed: number) {
    this.accent = assorted(seed);
  }

  get svg(): string {
    return this.parts.join('');
  }

  add(svg: string): void {
    this.parts.push(svg);
  }

  line(...points: Point[]): void {
    this.draw(this.generator.linearPath(points, this.options()));
  }

  rect(x: number, y: number, width: number, height: number, fill?: string): void {
    this.draw(this.generator.rectangle(x, y, width, height, this.options(fill)));
  }

  box({ x, y, width, height }: Box, fill?: string): void {
    this.rect(x, y, width, height, fill);
  }

  roundRect(x: number, y: number, width: number, height: number, fill?: string): void {
    const r = Math.min(16, width / 2, height / 2);
    const [across, down] = [width - 2 * r, height - 2 * r];
    this.path(
      `M${x + r} ${y}h${across}q${r} 0 ${r} ${r}v${down}q0 ${r} ${-r} ${r}` +
        `h${-across}q${-r} 0 ${-r} ${-r}v${-down}q0 ${-r} ${r} ${-r}z`,
      fill,
    );
  }

  ellipse([x, y]: Point, width: number, height: number, fill?: string): void {
    this.draw(this.generator.ellipse(x, y, width, height, this.options(fill)));
  }

  polygon(points: Point[], fill?: string): void {
    this.draw(this.generator.polygon(points, this.options(fill)));
  }

  path(outline: string, fill?: string): void {
    if (fill) this.add(`<path d="${outline}" fill="${fill}"/>`);
    this.draw(this.generator.path(outline, { ...this.options(), preserveVertices: true }));
  }

  /** Crayon shading with no outline. */
  hatch(x: number, y: number, width: number, height: number, colour: string): void {
    const options = { fillStyle: 'hachure', hachureGap: 13, fillWeight: 2, stroke: 'none' };
    this.draw(
      this.generator.rectangle(x, y, width, height, { ...this.options(colour), ...options }),
    );
  }

  /** An oval of close crayon strokes. */
  shade([x, y]: Point, width: number, height: number, colour: string): void {
    const options = { fillStyle: 'hachure', hachureGap: 11, fillWeight: 3.5, stroke: 'none' };
    this.draw(this.generator.ellipse(x, y, width, height, { ...this.options(colour), ...options }));
  }

  /** A round patch of colour with no outline. */
  blot([x, y]: Point, size: number, colour: string): void {
    const options = { ...this.options(colour), stroke: 'none', roughness: 1.4 };
    this.draw(this.generator.ellipse(x, y, size, size, options));
  }

  /** An emoji, inked round and washed with colour. */
  icon(emoji: string, { x, y, width }: Box): void {
    const shapes = OWN_ICONS[emoji] ?? icons[iconNameOf(emoji)!]!.body;
    const wobble = width >= LEAST_WOBBLY_SIDE ? ' filter="url(#wobble)"' : '';
    const body = shapes.replace(/#[\da-f]{6}\b/gi, washed);
    // The outline is drawn outside the shape, so the shape shrinks to keep it in the box.
    const scale = (width - 2 * this.nib.width) / ICON_GRID;
    const inked = (strokeWidth: number): string =>
      `<g stroke="${this.nib.colour}" stroke-width="${strokeWidth / scale}" stroke-linejoin="round">${body}</g>`;
    const outline = this.nib.width * Math.min(2.2, 1 + width / 100);
    this.add(
      `<g transform="translate(${x + this.nib.width} ${y + this.nib.width}) scale(${scale})">` +
        `<g${wobble}>${inked(outline)}${inked(outline / 6)}</g></g>`,
    );
  }

  /** An icon let down by its own margin, so that it rests on the foot of its box. */
  standingIcon(emoji: string, box: Box): void {
    this.icon(emoji, { ...box, y: box.y + (box.height * ICON_MARGIN) / ICON_GRID });
  }

  /** Rubs out the scenery behind a box, so that what is drawn there stands out. */
  clear(box: Box): void {
    this.blot(middleOf(box), box.width * 1.25, '#FFFFFFD9');
  }

  private options(fill?: string): Options {
    return {
      seed: ++this.seed,
      roughness: 1.1,
      bowing: 0.7,
      stroke: this.nib.colour,
      strokeWidth: this.nib.width,
      disableMultiStroke: this.nib === FAINT,
      disableMultiStrokeFill: true,
      fill,
      fillStyle: 'solid',
    };
  }

  private draw(shape: Drawable): void {
    for (const { d, stroke, strokeWidth, fill = 'none' } of this.generator.toPaths(shape)) {
      this.add(`<path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}" fill="${fill}"/>`);
    }
  }
}
