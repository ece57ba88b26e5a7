import { pinyin } from 'pinyin-pro';

/** One for each character: its pinyin with no tone, and with sounds that many speakers merge made one. */
export function roughSyllables(text: string): string[] {
  return pinyin(text, { type: 'array', toneType: 'none' }).map((syllable) =>
    syllable
      .toLowerCase()
      .replace(/^([zcs])h/, '$1')
      .replace(/ng$/, 'n'),
  );
}
