import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { MessagePanel } from '@/components/MessagePanel';
import type { Card } from '@/domain/cards/card';
import { BackendError } from '@/domain/ports/backend';
import { MembershipPanel } from '@/features/purchase/components/MembersOnly';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useProfile, useServices } from '@/features/shell/hooks/useServices';
import { queryKeys } from '@/features/shell/services/queryKeys';
import { describeFailure } from '@/features/shell/services/toasts';

import { fetchReference, UNSPEAKABLE_STATUS } from '../services/fetchReference';
import { PracticePanel } from './PracticePanel';

const NOT_A_MEMBER_STATUS = 402;

/** Gets the voice for a card, and then lets the learner practise. */
export function CardPractice({ card }: { card: Card }): ReactElement {
  const strings = useCatalogue();
  const { shadowing, common } = strings;
  const services = useServices();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.reference(useProfile().serverAddress, card.lang, card.phrase),
    queryFn: () => fetchReference(services, card),
    staleTime: Infinity,
  });
  if (data) return <PracticePanel cardId={card.id} reference={data} />;
  if (!error || isFetching)
    return <Banner tone="primary" icon="waiting" text={shadowing.preparing} />;

  const status = error instanceof BackendError ? error.status : undefined;
  if (status === NOT_A_MEMBER_STATUS) return <MembershipPanel reason="shadowing" />;
  if (status === UNSPEAKABLE_STATUS) return <MessagePanel title={shadowing.unspeakable} />;
  return (
    <MessagePanel
      title={shadowing.voiceFailed}
      detail={status === undefined ? common.serverRefused : describeFailure(error, strings)}
    >
      <Button tone="primary" icon="retry" label={common.retry} onPress={refetch} />
    </MessagePanel>
  );
}
