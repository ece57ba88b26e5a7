import { castPeople } from './castPeople';
import { type Place, type PlaceName, PLACES, type Weather } from './catalogue/places';
import type { Prop } from './catalogue/props';
import type { Dice } from './Dice';
import type { Person } from './drawing/figures';
import type { Fixture } from './drawing/fixtures';
import type { Display, Furniture } from './drawing/furniture';
import { isBackdrop, type Scenery } from './drawing/scenery';
import type { Reading } from './readScene';

const SIDES = { subject: 180, named: 104, dressing: 84 };
const MAX_PICTURE_ICONS = 3;
const ANY_OBJECT = ['📦', '🎁'];
const FOR_ANY_TALK: PlaceName[] = ['anywhere', 'anywhere', 'anywhere', 'livingRoom', 'cafe'];

export interface ScenePlan {
  scenery: Scenery;
  /** The wall's colour, indoors. */
  wall?: string;
  weather: Weather;
  fixtures: Fixture[];
  furniture: Furniture;
  display: Display;
  isWide: boolean;
  isSpeakerOnRight: boolean;
  speaker: Person;
  listener: Person;
  mark?: string;
  /** Icons for the board, screen or thought between the two. */
  picture: string[];
  /** On the furniture, each with its size in pixels. */
  things: { icon: string; side: number }[];
  /** For the pen's waver. */
  seed: number;
}

/** "Many" repeats what the line is about, and "bring" or "get" takes the object that it names. */
function iconsOf({ icons, kind }: Prop, topic?: Prop): string[] {
  if (kind !== 'idea' || topic?.icons.length !== 1) return icons;
  const isRepeated = icons.length > 1 && new Set(icons).size === 1;
  const isReplaced = (icon: string): boolean =>
    isRepeated || (topic.kind === 'thing' && ANY_OBJECT.includes(icon));
  return icons.map((icon) => (isReplaced(icon) ? topic.icons[0]! : icon));
}

/** The phrase's own prop is the largest thing drawn. Without one, the line's topic takes its place. */
function planProps(
  { subject, otherProps, isDenied, mood }: Reading,
  place: Place,
  dice: Dice,
): Pick<ScenePlan, 'picture' | 'things'> & { aside?: string } {
  const lead = subject && subject.kind !== 'sign' ? subject : otherProps[0];
  const leadIcons = lead
    ? iconsOf(lead, otherProps[0])
    : [place.emblem ?? mood.picture ?? subject?.icons[0] ?? mood.mark ?? '💬'];
  const isNew = (icon: string): boolean => !leadIcons.includes(icon);
  const others = otherProps.filter(({ icons }) => icons.every(isNew));
  const named = [...new Set(others.flatMap(({ icons, isHandy }) => (isHandy ? icons : [])))];
  const aside = others.find(({ isHandy }) => !isHandy)?.icons[0];
  const sized = (icons: string[], side: number): ScenePlan['things'] =>
    icons.slice(0, 2).map((icon) => ({ icon, side }));

  if (lead?.kind === 'thing' && lead.isHandy && !isDenied) {
    const beside = sized(named.slice(0, 1), SIDES.dressing);
    return { picture: [], things: [...sized(leadIcons, SIDES.subject), ...beside], aside };
  }
  return {
    picture: isDenied ? [...leadIcons.slice(0, MAX_PICTURE_ICONS - 1), '❌'] : leadIcons,
    aside,
    things:
      named.length > 0
        ? sized(named, SIDES.named)
        : sized(dice.shuffle(place.things).filter(isNew), SIDES.dressing),
  };
}

/** Casts and dresses a scene. The dice settle only what the reading leaves open. */
export function planScene(reading: Reading, dice: Dice): ScenePlan {
  const { mood, weather } = reading;
  const setting: Place = PLACES[reading.place ?? dice.pick(FOR_ANY_TALK)];
  // A setting chosen by chance brings no things of its own, which would say what the line does not.
  const place = reading.place ? setting : { ...setting, things: [], emblem: undefined };
  const { picture, things, aside } = planProps(reading, place, dice);
  const sign = reading.subject?.kind === 'sign' ? reading.subject.icons[0] : undefined;
  const scenery = dice.pick(place.sceneries);
  const isFurnished = things.length > 0;
  // What else the line is about hangs in a corner, where it takes no room from the phrase.
  const asides: Fixture[] = aside ? [place.walls ? { frame: aside } : { badge: aside }] : [];
  return {
    ...castPeople(mood, place, dice),
    picture,
    things,
    scenery,
    wall: place.walls && dice.pick(place.walls),
    weather,
    fixtures: [...asides, ...dice.shuffle(place.fixtures)],
    furniture: isFurnished ? place.furniture : 'ground',
    display: place.display ?? (isBackdrop(scenery) && !isFurnished ? 'glow' : 'thought'),
    isSpeakerOnRight: dice.roll(5) < 2,
    mark: [mood.mark, sign].find((mark) => mark && !picture.includes(mark)),
    seed: dice.roll(2 ** 30),
  };
}
