import type { BustPoseType, FaceType, SittingPoseType, StandingPoseType } from 'react-peeps';

export type Pose = BustPoseType | SittingPoseType | StandingPoseType;

export interface Mood {
  /** What people say, or are, in this mood. */
  cues: string;
  /** The speaker's, seen close. */
  poses: Pose[];
  /** Seen from afar. A mood without them needs its face seen. */
  standingPoses?: Pose[];
  faces: FaceType[];
  listenerFace: FaceType;
  /** Drawn beside the speaker's head. */
  mark?: string;
  /** For a phrase that is all feeling, and names nothing. */
  picture?: string;
  /** Lines that only sound like it are common, so the phrase itself must call for it. */
  needsItsWords?: boolean;
}

const AT_EASE: Pose[] = ['Hoodie', 'StripedShirt', 'ButtonShirt', 'PoloSweater', 'ShirtCoat'];
const HEARTFELT: Pose[] = ['Explaining', 'Explaining', 'Hoodie', 'ButtonShirt'];
const GESTURING: Pose[] = ['PointingFingerWB', 'PointingFingerBW', 'RoboDanceWB', 'RoboDanceBW'];

export const LISTENING_POSES: Pose[] = [
  ...AT_EASE,
  ...(['Sweater', 'BlazerBlackTee', 'Shirt', 'SportyShirt', 'SweaterDots'] as const),
];
export const STANDING_LISTENING_POSES: Pose[] = [
  ...(['EasingBW', 'EasingWB', 'RestingWB', 'ShirtPantsWB', 'PolkaDots'] as const),
  ...(['BlazerPantsWB', 'CrossedArmsWB', 'ShirtBW'] as const),
];

export const SEATED_POSES: Pose[] = [
  'ClosedLegBW',
  'ClosedLegWB',
  'HandsBackBW',
  'OneLegUpBW',
  'OneLegUpWB',
];

export const TELLING: Mood = {
  cues: 'let me explain, for example, by the way, in other words, the fact is',
  poses: ['DotJacket', 'PointingUp', 'Explaining', 'Coffee', 'Whatever'],
  standingPoses: GESTURING,
  faces: ['Smile', 'Cute', 'Calm'],
  listenerFace: 'Smile',
};

export const ASKING: Mood = {
  cues: 'what is it?, do you know?, how about you?, which one?, may I ask, question, who is it?',
  poses: ['Whatever', 'DotJacket', 'Explaining'],
  standingPoses: ['RoboDanceWB', 'RoboDanceBW'],
  faces: ['Blank', 'Smile', 'Cheeky'],
  listenerFace: 'Smile',
  mark: '❓',
};

export const DENYING: Mood = {
  cues: '',
  poses: ['Whatever', 'ArmsCrossed'],
  faces: ['Tired', 'Serious'],
  listenerFace: 'Blank',
};

