import type { Analysis, Word } from '../analysis';
import { surroundings } from '../surroundings';
import { hanOf } from './han';

const TRAILING_KANA = /[ぁ-ゖ]+$/;
/** Each is two or more everyday words, which only their kanji tell apart. */
const HOMOPHONES = new Set(
  `あう あく あける あげる あつい あらわす いたい いる うつ うつす うつる おう おこる おさめる おす おる
  かう かえす かえる かく かける かる からい きく きる きれる こえる さす さめる しめる すすめる すねる
  すむ する せめる たずねる たつ たてる つく つぐ つける つとめる つむ つらい つる とく とまる
  とめる とる なおす なく なくなる なる なれる ねる のぞく はえる はかる はく はなす はる ひく
  ふく ふる まく むく やく やぶれる よる わく`.split(/\s+/),
);
/** Of those words, the ones that kana usually stand for, and the ones with a second kanji. */
const SPELLINGS = ['掛', '付', '無', '居', '成', '上'].map((kanji) => ['', kanji]);
const SAME_WORD = new Set(
  [...SPELLINGS, ['聞', '聴'], ['超', '越']].map((pair) => pair.sort().join()),
);
/** The tokenizer gives these the lemma of another word: いらない is 要る, and なし is a noun. */
const MISLEADING_FORM = /^(?:い[らりっ]|なし|なきゃ)$/;
/** 友達にあった is more often 会う than ある, and 湯につかれた is 浸かる. */
const OTHER_AFTER_NI = new Set(['あっ', 'つかれ']);

/** The dictionary form in kana: できる for 出来ます. Null for a word that is in kana already. */
export function dictionaryKana({ text, lemma, reading }: Word): string | null {
  const stem = text.replace(TRAILING_KANA, '');
  if (!stem || !lemma.startsWith(stem)) return null;
  return reading.slice(0, reading.length - text.length + stem.length) + lemma.slice(stem.length);
}

function soundsLikeOthers(word: Word, other: Word): boolean {
  const kana = dictionaryKana(word) ?? word.reading.slice(0, -1) + word.lemma.slice(-1);
  return HOMOPHONES.has(kana) || HOMOPHONES.has(word.lemma) || HOMOPHONES.has(other.lemma);
}

/** Whether two spellings of a verb or adjective may as well be two words: 慣れる and なれる. */
export function mayBeHomophones(a: Word, b: Word): boolean {
  if (a.text[0] === b.text[0]) return false;
  if (a.lemma.at(-1) !== b.lemma.at(-1)) return true;
  const kanji = [hanOf(a.text).join(''), hanOf(b.text).join('')];
  if (kanji[0] === kanji[1] || SAME_WORD.has(kanji.sort().join())) return false;
  return soundsLikeOthers(a, b) || soundsLikeOthers(b, a);
}

/** Whether the word's lemma is a mere guess. */
export function hasDoubtfulLemma(text: Analysis, word: Word): boolean {
  if (OTHER_AFTER_NI.has(word.text)) return surroundings(text, word).before.endsWith('に');
  return MISLEADING_FORM.test(word.text);
}
