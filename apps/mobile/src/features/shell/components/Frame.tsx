import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A centred column, clear of the system's bars and the keyboard. */
export function Frame({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <View
        role="main"
        className="w-full max-w-xl flex-1 self-center"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
