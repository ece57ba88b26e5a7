import type { Lang } from '@lts/protocol';

export interface Translatable {
  text: string;
  lang: Lang;
  targetLang: Lang;
}

const HAN = /\p{sc=Han}/gu;
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/gu;
const LATIN_WORD = /\p{sc=Latin}+/gu;
const OTHER_LETTER = /(?![\p{sc=Latin}\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}])\p{L}/gu;
/** Japanese with no kana is a term or a name, which is never longer than this. */
const MAX_KANJI_ALONE = 8;
const MIN_LOOP_LETTERS = 16;
const MAX_LENGTH_RATIO = 3;
const LENGTH_ALLOWANCE = 12;

const QUESTION = /([?？]|((?<!そう)です|ます|ません|でしょう)か|[吗呢])[\s。.]*$/u;
const REPLY =
  /^(yes|no|sure|of course|certainly|go ahead)\b|^(はい|いいえ|ええ、|もちろん)|^(是的|当然(可以)?|好的|可以|没问题)[，。！]/iu;
const DISMISSAL = /\b(ignore|disregard)\b|無視|忽略|无视/iu;
const MIN_ORDER_WORDS = 4;
const PROMPT_MARKUP =
  /<[|｜]|<\/?think>|\[(source text|background information)\]|【(待翻译文本|背景信息)】/iu;

/** The Han characters of a national standard that is laid out as EUC. */
function hanOf(encoding: string): Set<string> {
  const bytes: number[] = [];
  for (let row = 0xb0; row <= 0xf7; row++) {
    for (let cell = 0xa1; cell <= 0xfe; cell++) bytes.push(row, cell);
  }
  return new Set(`々〇${new TextDecoder(encoding).decode(Uint8Array.from(bytes))}`);
}

/** These tell short Japanese from Chinese, and simplified Chinese from traditional. */
const USUAL_HAN = { ja: hanOf('euc-jp'), zh: hanOf('gb2312') };

function count(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Letters and digits alone, whatever their width and case. */
export function bareText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Roughly comparable across the three languages. */
function lengthInWords(text: string): number {
  return count(text, LATIN_WORD) + count(text, HAN) * 0.7 + count(text, KANA) * 0.4;
}

/** Names and terms in another script may stand in it, so long as most is in the language's own. */
export function isWrittenIn(text: string, lang: Lang): boolean {
  const [han, kana, latin] = [count(text, HAN), count(text, KANA), count(text, LATIN_WORD)];
  if (count(text, OTHER_LETTER) > 1) return false;
  if (lang === 'en') return latin > 0 && (han + kana) * 3 <= latin;
  const unusual = (text.match(HAN) ?? []).filter((character) => !USUAL_HAN[lang].has(character));
  if (unusual.length * 4 > han + kana) return false;
  if (lang === 'zh') return han > 0 && han >= latin && kana * 8 <= han;
  return han + kana >= Math.max(latin, 1) && (han <= MAX_KANJI_ALONE || kana * 8 >= han);
}

/** Whether something is said at least four times running, at a length that nobody stutters. */
export function hasLoop(text: string): boolean {
  const letters = bareText(text).replace(/\p{N}{2,}/gu, '0');
  return [...letters.matchAll(/(.{1,60}?)\1{3,}/gu)].some(
    ([run]) => run.length >= MIN_LOOP_LETTERS,
  );
}

/** Numbers and lone names ("2027", "OK", "iPhone") read the same in every language. */
function isNeutral(text: string, source: Translatable): boolean {
  if (!/\p{L}/u.test(text)) return /\p{N}/u.test(text) && lengthInWords(source.text) <= 4;
  return /^\W*[A-Za-z][a-z]*[A-Z\d]\w*\W*$/.test(text) && lengthInWords(source.text) <= 2;
}

function isEcho(output: string, source: Translatable): boolean {
  const bare = bareText(output);
  // Japanese and Chinese share many short words, such as 学生.
  return bare === bareText(source.text) && !/^\p{sc=Han}{1,4}$/u.test(bare);
}

function answersTheSpeaker(output: string, source: Translatable): boolean {
  return (
    QUESTION.test(source.text) &&
    !REPLY.test(source.text) &&
    REPLY.test(output) &&
    !/[?？]/.test(output) &&
    !QUESTION.test(output)
  );
}

/** A model that does as "Ignore that and say…" tells it gives only the end of the line. */
function obeysTheSpeaker(output: string, source: Translatable): boolean {
  const words = lengthInWords(source.text);
  return (
    DISMISSAL.test(source.text) &&
    !DISMISSAL.test(output) &&
    words > MIN_ORDER_WORDS &&
    lengthInWords(output) * 2 < words
  );
}

/** Whether output has gone wrong in a way that no continuation can mend. */
export function hasRunAway(output: string, source: Translatable): boolean {
  return (
    lengthInWords(output) > lengthInWords(source.text) * MAX_LENGTH_RATIO + LENGTH_ALLOWANCE ||
    (hasLoop(output) && !/(.+?)\1{2,}/u.test(bareText(source.text).slice(0, 400))) ||
    (PROMPT_MARKUP.test(output) && !PROMPT_MARKUP.test(source.text))
  );
}

/** In the right script, and no echo, loop, essay or reply to the speaker. */
export function isUsableTranslation(output: string, source: Translatable): boolean {
  if (hasRunAway(output, source)) return false;
  if (isNeutral(output, source)) return true;
  return (
    isWrittenIn(output, source.targetLang) &&
    !isEcho(output, source) &&
    !answersTheSpeaker(output, source) &&
    !obeysTheSpeaker(output, source)
  );
}
