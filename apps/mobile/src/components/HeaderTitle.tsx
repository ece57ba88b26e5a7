import type { ReactElement } from 'react';

import { useIsCramped } from '@/theme/useIsCramped';

import { AppText, type AppTextProps } from './AppText';

/** The title of a page or a sheet, between its round buttons. */
export function HeaderTitle(props: AppTextProps): ReactElement {
  return (
    <AppText
      isBold
      variant={useIsCramped() ? 'secondary' : 'header'}
      role="heading"
      aria-level={1}
      numberOfLines={2}
      className="min-w-0 flex-1"
      {...props}
    />
  );
}
