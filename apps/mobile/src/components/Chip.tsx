import type { Lang } from '@lts/protocol';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  isChosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  lang?: Lang;
}

export function Chip({ label, isChosen, onPress, role = 'radio', lang }: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={isChosen}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-xl border px-3 active:opacity-70 ${isChosen ? 'border-primary bg-primary-tint' : 'border-border bg-surface'}`}
    >
      {isChosen && <Icon name="chosen" tone="primary" size={16} />}
      <AppText
        variant="secondary"
        isBold={isChosen}
        tone={isChosen ? 'primary' : 'plain'}
        lang={lang}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
