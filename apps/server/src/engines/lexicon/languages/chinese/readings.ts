import type { Entry } from '../../dictionary/entry';
import { type ReadingRule, readingInContext } from '../readingRules';
import type { Piece } from '../word';

const CLAUSE_START = '^|[，。！？,.!?]';

/** Words with several readings. The first rule that fits wins. */
const RULES: Record<string, ReadingRule[]> = {
  还: [
    { reading: 'huán', after: /^(?:钱|给|书|债|款|车|清|回|贷|了|不起|不上|[你我他她]的?[钱书])/ },
    { reading: 'huán', before: /[没要不得能再会]$/, after: /^(?:$|[，。！？,.!?呢吗吧])/ },
    { reading: 'hái' },
  ],
  得: [
    { reading: 'dé', after: /^(?:了|过|到|奖|病|出|名|第)/ },
    { reading: 'děi', before: new RegExp(`(?:${CLAUSE_START}|[我你他她们您也还就都总可那是])$`) },
    { reading: 'de' },
  ],
  地: [
    { reading: 'dì', before: /(?:^|[的块片在此该两各等之扫种到、，。])$/ },
    { reading: 'dì', after: /^(?:$|[，。、；的上下里])/ },
    { reading: 'de' },
  ],
  长: [
    { reading: 'zhǎng', after: /^(?:得|大|高|胖|出|成|满|着|了|在)/ },
    { reading: 'cháng', before: /(?:^|[很太多最更不么较，。、])$/ },
    { reading: 'cháng', after: /^(?:[\d约达的]|时间)/ },
  ],
  只: [
    { reading: 'zhī', before: /[\d一两三四五六七八九十几这那哪每]$/, after: /^(?![是有能要会])/ },
  ],
  为: [
    { reading: 'wéi', before: /[称改分作成视定选评誉名较极最更封列立升任变均约般]$/ },
    { reading: 'wèi', after: /^(?:[你我他她您谁啥此]|大家|自己|人民)/ },
    { reading: 'wéi', after: /^(?:\d|主|中心|例|准|一[种个座])/ },
  ],
  行: [{ reading: 'háng', before: /[\d一两三四五六七八九十几这每各]$/ }, { reading: 'xíng' }],
  了: [{ reading: 'liǎo', before: /\p{sc=Han}[不得]$/u }, { reading: 'le' }],
  着: [{ reading: 'zháo', before: /[睡不]$/ }, { reading: 'zhe' }],
  的: [{ reading: 'de' }],
  都: [{ reading: 'dōu' }],
  啊: [{ reading: 'a' }],
  东西: [{ reading: 'dōng xī', after: /^(?:方|两|走向|向|长|宽|南北)/ }, { reading: 'dōng xi' }],
  地方: [{ reading: 'dì fāng', after: /^(?:政府|官|法院|特色|戏)/ }, { reading: 'dì fang' }],

  大意: [{ reading: 'dà yi', before: /[太很心别]$/ }],
};

/** Where the dictionary has both, these are said with a neutral last syllable. */
const USUALLY_NEUTRAL =
  /^(?:多少|告诉|故事|地道|妻子|生意|大方|本事|买卖|人家|孙子|便宜|结实|琢磨|大爷|口音|出息|运气|起来|出来)$/;

function withoutTones(pinyin: string): string {
  return pinyin.normalize('NFD').replace(/[\u0300\u0301\u0304\u030c]/g, '');
}

/** `guess` is pinyin-pro's, which reads lone characters well and is overruled on whole words. */
export function chooseReading(pieces: Piece[], at: number, entries: Entry[]): string {
  const { text, reading: guess } = pieces[at]!;
  const byRule = readingInContext(RULES, pieces, at);
  if (byRule) return byRule;
  const readings = entries.filter(({ senses }) => senses.length > 0).map(({ reading }) => reading);
  const neutral = readings.find((reading) => / [a-zü]+$/.test(reading));
  if (neutral && USUALLY_NEUTRAL.test(text)) return neutral;
  if ([...text].length === 1 || readings.includes(guess)) return guess;
  return (
    readings.find((reading) => withoutTones(reading) === withoutTones(guess)) ??
    readings[0] ??
    guess
  );
}
