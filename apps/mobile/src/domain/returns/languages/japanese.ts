import {
  type Analysis,
  gapBefore,
  neighbour,
  type Range,
  type Word,
  wordAt,
  wordsIn,
} from '../analysis';
import { crossesPause } from '../boundaries';
import { agreeInKanji, hanOf, isAllHan, isOneHan, isOtherHanWord, isPartOfCompound } from './han';
import { conjugation } from './japaneseConjugation';
import { mayBeHomophones } from './japaneseHomophones';
import { setPhraseAround } from './japaneseSetPhrases';
import type { LanguageRules, RespelledText } from './languageRules';

const DRAWL = /^[ーぁぃぅぇぉっ]+$/;
const KATAKANA = /[ァ-ヺｦ-ﾝ]/;
const PARTICLE = /^[にとのな]$/;
const NUMERALS = /^[\d一二三四五六七八九十百千万何数]+/;
const GRAMMAR_PATTERN = /^[〜～~]/;
const COMPOUND_PARTS = new Set(['noun', 'name', 'suffix']);
/** After a verb these are only grammar: the いる of 食べている is not "to be there". */
const HELPERS = new Set('いる ある みる くる いく おく ほしい ない'.split(' '));
const NOUNS = new Set(['noun', 'pronoun']);
const LAUGH = /[はひふへほ]/;
const HONORIFIC = /^[おご御]$/;
/** Kana this long spell one thing only, however they are split into words. */
const UNMISTAKABLE_KANA = 5;
const LONGEST_MISPARSED = 3;
const SHORTEST_RESPELLED = 3;

function isGrammar({ pos }: Word): boolean {
  return pos === 'particle' || pos === 'auxiliary';
}

function standsInside(word: Word, part: Range): boolean {
  const before = word.text.slice(0, part.from - word.from);
  const after = word.text.slice(part.to - word.from);
  if (HONORIFIC.test(before) && !after) return hanOf(word.text.slice(1)).length > 0;
  if (!before && DRAWL.test(after)) return word.pos !== 'verb' && !KATAKANA.test(word.written);
  const length = part.to - part.from;
  // A counter of one kanji is another word (本 in 三本); 時間 and セット are themselves.
  if (word.pos === 'number')
    return !after && length > 1 && before === NUMERALS.exec(word.text)?.[0];
  if (!before && PARTICLE.test(after) && length >= UNMISTAKABLE_KANA) return true;
  if (!isPartOfCompound(word, part)) return false;
  // Other kana that follow are the word's own ending: 本当 is in 本当に, but 大人 not in 大人しい.
  return (!before && PARTICLE.test(after)) || isAllHan(before.slice(-1) + after.slice(0, 1));
}

function isInflected({ pos }: Word): boolean {
  return pos === 'verb' || pos === 'adjective';
}

function isVerbOrGrammar(word: Word): boolean {
  return word.pos === 'verb' || isGrammar(word);
}

/** A few kana are also other words run together: もし is not in 気|も|し|ます, nor まし in まし|た. */
function isParsedOtherwise(phrase: Analysis, first: Word): boolean {
  const word = phrase.words[0]!;
  if (phrase.text.length > LONGEST_MISPARSED) return false;
  if (GRAMMAR_PATTERN.test(phrase.original) || word.pos === 'conjunction') return false;
  if (word.lemma === first.lemma) return word.lemma === 'ない' && word.pos !== first.pos;
  if (isGrammar(word)) return false;
  return isVerbOrGrammar(first) || (word.pos === 'verb' && word.text !== first.text);
}

