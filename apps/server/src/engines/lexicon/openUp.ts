import { partsOf } from './parts';
import type { Passage } from './Reader';
import { type Term, termsOf } from './terms';

/** The passage with one of its phrases given up for the smaller ones that it is made of. */
export function openUp(passage: Passage, { part }: Term): Passage {
  const { language, line } = passage;
  const inner = part.words.length === 1 ? language.innerWords(part.words[0]!) : part.words;
  const pos = part.entries[0]?.senses[0]?.pos[0];
  if (inner.length < 2 || pos === 'name') return passage;
  const words = line.words.flatMap((word) =>
    word === part.words[0] ? inner : part.words.includes(word) ? [] : [word],
  );
  const parts = passage.parts.flatMap((other) =>
    other === part ? partsOf(language, words, part, inner.length - 1) : [other],
  );
  return { ...passage, line: { ...line, words }, parts, terms: termsOf(language, parts) };
}
