const KATAKANA_OFFSET = 0x60;

export function toHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
  );
}

export function hasKanji(text: string): boolean {
  return /\p{sc=Han}/u.test(text);
}
