import { readFileSync } from 'node:fs';

import type { Lang } from '@lts/protocol';
import { create, type Font, type Glyph } from 'fontkit';

import { type Box, middleOf } from '../geometry';
import { LINE_HEIGHT, type WrappedPhrase } from '../wrapPhrase';
import { INK } from './Pen';

/** Each language's own font comes first, so that 直 and 骨 get that language's shapes. */
const FONT_ORDER: Record<Lang, Lang[]> = {
  ja: ['ja', 'zh', 'en'],
  en: ['en', 'ja', 'zh'],
  zh: ['zh', 'ja', 'en'],
};
const BASELINE_BELOW_MIDDLE = 0.36;

/** Writes text as glyph outlines, so that a phrase never enters the picture's markup. */
export class Handwriting {
  private readonly fonts = new Map<Lang, Font>();

  constructor(private readonly fontPaths: Record<Lang, string>) {}

  /** The width at size 1. */
  measure(text: string, lang: Lang): number {
    return this.glyphsOf(text, lang).reduce(
      (sum, { glyph, em }) => sum + glyph.advanceWidth / em,
      0,
    );
  }

  /** The lines, centred in a box. */
  write({ lines, size }: WrappedPhrase, lang: Lang, box: Box): string {
    const [middleX, middleY] = middleOf(box);
    const paths = lines.flatMap((line, row) => {
      let x = middleX - (this.measure(line, lang) * size) / 2;
      const y =
        middleY + ((row - (lines.length - 1) / 2) * LINE_HEIGHT + BASELINE_BELOW_MIDDLE) * size;
      return this.glyphsOf(line, lang).map(({ glyph, em }) => {
        const outline = glyph.path.transform(size / em, 0, 0, -size / em, x, y).toSVG();
        x += (glyph.advanceWidth * size) / em;
        return `<path d="${outline}"/>`;
      });
    });
    return `<g fill="${INK}" stroke="${INK}" stroke-width="${size / 90}">${paths.join('')}</g>`;
  }

  /** A character that none of the fonts has, such as an emoji, is left out. */
  private glyphsOf(text: string, lang: Lang): { glyph: Glyph; em: number }[] {
    return [...text.normalize('NFC')].flatMap((character) => {
      const code = character.codePointAt(0)!;
      const owner = FONT_ORDER[lang].find((each) => this.font(each).hasGlyphForCodePoint(code));
      const font = owner && this.font(owner);
      return font ? [{ glyph: font.glyphForCodePoint(code), em: font.unitsPerEm }] : [];
    });
  }

  private font(lang: Lang): Font {
    if (!this.fonts.has(lang))
      this.fonts.set(lang, create(readFileSync(this.fontPaths[lang])) as Font);
    return this.fonts.get(lang)!;
  }
}
