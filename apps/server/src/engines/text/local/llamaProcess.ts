import { availableParallelism } from 'node:os';

import { getLlama } from 'node-llama-cpp';

import type { CallContext } from '../../process/messages';
import type { Output, Prompt, Role } from '../textModel';
import { chatFormatOf } from './chatFormat';
import { Lane } from './Lane';
import { Turns } from './Turns';

const TRANSLATOR_CONTEXT_TOKENS = 1024;
const EXPLAINER_CONTEXT_TOKENS = 2048;
const CACHED_STREAMS = 4;
/** Half the time that a line's translation is waited for. */
const LIVE_STALE_AFTER_MS = 2500;

export interface LlamaConfig {
  modelPath: string;
  role: Role;
}

export type LlamaMethods = {
  generate(prompt: Prompt, context: CallContext): Promise<Output>;
};

export async function load({ modelPath, role }: LlamaConfig): Promise<LlamaMethods> {
  const llama = await getLlama({ build: 'never', skipDownload: true });
  // llama.cpp's threads spin while they wait for each other, so one that loses its core to the
  // recogniser stalls them all. On every core it ran tens of times slower than on half of them.
  const threads = Math.max(1, Math.min(Math.floor(availableParallelism() / 2), llama.cpuMathCores));
  llama.maxThreads = Math.max(2, threads);
  const model = await llama.loadModel({ modelPath });
  const format = chatFormatOf(model);
  const openLane = async (
    options: { contextSize: number; threads: number; sequences?: number },
    turns = new Turns(),
  ): Promise<Lane> => new Lane(await model.createContext(options), format, turns);

  // The explainer's whole process yields to live work. The translator's cannot, so its card work
  // has a lane of its own, on a quarter of the cores, where it never holds up a live line.
  const cardLane = await openLane(
    role === 'explainer'
      ? { contextSize: EXPLAINER_CONTEXT_TOKENS, threads }
      : { contextSize: TRANSLATOR_CONTEXT_TOKENS, threads: Math.ceil(threads / 2) },
  );
  const liveLane =
    role === 'explainer'
      ? cardLane
      : await openLane(
          { contextSize: TRANSLATOR_CONTEXT_TOKENS, threads, sequences: CACHED_STREAMS },
          new Turns(LIVE_STALE_AFTER_MS),
        );
  return {
    generate: (prompt, { signal, report }) =>
      (prompt.isLive ? liveLane : cardLane).generate(prompt, { signal, onText: report }),
  };
}
