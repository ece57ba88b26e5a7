import type { Profile } from '../profile';
import type { Backend } from './backend';
import type { DeviceVoice } from './deviceVoice';
import type { Images } from './images';
import type { Microphone } from './microphone';
import type { Kept, KeyValues, Secrets, Watchable } from './storage';
import type { Store } from './store';
import type { OpenStreamSocket } from './streamSocket';

/** Everything that a use case may ask of the outside world. */
export interface Services {
  now(): number;
  newId(): string;
  store: Store;
  keyValues: KeyValues;
  secrets: Secrets;
  profile: Kept<Profile>;
  isOnline: Watchable<boolean>;
  images: Images;
  deviceVoice: DeviceVoice;
  microphone: Microphone;
  openStreamSocket: OpenStreamSocket;
  /** Told when a phone app goes to the background. Gives the function that ends this. */
  onLeftForeground(listener: () => void): () => void;
  /** The server at this address, or the one in the profile. */
  backend(address?: string): Backend;
}
