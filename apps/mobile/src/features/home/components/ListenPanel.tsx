import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useStartLive } from '@/features/live/hooks/useStartLive';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { shadows } from '@/theme/shadows';

export const ListenPanel = memo(function ListenPanel(): ReactElement {
  const { common, home } = useCatalogue();
  const { start, isDisabled } = useStartLive();
  return (
    <>
      <Pressable
        role="button"
        aria-label={common.screens.listen}
        disabled={isDisabled}
        onPress={() => start('listen')}
        className={`flex-row items-center gap-4 rounded-2xl bg-primary p-6 active:opacity-80 ${isDisabled ? 'opacity-50' : ''}`}
        style={shadows.large}
      >
        <View className="h-14 w-14 items-center justify-center rounded-2xl bg-primary-ink">
          <Icon name="listen" tone="inverse" size={28} />
        </View>
        <View className="min-w-0 flex-1">
          <AppText variant="figure" tone="inverse">
            {common.screens.listen}
          </AppText>
          <AppText variant="secondary" tone="inverse">
            {home.listenDetail}
          </AppText>
        </View>
      </Pressable>
      <Button
        tone="primary"
        icon="faceToFace"
        label={common.screens.faceToFace}
        isDisabled={isDisabled}
        onPress={() => start('f2f')}
      />
    </>
  );
});
