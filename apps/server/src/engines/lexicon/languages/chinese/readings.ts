import type { Entry } from '../../dictionary/entry';
import { loadReadingRules } from '../readingRules';
import type { Piece } from '../word';

/** Where the dictionary has both, these are said with a neutral last syllable. */
const USUALLY_NEUTRAL =
  /^(?:多少|告诉|故事|地道|妻子|生意|大方|本事|买卖|人家|孙子|便宜|结实|琢磨|大爷|口音|出息|运气|起来|出来)$/;

const readingByRule = loadReadingRules(new URL('./readings.tsv', import.meta.url));

export function withoutTones(pinyin: string): string {
  return pinyin.normalize('NFD').replace(/[\u0300\u0301\u0304\u030c]/g, '');
}

/** A piece comes with pinyin-pro's guess, which stands where no rule or dictionary word says more. */
export function chooseReading(piece: Piece, text: string, start: number, entries: Entry[]): string {
  const byRule = readingByRule(text, start, piece.text);
  if (byRule) return byRule;
  const characters = [...piece.text];
  const readings = entries.filter(({ senses }) => senses.length > 0).map(({ reading }) => reading);
  if (characters.length === 1 || !readings[0]) {
    const guesses = piece.reading.split(' ');
    const syllables = characters.map((character, at) => {
      const offset = start + characters.slice(0, at).join('').length;
      // The rules for small words do not hold inside a name.
      const isSmallWord = /[的地得了着都还长只为行]/.test(character);
      return (isSmallWord ? undefined : readingByRule(text, offset, character)) ?? guesses[at]!;
    });
    // pinyin-pro gives back a character that it cannot read.
    return syllables.join(' ').replace(/\p{sc=Han}/gu, '?');
  }
  const neutral = readings.find((reading) => / [a-zü]+$/.test(reading));
  if (neutral && USUALLY_NEUTRAL.test(piece.text)) return neutral;
  if (readings.includes(piece.reading)) return piece.reading;
  return (
    readings.find((reading) => withoutTones(reading) === withoutTones(piece.reading)) ?? readings[0]
  );
}
