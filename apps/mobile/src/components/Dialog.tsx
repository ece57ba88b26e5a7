import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Scrim } from './Scrim';

interface DialogProps {
  title: string;
  detail?: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A short question in a sheet. Render it only while it is asked. */
export function Dialog({ title, detail, onDismiss, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end">
        <Scrim onPress={onDismiss} />
        <View
          className="max-h-[90%] w-full max-w-xl shrink self-center rounded-t-2xl bg-background"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="mt-2 h-1 w-10 self-center rounded-full bg-border" />
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-4">
            <AppText variant="header" role="heading" aria-level={2}>
              {title}
            </AppText>
            {!!detail && <AppText tone="muted">{detail}</AppText>}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
