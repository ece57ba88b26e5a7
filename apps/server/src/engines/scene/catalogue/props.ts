import { createRequire } from 'node:module';

import type { CompactEmoji } from 'emojibase';

import { IDEAS } from './ideas';
import { OTHER_NAMES, UNWANTED_NAME } from './things';

export interface Prop {
  cues: string;
  /** Emoji, drawn side by side. */
  icons: string[];
  /** Stands for something else, and so is thought of, or shown on a board or screen. */
  isIdea: boolean;
  /** Could stand on a table. */
  isHandy: boolean;
}

const GROUPS = { nature: 3, food: 4, places: 5, activities: 6, objects: 7 };
const HANDY_GROUPS = [GROUPS.food, GROUPS.activities, GROUPS.objects];

const readJson = createRequire(import.meta.url);
const iconNames = readJson('@iconify-json/fluent-emoji-flat/chars.json') as Record<string, string>;

/** The emoji's name in the picture set, where it has a picture. */
export function iconNameOf(emoji: string): string | undefined {
  const codes = [...emoji.replaceAll('\ufe0f', '')].map((part) =>
    part.codePointAt(0)!.toString(16),
  );
  return iconNames[codes.join('-')];
}

/** A prop for a feeling. */
export const symbol = (icon: string): Prop => ({
  cues: '',
  icons: [icon],
  isIdea: true,
  isHandy: false,
});

/** Every object in the picture set, and the pictures for ideas. */
export function listProps(): Prop[] {
  const otherNames = new Map(
    Object.entries(OTHER_NAMES).map(([icon, names]) => [iconNameOf(icon), names]),
  );
  const emoji = readJson('emojibase-data/en/compact.json') as CompactEmoji[];
  const handy = new Set(
    emoji
      .filter(({ group = 0 }) => HANDY_GROUPS.includes(group))
      .map(({ unicode }) => iconNameOf(unicode)),
  );
  const things = emoji
    .filter(({ group = 0 }) => Object.values(GROUPS).includes(group))
    .filter(({ unicode, label }) => iconNameOf(unicode) && !UNWANTED_NAME.test(label))
    .map(({ unicode, label }) => ({
      cues: [label, otherNames.get(iconNameOf(unicode)) ?? []].flat().join(', '),
      icons: [unicode],
      isIdea: false,
      isHandy: handy.has(iconNameOf(unicode)),
    }));
  const ideas = Object.entries(IDEAS).map(([icons, cues]) => ({
    cues,
    icons: icons.split(' '),
    isIdea: true,
    isHandy: !icons.includes(' ') && handy.has(iconNameOf(icons)),
  }));
  return [...things, ...ideas];
}
