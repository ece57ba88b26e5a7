import { z } from 'zod';

/** Checks the length first, since zod would otherwise report on each item of a huge list. */
export function boundedList<Item extends z.ZodType>(
  item: Item,
  min: number,
  max: number,
): z.ZodType<z.output<Item>[]> {
  return z.array(z.unknown()).min(min).max(max).pipe(z.array(item));
}
