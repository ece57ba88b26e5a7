import type { Lang, PartOfSpeech } from '@lts/protocol';

import type { Usage } from '../dictionary/entry';

export type Label = Record<Lang, string>;

const label = (en: string, ja: string, zh: string): Label => ({ en, ja, zh });

export const QUESTION = label('(question)', '（質問）', '（提问）');
export const BARE_NEGATIVE = label('not', '〜ない', '不');
export const NO_WORD_FOUND = label('not in the dictionaries', '辞書に訳語なし', '词典中没有对应词');
export const IN_ENGLISH = label('', '英語の語義：', '英文释义：');
export const NEUTRAL_TONE = label('Neutral', 'ふつうの言い方', '中性');
export const LIST_SEPARATOR = label('; ', '、', '；');

export const WORD_CLASSES: Record<PartOfSpeech, Label> = {
  noun: label('noun', '名詞', '名词'),
  name: label('name', '固有名詞', '专有名词'),
  pronoun: label('pronoun', '代名詞', '代词'),
  number: label('number', '数', '数词'),
  verb: label('verb', '動詞', '动词'),
  adjective: label('adjective', '形容詞', '形容词'),
  adverb: label('adverb', '副詞', '副词'),
  determiner: label('goes before a noun', '名詞の前に置く語', '限定词'),
  preposition: label('preposition', '前置詞', '介词'),
  conjunction: label('linking word', '接続詞', '连词'),
  interjection: label('greeting or response', '挨拶・応答', '寒暄或应答'),
  particle: label('particle', '助詞', '助词'),
  auxiliary: label('helping verb', '助動詞', '助动词'),
  prefix: label('prefix', '接頭語', '前缀'),
  suffix: label('suffix or counter', '接尾語・量詞', '后缀或量词'),
  punctuation: label('punctuation', '記号', '标点'),
  other: label('set phrase', '決まった言い方', '固定说法'),
};

/** The usages that tell of tone. */
export const TONES: Partial<Record<Usage, Label>> = {
  polite: label('Polite', '丁寧', '礼貌'),
  honorific: label(
    'Honorific: raises the other person',
    '尊敬語（相手を高める）',
    '敬语：抬高对方',
  ),
  humble: label('Humble: lowers oneself', '謙譲語（自分を低める）', '谦语：放低自己'),
  formal: label('Formal', 'あらたまった言い方', '正式'),
  casual: label('Casual', 'くだけた言い方', '口语'),
  slang: label('Slang', '俗語', '俚语'),
  vulgar: label('Vulgar', '下品', '粗俗'),
  derogatory: label('May offend', '失礼になりうる', '可能冒犯人'),
  humorous: label('Humorous', 'おどけた言い方', '诙谐'),
  childish: label("Children's talk", '幼児語', '儿语'),
  literary: label('Literary', '文語的', '书面语'),
  dated: label('Old-fashioned', '古風', '旧式说法'),
  rare: label('Rare', 'まれ', '罕用'),
  dialect: label('Regional', '方言', '方言'),
  technical: label('Specialist term', '専門語', '专业用语'),
  idiom: label('Idiom', '慣用句', '习语'),
  proverb: label('Proverb', 'ことわざ', '谚语'),
  figurative: label('Figurative', '比喩的', '比喻'),
  mimetic: label('Imitates a sound or manner', '擬音語・擬態語', '拟声或拟态'),
  abbreviation: label('Shortened form', '略語', '缩略语'),
};
