import type { Lang } from '@lts/protocol';

/** The phone's own speech synthesiser. */
export interface DeviceVoice {
  /** Cuts off what it was saying. Fails where the device has no voice for the language. */
  say(text: string, lang: Lang): Promise<void>;
  stop(): Promise<void>;
}
