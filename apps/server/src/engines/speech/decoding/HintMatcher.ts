import type { Lang } from '@lts/protocol';

export const HINT = { perUnit: 1.5, max: 6, free: 0, unfinished: 1, latin: 0.4, kana: 0.6 };

interface TrieNode {
  next: Map<number, TrieNode>;
  /** What a reading has earned by matching a hint this far. */
  bonus: number;
  isWhole: boolean;
}

/** How a reading stands with the hints. */
export interface HintProgress {
  /** For hints that it holds whole. */
  kept: number;
  /** `kept`, and an advance on a hint that it has begun, which it loses if it strays. */
  hoped: number;
  open: { node: TrieNode; keptBefore: number }[];
}

export const NO_PROGRESS: HintProgress = { kept: 0, hoped: 0, open: [] };

const SPACE = 0x20;
const isLatinLetter = (byte: number): boolean => (byte | 0x20) >= 0x61 && (byte | 0x20) <= 0x7a;
const lowerCase = (byte: number): number => (isLatinLetter(byte) ? byte | 0x20 : byte);

function unitsOf(letter: string): number {
  if (/\p{Script=Han}/u.test(letter)) return 1;
  return letter.charCodeAt(0) < 0x250 ? HINT.latin : HINT.kana;
}

/** Matches bytes rather than tokens, since a token may straddle the start or end of a hint. */
export class HintMatcher {
  private readonly root: TrieNode = { next: new Map(), bonus: 0, isWhole: false };
  readonly maxBonus: number;

  constructor(
    phrases: string[],
    private readonly lang: Lang,
  ) {
    for (const phrase of phrases) this.add(phrase);
    this.maxBonus = this.root.next.size > 0 ? HINT.max : 0;
  }

  advance(progress: HintProgress, bytes: Uint8Array): HintProgress {
    let { kept, open } = progress;
    for (const byte of bytes) {
      const stillOpen: HintProgress['open'] = [];
      for (const { node, keptBefore } of [...open, { node: this.root, keptBefore: kept }]) {
        const next = node.next.get(lowerCase(byte));
        if (next) stillOpen.push({ node: next, keptBefore });
        // Overlapping hints do not add up: the same sound cannot earn twice.
        if (next?.isWhole) kept = Math.max(kept, keptBefore + next.bonus);
      }
      open = stillOpen;
    }
    const hoped = Math.max(
      kept,
      ...open.map(({ node, keptBefore }) => keptBefore + node.bonus * HINT.unfinished),
    );
    return { kept, hoped, open };
  }

  private add(phrase: string): void {
    const text = phrase.normalize('NFKC').replace(/^[\p{P}\p{S}\s]+|[\p{P}\p{S}\s]+$/gu, '');
    if (!text) return;
    let node = this.root;
    const extend = (byte: number, units: number): void => {
      const bonus = Math.min(HINT.max, Math.max(0, units - HINT.free) * HINT.perUnit);
      if (!node.next.has(byte)) node.next.set(byte, { next: new Map(), bonus, isWhole: false });
      node = node.next.get(byte)!;
    };
    if (this.lang === 'en') extend(SPACE, 0);
    let units = 0;
    for (const letter of text) {
      const bytes = Buffer.from(letter);
      for (const byte of bytes) extend(lowerCase(byte), (units += unitsOf(letter) / bytes.length));
    }
    node.isWhole = true;
  }
}
