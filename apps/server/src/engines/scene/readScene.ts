import { ASKING, type Mood, MOODS, TELLING } from './catalogue/moods';
import { FINE_WEATHER, type PlaceName, PLACES, type Weather, WEATHERS } from './catalogue/places';
import { type Prop, symbol } from './catalogue/props';
import type { Clues, Grammar } from './clues';
import type { CueIndex, Nearness } from './CueIndex';

/** The least score at which each kind of match is drawn. A weak match would mislead. */
const ENOUGH = {
  subject: 0.62,
  subjectOverFeeling: 0.78,
  otherProp: 0.9,
  mood: 0.6,
  lineMood: 0.45,
  place: 0.42,
  phrasePlace: 0.5,
  weather: 0.7,
};

/** "Today" and "people" say nothing of a line's situation. */
const IN_EVERY_TALK = ['🗓️', '⏰', '👥', '❗', '❤️', '🌏', '🤔', '🧍'];

/** What a phrase in its line is about. */
export interface Reading {
  /** Missing where the line could be said anywhere. */
  place?: PlaceName;
  weather: Weather;
  mood: Mood;
  /** The phrase's own picture. */
  subject?: Prop;
  /** The phrase denies its subject, as "don't drink" does. */
  isDenied: boolean;
  /** For the line's other words, the surest first. */
  otherProps: Prop[];
}

interface Scored<Entry> {
  entry: Entry;
  score: number;
}

function best<Entry>(entries: Entry[], scoreOf: (entry: Entry) => number): Scored<Entry> {
  return entries
    .map((entry) => ({ entry, score: scoreOf(entry) }))
    .reduce((leader, next) => (next.score > leader.score ? next : leader));
}

const ifEnough = <Entry>({ entry, score }: Scored<Entry>, enough: number): Entry | undefined =>
  score >= enough ? entry : undefined;

export function readScene(
  index: CueIndex,
  clues: Clues<Float32Array>,
  { isQuestion, isDenied }: Grammar,
): Reading {
  const near = (meaning: Float32Array): Nearness => index.nearnessTo(meaning);
  const [toWording, toSense, toLine] = [near(clues.phrase), near(clues.sense), near(clues.line)];
  const [toMeanings, toWords] = [clues.meanings.map(near), clues.words.map(near)];

  // What all the synonyms share counts too: "cold; flu" is no weather.
  const toPhrase: Nearness = (entry) => {
    const each = toMeanings.map((toMeaning) => toMeaning(entry));
    const mean = each.reduce((sum, score) => sum + score) / each.length;
    return 0.4 * Math.max(...each) + 0.25 * mean + 0.2 * toSense(entry) + 0.15 * toWording(entry);
  };
  const feeling = ifEnough(best(MOODS, toPhrase), ENOUGH.mood);
  const nearest = best(index.props, (prop) => toPhrase(prop) + 0.2 * toLine(prop));
  const subject = feeling?.picture
    ? (ifEnough(nearest, ENOUGH.subjectOverFeeling) ?? symbol(feeling.picture))
    : ifEnough(nearest, ENOUGH.subject);
  const otherProps = toWords
    .map((toWord) => best(index.props, (prop) => toWord(prop) + 0.3 * toLine(prop)))
    .filter(({ entry, score }) => score >= ENOUGH.otherProp && entry !== subject)
    .filter(({ entry }) => !IN_EVERY_TALK.includes(entry.icons[0]!))
    .sort((a, b) => b.score - a.score)
    .map(({ entry }) => entry);

  const mood =
    feeling ?? (isQuestion ? ASKING : ifEnough(best(MOODS, toLine), ENOUGH.lineMood)) ?? TELLING;

  // The line sets the scene, helped by any word of it that plainly belongs there.
  const toTopic: Nearness = (entry) =>
    toLine(entry) +
    Math.max(0, toPhrase(entry) - 0.5) +
    0.5 * Math.max(0, ...toWords.map((toWord) => toWord(entry) - 0.6));
  const placeNames = Object.keys(PLACES) as PlaceName[];
  const placeBy = (nearness: Nearness, enough: number): PlaceName | undefined =>
    ifEnough(
      best(placeNames, (name) => nearness(PLACES[name])),
      enough,
    );
  return {
    place: placeBy(toTopic, ENOUGH.place) ?? placeBy(toPhrase, ENOUGH.phrasePlace),
    weather: ifEnough(best(WEATHERS, toTopic), ENOUGH.weather) ?? FINE_WEATHER,
    mood,
    subject,
    isDenied: isDenied && Boolean(subject) && !feeling?.picture,
    otherProps: [...new Set(otherProps)],
  };
}
