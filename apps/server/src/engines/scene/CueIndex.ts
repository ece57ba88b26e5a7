import { centre, similarity } from '../meaning/vectors';
import { MOODS } from './catalogue/moods';
import { PLACES, WEATHERS } from './catalogue/places';
import { listProps } from './catalogue/props';

export interface Cued {
  cues: string;
}

/** How near one meaning is to entries of the catalogue. */
export interface Nearness {
  /** To the nearest of an entry's cues: 1 for the cue itself. */
  cue(entry: Cued): number;
  /** To what its cues have in common, which tells apart entries that share a word. */
  gist(entry: Cued): number;
}

interface Indexed {
  words: Set<string>;
  vectors: Float32Array[];
  gist: Float32Array;
}

const cuesOf = ({ cues }: Cued): string[] => cues.split(', ');
const withProps = (props: Cued[]): Cued[] => [
  ...props,
  ...MOODS,
  ...Object.values(PLACES),
  ...WEATHERS,
];

/** Every text that the catalogue is searched by, in the order of their vectors. */
export function listCues(): string[] {
  return [...new Set(withProps(listProps()).flatMap(cuesOf))];
}

/** Searches the catalogue by word and by meaning. */
export class CueIndex {
  readonly props = listProps();
  private readonly commonDirection: Float32Array;
  private readonly entries = new Map<Cued, Indexed>();

  /** The bytes of the vectors of `listCues()`, end to end. */
  constructor(bytes: Uint8Array) {
    const joined = new Float32Array(new Uint8Array(bytes).buffer);
    const cues = listCues();
    const width = joined.length / cues.length;
    const all = cues.map((_, at) => joined.subarray(at * width, (at + 1) * width));
    this.commonDirection = centre(all);
    const byCue = new Map(cues.map((cue, at) => [cue, this.distinctive(all[at]!)]));
    for (const entry of withProps(this.props)) {
      const vectors = cuesOf(entry).map((cue) => byCue.get(cue)!);
      const words = new Set(cuesOf(entry).map((cue) => cue.toLowerCase()));
      this.entries.set(entry, { words, vectors, gist: centre(vectors) });
    }
  }

  /** Whether one of these lower-case words is a cue of the entry. */
  lists(entry: Cued, words: string[]): boolean {
    const listed = this.entries.get(entry)!.words;
    return words.some((word) => listed.has(word));
  }

  nearnessTo(meaning: Float32Array): Nearness {
    const wanted = this.distinctive(meaning);
    return {
      cue: (entry) => {
        let nearest = -1;
        for (const cue of this.entries.get(entry)!.vectors)
          nearest = Math.max(nearest, similarity(cue, wanted));
        return nearest;
      },
      gist: (entry) => similarity(this.entries.get(entry)!.gist, wanted),
    };
  }

  /** All short texts share one direction. Left in, it makes a few bland cues match everything. */
  private distinctive(vector: Float32Array): Float32Array {
    const shared = similarity(vector, this.commonDirection);
    return centre([vector.map((value, at) => value - shared * this.commonDirection[at]!)]);
  }
}
