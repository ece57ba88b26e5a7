import type { Lang, Token } from '@lts/protocol';

import { chinesePhonemes } from './chinese';
import { englishPhonemes } from './english';
import { japanesePhonemes } from './japanese';

/** A phrase with its numerals in words, and its tokens. */
export interface Utterance {
  text: string;
  lang: Lang;
  tokens: Token[];
}

const PAUSES: Record<string, string> = { '。': '.', '、': ',', '…': '…', '—': '—' };
const LATIN_WORD_OR_PAUSE = /[A-Za-z]+(?:'[A-Za-z]+)*|[.,!?;:。、…—]/g;

/** Keeps offsets as they are: "café" becomes "cafe". */
const inAscii = (text: string): string =>
  text.replace(/[À-ž]/g, (letter) => letter.normalize('NFD')[0]!).replaceAll('’', "'");

function latinSounds(text: string, tokens: Token[] = []): string[] {
  const matches = [...inAscii(text).matchAll(LATIN_WORD_OR_PAUSE)];
  const isAlone = matches.filter(([word]) => /\w/.test(word)).length === 1;
  return matches.map(({ 0: word, index }) =>
    /\w/.test(word)
      ? englishPhonemes(word, tokens.find(({ start }) => start === index)?.pos, isAlone)
      : (PAUSES[word] ?? word),
  );
}

function tokenSounds({ text, lang }: Utterance, token: Token): string[] {
  const surface = text.slice(token.start, token.end);
  const isRead = lang === 'ja' ? /[ぁ-ゖー]/u.test(token.reading) : /\p{sc=Han}/u.test(surface);
  if (!isRead) return latinSounds(surface);
  return [lang === 'ja' ? japanesePhonemes(token) : chinesePhonemes(token.reading)];
}

/** The phrase in the voice model's phonetic notation; empty where none of it can be read aloud. */
export function phonemesOf(utterance: Utterance): string {
  const { text, lang, tokens } = utterance;
  const words =
    lang === 'en'
      ? latinSounds(text, tokens)
      : tokens.flatMap((token) => tokenSounds(utterance, token));
  const joined = words
    .filter(Boolean)
    .join(' ')
    .replace(/ (?=[.,!?;:…—ʔː])|(?<=ʔ) /gu, '')
    .replace(/^[.,!?;:…— ]+/u, '');
  // Without a closing mark the model cuts its last syllable short.
  return joined.replace(/[^.!?…]$/u, '$&.');
}
