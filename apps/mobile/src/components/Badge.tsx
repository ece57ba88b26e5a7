import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Glyph } from '@/theme/icons';
import { type Tone, tones } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Badge({ label, tone = 'muted', icon }: BadgeProps): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2 py-1 ${tones[tone].tint}`}
    >
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <AppText isBold variant="caption" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
