import { useQueryClient } from '@tanstack/react-query';

import { PhraseError } from '@/domain/cards/phrase';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices } from '@/features/shell/hooks/useServices';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { openCard } from '../services/cardSheet';
import { saveCard } from '../services/saveCard';
import { clearSelection, type Selection } from './useSelection';

export function useSavePhrase(): (selection: Selection) => void {
  const services = useServices();
  const queryClient = useQueryClient();
  const { cards } = useCatalogue();
  return useAction(
    async ({ segment, span }: Selection) => {
      const { card, isNew } = await saveCard(services, segment.id, span);
      // Spares the sheet a read before its first frame.
      queryClient.setQueryData(queryKeys.sheetCard(card.id), card);
      openCard(card.id, isNew ? 'saved' : 'alreadySaved');
      clearSelection();
    },
    (error) => (error instanceof PhraseError ? cards.faults[error.fault] : undefined),
  ).run;
}
