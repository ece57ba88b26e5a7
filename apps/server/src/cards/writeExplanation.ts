import type { DictionaryNotes, Explanation, Lang, TranslateRequest } from '@lts/protocol';

import type { Engines, Lexicon } from '../engines/engines';
import { bareText, hasLoop, isUsableTranslation, isWrittenIn } from '../engines/text/outputChecks';
import { Refusal } from '../refusal';

const MAX_TRIES = 2;

type Parts = Omit<Explanation, 'text'>;

/** Dictionary forms between bars. A phrase's closing auxiliaries and particles may change. */
async function lemmasOf(
  text: string,
  lang: Lang,
  lexicon: Lexicon,
  isPhrase = false,
): Promise<string> {
  const words = (await lexicon.analyse(text, lang)).tokens.filter(
    ({ pos }) => pos !== 'punctuation',
  );
  const lastContentWord = words.findLastIndex(
    ({ pos }) => pos !== 'auxiliary' && pos !== 'particle',
  );
  const kept = isPhrase && lastContentWord >= 0 ? words.slice(0, lastContentWord + 1) : words;
  return `|${kept.map(({ lemma }) => lemma).join('|')}|`;
}

async function usesPhrase(
  example: string,
  { phrase, lang }: TranslateRequest,
  lexicon: Lexicon,
): Promise<boolean> {
  // In English, letters alone would find "art" in "start".
  if (lang !== 'en' && bareText(example).includes(bareText(phrase))) return true;
  const [exampleLemmas, phraseLemmas] = await Promise.all([
    lemmasOf(example, lang, lexicon),
    lemmasOf(phrase, lang, lexicon, true),
  ]);
  return exampleLemmas.includes(phraseLemmas);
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
