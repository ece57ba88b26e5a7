import type { Entry } from '../../dictionary/entry';
import type { Vocabulary } from '../../dictionary/Vocabulary';
import { joined, type Word } from '../word';
import { withoutTones } from './readings';

const MAX_NATIVE_NAME_LENGTH = 4;
const RARE_AS_A_WORD = 0.62;
/** The characters with which foreign names are spelled out. */
const FOREIGN_SOUNDS =
  /^[阿埃艾安奥巴贝比彼波伯博布达戴丹德迪蒂杜多顿恩尔菲费芬夫弗福盖戈格哈赫亨华霍基吉加杰金卡凯科克肯库拉莱兰朗劳勒雷里丽利莉林琳隆卢鲁伦罗洛马玛迈麦曼梅蒙米莫姆穆纳娜奈内尼妮诺帕佩皮普奇齐乔琼瑞萨塞赛桑瑟森莎什史士丝斯苏索塔泰坦汤特提托瓦威韦维温沃乌西希锡夏辛逊雅亚耶伊因尤约泽扎兹佐]+$/;

export function soundsForeign(run: Word[]): boolean {
  return FOREIGN_SOUNDS.test(joined(run));
}

/** A measure word with nothing to count, such as 张, may as well be a surname. */
function isEverydayWord({ senses }: Entry): boolean {
  return senses.some(({ equivalents, pos }) => equivalents && pos[0] !== 'suffix');
}

/** Whether some words are the bits of a name that no dictionary lists. */
export function isName(run: Word[], vocabulary: Vocabulary): boolean {
  if (run.some((word, at) => at > 0 && word.start !== run[at - 1]!.end)) return false;
  const text = joined(run);
  const isForeign = soundsForeign(run);
  if (run.length > 1 && !isForeign && text.length > MAX_NATIVE_NAME_LENGTH) return false;
  const entries = run.map((word) => vocabulary.find('zh', word.text));
  const isUnlisted = (at: number): boolean =>
    run[at]!.pos === 'name' && entries[at]!.every(({ senses }) => senses.length === 0);
  if (run.length === 1) return isUnlisted(0);
  const isBit = (word: Word, at: number): boolean =>
    isUnlisted(at) ||
    (word.text.length === 1 &&
      ['noun', 'name', 'verb', 'adjective'].includes(word.pos) &&
      word.detail === 'hanzi' &&
      !entries[at]!.some(isEverydayWord));
  if (isForeign) return text.length > 2 || run.every(isBit);
  // Four lone characters, half of them no everyday word, are as a rule a Japanese name: 板仓光隆.
  const isLoose = ({ text: own, pos }: Word): boolean =>
    own.length === 1 && ['noun', 'name', 'adjective'].includes(pos);
  if (run.length === MAX_NATIVE_NAME_LENGTH && run.every(isLoose))
    return run.filter(isBit).length >= run.length / 2;
  if (!run.every(isBit)) return false;
  const isSurname = entries[0]!.some(({ senses }) =>
    senses.some(({ glosses }) => glosses[0]?.startsWith('surname')),
  );
  const isRare = (at: number): boolean => (entries[at]![0]?.commonness ?? 0) < RARE_AS_A_WORD;
  return isSurname || run.some((_, at) => isUnlisted(at)) || run.every((_, at) => isRare(at));
}

/** A name is left as it is written, and spelled in pinyin for English readers. */
export function nameEntry(run: Word[]): Entry {
  const headword = joined(run);
  const reading = run.map((word) => word.reading).join(' ');
  const [first = '', ...rest] = withoutTones(reading).normalize().split(' ');
  const isNative = rest.length === 2 && !FOREIGN_SOUNDS.test(headword);
  const spelled = [first, rest.join('')].join(isNative ? ' ' : '');
  const en = [spelled.replace(/(?:^| )./g, (letter) => letter.toUpperCase())];
  const equivalents = { en, ja: [headword], zh: [headword] };
  return {
    headword,
    reading,
    commonness: 0,
    senses: [{ glosses: en, pos: ['name'], usage: [], equivalents }],
  };
}
