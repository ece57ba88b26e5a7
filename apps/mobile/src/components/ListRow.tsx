import type { Lang } from '@lts/protocol';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Glyph } from '@/theme/icons';
import { shadows } from '@/theme/shadows';
import { type Tone, tones } from '@/theme/tones';
import { useIsCramped } from '@/theme/useIsCramped';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PANEL_CLASSES } from './Panel';

interface ListRowProps {
  icon: Glyph;
  title: string;
  onPress: () => void;
  detail?: string;
  titleLang?: Lang;
  tone?: Tone;
  badge?: ReactNode;
  isDisabled?: boolean;
}

export function ListRow({
  icon,
  title,
  onPress,
  detail,
  titleLang,
  tone = 'primary',
  badge,
  isDisabled,
}: ListRowProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`${PANEL_CLASSES} flex-row items-center active:opacity-70 ${isDisabled ? 'opacity-50' : ''}`}
      style={shadows.small}
    >
      {!isCramped && (
        <View className={`h-11 w-11 items-center justify-center rounded-xl ${tones[tone].tint}`}>
          <Icon name={icon} tone={tone} />
        </View>
      )}
      <View className="min-w-0 flex-1">
        <AppText isBold lang={titleLang} numberOfLines={2}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="secondary" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {badge}
      <Icon name="forward" tone="muted" />
    </Pressable>
  );
}
