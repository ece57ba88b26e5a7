import { centre, similarity } from '../meaning/vectors';
import { MOODS } from './catalogue/moods';
import { PLACES, WEATHERS } from './catalogue/places';
import { listProps } from './catalogue/props';

export interface Cued {
  cues: string;
}

/** How near one meaning is to an entry of the catalogue: 1 for one of its own cues. */
export type Nearness = (entry: Cued) => number;

const cuesOf = ({ cues }: Cued): string[] => cues.split(', ');

/** Every text that the catalogue is searched by, in the order of their vectors. */
export function listCues(): string[] {
  return [
    ...new Set([...listProps(), ...MOODS, ...Object.values(PLACES), ...WEATHERS].flatMap(cuesOf)),
  ];
}

/** Searches the catalogue by meaning. */
export class CueIndex {
  readonly props = listProps();
  private readonly commonDirection: Float32Array;
  private readonly byCue: Map<string, Float32Array>;
  private readonly byEntry = new WeakMap<Cued, Float32Array[]>();

  /** The bytes of the vectors of `listCues()`, end to end. */
  constructor(bytes: Uint8Array) {
    const joined = new Float32Array(new Uint8Array(bytes).buffer);
    const cues = listCues();
    const width = joined.length / cues.length;
    const vectors = cues.map((_, at) => joined.subarray(at * width, (at + 1) * width));
    this.commonDirection = centre(vectors);
    this.byCue = new Map(cues.map((cue, at) => [cue, this.distinctive(vectors[at]!)]));
  }

  nearnessTo(meaning: Float32Array): Nearness {
    const wanted = this.distinctive(meaning);
    return (entry) => {
      let nearest = -1;
      for (const cue of this.vectorsOf(entry)) nearest = Math.max(nearest, similarity(cue, wanted));
      return nearest;
    };
  }

  /** All short texts share one direction. Left in, it makes a few bland cues match everything. */
  private distinctive(vector: Float32Array): Float32Array {
    const shared = similarity(vector, this.commonDirection);
    return centre([vector.map((value, at) => value - shared * this.commonDirection[at]!)]);
  }

  private vectorsOf(entry: Cued): Float32Array[] {
    if (!this.byEntry.has(entry))
      this.byEntry.set(
        entry,
        cuesOf(entry).map((cue) => this.byCue.get(cue)!),
      );
    return this.byEntry.get(entry)!;
  }
}
