import type { Profile } from '../profile';
import type { Backend } from './backend';
import type { Kept, KeyValues, Secrets, Watchable } from './storage';
import type { Store } from './store';

/** Everything that a use case may ask of the outside world. */
export interface Services {
  now(): number;
  newId(): string;
  store: Store;
  keyValues: KeyValues;
  secrets: Secrets;
  profile: Kept<Profile>;
  isOnline: Watchable<boolean>;
  /** The server at this address, or the one in the profile. */
  backend(address?: string): Backend;
}
