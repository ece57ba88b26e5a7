import { MicrophoneError } from '@/domain/ports/microphone';

import type { AudioInput } from './createMicrophone';

/** These filters are made for calls: they remove voices across the room and from a speaker. */
const UNFILTERED = { echoCancellation: false, noiseSuppression: false, autoGainControl: true };

async function openDevice(): Promise<MediaStream> {
  if (!window.isSecureContext) throw new MicrophoneError('insecurePage');
  return navigator.mediaDevices.getUserMedia({ audio: UNFILTERED }).catch((error: Error) => {
    throw new MicrophoneError(error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
  });
}

function closeDevice(device: MediaStream): void {
  for (const track of device.getTracks()) track.stop();
}

/** Async, so that a page without worklets fails here only after `openDevice` has said why. */
async function loadTap(context: AudioContext): Promise<void> {
  await context.audioWorklet.addModule('/microphone-worklet.js');
}

export const audioInput: AudioInput = {
  async requestPermission() {
    closeDevice(await openDevice());
    return true;
  },
  async start(onChunk) {
    const opening = openDevice();
    // At the hardware's own rate, since Firefox connects a microphone at no other.
    const context = new AudioContext();
    function stop(): void {
      opening.then(closeDevice, () => undefined);
      void context.close();
    }
    try {
      const [device] = await Promise.all([opening, loadTap(context)]);
      // A browser may hold back a context that was made before the microphone was allowed.
      context.resume().catch(() => undefined);
      const tap = new AudioWorkletNode(context, 'microphone-tap', {
        channelCount: 1,
        channelCountMode: 'explicit',
      });
      tap.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
        onChunk(data, context.sampleRate);
      // The tap puts out silence; Safari runs only nodes that lead to the speakers.
      context.createMediaStreamSource(device).connect(tap).connect(context.destination);
    } catch (error) {
      stop();
      throw error;
    }
    return stop;
  },
};
