import { MAX_PHRASE_CODE_POINTS } from '@lts/protocol';

import { normalise } from '../text/normalise';

export type PhraseFault = 'blank' | 'noWords' | 'tooLong' | 'duplicate';

export class PhraseError extends Error {
  constructor(readonly fault: PhraseFault) {
    super(fault);
  }
}

export function faultOfPhrase(text: string): PhraseFault | null {
  const phrase = text.trim();
  if (!phrase) return 'blank';
  if ([...phrase].length > MAX_PHRASE_CODE_POINTS) return 'tooLong';
  return /[\p{L}\p{N}]/u.test(phrase) && normalise(phrase) ? null : 'noWords';
}

export function checkedPhrase(text: string): { phrase: string; normPhrase: string } {
  const fault = faultOfPhrase(text);
  if (fault) throw new PhraseError(fault);
  return { phrase: text.trim(), normPhrase: normalise(text.trim()) };
}
