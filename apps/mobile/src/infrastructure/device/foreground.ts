import { AppState, Platform } from 'react-native';

/**
 * A phone gives a background app no audio, while a hidden browser tab keeps hearing. iOS is merely
 * `inactive` under its notification shade, and still hears too.
 */
export function onLeftForeground(listener: () => void): () => void {
  const changes = AppState.addEventListener('change', (state) => {
    if (state === 'background' && Platform.OS !== 'web') listener();
  });
  return () => changes.remove();
}
