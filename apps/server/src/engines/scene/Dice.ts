import { createHash } from 'node:crypto';

/** Chance that follows from a text, so that one phrase in one line always gets one picture. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: string) {}

  /** A whole number from 0 up to, but not including, `sides`. */
  roll(sides: number): number {
    return (
      createHash('sha1').update(`${this.rolls++} ${this.seed}`).digest().readUInt32BE() % sides
    );
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.roll(items.length)]!;
  }

  shuffle<Item>(items: readonly Item[]): Item[] {
    const left = [...items];
    return items.map(() => left.splice(this.roll(left.length), 1)[0]!);
  }
}
