import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Card } from '@/domain/cards/card';
import { type RubyPiece, rubyPieces } from '@/domain/cards/reading';
import type { TextVariant } from '@/theme/typography';

const LONGEST_AS_TITLE = { ja: 7, zh: 5, en: 14 };
const LONGEST_AS_FIGURE = { ja: 20, zh: 16, en: 44 };
/** A Latin word or one character, with the marks that may not start a row. */
const UNBREAKABLE =
  /(?:[\p{Script=Latin}\p{N}]+|[^])[\p{M}\p{Pe}\p{Pf}\p{Po}\sーっゃゅょッャュョ]*/gu;

interface RubyTextProps {
  card: Pick<Card, 'phrase' | 'lang' | 'ruby'>;
  /** By default, as large as the phrase's length allows. */
  variant?: TextVariant;
  isCentred?: boolean;
}

function variantFor({ phrase, lang }: RubyTextProps['card']): TextVariant {
  if (phrase.length <= LONGEST_AS_TITLE[lang]) return 'title';
  return phrase.length <= LONGEST_AS_FIGURE[lang] ? 'figure' : 'section';
}

function breakable(piece: RubyPiece): RubyPiece[] {
  if (piece.reading) return [piece];
  return (piece.text.match(UNBREAKABLE) ?? []).map((text) => ({ text, reading: '' }));
}

/** A phrase with its furigana or pinyin above the characters. */
export function RubyText({
  card,
  variant = variantFor(card),
  isCentred,
}: RubyTextProps): ReactElement {
  const { phrase, lang, ruby } = card;
  if (ruby.length === 0) {
    return (
      <AppText variant={variant} lang={lang} className={isCentred ? 'text-center' : ''}>
        {phrase}
      </AppText>
    );
  }
  return (
    // Read as one phrase, or a screen reader would say each reading and then its characters.
    <View
      accessible
      role="img"
      aria-label={phrase}
      accessibilityLanguage={lang}
      className={`flex-row flex-wrap items-end gap-y-1 ${isCentred ? 'justify-center' : ''}`}
    >
      {rubyPieces(phrase, ruby)
        .flatMap(breakable)
        .map(({ text, reading }, index) => (
          <View
            key={index}
            className={`max-w-full items-center ${lang === 'zh' && reading ? 'min-w-10' : ''}`}
          >
            {!!reading && (
              <AppText
                testID="ruby"
                variant={variant === 'title' ? 'secondary' : 'caption'}
                tone="muted"
                // The Chinese font draws tone-marked vowels at a character's full width.
                lang={lang === 'zh' ? 'en' : lang}
                className={lang === 'zh' ? 'px-0.5' : ''}
              >
                {reading}
              </AppText>
            )}
            <AppText variant={variant} lang={lang}>
              {text}
            </AppText>
          </View>
        ))}
    </View>
  );
}
