import type { DictionaryNotes, Lang, TranslateResponse } from '@lts/protocol';

import { isIdiom, type Usage } from '../dictionary/entry';
import type { Passage } from '../Reader';
import { rankSenses } from '../senses/chooseSense';
import type { Reading } from '../senses/likelySenses';
import type { Term } from '../terms';
import { isQuestion, keyWords, type Tools } from './keyWords';
import { LIST_SEPARATOR, NEUTRAL_TONE, NOT_LISTED, QUESTION, TONES } from './labels';
import { numbered } from './lookUp';
import { openUp, piecesOf, readingOf } from './pieces';

const MAX_SENSES = 5;

type Pieces = DictionaryNotes['pieces'];

function toneOf({ parts }: Passage, usages: Usage[], readerLang: Lang): string[] {
  const all = [...usages, ...parts.flatMap(({ grammar }) => grammar?.tone ?? [])];
  // A polite ending sets the tone of the whole, whatever is shortened before it.
  const kept = all.filter((usage) => usage !== 'casual' || !all.includes('polite'));
  const tones = [...new Set(kept)].flatMap((usage) => TONES[usage]?.[readerLang] ?? []);
  return tones.length > 0 ? tones : [NEUTRAL_TONE[readerLang]];
}

function literalOf({ entry, sense }: Reading, pieces: Pieces, readerLang: Lang): string {
  if (entry.literal && readerLang === 'en') return entry.literal;
  const isFigurative = entry.literal !== undefined || isIdiom({ ...entry, senses: [sense] });
  const meanings = pieces.map(({ meaning }) => meaning.split(LIST_SEPARATOR[readerLang])[0]);
  return isFigurative && pieces.length > 1 ? meanings.filter(Boolean).join(' + ') : '';
}

/** The senses that can be said in the reader's language, without repeating a word. */
async function wordSenses(
  term: Term,
  { line }: Passage,
  readerLang: Lang,
  { embedder, wording }: Tools,
): Promise<{ reading: Reading; words: string[] }[]> {
  const ranked = await rankSenses(term, line, embedder);
  const defined = ranked.filter(({ sense }) => sense.definition || sense.isSetPhrase);
  const isOwnEnglish = line.lang === 'en' && readerLang === 'en' && defined.length > 0;
  const senses: { reading: Reading; words: string[] }[] = [];
  for (const reading of (isOwnEnglish ? defined : ranked).slice(0, MAX_SENSES)) {
    const words = await wording.wordsFor(reading, term, { lang: line.lang, readerLang });
    if (words.length === 0 && senses.length === 0) return [];
    const isNew = words.length > 0 && !senses.some((sense) => sense.words.includes(words[0]!));
    if (isNew) senses.push({ reading, words });
  }
  return senses;
}

async function describeHeadword(
  term: Term,
  passage: Passage,
  readerLang: Lang,
  tools: Tools,
): Promise<TranslateResponse | undefined> {
  const senses = await wordSenses(term, passage, readerLang, tools);
  if (!senses[0]) return undefined;
  const { reading, words } = senses[0];
  const separator = LIST_SEPARATOR[readerLang];
  const [sense = '', ...otherSenses] = senses.map((each) => each.words.join(separator));
  const pieces = await piecesOf(openUp(passage, term), readerLang, tools);
  const inflected = words.map((word) => tools.wording.inflected(word, term, readerLang));
  const question = isQuestion(passage) ? ` ${QUESTION[readerLang]}` : '';
  const { headword, reading: sound } = reading.entry;
  return {
    text: [...new Set(inflected)].slice(0, 2).join(separator) + question,
    by: 'dictionary',
    isWordByWord: false,
    gloss: numbered([sense, ...otherSenses]),
    notes: {
      headword: { text: headword, reading: sound || readingOf(term.part, passage.line.lang) },
      sense,
      otherSenses,
      pieces,
      literal: literalOf(reading, pieces, readerLang),
      tone: toneOf(passage, reading.sense.usage, readerLang),
    },
  };
}

async function describeWordByWord(
  passage: Passage,
  readerLang: Lang,
  tools: Tools,
): Promise<TranslateResponse> {
  const pieces = await piecesOf(passage, readerLang, tools);
  const listed = (items: Pieces, say: (piece: Pieces[number]) => string): string =>
    items.map((piece) => `${piece.text}: ${say(piece)}`).join(' · ');
  const grammar = passage.parts.some((part) => part.grammar);
  const everyPiece = listed(
    pieces,
    (piece) => piece.meaning || (grammar ? piece.grammar : NOT_LISTED[readerLang]),
  );
  const words = await keyWords(passage, readerLang, tools);
  const meaningful = pieces.filter((piece) => piece.meaning);
  return {
    text: words.includes(': ') || pieces.length > 2 ? words || everyPiece : everyPiece,
    by: 'dictionary',
    isWordByWord: true,
    gloss: listed(meaningful, (piece) => piece.meaning) || everyPiece,
    notes: {
      headword: null,
      sense: '',
      otherSenses: [],
      pieces,
      literal: '',
      tone: toneOf(passage, [], readerLang),
    },
  };
}

/** A phrase that is one dictionary entry gets its sense; any other, the meanings of its words. */
export async function describe(
  passage: Passage,
  readerLang: Lang,
  tools: Tools,
): Promise<TranslateResponse> {
  const [term, second] = passage.terms;
  if (!term || second) return describeWordByWord(passage, readerLang, tools);
  return (
    (await describeHeadword(term, passage, readerLang, tools)) ??
    describeWordByWord(openUp(passage, term), readerLang, tools)
  );
}
