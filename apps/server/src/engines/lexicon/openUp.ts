import { isIdiom } from './dictionary/entry';
import { partsOf } from './parts';
import type { Passage } from './Reader';
import { type Term, termsOf } from './terms';

/** The passage with one of its phrases given up for the smaller ones that it is made of. */
export function openUp(passage: Passage, { part }: Term, isForced = false): Passage {
  const { language, line } = passage;
  const inner =
    part.words.length === 1 ? language.innerWords(part.words[0]!, isForced) : part.words;
  const [entry] = part.entries;
  if (inner.length < 2 || !entry || entry.senses[0]!.pos[0] === 'name') return passage;
  const plainSense = isIdiom(entry) ? '' : entry.senses[0]!.glosses[0];
  const about = `${entry.headword} ${entry.literal ?? plainSense ?? ''}`;
  const inside = { start: part.start, end: part.end, about };
  // The tagger saw loose words, but a phrasal verb starts with a verb and a compound ends in a noun.
  const [pos] = entry.senses[0]!.pos;
  const head =
    line.lang === 'ja' || inner.at(-1)!.pos === 'suffix'
      ? undefined
      : pos === 'verb' && line.lang === 'en'
        ? inner[0]
        : pos === 'noun'
          ? inner.at(-1)
          : undefined;
  const tagged = inner.map((word) =>
    word === head && pos && word.pos !== 'auxiliary' ? { ...word, pos } : word,
  );
  const words = line.words.flatMap((word) =>
    word === part.words[0] ? tagged : part.words.includes(word) ? [] : [word],
  );
  const parts = passage.parts.flatMap((other) =>
    other === part ? partsOf(language, words, part, inner.length - 1) : [other],
  );
  return { ...passage, line: { ...line, words, inside }, parts, terms: termsOf(language, parts) };
}
