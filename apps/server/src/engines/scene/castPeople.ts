import type { AccessoryType, FaceType, HairType } from 'react-peeps';

import {
  LISTENING_POSES,
  type Mood,
  type Pose,
  SEATED_POSES,
  STANDING_LISTENING_POSES,
} from './catalogue/moods';
import type { Place } from './catalogue/places';
import type { Dice } from './Dice';
import type { Person } from './drawing/figures';
import { CLOTHES_INKS, HAIR_INKS } from './drawing/palette';

export const HAIRS: HairType[] = [
  ...(['Bun', 'BunCurly', 'Bangs', 'BangsFilled', 'Long', 'Medium', 'MediumBangs'] as const),
  ...(['MediumBangsFilled', 'MediumLong', 'MediumShort', 'MediumStraight', 'MediumShade'] as const),
  ...(['Short', 'ShortCurly', 'ShortMessy', 'ShortScratch', 'ShortVolumed', 'ShortWavy'] as const),
  ...(['Afro', 'Pomp', 'Twists', 'Beanie', 'GrayShort', 'GrayMedium'] as const),
];
const LISTENER_ACCESSORIES: AccessoryType[] = ['None', 'None', 'None', 'GlassRound'];

interface Cast {
  speaker: Person;
  listener: Person;
  isWide: boolean;
}

/** The poses to pick from. Whole figures are shown only where the mood needs no close look. */
function posesFor(mood: Mood, place: Place, dice: Dice): [speaker: Pose[], listener: Pose[]] {
  if (mood.standingPoses && place.isForSitting && dice.roll(2) === 0)
    return [SEATED_POSES, SEATED_POSES];
  if (mood.standingPoses && dice.roll(6) < (place.walls ? 1 : 4))
    return [mood.standingPoses, STANDING_LISTENING_POSES];
  return [mood.poses, LISTENING_POSES];
}

/** Two people who look unlike each other. */
export function castPeople(mood: Mood, place: Place, dice: Dice): Cast {
  const [speakerPoses, listenerPoses] = posesFor(mood, place, dice);
  const [hairs, inks] = [dice.shuffle(HAIRS), dice.shuffle(CLOTHES_INKS)];
  const person = (pose: Pose, face: FaceType, accessory: AccessoryType): Person => ({
    pose,
    face,
    accessory,
    hair: hairs.pop()!,
    hairInk: dice.pick(HAIR_INKS),
    clothesInk: inks.pop()!,
  });
  const speaker = person(dice.pick(speakerPoses), dice.pick(mood.faces), 'None');
  const listenerPose = dice.pick(listenerPoses.filter((pose) => pose !== speaker.pose));
  return {
    speaker,
    listener: person(listenerPose, mood.listenerFace, dice.pick(LISTENER_ACCESSORIES)),
    isWide: speakerPoses !== mood.poses,
  };
}
