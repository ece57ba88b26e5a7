import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';

import { audioInput } from '@/infrastructure/microphone/audioInput';
import { createMicrophone } from '@/infrastructure/microphone/createMicrophone';

// A stand-in shaped after expo-audio's iOS source; the real stream needs a phone.
jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn() },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));

function aPhone({ granted = true, start = async () => {} } = {}) {
  const stream = {
    start,
    stop: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn().mockReturnValue({ remove() {} }),
  };
  jest.mocked(AudioModule.AudioStream).mockImplementation(() => stream as never);
  jest.mocked(getRecordingPermissionsAsync).mockResolvedValue({ granted } as never);
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted } as never);
  return { stream, microphone: createMicrophone(audioInput) };
}

test('stereo at 44.1 kHz, whatever was asked for, arrives as mono at 16 kHz', async () => {
  const { stream, microphone } = aPhone();
  const heard: number[] = [];
  const release = await microphone.open((samples) => heard.push(...samples));
  const data = Float32Array.from({ length: 8820 }, (_, at) => (at % 2 ? 0.5 : 0)).buffer;
  for (let tenth = 0; tenth < 10; tenth++)
    stream.addListener.mock.calls[0][1]({ data, sampleRate: 44100, channels: 2 });
  expect(heard.length / 16000).toBeCloseTo(1, 2);
  expect(heard.at(-1)).toBe(8192);

  release();
  release();
  expect(stream.stop).toHaveBeenCalledTimes(1);
  expect(microphone.isLive.get()).toBe(false);
});

test('a refused permission and a busy microphone are told apart', async () => {
  await expect(aPhone({ granted: false }).microphone.open(() => {})).rejects.toMatchObject({
    problem: 'denied',
  });
  const { stream, microphone } = aPhone({ start: () => Promise.reject(new Error('held')) });
  await expect(microphone.open(() => {})).rejects.toMatchObject({ problem: 'unavailable' });
  expect(stream.release).toHaveBeenCalled();
});
