import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useIsOnline } from '@/features/shell/hooks/useServices';

/** Draws nothing while online. */
export function OfflineBanner(): ReactElement | null {
  const { live } = useCatalogue();
  return useIsOnline() ? null : <Banner icon="offline" text={live.offline} />;
}
