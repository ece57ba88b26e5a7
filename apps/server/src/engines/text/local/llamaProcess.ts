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
  // The default is at least four threads, which wait on each other where there are fewer cores.
  const threads = Math.min(availableParallelism(), Math.max(4, llama.cpuMathCores));
  llama.maxThreads = threads;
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
      : { contextSize: TRANSLATOR_CONTEXT_TOKENS, threads: Math.ceil(threads / 4) },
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
