import type { DictionaryNotes, Lang, TranslateResponse } from '@lts/protocol';

import { isIdiom } from '../dictionary/entry';
import { glossKey } from '../dictionary/glossKey';
import { openUp } from '../openUp';
import { isTerm } from '../parts';
import type { Passage } from '../Reader';
import type { Term } from '../terms';
import { isQuestion, keyWords } from './keyWords';
import { IN_ENGLISH, LIST_SEPARATOR, NEUTRAL_TONE, NO_WORD_FOUND, QUESTION, TONES } from './labels';
import { numbered } from './lookUp';
import { type Piece, piecesExplain, piecesOf, readingOf } from './pieces';
import { englishWords, marked, type WordedSense, type Wording } from './Wording';

const MAX_SENSES = 5;
/** A gloss longer than this loses its asides in a card's translation. */
const LONG_GLOSS = 30;

function toneOf({ parts }: Passage, meant: WordedSense | undefined, readerLang: Lang): string[] {
  const all = [
    ...(meant?.sense.usage ?? []),
    ...parts.flatMap(({ grammar }) => grammar?.tone ?? []),
  ];
  // A polite ending sets the tone of the whole, whatever is shortened before it.
  const isRespectful = all.includes('polite') || all.includes('honorific');
  const kept = all.filter((usage) => usage !== 'casual' || !isRespectful);
  const tones = [...new Set(kept)].flatMap((usage) => TONES[usage]?.[readerLang] ?? []);
  return tones.length > 0 ? tones : [NEUTRAL_TONE[readerLang]];
}

function literalOf({ entry, sense }: WordedSense, pieces: Piece[], readerLang: Lang): string {
  if (entry.literal && readerLang === 'en') return entry.literal;
  const isFigurative = entry.literal !== undefined || isIdiom({ ...entry, senses: [sense] });
  const meanings = pieces.flatMap(
    ({ meaning }) => meaning.split(LIST_SEPARATOR[readerLang])[0] || [],
  );

  return isFigurative && meanings.length > 1 ? meanings.join(' + ') : '';
}

/** Where the reader's dictionary has no sure word, the English sense is given too. */
function senseOf(meant: WordedSense, readerLang: Lang): string {
  const words = marked(meant.words.join(LIST_SEPARATOR[readerLang]), meant);
  const english = IN_ENGLISH[readerLang] + englishWords(meant).join('; ');
  if (!words) return english;
  return meant.isRough ? `${words}（${english}）` : words;
}

/** Each later sense that has words of its own. */
function otherSenses([meant, ...others]: WordedSense[], readerLang: Lang): string[] {
  const keyOf = readerLang === 'en' ? glossKey : String;
  const shown = new Set(meant?.words.map(keyOf));
  return others.flatMap(({ words }) => {
    if (!words[0] || shown.has(keyOf(words[0]))) return [];
    const own = words
      .filter((word) => !shown.has(keyOf(word)))
      .slice(0, readerLang === 'en' ? 2 : 1);
    own.forEach((word) => shown.add(keyOf(word)));
    return own.join(LIST_SEPARATOR[readerLang]);
  });
}

async function wordByWord(
  passage: Passage,
  pieces: Piece[],
  readerLang: Lang,
  wording: Wording,
): Promise<Pick<TranslateResponse, 'text' | 'gloss'>> {
  const listed = (items: Piece[], say: (piece: Piece) => string): string =>
    items.map((piece) => `${piece.text}: ${say(piece)}`).join(' · ');
  const isAllGrammar = !passage.parts.some(isTerm);
  const everyPiece = listed(pieces, (piece) =>
    isAllGrammar ? piece.grammar : piece.meaning || NO_WORD_FOUND[readerLang],
  );
  const meaningful = pieces.filter((piece) => piece.meaning);
  return {
    text:
      (meaningful.length > 0 || pieces.length > 1
        ? await keyWords(passage, readerLang, wording)
        : '') || everyPiece,
    gloss: listed(meaningful, (piece) => piece.meaning) || everyPiece,
  };
}

