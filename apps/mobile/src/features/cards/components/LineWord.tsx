import type { Span } from '@lts/protocol';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/AppText';
import { GoldMark } from '@/components/GoldMark';
import type { LinePiece } from '@/domain/cards/linePieces';
import { overlaps } from '@/domain/cards/selection';
import type { Segment } from '@/domain/sessions/session';
import { colors } from '@/theme/colors';

import { select, tapWord } from '../hooks/useSelection';
import { openCard } from '../services/cardSheet';

const styles = StyleSheet.create({
  selected: { backgroundColor: colors.primary.DEFAULT, color: colors.background },
  suggested: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.primary.DEFAULT,
  },
});

interface LineWordProps {
  segment: Segment;
  piece: LinePiece;
  selected: Span | null;
}

export function LineWord({ segment, piece, selected }: LineWordProps): ReactElement {
  const { text, lang } = segment;
  const mark = selected ?? segment.suggested;
  const isMarked = overlaps(mark, piece);
  const from = isMarked ? Math.max(piece.start, mark.start) : piece.end;
  const to = isMarked ? Math.min(piece.end, mark.end) : piece.end;
  const words = (
    <AppText variant="spoken" lang={lang} tone={piece.gold ? 'gold' : 'plain'}>
      {text.slice(piece.start, from)}
      {isMarked && (
        <Text style={selected ? styles.selected : styles.suggested}>{text.slice(from, to)}</Text>
      )}
      {text.slice(to, piece.end)}
    </AppText>
  );
  return (
    // A keyboard or a screen reader selects through the line and the selection bar instead.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() =>
        piece.gold && !selected ? openCard(piece.gold.cardId) : tapWord(segment, piece.word)
      }
      onLongPress={() => select(segment, piece.word)}
      className="max-w-full py-1 active:bg-primary-tint"
    >
      {piece.gold ? <GoldMark {...piece.gold}>{words}</GoldMark> : words}
    </Pressable>
  );
}
