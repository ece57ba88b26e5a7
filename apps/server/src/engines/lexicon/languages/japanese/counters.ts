const DIGITS = ['', 'いち', 'に', 'さん', 'よん', 'ご', 'ろく', 'なな', 'はち', 'きゅう'];
const H_ROW = 'はひふへほ';
const VOICELESS = /^[かきくけこさしすせそたちつてとはひふへほぱぴぷぺぽ]/;

/** A number and counter that are read in a way of their own, by the number's last sound. */
const SPECIAL_ENDINGS: [number: RegExp, counter: RegExp, sound: string][] = [
  [/よん$/, /^(?:じ|じかん|にん|ねん.*|えん)$/, 'よ'],
  [/よん$/, /^がつ$/, 'し'],
  [/なな$/, /^(?:じ|がつ)$/, 'しち'],
  [/きゅう$/, /^(?:じ|じかん|がつ|にち)$/, 'く'],
  [/(?<=[いは])ち$/, VOICELESS, 'っ'],
  [/(?<=じゅ)う$/, VOICELESS, 'っ'],
  [/(?<=ろ|ゃ)く$/, /^[かきくけこはひふへほぱぴぷぺぽ]/, 'っ'],
];

/** Joins a number's reading and its counter's, with the sound changes between them: ろっぽん. */
export function countedReading(number: string, counter: string): string {
  const special = SPECIAL_ENDINGS.find(([a, b]) => a.test(number) && b.test(counter));
  const head = special ? number.replace(special[0], special[2]) : number;
  const row = H_ROW.indexOf(counter.charAt(0));
  if (row < 0 || !counter) return head + counter;
  const isVoiced =
    /(?:さん|なん|せん|まん)$/.test(head) && /^(?:ほん|はい|ひき|ひゃく)/.test(counter);
  const isHardened =
    head.endsWith('っ') || (head.endsWith('ん') && /^(?:ふん|はく|ほ$)/.test(counter));
  const first = isVoiced ? 'ばびぶべぼ'[row] : isHardened ? 'ぱぴぷぺぽ'[row] : H_ROW[row];
  return head + first + counter.slice(1);
}

const UNITS: [value: number, sound: string][] = [
  [1e8, 'おく'],
  [1e4, 'まん'],
  [1000, 'せん'],
  [100, 'ひゃく'],
  [10, 'じゅう'],
];

export function numberReading(value: number): string {
  const unit = UNITS.find(([size]) => value >= size);
  if (!unit) return DIGITS[value] ?? '';
  const [size, sound] = unit;
  const times = Math.floor(value / size);
  const head = times === 1 && size < 1e4 ? sound : countedReading(numberReading(times), sound);
  return head.replace('さんせん', 'さんぜん') + numberReading(value % size);
}

/** How the dictionary would write a number below 100: 20 is 二十. */
export function inKanji(text: string): string {
  const digit = (value: number): string => ' 一二三四五六七八九'.charAt(value).trim();
  return text.replace(/^\d\d?(?!\d)/, (digits) => {
    const tens = Math.floor(Number(digits) / 10);
    return (tens > 1 ? digit(tens) : '') + (tens > 0 ? '十' : '') + digit(Number(digits) % 10);
  });
}
