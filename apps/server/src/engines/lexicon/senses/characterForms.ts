import { Converter } from 'opencc-js/t2cn';

const FIRST_KANJI = 0x4e00;
const LAST_KANJI = 0x9fff;
const MAX_SPELLINGS = 32;

/** Writes Japanese kanji as simplified Chinese does. */
export const toSimplified = Converter({ from: 'jp', to: 'cn' });

// The converter for the other way takes tens of megabytes, and characters alone are enough here.
const otherForms = new Map<string, string[]>();
for (let code = FIRST_KANJI; code <= LAST_KANJI; code += 1) {
  const kanji = String.fromCharCode(code);
  const simplified = toSimplified(kanji);
  if (simplified !== kanji)
    otherForms.set(simplified, [...(otherForms.get(simplified) ?? []), kanji]);
}

/** The ways in which Japanese might write a Chinese word's characters. */
export function inJapaneseForms(word: string): string[] {
  return [...word].reduce(
    (heads, character) =>
      heads
        .flatMap((head) =>
          [character, ...(otherForms.get(character) ?? [])].map((form) => head + form),
        )
        .slice(0, MAX_SPELLINGS),
    [''],
  );
}
