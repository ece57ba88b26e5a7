import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RoundButton } from '@/components/RoundButton';
import { faultOfPhrase } from '@/domain/cards/phrase';
import { type Direction, type Edge, moveEdge } from '@/domain/cards/selection';
import { selectableWords } from '@/domain/cards/words';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { shadows } from '@/theme/shadows';
import { useIsCramped } from '@/theme/useIsCramped';

import { useSavePhrase } from '../hooks/useSavePhrase';
import { clearSelection, select, type Selection, useSelection } from '../hooks/useSelection';

/** Two arrows that move one end of the selection left and right, a word at a time. */
function EdgeStepper({ segment, span, edge }: Selection & { edge: Edge }): ReactElement {
  const { cards } = useCatalogue();
  const words = selectableWords(segment);

  function arrow(icon: 'back' | 'forward', direction: Direction): ReactElement {
    const moved = moveEdge(words, span, edge, direction);
    return (
      <RoundButton
        icon={icon}
        label={cards.edges[edge][direction]}
        isDisabled={!moved}
        onPress={() => select(segment, moved)}
      />
    );
  }

  return (
    <View className="grow flex-row items-center rounded-full bg-border">
      {arrow('back', edge === 'start' ? 'widen' : 'narrow')}
      <AppText aria-hidden isBold variant="caption" className="grow text-center">
        {cards.edges[edge].name}
      </AppText>
      {arrow('forward', edge === 'start' ? 'narrow' : 'widen')}
    </View>
  );
}

/** Sits at the foot of a transcript, within a thumb's reach, while words are selected. */
export function SelectionBar(): ReactElement | null {
  const { cards, common } = useCatalogue();
  const { selection } = useSelection();
  const save = useSavePhrase();
  const isCramped = useIsCramped();
  useEffect(() => clearSelection, []);
  if (!selection) return null;

  const { segment, span } = selection;
  const phrase = segment.text.slice(span.start, span.end);
  const fault = faultOfPhrase(phrase);
  return (
    <View
      role="toolbar"
      aria-label={cards.selection}
      className="gap-2 rounded-t-2xl border-x border-t border-border bg-background px-4 py-3"
      style={shadows.large}
    >
      <View className={`flex-row flex-wrap ${isCramped ? '-mx-3 gap-1' : 'gap-2'}`}>
        <EdgeStepper {...selection} edge="start" />
        <EdgeStepper {...selection} edge="end" />
      </View>
      <View className="flex-row items-center gap-3">
        <RoundButton icon="close" label={cards.clearSelection} onPress={clearSelection} />
        <AppText
          role="status"
          aria-live="polite"
          isBold={!fault}
          variant={fault ? 'secondary' : 'body'}
          tone={fault ? 'danger' : 'plain'}
          lang={fault ? undefined : segment.lang}
          numberOfLines={fault ? undefined : 2}
          className="flex-1"
        >
          {fault ? cards.faults[fault] : phrase}
        </AppText>
        <Button
          isCompact
          icon="save"
          label={common.save}
          isDisabled={!!fault}
          onPress={() => save(selection)}
        />
      </View>
    </View>
  );
}
