import type { DictionaryNotes, PhraseInLine } from '@lts/protocol';

import type { Lexicon } from '../engines';

export type SceneLexicon = Pick<Lexicon, 'embed' | 'describe' | 'analyse'>;

const MAX_MEANINGS = 4;
const MAX_LINE_WORDS = 8;
/** How much of a long line, to each side of the phrase, has a say. */
const LINE_REACH = 120;
const NEGATION = /ません(でした)?$|な(い|かった)(で|です)?$|^[不没别]|n['’]t\b|\b(not|never)\b/i;

/** What a scene is planned from: first as texts, then as their vectors. */
export interface Clues<Clue> {
  phrase: Clue;
  /** The sense meant, in English. It keeps an idiom from being drawn literally. */
  sense: Clue;
  /** The sense's synonyms one by one, or the meanings of a longer span's words. */
  meanings: Clue[];
  line: Clue;
  /** The line's other nouns. Names are left out. */
  words: Clue[];
}

export interface Grammar {
  isQuestion: boolean;
  /** The phrase is a negative form of its dictionary entry. */
  isDenied: boolean;
}

/** "(of a plan) to put off; to delay" gives "put off" and "delay". */
function synonymsIn(sense: string): string[] {
  return sense
    .replace(/\([^)]*\)|\[[^\]]*\]/g, '')
    .split(/[;/]/)
    .map((synonym) => synonym.trim().replace(/^(to be|to|an?) /, ''))
    .filter(Boolean);
}

function meaningsOf({ phrase, lang }: PhraseInLine, notes: DictionaryNotes): string[] {
  const isOneEnglishWord = lang === 'en' && /^\S+$/.test(phrase.trim());
  if (isOneEnglishWord) return [...new Set([phrase.toLowerCase(), notes.headword?.text ?? phrase])];
  if (notes.headword) return synonymsIn(notes.sense);
  const contentWords = notes.pieces.filter(({ meaning }) => meaning);
  return contentWords.map(({ text, meaning }) =>
    lang === 'en' ? text : (synonymsIn(meaning)[0] ?? text),
  );
}

export async function readClues(
  request: PhraseInLine,
  lexicon: SceneLexicon,
): Promise<Clues<string> & Grammar> {
  const { phrase, lang, snippet, phraseStart = snippet.indexOf(phrase) } = request;
  const from = Math.max(0, phraseStart - LINE_REACH);
  const line = snippet.slice(from, from + 2 * LINE_REACH + phrase.length).trim() || phrase;
  const [{ notes, text }, { tokens }] = await Promise.all([
    lexicon.describe({ phrase, lang, snippet, phraseStart: request.phraseStart, nativeLang: 'en' }),
    lexicon.analyse(line, lang),
  ]);
  const words = tokens
    .filter(({ pos, start, end }) => pos === 'noun' && !phrase.includes(line.slice(start, end)))
    .map(({ lemma }) => lemma);
  const meanings = meaningsOf(request, notes).slice(0, MAX_MEANINGS);
  return {
    phrase,
    sense: (notes.headword && notes.sense) || (lang === 'en' ? phrase : text || phrase),
    meanings: meanings.length > 0 ? meanings : [phrase],
    line,
    words: [...new Set(words)].slice(0, MAX_LINE_WORDS),
    isQuestion: /[?？]$/.test(line),
    isDenied: NEGATION.test(phrase) && !NEGATION.test(notes.headword?.text ?? ''),
  };
}

export async function embedClues(
  clues: Clues<string>,
  lexicon: SceneLexicon,
): Promise<Clues<Float32Array>> {
  const { phrase, sense, line, meanings, words } = clues;
  const vectors = await lexicon.embed([phrase, sense, line, ...meanings, ...words]);
  const rest = vectors.slice(3);
  return {
    phrase: vectors[0]!,
    sense: vectors[1]!,
    line: vectors[2]!,
    meanings: rest.slice(0, meanings.length),
    words: rest.slice(meanings.length),
  };
}
