import type { Clock } from './clock';
import type { Database } from './database/tables';
import type { Engines } from './engines/engines';
import type { Caps } from './http/Caps';
import type { Ledger } from './ledger/Ledger';
import type { Settings } from './settings';

/** All that routes work with. */
export interface ServerContext {
  settings: Settings;
  database: Database;
  /** Each is replaced once it has loaded, so look it up for each request. */
  engines: Engines;
  clock: Clock;
  ledger: Ledger;
  caps: Caps;
}
