import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Glyph } from '@/theme/icons';
import { type Tone, tones } from '@/theme/tones';

import { Icon } from './Icon';

interface RoundButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  tone?: Tone;
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  tone = 'plain',
  isDisabled,
}: RoundButtonProps): ReactElement {
  const outline = tone === 'plain' ? 'border border-border' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${tones[tone].tint} ${outline} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} tone={tone} />
    </Pressable>
  );
}
