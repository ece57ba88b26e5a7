import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { MessagePanel } from '@/components/MessagePanel';
import { countIn, DECK_FILTERS, type DeckFilter } from '@/domain/cards/deckFilter';
import type { DeckRow } from '@/domain/ports/deckQueries';
import { Loaded } from '@/features/shell/components/Loaded';
import { Page } from '@/features/shell/components/Page';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { DeckEntry } from '../components/DeckEntry';
import { useDeckRows } from '../hooks/useDeckRows';

const FILTERS = Object.keys(DECK_FILTERS) as DeckFilter[];
/** New cards come in at the top, and should be seen there. */
const STAY_AT_OFFSET = { disabled: true };

const renderRow = ({ item }: { item: DeckRow }): ReactElement => <DeckEntry row={item} />;

export function DeckScreen(): ReactElement {
  const { common, deck, review } = useCatalogue();
  const [filter, setFilter] = useState<DeckFilter>('all');
  const [search, setSearch] = useState('');
  const list = useRef<FlashListRef<DeckRow>>(null);
  const rows = useDeckRows(filter, search);
  const { data: counts } = useLocalQuery(
    queryKeys.deckCounts(search),
    ['cards'],
    ({ cards }) => cards.countMatches(search),
    { placeholderData: keepPreviousData },
  );
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter, search]);

  function showAll(): void {
    setFilter('all');
    setSearch('');
  }

  const emptyPanel =
    filter === 'all' && search === '' ? (
      <MessagePanel title={deck.empty} detail={deck.emptyDetail} />
    ) : (
      <MessagePanel title={deck.noMatch}>
        <Button isCompact tone="primary" label={deck.showAll} onPress={showAll} />
      </MessagePanel>
    );

  return (
    <Page isFixed title={common.screens.deck}>
      <View className="px-4 pt-2">
        <Field
          isLabelHidden
          label={deck.search}
          placeholder={deck.searchPlaceholder}
          value={search}
          onChangeText={setSearch}
          inputMode="search"
          returnKeyType="search"
          clearButtonMode="while-editing"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </View>
      <View role="radiogroup" aria-label={deck.filter}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-1 px-4 py-3"
        >
          {FILTERS.map((name) => (
            <Chip
              key={name}
              label={`${name === 'all' ? deck.all : review.states[name]} ${counts ? countIn(name, counts) : ''}`}
              isChosen={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </ScrollView>
      </View>
      {rows.data?.length ? (
        <FlashList
          ref={list}
          data={rows.data}
          renderItem={renderRow}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={STAY_AT_OFFSET}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onEndReachedThreshold={2}
          onEndReached={() => void rows.fetchNextPage({ cancelRefetch: false })}
        />
      ) : (
        <View className="px-4">
          <Loaded query={rows}>{() => !rows.isPlaceholderData && emptyPanel}</Loaded>
        </View>
      )}
    </Page>
  );
}