/** Folding kana makes タイ the ending of 帰りたい, and イカ the start of いかない. */
function isOtherKanaWord(phrase: Analysis, line: Analysis, range: Range): boolean {
  const heard = wordsIn(line, range);
  const [word, first] = [phrase.words[0], heard[0]];
  if (!word || !first) return false;
  if (KATAKANA.test(word.written) !== KATAKANA.test(first.written)) {
    return isVerbOrGrammar(word) ? !heard.some(isVerbOrGrammar) : isVerbOrGrammar(first);
  }
  if (!phrase.hasTokens) return false;
  if (isParsedOtherwise(phrase, first)) return true;
  // なくなる is not in でき|なく|なる.
  if (word.pos === 'verb' && isGrammar(first) && heard.length > phrase.words.length) return true;
  if (phrase.words.length > 1) return false;
  if (word.text.length <= 2 && isInflected(word) && NOUNS.has(first.pos))
    return word.lemma !== first.lemma;
  // でも opens a sentence, and is something else in 誰でも.
  if (word.pos === 'conjunction')
    return isGrammar(first) && range.from > 0 && !gapBefore(line, range.from);
  if (word.pos === 'noun')
    return isVerbOrGrammar(first) && (heard.length > 1 || word.lemma !== first.lemma);
  return (
    heard.length === 1 &&
    first.pos === 'noun' &&
    word.lemma !== first.lemma &&
    isVerbOrGrammar(word)
  );
}

function unvoiced(kana: string): string {
  return kana.normalize('NFD').replace(/[\u3099\u309A]/g, '');
}

/** 日中 (にっちゅう) is not in 一日中. A compound may voice a part's first sound, and clip its last. */
function isReadOtherwise(phrase: Analysis, line: Analysis, range: Range): boolean {
  const [word, compound] = [phrase.words[0], wordAt(line, range.from)];
  if (!word?.reading || !compound?.reading || compound.text.length <= phrase.text.length)
    return false;
  return !unvoiced(compound.reading).includes(unvoiced(word.reading).replace(/[きくちつ]$/, ''));
}

/** One kanji read another way (方 as ほう or かた), or a noun against a verb: 思い in 思いました. */
function isOtherUse({ words, text }: Analysis, line: Analysis, { from }: Range): boolean {
  const [word, heard] = [words[0], wordAt(line, from)];
  if (words.length !== 1 || word?.pos !== 'noun' || heard?.text !== text) return false;
  // A suffix that follows nothing is a slip of the tagger, and so is its reading.
  if (heard.pos === 'suffix' && !neighbour(line, heard, -1)) return false;
  if (text.length === 1 && word.reading && word.reading !== heard.reading) return true;
  const after = heard.pos === 'verb' ? neighbour(line, heard, 1) : undefined;
  return after?.pos === 'auxiliary' || after?.text === 'て';
}

function isStrayKanji(word: Word | undefined): boolean {
  return !!word && isOneHan(word.text) && COMPOUND_PARTS.has(word.pos);
}

function cutsSetPhrase(line: Analysis, word: Word, { to }: Range, phrase: Analysis): boolean {
  const reach = setPhraseAround(line, word);
  if (!reach) return false;
  const [back, on] = reach;
  // An いけない that was saved from ないといけない comes back in it.
  const ownReach = phrase.words[0] && setPhraseAround(phrase, phrase.words[0]);
  if (word.to !== to) return back > 0 && !ownReach;
  return (back > 0 || word.from + on > to) && ownReach?.join() !== reach.join();
}

/** A piece of a set phrase, or one kanji that ends a compound (3年|目) or lies by another (攻|殻). */
function cutsUnlistedWord(line: Analysis, range: Range, phrase: Analysis): boolean {
  const word = wordAt(line, range.from);
  if (!word) return false;
  if (cutsSetPhrase(line, word, range, phrase)) return true;
  if (word.text.length > 1) return false;
  // One kana that runs on into others is a piece of a laugh or a cry: あ|はは.
  if (word.pos === 'interjection' && word.to === range.to)
    return !!neighbour(line, word, 1) && LAUGH.test(line.text[word.to]!);
  if (!isStrayKanji(word)) return false;
  const before = neighbour(line, word, -1);
  if (word.to < range.to) return isStrayKanji(before) && !isGrammar(wordAt(line, word.to) ?? word);
  if (word.pos === 'suffix' && before?.pos === 'number') return true;
  return isStrayKanji(before) || isStrayKanji(neighbour(line, word, 1));
}

