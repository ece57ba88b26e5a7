import type { EngineState } from '@lts/protocol';

import type { Engine } from '../../apps/server/src/engines/engines';
import { EngineUnavailableError } from '../../apps/server/src/engines/process/EngineProcess';

export class ScriptedEngine implements Engine {
  /** Anything but `ready` makes calls fail as a real engine's would. */
  currentState: EngineState = 'ready';

  state(): EngineState {
    return this.currentState;
  }

  async close(): Promise<void> {}

  protected requireReady(): void {
    if (this.currentState !== 'ready') throw new EngineUnavailableError('The engine is down.');
  }
}
