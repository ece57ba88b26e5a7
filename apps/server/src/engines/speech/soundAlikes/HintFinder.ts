import type { Lang, Span } from '@lts/protocol';
import { distance } from 'fastest-levenshtein';

import type { SoundAlike } from './preferSoundAlikes';
import type { Sounded, SoundsOf } from './sounds';

/** A hint is no candidate once this share of its sound differs from what was heard. */
const MAX_DIFFERENCE = 0.4;
/** Log-probability for each letter of a hint's sound. Japanese is so full of homophones that it gets least. */
const ALLOWANCE_PER_LETTER: Record<Lang, number> = { en: 0.8, ja: 0.5, zh: 1.1 };
/** A near miss is forgiven this much, except in Chinese, where it is usually another word. */
const MIN_ALLOWANCE: Record<Lang, number> = { en: 1, ja: 1, zh: 0 };
const MAX_ALLOWANCE = 8;
/** Two toneless syllables turn up by chance in many lines. */
const MAX_FOR_TWO_HANZI = 3.3;
const MAX_REMEMBERED = 10_000;
const FORGET_EVERY_MS = 600_000;

interface SoundedHint {
  /** Without the punctuation around it. */
  phrase: string;
  letters: string;
  sound: string;
}

const lettersOf = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

function nearestSpan(pieces: Sounded[], sound: string): (Span & { edits: number }) | undefined {
  const maxEdits = Math.floor(sound.length * MAX_DIFFERENCE);
  let nearest: (Span & { edits: number }) | undefined;
  pieces.forEach(({ start }, first) => {
    let heard = '';
    for (let last = first; last < pieces.length; last++) {
      heard += pieces[last]!.sound;
      if (heard.length > sound.length + maxEdits) break;
      if (heard.length < sound.length - maxEdits) continue;
      const edits = distance(heard, sound);
      // Of equals the widest is kept, so that no misheard letter is left beside the hint.
      const isWider = edits === nearest?.edits && start === nearest.start;
      if (isWider || edits < (nearest?.edits ?? maxEdits + 1)) {
        nearest = { start, end: pieces[last]!.end, edits };
      }
    }
  });
  return nearest;
}

function allowanceFor({ letters, sound }: SoundedHint, edits: number, lang: Lang): number {
  const most = lang === 'zh' && letters.length <= 2 ? MAX_FOR_TWO_HANZI : MAX_ALLOWANCE;
  const closeness = (1 - edits / sound.length / MAX_DIFFERENCE) ** 2;
  const full = Math.min(most, ALLOWANCE_PER_LETTER[lang] * sound.length);
  return Math.max(MIN_ALLOWANCE[lang], closeness * full);
}

/** Finds where a line comes close to a hint. A hint can only ever replace words that sound like it. */
export class HintFinder {
  /** Reading 500 hints anew for each line would take 50 ms. */
  private readonly remembered = new Map<string, SoundedHint>();

  constructor(private readonly soundsOf: SoundsOf) {
    setInterval(() => this.remembered.clear(), FORGET_EVERY_MS).unref();
  }

  /** The closest come first. Hints that the line holds already are left out. */
  soundAlikes(text: string, lang: Lang, hints: string[]): SoundAlike[] {
    if (hints.length === 0) return [];
    const pieces = this.soundsOf(text, lang);
    const heard = lettersOf(text);
    return hints
      .flatMap((hint) => {
        const sounded = this.sounded(hint, lang);
        const span = !heard.includes(sounded.letters) && nearestSpan(pieces, sounded.sound);
        if (!span) return [];
        const { start, end, edits } = span;
        return {
          start,
          end,
          phrase: sounded.phrase,
          allowance: allowanceFor(sounded, edits, lang),
        };
      })
      .sort((a, b) => b.allowance - a.allowance);
  }

  private sounded(hint: string, lang: Lang): SoundedHint {
    const key = lang + hint;
    if (!this.remembered.has(key)) {
      if (this.remembered.size >= MAX_REMEMBERED) this.remembered.clear();
      const text = hint.normalize('NFKC').replace(/\s+/g, ' ');
      const pieces = this.soundsOf(text, lang);
      const phrase = text.slice(pieces[0]?.start, pieces.at(-1)?.end ?? 0);
      const sound = pieces.map((piece) => piece.sound).join('');
      this.remembered.set(key, { phrase, letters: lettersOf(phrase), sound });
    }
    return this.remembered.get(key)!;
  }
}
