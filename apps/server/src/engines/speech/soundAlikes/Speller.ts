import type { Hint, Lang } from '@lts/protocol';

import { inScriptOf } from '../decoding/chineseScript';
import { type ChineseWords, dictionaryWordsLike } from './dictionaryWords';
import type { HintFinder } from './HintFinder';
import { type Judge, preferSoundAlikes } from './preferSoundAlikes';

/** Chooses among words that sound alike, with what Whisper lacks: a dictionary, and the user's phrases. */
export class Speller {
  constructor(
    private readonly hintFinder: HintFinder,
    private readonly dictionary: ChineseWords,
  ) {}

  async respell(heard: string, lang: Lang, hints: Hint[], judge: Judge): Promise<string> {
    const words = lang === 'zh' ? dictionaryWordsLike(heard, this.dictionary) : [];
    const line = await preferSoundAlikes(heard, words, judge);
    const phrases = hints.filter((hint) => hint.lang === lang).map((hint) => hint.text);
    const alikes = this.hintFinder.soundAlikes(
      line,
      lang,
      lang === 'zh' ? inScriptOf(line, phrases) : phrases,
    );
    return preferSoundAlikes(line, alikes, judge);
  }
}
