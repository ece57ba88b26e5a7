import { SAMPLE_RATE_HZ } from '@lts/protocol';
import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { toMono } from '@/domain/audio/pcm';
import { MicrophoneError } from '@/domain/ports/microphone';

import type { AudioInput } from './createMicrophone';

/** Where iOS cannot convert, it sends floats whatever was asked for; Android is surest of integers. */
const IS_FLOAT = Platform.OS === 'ios';

/** On Android, asking sends the app to the background for a moment, so ask only where needed. */
async function requestPermission(): Promise<boolean> {
  if ((await getRecordingPermissionsAsync()).granted) return true;
  return (await requestRecordingPermissionsAsync()).granted;
}

export const audioInput: AudioInput = {
  requestPermission,
  async start(onChunk) {
    if (!(await requestPermission())) throw new MicrophoneError('denied');
    // A new stream each time: after a phone call the old one still claims to be streaming.
    const stream = new AudioModule.AudioStream({
      sampleRate: SAMPLE_RATE_HZ,
      channels: 1,
      encoding: IS_FLOAT ? 'float32' : 'int16',
    });
    const buffers = stream.addListener('audioStreamBuffer', ({ data, channels, sampleRate }) => {
      const samples = IS_FLOAT ? new Float32Array(data) : new Int16Array(data);
      onChunk(toMono(samples, channels), Math.round(sampleRate));
    });
    function stop(): void {
      buffers.remove();
      stream.stop();
      stream.release();
    }
    await stream.start().catch((error: unknown) => {
      stop();
      throw error;
    });
    return stop;
  },
};
