import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { shadows } from '@/theme/shadows';

export const PANEL_CLASSES = 'gap-3 rounded-2xl border border-border bg-surface p-4';

export function Panel({ className = '', ...rest }: ViewProps): ReactElement {
  return <View className={`${PANEL_CLASSES} ${className}`} style={shadows.small} {...rest} />;
}
