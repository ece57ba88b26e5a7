import type { DictionaryNotes, Explanation, Lang, Token, TranslateRequest } from '@lts/protocol';

import type { Engines, Lexicon } from '../engines/engines';
import { bareText, hasLoop, isUsableTranslation, isWrittenIn } from '../engines/text/outputChecks';
import { Refusal } from '../refusal';

const MAX_TRIES = 2;
const MAX_WORDS_INSIDE = 2;

type Parts = Omit<Explanation, 'text'>;

async function wordsOf(text: string, lang: Lang, lexicon: Lexicon): Promise<Token[]> {
  return (await lexicon.analyse(text, lang)).tokens.filter(({ pos }) => pos !== 'punctuation');
}

/** A Japanese phrase is still itself with other auxiliaries and particles at its end. */
function withoutEnding(words: Token[]): Token[] {
  const last = words.findLastIndex(({ pos }) => pos !== 'auxiliary' && pos !== 'particle');
  return last < 0 ? words : words.slice(0, last + 1);
}

/** In any inflection, and with an object inside it ("pick you up"). */
async function usesPhrase(
  example: string,
  { phrase, lang }: TranslateRequest,
  lexicon: Lexicon,
): Promise<boolean> {
  // In English, letters alone would find "art" in "start".
  if (lang !== 'en' && bareText(example).includes(bareText(phrase))) return true;
  const [words, phraseWords] = await Promise.all([
    wordsOf(example, lang, lexicon),
    wordsOf(phrase, lang, lexicon),
  ]);
  const wanted = lang === 'ja' ? withoutEnding(phraseWords) : phraseWords;
  const spelling = (text: string, { start, end }: Token): string =>
    bareText(text.slice(start, end));
  return words.some((_, from) => {
    let found = 0;
    for (const word of words.slice(from, from + wanted.length + MAX_WORDS_INSIDE)) {
      const next = wanted[found];
      if (!next) break;
      // A word on its own may be given another dictionary form than in a sentence.
      if (word.lemma === next.lemma || spelling(example, word) === spelling(phrase, next)) found++;
    }
    return found === wanted.length;
  });
}

/** The usage may quote the phrase and others like it, which says nothing of its own language. */
function withoutQuotations(usage: string, phrases: string[]): string {
  return phrases.reduce(
    (text, phrase) => text.replaceAll(phrase, ' '),
    usage.replace(/「[^」]*」|『[^』]*』|“[^”]*”|"[^"]*"|\([^)]*\)|（[^）]*）/g, ' '),
  );
}

function isWellFormed(
  { usage, example, exampleTranslation }: Parts,
  { phrase, snippet, lang, nativeLang }: TranslateRequest,
  notes: DictionaryNotes,
): boolean {
  const quoted = [phrase, notes.headword?.text ?? phrase, ...notes.pieces.map(({ text }) => text)];
  return (
    isWrittenIn(lang === nativeLang ? usage : withoutQuotations(usage, quoted), nativeLang) &&
    isWrittenIn(example, lang) &&
    !hasLoop(usage) &&
    (!hasLoop(example) || hasLoop(phrase)) &&
    bareText(example) !== bareText(snippet) &&
    (lang === nativeLang ||
      isUsableTranslation(exampleTranslation, { text: example, lang, targetLang: nativeLang }))
  );
}

/** Asks the explainer, grounded in the dictionary's notes, and once more if its output fails. */
export async function writeExplanation(
  request: TranslateRequest,
  { explainer, lexicon }: Pick<Engines, 'explainer' | 'lexicon'>,
): Promise<Explanation> {
  const { notes } = await lexicon.describe(request);
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const parts = await explainer.explain(request, notes).catch(() => {
      throw new Refusal(503, 'engine_down', 'The explainer did not answer. Try again later.');
    });
    if (!isWellFormed(parts, request, notes)) continue;
    if (!(await usesPhrase(parts.example, request, lexicon))) continue;
    const exampleTranslation = request.lang === request.nativeLang ? '' : parts.exampleTranslation;
    const text = `${parts.usage}\n\n${parts.example}\n${exampleTranslation}`.trim();
    return { ...parts, exampleTranslation, text };
  }
  throw new Refusal(422, 'unusable_output', 'The explainer wrote nothing usable.');
}
