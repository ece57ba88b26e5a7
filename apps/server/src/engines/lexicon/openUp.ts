import { isIdiom, type Sense } from './dictionary/entry';
import type { Word } from './languages/word';
import { partsOf } from './parts';
import type { Passage } from './Reader';
import { type Term, termsOf } from './terms';

const PARTICLE =
  /^(?:about|across|after|along|around|at|away|back|by|down|for|in|into|of|off|on|out|over|through|up|with)$/;

/** The passage with one of its phrases given up for the smaller ones that it is made of. */
export function openUp(passage: Passage, { part }: Term, isForced = false): Passage {
  const { language, line } = passage;
  const inner =
    part.words.length === 1 ? language.innerWords(part.words[0]!, isForced) : part.words;
  const [entry] = part.entries;
  if (inner.length < 2 || !entry || entry.senses[0]!.pos[0] === 'name') return passage;
  const plainSense = isIdiom(entry) ? '' : entry.senses[0]!.glosses[0];
  const about = `${entry.headword} ${entry.literal ?? plainSense ?? ''}`;
  const glosses = entry.literal ? [entry.literal] : isIdiom(entry) ? [] : entry.senses[0]!.glosses;
  const inside = { start: part.start, end: part.end, about, glosses };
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
  const isPhrasalVerb = head === inner[0] && pos === 'verb' && !isIdiom(entry);
  const tagged = inner.map((word): Word => {
    if (word === head && pos && word.pos !== 'auxiliary') return { ...word, pos };
    const isParticle = isPhrasalVerb && PARTICLE.test(word.lemma);
    return isParticle ? { ...word, pos: 'particle', detail: 'phrasal' } : word;
  });
  const words = line.words.flatMap((word) =>
    word === part.words[0] ? tagged : part.words.includes(word) ? [] : [word],
  );
  const parts = passage.parts.flatMap((other) =>
    other === part ? partsOf(language, words, part, inner.length - 1) : [other],
  );
  // 収穫 in 収穫する has the sense of the whole, whatever else the noun may mean.
  const stem = parts.find(({ start }) => start === part.start)!;
  if (`${line.text.slice(stem.start, stem.end)}する` === entry.headword) {
    const senses = entry.senses.map((sense): Sense => ({ ...sense, pos: ['noun', ...sense.pos] }));
    stem.entries = [{ ...entry, senses }];
  }
  return { ...passage, line: { ...line, words, inside }, parts, terms: termsOf(language, parts) };
}
