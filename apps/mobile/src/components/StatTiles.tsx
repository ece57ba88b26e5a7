import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Glyph } from '@/theme/icons';
import { shadows } from '@/theme/shadows';
import { type Tone, tones } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PANEL_CLASSES } from './Panel';

export interface Stat {
  icon: Glyph;
  tone: Tone;
  figure: string;
  caption: string;
  onPress?: () => void;
}

/** Lays its tiles out two by two. */
export function StatTiles({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {stats.map(({ icon, tone, figure, caption, onPress }) => {
        const Tile = onPress ? Pressable : View;
        return (
          <Tile
            key={caption}
            accessible
            role={onPress ? 'button' : 'group'}
            aria-label={`${caption}: ${figure}`}
            {...(onPress && { onPress })}
            className={`${PANEL_CLASSES} grow basis-2/5 ${onPress ? 'active:opacity-70' : ''}`}
            style={shadows.small}
          >
            <View
              className={`h-9 w-9 items-center justify-center rounded-full ${tones[tone].tint}`}
            >
              <Icon name={icon} tone={tone} size={18} />
            </View>
            <View>
              <AppText variant="figure">{figure}</AppText>
              <AppText variant="caption" tone="muted">
                {caption}
              </AppText>
            </View>
          </Tile>
        );
      })}
    </View>
  );
}
