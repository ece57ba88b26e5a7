import { findChromium } from '../../scripts/chromium';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
/** What `PHONE` has room for with text at one and a half times its size. */
export const LARGE_TEXT = { width: 260, height: 563 };

/** A browser whose microphone is granted, and plays this WAV once, or else a beep. */
export function launchOptions(microphoneWav?: string) {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      ...(microphoneWav ? [`--use-file-for-fake-audio-capture=${microphoneWav}%noloop`] : []),
    ],
  };
}

export const CONTEXT_OPTIONS = { viewport: PHONE, locale: 'en-US', permissions: ['microphone'] };
