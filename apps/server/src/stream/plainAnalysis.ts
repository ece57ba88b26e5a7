import type { Lang, Span, Token } from '@lts/protocol';

/** Word boundaries alone, so that a line can be read and saved from while the lexicon is down. */
export function plainAnalysis(text: string, lang: Lang): { tokens: Token[]; suggested: Span } {
  const tokens = [...new Intl.Segmenter(lang, { granularity: 'word' }).segment(text)]
    .filter(({ segment }) => segment.trim() !== '')
    .map(({ segment, index, isWordLike }): Token => ({
      start: index,
      end: index + segment.length,
      lemma: segment.toLowerCase(),
      reading: '',
      pos: isWordLike ? 'other' : 'punctuation',
    }));
  const [longest] = tokens
    .filter(({ pos }) => pos === 'other')
    .sort((a, b) => b.lemma.length - a.lemma.length);
  return { tokens, suggested: { start: longest?.start ?? 0, end: longest?.end ?? text.length } };
}
