import type { AccessoryType, HairType } from 'react-peeps';

import { LISTENING_POSES, STANDING_LISTENING_POSES } from './catalogue/moods';
import { type Place, type PlaceName, PLACES, type Weather } from './catalogue/places';
import type { Dice } from './Dice';
import type { Person } from './drawing/figures';
import type { Fixture } from './drawing/fixtures';
import type { Reading } from './readScene';

export const HAIRS: HairType[] = [
  ...(['Bun', 'BunCurly', 'Bangs', 'BangsFilled', 'Long', 'Medium', 'MediumBangs'] as const),
  ...(['MediumBangsFilled', 'MediumLong', 'MediumShort', 'MediumStraight', 'MediumShade'] as const),
  ...(['Short', 'ShortCurly', 'ShortMessy', 'ShortScratch', 'ShortVolumed', 'ShortWavy'] as const),
  ...(['Afro', 'Pomp', 'Twists', 'Beanie', 'GrayShort', 'GrayMedium'] as const),
];
const LISTENER_ACCESSORIES: AccessoryType[] = ['None', 'None', 'None', 'GlassRound'];
const EVERYDAY_PLACES = (Object.keys(PLACES) as PlaceName[]).filter(
  (name) => 'isEveryday' in PLACES[name],
);
const SIDES = { subject: 180, named: 100, dressing: 84 };

export interface ScenePlan {
  place: PlaceName;
  weather: Weather;
  fixtures: Fixture[];
  isWide: boolean;
  isSpeakerOnRight: boolean;
  speaker: Person;
  listener: Person;
  mark?: string;
  /** Emoji for the board, screen or thought between the two. */
  picture: string[];
  /** On the furniture, each with its size in pixels. */
  things: { icon: string; side: number }[];
  /** For the pen's waver. */
  seed: number;
}

/** The phrase's own prop is always the largest thing drawn. */
function planProps(
  { subject, otherProps, isDenied }: Reading,
  place: Place,
  dice: Dice,
): Pick<ScenePlan, 'picture' | 'things'> {
  const lead = subject ?? otherProps[0];
  const named = otherProps
    .filter((prop) => prop.isHandy && prop.icons[0] !== lead?.icons[0])
    .flatMap(({ icons }) => icons)
    .slice(0, 2);
  const others = (named.length > 0 ? named : dice.shuffle(place.things).slice(0, 2)).filter(
    (icon) => !lead?.icons.includes(icon),
  );
  if (lead?.isHandy && !lead.isIdea && !isDenied) {
    const beside = named.slice(0, 1).map((icon) => ({ icon, side: SIDES.dressing }));
    return { picture: [], things: [{ icon: lead.icons[0]!, side: SIDES.subject }, ...beside] };
  }
  const side = named.length > 0 ? SIDES.named : SIDES.dressing;
  const usual = place.display ? [place.display.usual] : [];
  const picture = [...(lead?.icons ?? usual), ...(isDenied ? ['❌'] : [])];
  return { picture, things: others.map((icon) => ({ icon, side })) };
}

/** Casts and dresses a scene. The dice settle only what the reading leaves open. */
export function planScene(reading: Reading, dice: Dice): ScenePlan {
  const { mood, weather } = reading;
  const placeName = reading.place ?? dice.pick(EVERYDAY_PLACES);
  const place: Place = PLACES[placeName];
  const standingPoses = place.wall ? undefined : mood.standingPoses;
  const pose = dice.pick(standingPoses ?? mood.poses);
  const listeningPoses = standingPoses ? STANDING_LISTENING_POSES : LISTENING_POSES;
  const [speakerHair, listenerHair] = dice.shuffle(HAIRS);
  const props = planProps(reading, place, dice);
  return {
    ...props,
    place: placeName,
    weather,
    fixtures: dice.shuffle(place.fixtures),
    isWide: Boolean(standingPoses),
    isSpeakerOnRight: dice.roll(3) === 0,
    speaker: { pose, face: dice.pick(mood.faces), hair: speakerHair!, accessory: 'None' },
    listener: {
      pose: dice.pick(listeningPoses.filter((other) => other !== pose)),
      face: mood.listenerFace,
      hair: listenerHair!,
      accessory: dice.pick(LISTENER_ACCESSORIES),
    },
    mark: mood.mark && !props.picture.includes(mood.mark) ? mood.mark : undefined,
    seed: dice.roll(2 ** 30),
  };
}
