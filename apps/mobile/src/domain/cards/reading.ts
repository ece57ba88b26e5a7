import type { Lang, Ruby, Token } from '@lts/protocol';

import { normalise } from '../text/normalise';

const HAN = /\p{Script=Han}/gu;
const KANJI_RUN = /[\p{Script=Han}\p{N}〆ヶ]+/gu;

export interface RubyPiece {
  text: string;
  /** Empty where nothing sits above the text. */
  reading: string;
}

/** The whole phrase, cut where its readings begin and end. */
export function rubyPieces(phrase: string, ruby: Ruby[]): RubyPiece[] {
  const pieces: RubyPiece[] = [];
  let at = 0;
  for (const { start, end, reading } of ruby) {
    if (start < at) continue;
    pieces.push({ text: phrase.slice(at, start), reading: '' });
    pieces.push({ text: phrase.slice(start, end), reading });
    at = end;
  }
  pieces.push({ text: phrase.slice(at), reading: '' });
  return pieces.filter(({ text }) => text);
}

/** The phrase in kana or pinyin, or empty where it has no ruby. */
export function readingOf(phrase: string, lang: Lang, ruby: Ruby[]): string {
  if (ruby.length === 0) return '';
  const sounds = rubyPieces(phrase, ruby).map(({ text, reading }) => reading || text.trim());
  return sounds.filter(Boolean).join(lang === 'zh' ? ' ' : '');
}

function spreadPinyin(phrase: string, reading: string): Ruby[] | null {
  const syllables = reading.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const hanzi = [...phrase.matchAll(HAN)];
  if (syllables.length !== hanzi.length) return null;
  return hanzi.map(({ 0: text, index }, at) => ({
    start: index,
    end: index + text.length,
    reading: syllables[at]!,
  }));
}

/** Finds the phrase's own kana in the reading; what lies between them belongs to the kanji. */
function spreadKana(phrase: string, reading: string): Ruby[] | null {
  const [lead = '', ...tails] = phrase.split(KANJI_RUN).map(normalise);
  const sounds = normalise(reading);
  if (!sounds.startsWith(lead) || !sounds.endsWith(tails.at(-1) ?? '')) return null;
  const ruby: Ruby[] = [];
  let at = lead.length;
  for (const [run, { 0: text, index }] of [...phrase.matchAll(KANJI_RUN)].entries()) {
    const tail = tails[run]!;
    const isLast = run === tails.length - 1;
    const tailAt = isLast ? sounds.length - tail.length : sounds.indexOf(tail, at + 1);
    if (tailAt <= at || (!isLast && !tail)) return null;
    ruby.push({ start: index, end: index + text.length, reading: sounds.slice(at, tailAt) });
    at = tailAt + tail.length;
  }
  return ruby.length > 0 ? ruby : null;
}

function spread(phrase: string, lang: Lang, reading: string): Ruby[] | null {
  return lang === 'zh' ? spreadPinyin(phrase, reading) : spreadKana(phrase, reading);
}

/** What the line's own tokens say, to show at once and offline until the look-up has answered. */
export function rubyFromTokens(phrase: string, lang: Lang, tokens: Token[]): Ruby[] {
  return tokens.flatMap(({ start, end, reading }) =>
    (spread(phrase.slice(start, end), lang, reading) ?? []).map((ruby) => ({
      ...ruby,
      start: ruby.start + start,
      end: ruby.end + start,
    })),
  );
}

/** Puts a typed reading over the characters it belongs to, or else over the whole phrase. */
export function rubyFromTyped(phrase: string, lang: Lang, typed: string): Ruby[] {
  const reading = typed.normalize('NFKC');
  return spread(phrase, lang, reading) ?? [{ start: 0, end: phrase.length, reading }];
}
