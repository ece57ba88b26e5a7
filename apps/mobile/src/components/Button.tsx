import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { Glyph } from '@/theme/icons';
import { type Tone, tones } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** With a tone the button is an outline in that colour; without, it is filled. */
  tone?: Tone;
  icon?: Glyph;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  tone,
  icon,
  isCompact,
  isDisabled,
  isBusy,
  className = '',
}: ButtonProps): ReactElement {
  const contentTone = tone ?? 'inverse';
  const fill = tone ? `border bg-background ${tones[tone].border}` : 'bg-primary';
  const size = isCompact ? 'min-h-11 px-3 py-1' : 'min-h-14 px-4 py-2';
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl active:opacity-80 ${fill} ${size} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={tones[contentTone].color} />
      ) : (
        icon && <Icon name={icon} tone={contentTone} />
      )}
      <AppText
        isBold
        variant={isCompact ? 'secondary' : 'body'}
        tone={contentTone}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
