import { createRequire } from 'node:module';

import type { CompactEmoji } from 'emojibase';

import { IDEAS, SMALL_WORDS } from './ideas';
import type { PlaceName } from './places';
import { OTHER_NAMES, UNWANTED_NAME } from './things';
import { TOPICS } from './topics';

export interface Prop {
  cues: string;
  /** Emoji or names of our own icons, drawn together. */
  icons: string[];
  /** Ideas and signs are figures of speech, so only the phrase itself may call for one. */
  kind: 'thing' | 'topic' | 'idea' | 'sign';
  /** Could stand on a table. */
  isHandy: boolean;
  /** Where it is usually met. */
  place?: PlaceName;
}

const GROUPS = { nature: 3, food: 4, places: 5, activities: 6, objects: 7 };
const HANDY_GROUPS = [GROUPS.food, GROUPS.activities, GROUPS.objects];
const OWN_HANDY_ICONS = ['remote', 'easel'];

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
  kind: 'idea',
  isHandy: false,
});

/** The pictures for topics and ideas, and every object in the picture set. */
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
  const isHandy = (icon: string): boolean =>
    OWN_HANDY_ICONS.includes(icon) || (Boolean(iconNameOf(icon)) && handy.has(iconNameOf(icon)));
  const things = emoji
    .filter(({ group = 0 }) => Object.values(GROUPS).includes(group))
    .filter(({ unicode, label }) => iconNameOf(unicode) && !UNWANTED_NAME.test(label))
    .map(({ unicode, label, group }): Prop => ({
      cues: [label, otherNames.get(iconNameOf(unicode)) ?? []].flat().join(', '),
      icons: [unicode],
      kind: 'thing',
      isHandy: isHandy(unicode),
      place: group === GROUPS.food ? 'restaurant' : undefined,
    }));
  const listed = (table: Record<string, string>, kind: Prop['kind'], place?: PlaceName): Prop[] =>
    Object.entries(table).map(([key, cues]) => {
      const icons = key.split(' ');
      return { cues, icons, kind, isHandy: icons.every(isHandy), place };
    });
  const topics = Object.entries(TOPICS).flatMap(([place, table]) =>
    listed(table, 'topic', place === 'anywhere' ? undefined : (place as PlaceName)),
  );
  return [...topics, ...things, ...listed(IDEAS, 'idea'), ...listed(SMALL_WORDS, 'sign')];
}
