import type { Lang } from '@lts/protocol';
import converter from 'number-to-words';

const LONGEST_NUMBER = 12;
const NUMBER = /([$¥€£])?(\d+(?:,\d{3})*)(?:\.(\d+))?(%|年|(?:st|nd|rd|th)\b)?/g;
const DIGITS = '零一二三四五六七八九';

/** Writes a number under a trillion in the characters that both languages count with. */
function inCharacters(value: number, lang: 'ja' | 'zh'): string {
  const units = [
    [1e8, lang === 'ja' ? '億' : '亿'],
    [1e4, '万'],
    [1000, '千'],
    [100, '百'],
    [10, '十'],
  ] as const;
  const write = (rest: number, isFirst: boolean): string => {
    const [size, unit] = units.find(([least]) => rest >= least) ?? [];
    if (!size) return DIGITS[rest]!;
    const [count, below] = [Math.floor(rest / size), rest % size];
    const dropsOne = count === 1 && (lang === 'ja' ? size < 1e4 : size === 10 && isFirst);
    const isPair = lang === 'zh' && count === 2 && size > 100;
    const gap = lang === 'zh' && below > 0 && below < size / 10 ? '零' : '';
    const head = dropsOne ? '' : isPair ? '两' : write(count, isFirst);
    return head + unit + gap + (below > 0 ? write(below, false) : '');
  };
  return write(value, true);
}

interface Counting {
  whole(value: number, suffix: string): string;
  digits(digits: string): string;
  point: string;
  withSign(words: string, sign: string): string;
}

const eachInCharacters = (digits: string): string => digits.replace(/\d/g, (at) => DIGITS[+at]!);

const COUNTING: Record<Lang, Counting> = {
  en: {
    whole(value, suffix) {
      if (/^[a-z]/.test(suffix)) return converter.toWordsOrdinal(value);
      const isYear = value > 1100 && value < 2100 && value % 100 >= 10;
      const parts = isYear ? [Math.floor(value / 100), value % 100] : [value];
      return parts.map((part) => converter.toWords(part).replaceAll(',', '')).join(' ');
    },
    digits: (digits) => [...digits].map((digit) => converter.toWords(digit)).join(' '),
    point: ' point ',
    withSign(words, sign) {
      const unit = { '%': 'percent', $: 'dollars', '¥': 'yen', '€': 'euros', '£': 'pounds' }[sign];
      return ` ${words} ${unit ?? ''} `;
    },
  },
  ja: {
    whole: (value) => (value === 0 ? 'ゼロ' : inCharacters(value, 'ja')),
    digits: (digits) => eachInCharacters(digits).replaceAll('零', 'ゼロ'),
    point: '点',
    withSign: (words, sign) =>
      words + ({ '%': 'パーセント', 年: '年', $: 'ドル', '¥': '円', '€': 'ユーロ' }[sign] ?? ''),
  },
  zh: {
    whole: (value, suffix) =>
      suffix === '年' && value > 1000 ? eachInCharacters(`${value}`) : inCharacters(value, 'zh'),
    digits: eachInCharacters,
    point: '点',
    withSign: (words, sign) =>
      sign === '%'
        ? `百分之${words}`
        : words + ({ 年: '年', $: '美元', '¥': '元', '€': '欧元' }[sign] ?? ''),
  },
};

/** Writes numerals as words, so that the dictionaries can read them. */
export function withNumbersInWords(text: string, lang: Lang): string {
  const counting = COUNTING[lang];
  return text.replace(NUMBER, (_, currency = '', whole: string, fraction = '', suffix = '') => {
    const digits = whole.replaceAll(',', '');
    const isCode = digits.length > LONGEST_NUMBER || /^0\d/.test(digits);
    const words =
      (isCode ? counting.digits(digits) : counting.whole(Number(digits), suffix)) +
      (fraction && counting.point + counting.digits(fraction));
    return counting.withSign(words, currency || suffix);
  });
}
