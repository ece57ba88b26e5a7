import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  type MessageOptions,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { shadows } from '@/theme/shadows';

import { paths } from '../services/navigation';

const LOOKS = {
  info: { icon: 'chosen', tone: 'inverse', fill: 'bg-ink' },
  danger: { icon: 'problem', tone: 'inverse', fill: 'bg-danger-ink' },
  warning: { icon: 'gold', tone: 'gold', fill: 'border border-gold bg-gold-light' },
} as const;

function Toast({ message }: MessageComponentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { icon, tone, fill } = LOOKS[message.type as keyof typeof LOOKS];
  return (
    <View
      className="w-full max-w-xl self-center px-4"
      style={{ paddingTop: insets.top + 8, paddingBottom: insets.bottom + 8 }}
    >
      {/* The library's own touchable reaches only a component that passes its props on. */}
      <Pressable
        role="alert"
        onPress={() => {
          hideMessage();
          (message as MessageOptions).onPress?.();
        }}
        className={`min-h-11 flex-row items-center gap-2 rounded-2xl px-4 py-3 ${fill}`}
        style={shadows.large}
      >
        <Icon name={icon} tone={tone} />
        <AppText isBold tone={tone} className="flex-1">
          {message.message}
        </AppText>
      </Pressable>
    </View>
  );
}

export function Toasts(): ReactElement {
  // In Face-to-face the top half is the partner's, and toasts are for the owner.
  const position = usePathname() === paths.faceToFace ? 'bottom' : 'top';
  return (
    <FlashMessage position={position} animated={!useReducedMotion()} MessageComponent={Toast} />
  );
}