function translation(
  words: string[],
  term: Term,
  passage: Passage,
  readerLang: Lang,
  wording: Wording,
): string {
  const inflected = new Set(
    words.map((word) =>
      term.effects.length > 0 || word.length > LONG_GLOSS
        ? wording.inflected(word, term, readerLang)
        : word,
    ),
  );
  const question = isQuestion(passage) ? ` ${QUESTION[readerLang]}` : '';
  return [...inflected].slice(0, 2).join(LIST_SEPARATOR[readerLang]) + question;
}

/** A phrase that is one dictionary entry gets its sense; any other, the meanings of its words. */
async function describeAlone(
  passage: Passage,
  readerLang: Lang,
  wording: Wording,
): Promise<TranslateResponse> {
  const term = passage.terms.length === 1 ? passage.terms[0] : undefined;
  const senses = term ? await wording.sensesOf(term, passage.line, readerLang, MAX_SENSES) : [];
  const [meant] = senses;
  const opened = term ? openUp(passage, term, meant?.words.length === 0) : passage;
  const staysWhole =
    opened !== passage &&
    meant?.words.length &&
    !(await piecesExplain(opened, meant, readerLang, wording));
  const pieces = await piecesOf(staysWhole ? passage : opened, readerLang, wording);
  const notes: DictionaryNotes = {
    headword:
      term && meant
        ? {
            text: meant.entry.headword,
            reading: meant.entry.reading || readingOf(term.part, passage.line.lang),
          }
        : null,
    sense: meant ? senseOf(meant, readerLang) : '',
    otherSenses: otherSenses(senses, readerLang),
    pieces,
    literal: meant ? literalOf(meant, pieces, readerLang) : '',
    tone: toneOf(passage, meant, readerLang),
  };
  const answer = { by: 'dictionary', notes } as const;
  if (term && meant?.words.length) {
    const text = marked(translation(meant.words, term, passage, readerLang, wording), meant);
    return {
      ...answer,
      text,
      isWordByWord: false,
      gloss: numbered([
        marked(meant.words.join(LIST_SEPARATOR[readerLang]), meant),
        ...notes.otherSenses,
      ]),
    };
  }
  const words = await wordByWord(opened, pieces, readerLang, wording);
  if (!meant) return { ...answer, ...words, isWordByWord: true };

  if (pieces.some((piece) => piece.meaning)) return { ...answer, ...words, isWordByWord: true };
  const paraphrase = (await wording.paraphrase(meant, readerLang)).join(' + ');
  const gloss = paraphrase ? `≈ ${paraphrase}` : words.gloss;
  return { ...answer, text: paraphrase ? gloss : notes.sense, gloss, isWordByWord: true };
}

/** A bit of a set phrase keeps its own meaning, after that of the whole, which is what was meant. */
export async function describe(
  passage: Passage,
  enclosing: Passage | undefined,
  readerLang: Lang,
  wording: Wording,
): Promise<TranslateResponse> {
  const own = await describeAlone(passage, readerLang, wording);
  const whole = enclosing && (await describeAlone(enclosing, readerLang, wording));
  if (!enclosing || !whole) return own;
  const grammar = enclosing.parts.some(isTerm) ? undefined : whole.notes.pieces[0]?.grammar;
  if (whole.isWordByWord && !grammar) return own;
  const name = enclosing.line.text.slice(enclosing.span.start, enclosing.span.end);
  const otherSenses = [own.notes.sense, ...own.notes.otherSenses].filter(Boolean);
  return {
    ...own,
    text: `${own.text} (${name}: ${grammar ?? whole.text})`,
    notes: { ...own.notes, sense: `${name}: ${grammar ?? whole.notes.sense}`, otherSenses },
  };
}
