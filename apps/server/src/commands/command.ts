import type { Settings } from '../settings';

export interface Command {
  /** The names of its arguments. */
  operands: string[];
  summary: string;
  /** Throws an error whose message says what was wrong. */
  run(settings: Settings, operands: string[]): Promise<void>;
}
