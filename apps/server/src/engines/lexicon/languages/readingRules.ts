import { joined, type Piece } from './word';

const CONTEXT_WORDS = 3;

/** A word's reading where the text before it ends so, and the text after it starts so. */
export interface ReadingRule {
  reading: string;
  before?: RegExp;
  after?: RegExp;
}

export function readingInContext(
  rules: Record<string, ReadingRule[]>,
  pieces: Piece[],
  at: number,
): string | undefined {
  const { text } = pieces[at]!;
  if (!Object.hasOwn(rules, text)) return undefined;
  const before = joined(pieces.slice(Math.max(0, at - CONTEXT_WORDS), at));
  const after = joined(pieces.slice(at + 1, at + 1 + CONTEXT_WORDS));
  return rules[text]!.find(
    (rule) => (rule.before?.test(before) ?? true) && (rule.after?.test(after) ?? true),
  )?.reading;
}
