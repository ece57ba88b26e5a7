import { totalSecondsLeft } from '@lts/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { StatTiles } from '@/components/StatTiles';
import { formatMinutes } from '@/domain/duration';
import { useBalance } from '@/features/purchase/hooks/useBalance';
import { Page } from '@/features/shell/components/Page';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { paths } from '@/features/shell/services/navigation';

export function HomeScreen(): ReactElement {
  const { common } = useCatalogue();
  const { balance } = useBalance();
  const figure = balance ? formatMinutes(totalSecondsLeft(balance)) : '–';
  return (
    <Page isHome title={common.appName}>
      <Button
        icon="listen"
        label={common.screens.listen}
        onPress={() => router.push(paths.listen)}
      />
      <StatTiles
        stats={[{ icon: 'balance', tone: 'primary', figure, caption: common.screens.purchase }]}
      />
    </Page>
  );
}
