/** Of the windowed sinc, on each side of its centre. */
const ZERO_CROSSINGS = 12;
/** Leaves room for the filter to fall before the new rate's limit. */
const PASSBAND = 0.9;

function greatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : greatestCommonDivisor(b, a % b);
}

/** Changes a stream's sample rate, chunk by chunk, without folding high sounds into speech. */
export class Resampler {
  private readonly phaseCount: number;
  private readonly step: number;
  private readonly cutoff: number;
  private readonly reach: number;
  private readonly filters: Float32Array[] = [];
  private held: Float32Array;
  /** Where the next output's filter starts in `held`, in parts of `phaseCount` to a sample. */
  private position = 0;

  constructor(
    readonly fromHz: number,
    toHz: number,
  ) {
    const divisor = greatestCommonDivisor(fromHz, toHz);
    this.phaseCount = toHz / divisor;
    this.step = fromHz / divisor;
    this.cutoff = PASSBAND * Math.min(1, toHz / fromHz);
    this.reach = Math.ceil(ZERO_CROSSINGS / this.cutoff);
    this.held = new Float32Array(this.reach - 1);
  }

  push(chunk: Float32Array): Float32Array {
    const { phaseCount, step } = this;
    if (phaseCount === step) return chunk;
    const input = new Float32Array(this.held.length + chunk.length);
    input.set(this.held);
    input.set(chunk, this.held.length);

    const room = (input.length - 2 * this.reach + 1) * phaseCount - this.position;
    const output = new Float32Array(Math.max(0, Math.ceil(room / step)));
    for (let at = 0; at < output.length; at++, this.position += step) {
      const phase = this.position % phaseCount;
      const first = (this.position - phase) / phaseCount;
      const filter = (this.filters[phase] ??= this.filterAt(phase));
      let sum = 0;
      for (let tap = 0; tap < filter.length; tap++) sum += filter[tap]! * input[first + tap]!;
      output[at] = sum;
    }

    const used = Math.floor(this.position / phaseCount);
    this.held = input.slice(used);
    this.position -= used * phaseCount;
    return output;
  }

  private filterAt(phase: number): Float32Array {
    const taps = Float32Array.from({ length: 2 * this.reach }, (_, tap) => {
      const distance = tap - (this.reach - 1) - phase / this.phaseCount;
      const angle = Math.PI * distance * this.cutoff;
      const hann = 0.5 + 0.5 * Math.cos((Math.PI * distance) / this.reach);
      return hann * (angle === 0 ? 1 : Math.sin(angle) / angle);
    });
    const gain = taps.reduce((sum, tap) => sum + tap);
    return taps.map((tap) => tap / gain);
  }
}
