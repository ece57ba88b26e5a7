import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Closes its overlay on a tap. It takes no focus, since every overlay also has a button for that. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      className="absolute inset-0 bg-scrim"
    />
  );
}
