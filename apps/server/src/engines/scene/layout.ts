import {
  bottomOf,
  type Box,
  HEIGHT,
  inset,
  mirrored,
  overlap,
  type Point,
  rightOf,
  squaresIn,
  WIDTH,
} from './geometry';

const MARGIN = 10;
const GAP = 8;
/** The room that the phrase may take. */
export const LETTERING_ROOM = { width: 660, height: 112, usualWidth: 380 };
const BUBBLE_PADDING = { across: 38, down: 17 };
const BUBBLE_MIDDLE_Y = 84;
const LEAST_BUBBLE = { width: 190, height: 92 };
const CORNER: Box = { x: 22, y: 20, width: 120, height: 124 };
const PEOPLE_TOP = 180;
const LEAST_CENTRE_WIDTH = 250;
const MOST_CENTRE_WIDTH = 320;
const MARK_SIDE = 48;
/** Where things stand. */
const SURFACE_Y = 440;
const GROUND_Y = 494;

/** In the figure's own units, where it faces right and its head's middle is at `HEAD_X`. */
export type FigureExtent = Box;
const HEAD_X = 480;
const HEAD_FRONT_X = 800;
const CLOSE_SCALE = 0.26;

export interface LayoutInput {
  lettering: { width: number; height: number };
  figures: [speaker: FigureExtent, listener: FigureExtent];
  /** Whole figures, where a close shot shows them from the waist up. */
  isWide: boolean;
  isSpeakerOnRight: boolean;
  hasPicture: boolean;
  /** The size that each thing on the furniture would like. */
  thingSides: number[];
  isOnGround: boolean;
}

export interface Layout {
  bubble: Box;
  tailTip: Point;
  people: [speaker: Box, listener: Box];
  /** Beside the speaker's head. */
  mark: Box;
  picture?: Box;
  furniture: Box;
  things: Box[];
  /** Those that the bubble leaves free. */
  corners: Box[];
}

function placePeople({ figures, isWide }: LayoutInput): { people: [Box, Box]; scale: number } {
  const margin = isWide ? 60 : MARGIN;
  // A close figure runs off the foot of the picture, as in a portrait.
  const foot = isWide ? GROUND_Y + 6 : HEIGHT + 8;
  const scale = Math.min(
    CLOSE_SCALE,
    (foot - PEOPLE_TOP) / Math.max(...figures.map(({ height }) => height)),
    (WIDTH - 2 * (margin + GAP) - LEAST_CENTRE_WIDTH) / (figures[0].width + figures[1].width),
  );
  const [left, right] = figures.map(({ width, height }) => ({
    x: margin,
    y: foot - height * scale,
    width: width * scale,
    height: height * scale,
  }));
  return { people: [left!, mirrored(right!)], scale };
}

function placeBubble({ lettering }: LayoutInput): Box {
  const width = Math.max(LEAST_BUBBLE.width, lettering.width + 2 * BUBBLE_PADDING.across);
  const height = Math.max(LEAST_BUBBLE.height, lettering.height + 2 * BUBBLE_PADDING.down);
  // A small bubble leans to the speaker, as far as the corner allows.
  const x = Math.min(rightOf(CORNER) + 3 * GAP, (WIDTH - width) / 2);
  return { x, y: BUBBLE_MIDDLE_Y - height / 2, width, height };
}

/** Works with the speaker on the left. */
function arrange(input: LayoutInput): Layout {
  const { people, scale } = placePeople(input);
  const [speaker, listener] = people;
  const xOnSpeaker = (x: number): number => speaker.x + (x - input.figures[0].x) * scale;
  const bubble = placeBubble(input);
  const mark = {
    x: xOnSpeaker(HEAD_FRONT_X) - GAP,
    y: Math.min(Math.max(speaker.y - GAP, PEOPLE_TOP), PEOPLE_TOP + MARK_SIDE),
    width: MARK_SIDE,
    height: MARK_SIDE,
  };

  const from = rightOf(speaker) + GAP;
  const room = { x: from, y: 0, width: listener.x - GAP - from, height: HEIGHT };
  const centre = inset(room, Math.max(0, room.width - MOST_CENTRE_WIDTH) / 2, 0);
  const surfaceY = input.isOnGround ? GROUND_Y : SURFACE_Y;
  const pictureX = Math.max(centre.x, rightOf(mark) + 2);
  // With nothing under it, the picture drops below the mark and takes the whole width.
  const picture =
    input.thingSides.length > 0
      ? { x: pictureX, y: 166, width: rightOf(centre) - pictureX, height: 178 }
      : {
          ...centre,
          y: bottomOf(mark) + 2,
          height: Math.min(220, surfaceY - 3 * GAP - bottomOf(mark)),
        };
  const thingsTop = input.hasPicture ? bottomOf(picture) + 2 * GAP : surfaceY - 180;
  const thingsRoom = inset({ ...centre, y: thingsTop, height: surfaceY - thingsTop }, GAP, 0);

  return {
    bubble,
    tailTip: [xOnSpeaker(HEAD_X) + 24, speaker.y - 6],
    people,
    mark,
    picture: input.hasPicture ? picture : undefined,
    furniture: { ...centre, y: surfaceY, height: HEIGHT - surfaceY },
    things: squaresIn(thingsRoom, input.thingSides),
    corners: [CORNER, mirrored(CORNER)].filter((corner) => !overlap(inset(corner, -GAP), bubble)),
  };
}

/** Gives every part of a scene a place of its own. */
export function layOut(input: LayoutInput): Layout {
  const layout = arrange(input);
  if (!input.isSpeakerOnRight) return layout;
  return {
    bubble: mirrored(layout.bubble),
    tailTip: [WIDTH - layout.tailTip[0], layout.tailTip[1]],
    people: [mirrored(layout.people[0]), mirrored(layout.people[1])],
    mark: mirrored(layout.mark),
    picture: layout.picture && mirrored(layout.picture),
    furniture: mirrored(layout.furniture),
    things: layout.things.map(mirrored),
    corners: layout.corners.map(mirrored),
  };
}
