import type { DictionaryNotes, Lang } from '@lts/protocol';

import { withoutAsides } from '../dictionary/glossKey';
import { isTerm, type Line, type Part } from '../parts';
import type { Passage } from '../Reader';
import { partOfSpeechOf, type Term } from '../terms';
import { LIST_SEPARATOR, WORD_CLASSES } from './labels';
import { marked, type Wording } from './Wording';

export type Piece = DictionaryNotes['pieces'][number];

const MAX_PIECES = 24;
const LONG_MEANING = 40;

export function readingOf({ words }: Part, lang: Lang): string {
  return words
    .map((word) => word.reading)
    .filter(Boolean)
    .join(lang === 'zh' ? ' ' : '');
}

function shortened(meaning: string): string {
  return meaning.length > LONG_MEANING ? withoutAsides(meaning) || meaning : meaning;
}

async function termPiece(
  term: Term,
  line: Line,
  readerLang: Lang,
  wording: Wording,
): Promise<Pick<Piece, 'meaning' | 'grammar'>> {
  const { words, grammar } = term.part;
  // The piece is the bare word, since what is done to it has pieces of its own.
  const [meant] = await wording.sensesOf({ ...term, isBare: true }, line, readerLang);
  const own = partOfSpeechOf({ ...term, effects: [] });
  const isOwnFirm = line.lang === 'ja' && meant?.sense.pos.includes(own);
  const pos = isOwnFirm ? own : (meant?.sense.pos[0] ?? own);
  const isInflected =
    words.length === 1 && words[0]!.base.toLowerCase() !== words[0]!.text.toLowerCase();
  const base = isInflected && meant ? ` ${grammar ? words[0]!.lemma : words[0]!.base}` : '';
  const separator = LIST_SEPARATOR[readerLang];
  return {
    meaning: marked(meant?.words.slice(0, 2).map(shortened).join(separator) ?? '', meant),
    grammar: [WORD_CLASSES[pos][readerLang] + base, grammar?.name[readerLang]]
      .filter(Boolean)
      .join(separator),
  };
}

/** How a passage is built: each word with its meaning, and each point of grammar by name. */
export async function piecesOf(
  { line, parts, terms }: Passage,
  readerLang: Lang,
  wording: Wording,
): Promise<Piece[]> {
  const pieces: Piece[] = [];
  for (const part of parts.filter((p) => p.words[0]!.pos !== 'punctuation').slice(0, MAX_PIECES)) {
    const last = pieces.at(-1);
    if (last && part.words[0]!.text === "n't") {
      // "Ca" is no word to show without its "n't".
      last.text += line.text.slice(part.start, part.end);
      last.grammar += LIST_SEPARATOR[readerLang] + (part.grammar?.name[readerLang] ?? '');
      continue;
    }
    const term = isTerm(part) ? terms.find((candidate) => candidate.part === part) : undefined;
    pieces.push({
      text: line.text.slice(part.start, part.end),
      reading: readingOf(part, line.lang),
      ...(term
        ? await termPiece(term, line, readerLang, wording)
        : { meaning: '', grammar: part.grammar?.name[readerLang] ?? '' }),
    });
  }
  return pieces;
}
