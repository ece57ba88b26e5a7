export const WIDTH = 768;
export const HEIGHT = 512;

export type Point = [x: number, y: number];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const rightOf = (box: Box): number => box.x + box.width;
export const bottomOf = (box: Box): number => box.y + box.height;
export const middleOf = (box: Box): Point => [box.x + box.width / 2, box.y + box.height / 2];

export function inset(box: Box, across: number, down = across): Box {
  const { x, y, width, height } = box;
  return { x: x + across, y: y + down, width: width - 2 * across, height: height - 2 * down };
}

export function overlap(a: Box, b: Box): boolean {
  return a.x < rightOf(b) && b.x < rightOf(a) && a.y < bottomOf(b) && b.y < bottomOf(a);
}

export function mirrored(box: Box): Box {
  return { ...box, x: WIDTH - rightOf(box) };
}

/** Squares side by side along the foot of a box, of the given sides or as much less as fits. */
export function squaresIn(box: Box, sides: number[]): Box[] {
  const gap = 6;
  const total = sides.reduce((sum, side) => sum + side, 0);
  const gaps = gap * (sides.length - 1);
  const unit = Math.min(1, (box.width - gaps) / total, box.height / Math.max(...sides));
  let x = box.x + (box.width - gaps - unit * total) / 2;
  return sides.map((wanted) => {
    const side = unit * wanted;
    const square = { x, y: bottomOf(box) - side, width: side, height: side };
    x += side + gap;
    return square;
  });
}

/** The least box that holds both. */
export function around(a: Box, b: Box): Box {
  const [x, y] = [Math.min(a.x, b.x), Math.min(a.y, b.y)];
  const [right, bottom] = [Math.max(rightOf(a), rightOf(b)), Math.max(bottomOf(a), bottomOf(b))];
  return { x, y, width: right - x, height: bottom - y };
}

/** Up to three equal squares, as large as a box allows: in a row, or the middle one on top. */
export function clusterIn(box: Box, count: number): Box[] {
  const [x, y] = middleOf(box);
  const inRow = Math.min(box.width / count, box.height);
  const stacked = count === 3 ? Math.min(box.width, box.height) / 2 : 0;
  const side = Math.max(inRow, stacked);
  return Array.from({ length: count }, (_, at) => ({
    x: stacked > inRow ? x + (at / 2 - 1) * side : x + (at - count / 2) * side,
    y: stacked > inRow ? y - (at % 2) * side : y - side / 2,
    width: side,
    height: side,
  }));
}
