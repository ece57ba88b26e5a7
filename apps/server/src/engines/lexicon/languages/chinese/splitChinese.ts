import type { PartOfSpeech } from '@lts/protocol';
import { Converter } from 'opencc-js/t2cn';
import { pinyin } from 'pinyin-pro';

import type { Dictionary } from '../../dictionary/Dictionary';
import type { Entry } from '../../dictionary/entry';
import { hasLetterOrDigit, mapInText, type Piece } from '../word';
import { chooseReading } from './readings';
import { segment } from './segment';

const STRETCH = /(\p{sc=Han}+)|\d+(?:[.:,]\d+)*%?|(?:(?!\p{sc=Han})\p{L})+|[^ ]/gu;
const NUMERAL = /^(?:\d.*|[零〇一二两三四五六七八九十百千万亿]+)$/;

/** The small words, which the corpus tags badly, by spelling or by spelling and reading. */
const CLOSED_CLASSES: [PartOfSpeech, string][] = [
  ['particle', '的 地de 得de 了le 着zhe 过 吗 呢 吧 啊 呀 啦 嘛 哇 呗 么 之 所 的话'],
  ['auxiliary', '会 能 要 想 可以 应该 得děi 能够 愿意 必须'],
  ['adverb', '不 没 别 很 太 也 都 还hái 就 才 又 再 挺 最 更 真 只zhǐ 已经 非常 比较 正在'],
  ['preposition', '在 把 被 给 从 对 跟 向 比 为wèi 于 以 由 离'],
  ['conjunction', '和 与 或 及 而 但 并'],
  ['interjection', '嗯 哦 噢 哈 哈哈 呵呵 哎 唉 嘿 嘿嘿 额 呃 嗯嗯 哦哦'],
  ['suffix', '个 们 些'],
  ['verb', '是 有 没有'],
];
const SMALL_WORDS = new Map(
  CLOSED_CLASSES.flatMap(([pos, words]) => words.split(' ').map((word) => [word, pos] as const)),
);

const convertScript = Converter({ from: 't', to: 'cn' });

function toSimplified(hanzi: string): string {
  const simplified = convertScript(hanzi);
  return [...simplified].length === [...hanzi].length ? simplified : hanzi;
}

export function classify(
  { text, reading }: Piece,
  entries: Entry[],
  previous?: Piece,
): PartOfSpeech {
  const small = SMALL_WORDS.get(text) ?? SMALL_WORDS.get(text + reading);
  if (small) return small;
  if (NUMERAL.test(text) && text !== '千万' && text !== '万一') return 'number';
  const senses = entries.filter((entry) => entry.reading === reading).flatMap((e) => e.senses);
  const classes = senses.flatMap((sense) => sense.pos);
  const isCounted =
    previous && (NUMERAL.test(previous.text) || /^[这那哪几每首该]$/.test(previous.text));
  if (isCounted && classes.includes('suffix')) return 'suffix';
  if (previous?.text === '的' && classes.includes('noun')) return 'noun';
  const tag = entries[0]?.wordClass ?? '';
  if (tag.startsWith('v') && classes.includes('verb')) return 'verb';
  if (tag.startsWith('n') && classes.includes('noun')) return 'noun';
  const isName = senses.length === 0 ? text.length > 1 : classes.includes('name');
  return classes.find((pos) => pos !== 'name' && pos !== 'suffix') ?? (isName ? 'name' : 'noun');
}

function splitHanzi(hanzi: string, dictionary: Dictionary): Piece[] {
  const simplified = toSimplified(hanzi);
  const syllables = pinyin(simplified, { type: 'array', toneSandhi: false });
  return segment(simplified, dictionary).map((text) => {
    const reading = syllables.splice(0, [...text].length).join(' ');
    return { text, base: text, lemma: text, reading, pos: 'noun', detail: 'hanzi' };
  });
}

function otherPiece(text: string): Piece {
  const pos = /^\d/.test(text) ? 'number' : hasLetterOrDigit(text) ? 'noun' : 'punctuation';
  return { text, base: text, lemma: text.toLowerCase(), reading: '', pos, detail: '' };
}

export function splitChinese(text: string, dictionary: Dictionary): Piece[] {
  const pieces = [...text.matchAll(STRETCH)].flatMap(([stretch, hanzi]) =>
    hanzi ? splitHanzi(hanzi, dictionary) : [otherPiece(stretch)],
  );
  let previous: Piece | undefined;
  return mapInText(pieces, (piece, whole, start) => {
    if (piece.detail !== 'hanzi') return (previous = piece);
    const entries = dictionary.find('zh', piece.text);
    const read = { ...piece, reading: chooseReading(piece, whole, start, entries) };
    return (previous = { ...read, pos: classify(read, entries, previous) });
  });
}
