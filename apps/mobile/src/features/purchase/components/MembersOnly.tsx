import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { MessagePanel } from '@/components/MessagePanel';
import { Skeleton } from '@/components/Skeleton';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { paths } from '@/features/shell/services/navigation';
import type { Strings } from '@/strings';

import { useBalance } from '../hooks/useBalance';

interface Reasoned {
  reason: keyof Strings['membership']['reasons'];
}

/** The membership prompt, in a page's place. */
export function MembershipPanel({ reason }: Reasoned): ReactElement {
  const { membership } = useCatalogue();
  return (
    <MessagePanel title={membership.title} detail={membership.reasons[reason]}>
      <Button label={membership.see} onPress={() => router.push(paths.purchase)} />
    </MessagePanel>
  );
}

export function MembersOnly({ reason, children }: Reasoned & { children: ReactNode }): ReactNode {
  const { common } = useCatalogue();
  const { balance, isUnreachable } = useBalance();
  if (!balance && !isUnreachable) return <Skeleton label={common.loading} />;
  return balance?.isMember ? children : <MembershipPanel reason={reason} />;
}