export const MOODS: Mood[] = [
  TELLING,
  ASKING,
  {
    cues: 'hello, good morning, good evening, how do you do, welcome, goodbye, see you later, long time no see',
    poses: ['Explaining', 'PointingUp'],
    standingPoses: ['RoboDanceWB', 'RoboDanceBW'],
    faces: ['SmileBig', 'Cute', 'Calm'],
    listenerFace: 'Calm',
    mark: '✨',
    picture: '👋',
    needsItsWords: true,
  },
  {
    cues: 'I look forward to working with you, nice to meet you, best regards, please treat me well, could you do me a favour',
    poses: HEARTFELT,
    faces: ['Calm', 'Cute'],
    listenerFace: 'Calm',
    picture: '🤝',
    needsItsWords: true,
  },
  {
    cues: 'thank you, thanks, grateful, I appreciate it, the pleasure is mine, thank you for your hard work, thanks for your hard work, that helps a lot, you are welcome, kind of you',
    poses: HEARTFELT,
    faces: ['Calm'],
    listenerFace: 'Cute',
    mark: '✨',
    picture: '🙏',
  },
  {
    cues: "sorry, excuse me, I apologize, my fault, embarrassed, ashamed, I'm sorry to trouble you, awkward",
    poses: HEARTFELT,
    faces: ['Solemn'],
    listenerFace: 'Smile',
    mark: '💦',
    picture: '🙇',
  },
  {
    cues: "yes, I agree, that's right, exactly, okay, all right, I see, of course, indeed, no problem, that's true, fair enough, understood, sure, that is so, fine, it doesn't matter, never mind",
    poses: ['PointingUp', 'Sweater', 'Explaining'],
    faces: ['Calm'],
    listenerFace: 'Smile',
    mark: '👍',
    picture: '✅',
  },
  {
    cues: "no, I disagree, no way, that's wrong, I refuse, impossible, not allowed, I don't like it, I don't think so, hate, not good at",
    needsItsWords: true,
    poses: ['ArmsCrossed'],
    faces: ['Serious'],
    listenerFace: 'Concerned',
    mark: '💢',
    picture: '🙅',
  },
  {
    cues: "I don't know, not know, not sure, no idea, unclear, it can't be helped, whatever, confused, never heard of it, I forgot",
    poses: ['Whatever'],
    faces: ['Tired'],
    listenerFace: 'Blank',
    mark: '❓',
    picture: '🤷',
  },
  {
    cues: 'let me think, maybe, perhaps, probably, I wonder, hmm, consider, hesitate, doubt, suspicious, difficult to say, it seems',
    poses: ['ArmsCrossed', 'Sweater'],
    faces: ['Suspicious'],
    listenerFace: 'Smile',
    mark: '❓',
    picture: '🤔',
  },
  {
    cues: 'really?, surprised, unbelievable, unexpected, what a shock, oh my god, surprise, surprisingly, out of the blue, is that so?, astonishing',
    poses: ['Whatever', 'Explaining'],
    faces: ['Explaining'],
    listenerFace: 'Cheeky',
    mark: '❗',
    picture: '😲',
  },
  {
    cues: 'amazing, wonderful, great, impressive, beautiful, excellent, awesome, so cool, well done, I envy you, very good, talented',
    poses: ['Explaining', 'DotJacket'],
    faces: ['SmileBig', 'Cute'],
    listenerFace: 'Calm',
    mark: '✨',
    picture: '🤩',
  },
  {
    cues: "happy, glad, fun, enjoy, looking forward to it, excited, congratulations, that's nice, interesting, pleased",
    poses: ['Explaining', 'PocketShirt', 'PointingUp'],
    faces: ['SmileBig', 'Cute', 'Calm'],
    listenerFace: 'Calm',
    mark: '✨',
  },
  {
    cues: 'laugh, funny, haha, joke, hilarious, comedy, just kidding',
    poses: ['Sweater', 'Explaining'],
    faces: ['SmileLol'],
    picture: '😂',
    listenerFace: 'Cute',
  },
  {
    cues: 'I love it, I like it, my favourite, cute, adore, in love, big fan',
    poses: HEARTFELT,
    faces: ['Calm', 'SmileBig'],
    listenerFace: 'Calm',
    mark: '💕',
  },
  {
    cues: "delicious, tasty, yummy, looks delicious, let's eat, I want to eat it",
    poses: ['Explaining', 'Coffee'],
    faces: ['EatingHappy'],
    listenerFace: 'Cute',
    mark: '💕',
  },
  {
    cues: "worried, anxious, nervous, in trouble, that's a problem, difficult, tough, too expensive, troublesome, mistake, dangerous, terrible",
    poses: ['Sweater', 'Whatever', 'Explaining'],
    faces: ['Concerned'],
    listenerFace: 'Tired',
    mark: '💦',
  },
  {
    cues: 'scared, scary, afraid, frightening, horror, panic',
    poses: ['Sweater'],
    faces: ['ConcernedFear'],
    picture: '😱',
    listenerFace: 'Fear',
    mark: '💦',
  },
  {
    cues: 'sad, lonely, what a pity, disappointed, unfortunately, regret, cry, passed away, too bad, I miss you, moved to tears',
    poses: ['Explaining', 'Hoodie'],
    faces: ['Solemn'],
    listenerFace: 'Tired',
    mark: '💧',
  },
  {
    cues: 'angry, annoyed, furious, complain, irritating, stop it, frustrating, unfair',
    poses: ['PocketShirt', 'ArmsCrossed'],
    faces: ['VeryAngry'],
    listenerFace: 'ConcernedFear',
    mark: '💢',
  },
  {
    cues: 'tired, exhausted, sleepy, boring, fed up, worn out, lack of sleep',
    poses: ['Coffee', 'Hoodie'],
    faces: ['EyesClosed'],
    listenerFace: 'Tired',
    mark: '💤',
    picture: '🪫',
  },
  {
    cues: 'sick, it hurts, pain, I have a cold, flu, headache, feel unwell, injured',
    poses: ['Explaining', 'Sweater'],
    faces: ['Solemn'],
    listenerFace: 'Concerned',
    mark: '💫',
  },
  {
    cues: "hurry up, busy, no time, I'm late, urgent, won't make it in time, rush, deadline",
    needsItsWords: true,
    poses: ['Device', 'Paper'],
    faces: ['Hectic'],
    listenerFace: 'Concerned',
    mark: '💦',
  },
  {
    cues: "I have an idea, how about this, I suggest, I recommend, why don't we, you should try it, I remember now",
    needsItsWords: true,
    poses: ['PointingUp'],
    standingPoses: ['PointingFingerWB', 'PointingFingerBW'],
    faces: ['Cheeky'],
    listenerFace: 'Blank',
    mark: '💡',
  },
  {
    cues: "do your best, good luck, let's go, I will try hard, you can do it, determined, leave it to me, challenge, don't give up",
    needsItsWords: true,
    poses: ['PocketShirt'],
    faces: ['Cheeky', 'SmileBig'],
    listenerFace: 'Cute',
    mark: '🔥',
    picture: '💪',
  },
  {
    cues: 'relax, relieved, take it easy, do not overdo it, take a break, peace of mind, comfortable, drink coffee, have some tea',
    poses: ['Coffee'],
    faces: ['Contempt'],
    listenerFace: 'Calm',
  },
  {
    cues: "it's cold outside, freezing, chilly, cold weather",
    poses: ['FurJacket'],
    faces: ['Hectic'],
    listenerFace: 'Tired',
    mark: '❄️',
  },
  {
    cues: "it's hot, sweating, hot and humid, heatwave",
    poses: ['Shirt'],
    faces: ['Tired'],
    listenerFace: 'Concerned',
    mark: '💦',
  },
  ...(
    [
      ['Device', 'phone, make a call, phone number, text message, smartphone app'],
      ['Geek', 'computer, software, email, website, work online, data, programming'],
      ['Gaming', 'video game, play a game, remote control, remote, press the button'],
      ['Paper', 'take notes, write it down, document, checklist, report'],
    ] as const
  ).map(([pose, cues]): Mood => ({ cues, poses: [pose], faces: ['Smile'], listenerFace: 'Smile' })),
  {
    cues: 'go for a walk, walking, jogging, hiking',
    poses: ['Hoodie'],
    standingPoses: ['WalkingBW', 'WalkingWB'],
    faces: ['Calm'],
    listenerFace: 'Smile',
  },
];
