import { Converter } from 'opencc-js';

const fromTraditional = Converter({ from: 't', to: 'cn' });
const fromTaiwanese = Converter({ from: 'tw', to: 'cn' });
const toTaiwanese = Converter({ from: 'cn', to: 'tw' });

const isSimplified = (text: string): boolean => fromTraditional(text) === text;

/** Whisper's traditional text is Taiwan's, whose rules (著 to 着) would spoil simplified text. */
export function toSimplified(text: string): string {
  return isSimplified(text) ? text : fromTaiwanese(text);
}

/** Whisper keeps to one script within a line, and would think little of a phrase in the other. */
export function inScriptOf(line: string, phrases: string[]): string[] {
  return phrases.map(isSimplified(line) ? toSimplified : toTaiwanese);
}
