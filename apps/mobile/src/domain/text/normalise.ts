/** One character as a reader sees it: a flag, or a base with its marks and joined emoji. */
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\uFF9E\uFF9F]|[\u{1F3FB}-\u{1F3FF}]|\u200D[\u2600-\u27BF\u{1F300}-\u{1FAFF}])*/gu;
const VARIATION_SELECTOR = /[\uFE00-\uFE0F]|[\u{E0100}-\u{E01EF}]/gu;
/** Keyboards also give ` and ´ and ʼ for an apostrophe, though none of them is punctuation. */
const DROPPED = /[\p{P}\p{Z}\p{Cc}\p{Cf}~`\u02BC]/gu;
const KATAKANA = /[\u30A1-\u30F6\u30FD\u30FE]/g;
const KATAKANA_TO_HIRAGANA = 0x60;
const MOST_REMEMBERED = 20_000;

export interface NormalisedText {
  text: string;
  /** For each unit of `text`, where the character that it came from starts in the original. */
  starts: number[];
  ends: number[];
}

const remembered = new Map<string, string>();

export function foldKana(text: string): string {
  return text.replace(KATAKANA, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
  );
}

function fold(character: string): string {
  let folded = remembered.get(character);
  if (folded === undefined) {
    folded = character
      .replace(VARIATION_SELECTOR, '')
      .replace('´', '')
      .normalize('NFKC')
      .toLowerCase()
      .replace(DROPPED, '');
    folded = foldKana(folded);
    if (remembered.size < MOST_REMEMBERED) remembered.set(character, folded);
  }
  return folded;
}

/** A phrase's `normPhrase`: NFKC, lower case, hiragana, and no punctuation or spaces. */
export function normalise(original: string): string {
  let text = '';
  for (const character of original.match(CHARACTER) ?? []) text += fold(character);
  return text;
}

export function normaliseWithOffsets(original: string): NormalisedText {
  const result: NormalisedText = { text: '', starts: [], ends: [] };
  let start = 0;
  for (const character of original.match(CHARACTER) ?? []) {
    const folded = fold(character);
    result.text += folded;
    for (let unit = 0; unit < folded.length; unit++) {
      result.starts.push(start);
      result.ends.push(start + character.length);
    }
    start += character.length;
  }
  return result;
}
