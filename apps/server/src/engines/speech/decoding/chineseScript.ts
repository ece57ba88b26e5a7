import { Converter } from 'opencc-js';

const fromTraditional = Converter({ from: 't', to: 'cn' });
const fromTaiwanese = Converter({ from: 'tw', to: 'cn' });

export const toTraditional = Converter({ from: 'cn', to: 'tw' });

/** Whisper's traditional text is Taiwan's, whose rules (著 to 着) would spoil simplified text. */
export function toSimplified(text: string): string {
  return fromTraditional(text) === text ? text : fromTaiwanese(text);
}
