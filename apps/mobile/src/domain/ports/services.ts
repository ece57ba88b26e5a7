import type { Profile } from '../profile';
import type { Backend } from './backend';
import type { Billing } from './billing';
import type { Cipher } from './cipher';
import type { DeviceVoice } from './deviceVoice';
import type { Images } from './images';
import type { Microphone } from './microphone';
import type { VoicePlayer } from './shadowing';
import type { Kept, KeyValues, Secrets, Watchable } from './storage';
import type { Store } from './store';
import type { OpenStreamSocket } from './streamSocket';
import type { UserFiles } from './userFiles';

/** Everything that a use case may ask of the outside world. */
export interface Services {
  now(): number;
  newId(): string;
  store: Store;
  keyValues: KeyValues;
  secrets: Secrets;
  cipher: Cipher;
  billing: Billing;
  profile: Kept<Profile>;
  isOnline: Watchable<boolean>;
  images: Images;
  userFiles: UserFiles;
  deviceVoice: DeviceVoice;
  voicePlayer: VoicePlayer;
  microphone: Microphone;
  openStreamSocket: OpenStreamSocket;
  /** Told when a phone app goes to the background. Gives the function that ends this. */
  onLeftForeground(listener: () => void): () => void;
  /** The server at this address, or the one in the profile. */
  backend(address?: string): Backend;
}
