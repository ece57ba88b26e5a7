import type { Lang } from '@lts/protocol';
import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';

import { fontOf } from '@/theme/fonts';

/** The word in each item of `会議: 会议 · 行かない: 不去`. */
const LISTED_WORD = /(^| · )([^·:]+)(?=: )/;

/** Goes inside an AppText. Draws each listed word in the font of its own language, not the reader's. */
export function KeyWords({ text, wordLang }: { text: string; wordLang: Lang }): ReactElement {
  return (
    <Text className="web:break-keep">
      {text.split(LISTED_WORD).map((part, index) =>
        // Each match adds its two groups to the parts, of which the word is the second.
        index % 3 === 2 ? (
          <Text key={index} style={fontOf(wordLang, true)}>
            {part}
          </Text>
        ) : (
          <Fragment key={index}>{part}</Fragment>
        ),
      )}
    </Text>
  );
}
