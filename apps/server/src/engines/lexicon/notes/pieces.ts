import type { DictionaryNotes, Lang } from '@lts/protocol';

import { isTerm, type Part, partsOf } from '../parts';
import type { Passage } from '../Reader';
import { rankSenses } from '../senses/chooseSense';
import { partOfSpeechOf, type Term, termsOf } from '../terms';
import type { Tools } from './keyWords';
import { LIST_SEPARATOR, WORD_CLASSES } from './labels';

type Piece = DictionaryNotes['pieces'][number];

const MAX_PIECES = 24;
const JOINER: Record<Lang, string> = { en: '', ja: '', zh: ' ' };

export function readingOf({ words }: Part, lang: Lang): string {
  return words
    .map((word) => word.reading)
    .filter(Boolean)
    .join(JOINER[lang]);
}

/** A passage in which one phrase has given way to the smaller ones that it is made of. */
export function openUp(passage: Passage, { part }: Term): Passage {
  const { language, line } = passage;
  const inner = part.words.length === 1 ? language.innerWords(part.words[0]!) : part.words;
  if (inner.length < 2) return passage;
  const words = line.words.flatMap((word) =>
    word === part.words[0] ? inner : part.words.includes(word) ? [] : [word],
  );
  const parts = passage.parts.flatMap((other) =>
    other === part ? partsOf(language, words, part, inner.length - 1) : [other],
  );
  return { ...passage, line: { ...line, words }, parts, terms: termsOf(language, parts) };
}

async function termPiece(
  term: Term,
  { line }: Passage,
  readerLang: Lang,
  { embedder, wording }: Tools,
): Promise<Pick<Piece, 'meaning' | 'grammar'>> {
  const [reading] = await rankSenses(term, line, embedder);
  const words = reading
    ? await wording.wordsFor(reading, term, { lang: line.lang, readerLang })
    : [];
  const own = term.part.words.length === 1 ? term.part.words[0]!.pos : partOfSpeechOf(term);
  const pos = !reading || reading.sense.pos.includes(own) ? own : (reading.sense.pos[0] ?? own);
  const [word] = term.part.words;
  const isInflected = term.part.words.length === 1 && word!.base !== word!.text.toLowerCase();
  const form = term.part.grammar?.name[readerLang];
  const base = isInflected && reading ? ` ${word!.base}` : '';
  return {
    meaning: words.slice(0, 2).join(LIST_SEPARATOR[readerLang]),
    grammar: [WORD_CLASSES[pos][readerLang] + base, form]
      .filter(Boolean)
      .join(LIST_SEPARATOR[readerLang]),
  };
}

/** How a passage is built: each word with its meaning, and each point of grammar by name. */
export async function piecesOf(passage: Passage, readerLang: Lang, tools: Tools): Promise<Piece[]> {
  const { line, parts, terms } = passage;
  const pieces: Piece[] = [];
  for (const part of parts.filter((p) => p.words[0]!.pos !== 'punctuation').slice(0, MAX_PIECES)) {
    const term = isTerm(part) ? terms.find((candidate) => candidate.part === part) : undefined;
    pieces.push({
      text: line.text.slice(part.start, part.end),
      reading: readingOf(part, line.lang),
      ...(term
        ? await termPiece(term, passage, readerLang, tools)
        : { meaning: '', grammar: part.grammar?.name[readerLang] ?? '' }),
    });
  }
  return pieces;
}
