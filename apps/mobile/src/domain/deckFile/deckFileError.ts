export type DeckFileFault = 'foreign' | 'truncated' | 'damaged' | 'newer' | 'oversized';

export class DeckFileError extends Error {
  constructor(readonly fault: DeckFileFault) {
    super(fault);
  }
}
