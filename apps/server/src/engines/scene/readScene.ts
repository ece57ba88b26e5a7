import { ASKING, type Mood, MOODS, TELLING, DENYING } from './catalogue/moods';
import { FINE_WEATHER, type PlaceName, PLACES, type Weather, WEATHERS } from './catalogue/places';
import { type Prop, symbol } from './catalogue/props';
import type { Clues, LineWord, Wording } from './clues';
import type { Cued, CueIndex, Nearness } from './CueIndex';

/** The least score at which each kind of match is drawn. A weak match would mislead. */
const ENOUGH = {
  subject: 0.66,
  /** Where the line offers nothing else to draw. */
  loneSubject: 0.58,
  plainWord: 0.05,
  otherWord: 0.27,
  lineTopic: 0.4,
  mood: 0.66,
  lineMood: 0.52,
  place: 0.44,
  weather: 0.7,
};
/** What each kind of plain evidence adds to an entry's score. */
const BONUS = {
  phrase: 0.2,
  meaning: 0.12,
  thing: 0.15,
  lineWord: 0.22,
  subjectPlace: 0.28,
  propPlace: 0.16,
};

/** The model takes one rare animal or tool for another, so an object gains most by being named. */
const BY_KIND = {
  thing: { named: 0.1, unnamed: -0.12 },
  topic: { named: 0.1, unnamed: 0 },
  idea: { named: 0.05, unnamed: 0 },
  sign: { named: 0.05, unnamed: -0.05 },
};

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
  /** What the rest of the line is about, the surest first. */
  otherProps: Prop[];
}

interface Scored<Entry> {
  entry: Entry;
  score: number;
}

/** How well an entry of the catalogue suits each part of what was said. */
interface Fit {
  phrase(entry: Cued): number;
  line: Nearness;
  /** Whether the entry lists one of the line's other words. */
  hasWord(entry: Cued): boolean;
}

function best<Entry>(
  entries: Entry[],
  scoreOf: (entry: Entry) => number,
  enough: number,
): Scored<Entry> | undefined {
  let leader: Scored<Entry> | undefined;
  for (const entry of entries) {
    const score = scoreOf(entry);
    if (score >= enough && (!leader || score > leader.score)) leader = { entry, score };
  }
  return leader;
}

function fitOf(
  index: CueIndex,
  clues: Clues<Float32Array>,
  { forms, synonyms, words }: Wording,
): Fit {
  const [wording, sense] = [index.nearnessTo(clues.phrase), index.nearnessTo(clues.sense)];
  const meanings = clues.meanings.map((meaning) => index.nearnessTo(meaning));
  const names = words.flatMap((word) => word.names);
  return {
    phrase(entry) {
      // What all the synonyms share counts too: "cold; flu" is no weather.
      const each = meanings.map((meaning) => meaning.cue(entry));
      const mean = each.reduce((sum, score) => sum + score) / each.length;
      return (
        0.25 * Math.max(...each) +
        0.2 * mean +
        0.2 * sense.cue(entry) +
        0.15 * sense.gist(entry) +
        0.15 * wording.cue(entry) +
        0.1 * wording.gist(entry) +
        (index.lists(entry, synonyms) ? BONUS.meaning : 0) +
        (index.lists(entry, forms) ? BONUS.phrase : 0)
      );
    },
    line: index.nearnessTo(clues.line),
    hasWord: (entry) => index.lists(entry, names),
  };
}

/** A word is drawn only if the catalogue lists it, and the line bears that meaning out. */
function propsOfLine(index: CueIndex, words: LineWord[], { line }: Fit): Prop[] {
  const literal = index.props.filter(({ kind }) => kind === 'thing' || kind === 'topic');
  const named = words.flatMap(
    ({ names, isPlain }) =>
      best(
        literal.filter((prop) => index.lists(prop, names)),
        line.gist,
        isPlain ? ENOUGH.plainWord : ENOUGH.otherWord,
      ) ?? [],
  );
  const found =
    named.length > 0
      ? named
      : [
          best(
            literal.filter(({ kind }) => kind === 'topic'),
            line.gist,
            ENOUGH.lineTopic,
          ) ?? [],
        ].flat();
  // "Noodles" says more than "meal".
  const worth = ({ entry, score }: Scored<Prop>): number =>
    score + (entry.kind === 'thing' ? BONUS.thing : 0);
  return [...new Set(found.sort((a, b) => worth(b) - worth(a)).map(({ entry }) => entry))];
}

function moodOfLine(fit: Fit, isQuestion: boolean): Mood {
  if (isQuestion) return ASKING;
  const moods = MOODS.filter((mood) => mood !== ASKING && !mood.needsItsWords);
  const scoreOf = (mood: Mood): number =>
    fit.line.cue(mood) + (fit.hasWord(mood) ? BONUS.lineWord : 0);
  return best(moods, scoreOf, ENOUGH.lineMood)?.entry ?? TELLING;
}

/** The line sets the scene, helped by each of its words that plainly belongs there. */
function placeOf(fit: Fit, subject: Prop | undefined, otherProps: Prop[]): PlaceName | undefined {
  const scoreOf = (name: PlaceName): number => {
    const place = PLACES[name];
    return (
      (fit.line.cue(place) + fit.line.gist(place)) / 2 +
      Math.max(0, fit.phrase(place) - 0.7) / 2 +
      (fit.hasWord(place) ? BONUS.propPlace : 0) +
      (subject?.place === name ? BONUS.subjectPlace : 0) +
      (otherProps.some((prop) => prop.place === name) ? BONUS.propPlace : 0)
    );
  };
  const name = best(Object.keys(PLACES) as PlaceName[], scoreOf, ENOUGH.place)?.entry;
  return name === 'anywhere' ? undefined : name;
}

export function readScene(index: CueIndex, clues: Clues<Float32Array>, wording: Wording): Reading {
  const fit = fitOf(index, clues, wording);
  const felt = best(MOODS, fit.phrase, ENOUGH.mood);
  const names = [...wording.forms, ...wording.parts];
  const namedScore = (prop: Prop): number =>
    BY_KIND[prop.kind][index.lists(prop, names) ? 'named' : 'unnamed'];
  const propScore = (prop: Prop): number =>
    fit.phrase(prop) + namedScore(prop) + 0.25 * fit.line.gist(prop);
  const lineProps = propsOfLine(index, wording.words, fit);
  // "Not happy" must not smile.
  const feeling = wording.isDenied ? undefined : felt?.entry;
  // A feeling's own picture gives way only to a prop that is nearer still.
  const usual = lineProps.length > 0 ? ENOUGH.subject : ENOUGH.loneSubject;
  const enough = feeling?.picture ? felt!.score + BONUS.meaning : usual;
  const subject =
    best(index.props, propScore, enough)?.entry ??
    (feeling?.picture ? symbol(feeling.picture) : undefined);
  const otherProps = lineProps.filter((prop) => prop !== subject);
  const weatherScore = (weather: Weather): number =>
    Math.max(fit.phrase(weather), fit.line.cue(weather) + (fit.hasWord(weather) ? 0.5 : 0));
  const isDenied = wording.isDenied && subject?.kind !== 'sign';
  return {
    place: placeOf(fit, subject, otherProps),
    weather: best(WEATHERS, weatherScore, ENOUGH.weather)?.entry ?? FINE_WEATHER,
    mood: feeling ?? (isDenied ? DENYING : moodOfLine(fit, wording.isQuestion)),
    subject,
    isDenied: isDenied && Boolean(subject),
    otherProps,
  };
}
