import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { Scrim } from '@/components/Scrim';

import { useCatalogue } from '../hooks/useCatalogue';
import { paths } from '../services/navigation';

const DESTINATIONS = [
  ['home', 'home'],
  ['review', 'review'],
  ['deck', 'deck'],
  ['sessions', 'sessions'],
  ['goldDays', 'calendar'],
  ['recap', 'recap'],
  ['purchase', 'balance'],
  ['settings', 'settings'],
] as const;

export function MenuDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const { common } = useCatalogue();
  const insets = useSafeAreaInsets();
  const currentPath = usePathname();

  // Each destination sits directly on Home, so that the stack never grows by way of the menu.
  function open(path: string): void {
    onClose();
    if (path === currentPath) return;
    if (currentPath !== paths.home) router.dismissTo(paths.home);
    if (path !== paths.home) router.push(path);
  }

  return (
    <Modal transparent statusBarTranslucent aria-label={common.menu} onRequestClose={onClose}>
      <View className="flex-1 items-end">
        <Scrim onPress={onClose} />
        <View
          className="w-72 max-w-[90%] flex-1 bg-background"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center justify-between px-4 py-2">
            <AppText variant="header" role="heading" aria-level={2}>
              {common.menu}
            </AppText>
            <RoundButton icon="close" label={common.close} onPress={onClose} />
          </View>
          <ScrollView contentContainerClassName="gap-1 p-2">
            {DESTINATIONS.map(([name, icon]) => {
              const isCurrent = paths[name] === currentPath;
              const tone = isCurrent ? 'primary' : 'plain';
              return (
                <Pressable
                  key={name}
                  role="button"
                  onPress={() => open(paths[name])}
                  className={`min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-2 active:opacity-70 ${isCurrent ? 'bg-primary-tint' : ''}`}
                >
                  <Icon name={icon} tone={tone} />
                  <AppText tone={tone} isBold={isCurrent} className="flex-1">
                    {common.screens[name]}
                  </AppText>
                </Pressable>
              );
            })}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
