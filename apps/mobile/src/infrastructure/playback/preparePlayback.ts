import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** After the microphone, iOS stays record-only, and in a measuring mode that plays quietly. */
export async function preparePlayback(): Promise<void> {
  // Only a setting with no category options, as this one is, makes expo-audio reset the mode.
  if (Platform.OS === 'ios') await setAudioModeAsync({ playsInSilentMode: false });
  await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
}
