import type { DictionaryNotes, Lang, PartOfSpeech, PhraseInLine } from '@lts/protocol';

import type { Lexicon } from '../engines';

export type SceneLexicon = Pick<Lexicon, 'embed' | 'describe' | 'analyse' | 'lookUp'>;

const MAX_MEANINGS = 3;
const MAX_LINE_WORDS = 12;
/** In characters: how much of a line, around the phrase, has a say. */
const LINE_LENGTH: Record<Lang, number> = { ja: 90, zh: 80, en: 200 };
/** A longer span is a sentence, and is drawn by its key phrase. */
const PHRASE_LENGTH: Record<Lang, number> = { ja: 16, zh: 12, en: 48 };
const TELLING_WORDS: PartOfSpeech[] = ['noun', 'verb', 'adjective'];
const QUESTION = /[?？][!！]?$/;
const NEGATION =
  /ません(でした)?$|な(い|かった|く|くて)(で|です)?$|^[不没别]|n['’]t\b|\b(not|never)\b/i;
const NEGATION_BEFORE = /(不|没有?)(太|是很|怎么)?$|(n['’]t|\bnot|\bnever)( really| very)? $/i;
/** 行かないと means "have to go". */
const OBLIGATION_AFTER = /^(と|ては|ちゃ)/;

/** What is compared with the catalogue by meaning: first as texts, then as their vectors. */
export interface Clues<Clue> {
  phrase: Clue;
  /** The sense meant, in English. It keeps an idiom from being drawn literally. */
  sense: Clue;
  /** The sense's synonyms one by one, or the meanings of a longer span's words. */
  meanings: Clue[];
  line: Clue;
}

export interface LineWord {
  /** Its dictionary form and English meanings, in lower case. */
  names: string[];
  /** A noun of more than one character, and so likely to mean what the dictionary says. */
  isPlain: boolean;
}

/** What is read from the words themselves. */
export interface Wording {
  /** The phrase as said and in its dictionary form, in lower case. */
  forms: string[];
  /** The English words for the sense meant, in lower case. */
  synonyms: string[];
  /** The single words and pairs in those synonyms: "drama" and "tv drama" in "korean tv drama". */
  parts: string[];
  /** The line's other words. Names are left out. */
  words: LineWord[];
  isQuestion: boolean;
  /** The phrase is a negative form of its dictionary entry, or follows a "not". */
  isDenied: boolean;
}

/** "(of a plan) to put off; to keep (a pet)" gives "put off" and "keep a pet". */
function synonymsIn(sense: string): string[] {
  return sense
    .replace(/(?<=\w )\((an? \w+)\)/g, '$1')
    .replace(/\([^)]*\)|\[[^\]]*\]/g, '')
    .split(/[;/,]/)
    .map((synonym) => synonym.replace(/\s+/g, ' ').trim())
    .map((synonym) => synonym.replace(/^(or )?((to be|to|an?) )?/, ''))
    .filter(Boolean);
}

/** Each run of so many words in an English text. */
function runsOf(text: string, lengths: number[]): string[] {
  const words = text.toLowerCase().match(/[a-z'-]+/g) ?? [];
  return lengths.flatMap((length) =>
    words.slice(length - 1).map((_, at) => words.slice(at, at + length).join(' ')),
  );
}

function isDenied({ phrase, snippet, phraseStart }: PhraseInLine, headword: string): boolean {
  const start = phraseStart ?? Math.max(0, snippet.indexOf(phrase));
  if (!NEGATION.test(phrase))
    return !QUESTION.test(snippet) && NEGATION_BEFORE.test(snippet.slice(0, start));
  return !NEGATION.test(headword) && !OBLIGATION_AFTER.test(snippet.slice(start + phrase.length));
}

/** The sense of a bit of a set phrase starts with that phrase: "work out: exercise". */
const withoutLabel = (sense: string): string => sense.replace(/^[^:;(]+: /, '');

function meaningsOf({ phrase, lang }: PhraseInLine, notes: DictionaryNotes): string[] {
  const synonyms = synonymsIn(withoutLabel(notes.sense));
  if (notes.headword) {
    const isOwnMeaning = lang === 'en' && !/\s/.test(phrase.trim());
    const isPartOfMore = withoutLabel(notes.sense) !== notes.sense;
    return isOwnMeaning && !isPartOfMore
      ? [notes.headword.text, ...synonyms.slice(0, 1)]
      : synonyms;
  }
  const contentWords = notes.pieces.filter(({ meaning }) => meaning);
  return contentWords.map(({ text, meaning }) =>
    lang === 'en' ? text : (synonymsIn(meaning)[0] ?? text),
  );
}

function lineAround({ phrase, lang, snippet, phraseStart }: PhraseInLine): string {
  const middle = (phraseStart ?? snippet.indexOf(phrase)) + phrase.length / 2;
  const length = LINE_LENGTH[lang];
  const from = Math.max(0, Math.min(Math.floor(middle - length / 2), snippet.length - length));
  return snippet.slice(from, from + length).trim() || phrase;
}

async function keyPhraseOf(request: PhraseInLine, lexicon: SceneLexicon): Promise<PhraseInLine> {
  const { phrase, lang, snippet, phraseStart } = request;
  if (phrase.length <= PHRASE_LENGTH[lang]) return { phrase, lang, snippet, phraseStart };
  const { start, end } = (await lexicon.analyse(phrase, lang)).suggested;
  return { phrase: phrase.slice(start, end) || phrase, lang, snippet: phrase, phraseStart: start };
}

/** The dictionary gives a lone word's meaning more surely, and sooner, than the model does. */
async function namesOf(lemma: string, lang: Lang, lexicon: SceneLexicon): Promise<string[]> {
  if (lang === 'en') return [lemma];
  const { gloss } = await lexicon.lookUp({ phrase: lemma, lang, snippet: lemma });
  const [firstSense = ''] = gloss.replace(/^1\. /, '').split(' 2. ');
  return [lemma, ...synonymsIn(firstSense.toLowerCase()).slice(0, 2)];
}

async function otherWordsOf(
  line: string,
  { phrase, lang }: PhraseInLine,
  lexicon: SceneLexicon,
): Promise<LineWord[]> {
  const { tokens } = await lexicon.analyse(line, lang);
  const others = tokens.filter(
    ({ pos, start, end }) =>
      TELLING_WORDS.includes(pos) && !phrase.includes(line.slice(start, end)),
  );
  const nounsFirst = [...new Map(others.map(({ lemma, pos }) => [lemma, pos === 'noun']))].sort(
    (a, b) => Number(b[1]) - Number(a[1]),
  );
  return Promise.all(
    nounsFirst.slice(0, MAX_LINE_WORDS).map(async ([lemma, isNoun]) => ({
      names: await namesOf(lemma, lang, lexicon),
      isPlain: isNoun && lemma.length > 1,
    })),
  );
}

export async function readClues(
  request: PhraseInLine,
  lexicon: SceneLexicon,
): Promise<Clues<string> & Wording> {
  const line = lineAround(request);
  const key = await keyPhraseOf(request, lexicon);
  const { phrase, lang } = key;
  const [{ notes, text }, words] = await Promise.all([
    lexicon.describe({ ...key, nativeLang: 'en' }),
    otherWordsOf(line, key, lexicon),
  ]);
  const meanings = meaningsOf(key, notes).slice(0, MAX_MEANINGS);
  const headword = notes.headword?.text ?? '';
  const sense =
    (headword && withoutLabel(notes.sense)) || (lang === 'en' ? phrase : text || phrase);
  const synonyms = synonymsIn(sense.toLowerCase());
  const compounds = runsOf(line, [2, 3]).map((run) => ({ names: [run], isPlain: true }));
  return {
    phrase,
    sense,
    meanings: meanings.length > 0 ? meanings : [phrase],
    line,
    forms: [phrase.toLowerCase(), headword.toLowerCase()],
    synonyms,
    parts: synonyms.flatMap((synonym) => runsOf(synonym, [1, 2])),
    words: [...words, ...compounds],
    isQuestion: QUESTION.test(line),
    isDenied: isDenied(key, headword),
  };
}

export async function embedClues(
  { phrase, sense, line, meanings }: Clues<string>,
  lexicon: SceneLexicon,
): Promise<Clues<Float32Array>> {
  const texts = [...new Set([phrase, sense, line, ...meanings])];
  const vectors = await lexicon.embed(texts);
  const vectorOf = (text: string): Float32Array => vectors[texts.indexOf(text)]!;
  return {
    phrase: vectorOf(phrase),
    sense: vectorOf(sense),
    line: vectorOf(line),
    meanings: meanings.map(vectorOf),
  };
}
