import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { MessagePanel } from '@/components/MessagePanel';
import { Skeleton } from '@/components/Skeleton';
import { useBalance } from '@/features/purchase/hooks/useBalance';
import { Page } from '@/features/shell/components/Page';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { paths } from '@/features/shell/services/navigation';

import { Weeks } from '../components/Weeks';

export function RecapScreen(): ReactElement {
  const { common, membership } = useCatalogue();
  const { balance, isUnreachable } = useBalance();
  const isKnown = !!balance || isUnreachable;
  return (
    <Page title={common.screens.recap}>
      {!isKnown && <Skeleton label={common.loading} />}
      {balance?.isMember && <Weeks />}
      {isKnown && !balance?.isMember && (
        <MessagePanel title={membership.title} detail={membership.reasons.recap}>
          <Button label={membership.see} onPress={() => router.push(paths.purchase)} />
        </MessagePanel>
      )}
    </Page>
  );
}
