import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Glyph } from '@/theme/icons';
import { type Tone, tones } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BannerProps {
  text: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Banner({ text, tone = 'warning', icon = 'problem' }: BannerProps): ReactElement {
  return (
    <View
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      className={`flex-row items-center gap-2 rounded-xl px-3 py-2 ${tones[tone].tint}`}
    >
      <Icon name={icon} tone={tone} size={16} />
      <AppText variant="secondary" tone={tone} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
