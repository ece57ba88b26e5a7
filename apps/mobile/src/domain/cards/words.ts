import type { Lang, PartOfSpeech, Span, Token } from '@lts/protocol';

interface Line {
  lang: Lang;
  text: string;
  tokens: Token[];
}

/** For a line that came without tokens: a run of Latin or katakana, or one character. */
const ROUGH_WORD = /[\p{Script=Latin}\p{N}]+(?:['’]\p{Script=Latin}+)*|[ァ-ヺー]+|\p{L}\p{M}*/gu;
const CONTRACTION = /^(n?['’])/i;
const LINKING_PARTICLE = /^(て|で|ば|ちゃ|じゃ)$/;

/** Whether a token is only the ending of the word before it, as in 間に合い|まし|た or do|n't. */
function isEnding(line: Line, token: Token, headPos: PartOfSpeech): boolean {
  const text = line.text.slice(token.start, token.end);
  if (line.lang === 'en') return CONTRACTION.test(text);
  if (line.lang === 'zh' || (headPos !== 'verb' && headPos !== 'adjective')) return false;
  return token.pos === 'auxiliary' || (token.pos === 'particle' && LINKING_PARTICLE.test(text));
}

/** The steps by which a selection moves: whole words with their endings, and no punctuation. */
export function selectableWords(line: Line): Span[] {
  if (line.tokens.length === 0) {
    return [...line.text.matchAll(ROUGH_WORD)].map(({ 0: text, index }) => ({
      start: index,
      end: index + text.length,
    }));
  }
  const words: Span[] = [];
  let headPos: PartOfSpeech = 'other';
  for (const token of line.tokens) {
    if (token.pos === 'punctuation') continue;
    const last = words.at(-1);
    if (last?.end === token.start && isEnding(line, token, headPos)) {
      last.end = token.end;
    } else {
      words.push({ start: token.start, end: token.end });
      headPos = token.pos;
    }
  }
  return words;
}
