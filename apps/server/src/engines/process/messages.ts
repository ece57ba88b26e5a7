export interface CallContext {
  signal: AbortSignal;
  /** Sends the caller an interim result. */
  report(progress: unknown): void;
}

/** What an engine's process offers: methods of one argument, by name. */
export type EngineMethods = Record<string, (input: never, context: CallContext) => unknown>;

export type ToEngine =
  | { type: 'load'; moduleUrl: string; config: unknown }
  | { type: 'call'; id: number; method: string; input: unknown }
  | { type: 'abort'; id: number };

export type FromEngine =
  | { type: 'loaded' }
  | { type: 'loadFailed'; message: string }
  | { type: 'progress'; id: number; progress: unknown }
  | { type: 'result'; id: number; result: unknown }
  | { type: 'failed'; id: number; errorName: string };
