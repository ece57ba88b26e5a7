import { MicrophoneError, type MicrophoneProblem } from '@/domain/ports/microphone';
import { createMicrophone } from '@/infrastructure/microphone/createMicrophone';

/** The app's real microphone code over hardware that the test plays into. */
export function testMicrophone() {
  const taps = new Set<(samples: Float32Array, sampleRateHz: number) => void>();
  const hardware = {
    problem: null as MicrophoneProblem | null,
    play: (samples: Float32Array, sampleRateHz = 16000) =>
      taps.forEach((tap) => tap(samples, sampleRateHz)),
  };
  const microphone = createMicrophone({
    requestPermission: async () => hardware.problem === null,
    async start(onChunk) {
      if (hardware.problem) throw new MicrophoneError(hardware.problem);
      taps.add(onChunk);
      return () => void taps.delete(onChunk);
    },
  });
  return { ...microphone, hardware };
}