function isOnlyHelper(phrase: Analysis, line: Analysis, { from }: Range): boolean {
  const heard = wordAt(line, from);
  if (heard?.pos !== 'auxiliary' || !HELPERS.has(heard.lemma)) return false;
  const word = phrase.words[0];
  return !!word && isInflected(word) && phrase.placeInSource >= 0;
}

function isOtherWord(phrase: Analysis, line: Analysis, range: Range): boolean {
  if (!line.hasTokens) return false;
  if (isOnlyHelper(phrase, line, range)) return true;
  if (phrase.text.length >= UNMISTAKABLE_KANA) return isOtherUse(phrase, line, range);
  if (hanOf(phrase.text).length === 0) return isOtherKanaWord(phrase, line, range);
  return (
    isOtherUse(phrase, line, range) ||
    isOtherHanWord(phrase, line, range) ||
    isReadOtherwise(phrase, line, range)
  );
}

function inKana({ words }: Analysis): RespelledText {
  const owners: Word[] = [];
  const isSolid: boolean[] = [];
  let text = '';
  for (const word of words) {
    text += word.reading || word.text;
    for (let isFirst = true; owners.length < text.length; isFirst = false) {
      owners.push(word);
      isSolid.push(!isFirst);
    }
  }
  return {
    text,
    isSolid,
    place: ({ from, to }) => ({ from: owners[from]!.from, to: owners[to - 1]!.to }),
  };
}

function mayBeOtherVerb(phrase: Analysis, heard: Word): boolean {
  const word = phrase.words[0]!;
  if (!isInflected(word) || word.reading !== heard.reading) return false;
  const core = conjugation.core(phrase.words);
  if (core.length > 1) return false;
  return mayBeHomophones(word, heard) || conjugation.isFixed(phrase, core);
}

function lemmasOf(words: Word[]): string {
  return words.map(({ lemma }) => lemma).join('');
}

/** The two are read alike. Homophones abound, so that alone proves little. */
function isSamePhrase(phrase: Analysis, line: Analysis, range: Range): boolean {
  const text = line.text.slice(range.from, range.to);
  if (text === phrase.text || !agreeInKanji(text, phrase.text)) return false;
  const heard = wordsIn(line, range);
  if (crossesPause(phrase, line, heard)) return false;
  const [last, lastHeard] = [phrase.words.at(-1)!, heard.at(-1)!];
  if (isOnlyHelper(phrase, line, range) || cutsSetPhrase(line, heard[0]!, range, phrase))
    return false;
  if (mayBeOtherVerb(phrase, heard[0]!)) return false;
  // No word starts after a small っ: 旬 is not in いっしゅん.
  if (line.text[range.from - 1] === 'っ' && !gapBefore(line, range.from)) return false;
  if (isGrammar(last) !== isGrammar(lastHeard) && heard.length === phrase.words.length)
    return false;
  if (phrase.text.length === 1 && last.lemma !== lastHeard.lemma) return false;
  // With no kana to stand for the missing kanji, 風 is not 風邪.
  if (isAllHan(text + phrase.text)) return false;
  // 模試 is not the 模し of 模した.
  if (isAllHan(phrase.text) && lastHeard.pos === 'verb' && hanOf(text).length < phrase.text.length)
    return false;
  if (hanOf(text).length > 0 && hanOf(phrase.text).length > 0) return true;
  const kanaLength = Math.max(text.length, phrase.text.length);
  if (kanaLength >= UNMISTAKABLE_KANA) return true;
  if (kanaLength < SHORTEST_RESPELLED) return false;
  // たしかに is one word, and 確か|に two.
  if (heard.length !== phrase.words.length) return lemmasOf(heard) === lemmasOf(phrase.words);
  return phrase.words.every(
    ({ pos, lemma }, index) =>
      pos === heard[index]!.pos && agreeInKanji(lemma, heard[index]!.lemma),
  );
}

export const japanese: LanguageRules = {
  standsInside,
  cutsUnlistedWord,
  isOtherWord,
  longestFragment: 1,
  respelling: { shortest: SHORTEST_RESPELLED, of: inKana, isSamePhrase },
  inflection: conjugation,
};
