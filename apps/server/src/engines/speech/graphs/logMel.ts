import { SAMPLE_RATE_HZ } from '@lts/protocol';

import type { Graph, Value } from '../../onnx/Graph';

const WINDOW = 400;
const HOP = 160;
const BINS = WINDOW / 2 + 1;
/** Whisper ignores what is this many powers of ten below the loudest band. */
const DYNAMIC_RANGE = 8;

/** Slaney's scale: linear up to 1 kHz, which is 15 mels, and logarithmic above. */
const MELS_PER_LOG_HZ = 27 / Math.log(6.4);
const melToHz = (mel: number): number =>
  mel < 15 ? (mel * 200) / 3 : 1000 * Math.exp((mel - 15) / MELS_PER_LOG_HZ);
const TOP_MEL = 15 + Math.log(SAMPLE_RATE_HZ / 2 / 1000) * MELS_PER_LOG_HZ;

/** Hann-windowed cosines, then sines: a convolution with them is a short-time Fourier transform. */
function fourierKernels(): Float32Array {
  return Float32Array.from({ length: 2 * BINS * WINDOW }, (_, at) => {
    const kernel = Math.floor(at / WINDOW);
    const turn = (2 * Math.PI * (at % WINDOW)) / WINDOW;
    const wave = kernel < BINS ? Math.cos(turn * kernel) : Math.sin(turn * (kernel - BINS));
    return wave * (0.5 - 0.5 * Math.cos(turn));
  });
}

/** Triangles of equal area, each laid over both the cosine and the sine terms to sum their power. */
function melFilters(bands: number): Float32Array {
  const edgeHz = (edge: number): number => melToHz((TOP_MEL * edge) / (bands + 1));
  return Float32Array.from({ length: bands * 2 * BINS }, (_, at) => {
    const band = Math.floor(at / (2 * BINS));
    const [low, peak, high] = [edgeHz(band), edgeHz(band + 1), edgeHz(band + 2)];
    const hz = ((at % BINS) * SAMPLE_RATE_HZ) / WINDOW;
    const height = Math.min((hz - low) / (peak - low), (high - hz) / (high - peak));
    return (Math.max(0, height) * 2) / (high - low);
  });
}

/** Whisper's features, `[1, bands, length / 160]`, of samples shaped `[1, 1, length]`. */
export function logMel(graph: Graph, samples: Value, bands: number): Value {
  const apply = (op: string, input: Value, number: number): Value =>
    graph.op(op, [input, graph.constant(Float32Array.of(number))]);
  const spectrum = graph.op(
    'Conv',
    [samples, graph.constant(fourierKernels(), [2 * BINS, 1, WINDOW])],
    { strides: [HOP], pads: [WINDOW / 2, WINDOW / 2 - 1] },
  );
  const power = graph.op('MatMul', [
    graph.constant(melFilters(bands), [bands, 2 * BINS]),
    graph.op('Mul', [spectrum, spectrum]),
  ]);
  const level = apply('Mul', graph.op('Log', [apply('Max', power, 1e-10)]), Math.LOG10E);
  const floor = apply('Sub', graph.op('ReduceMax', [level]), DYNAMIC_RANGE);
  return apply('Div', apply('Add', graph.op('Max', [level, floor]), 4), 4);
}
