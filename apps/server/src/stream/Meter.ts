import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { Caller } from '../accounts/tokens';
import type { ServerContext } from '../context';

export interface MeterReading {
  billedSeconds: number;
  secondsLeft: number;
}

interface MeterEvents {
  onCharged(reading: MeterReading): void;
  onFailure(error: unknown): void;
}

/** Charges a stream's seconds to the ledger as each one is completed. */
export class Meter {
  private readonly streamId = randomUUID();
  private meteredMs = 0;
  private charging = Promise.resolve();
  reading: MeterReading;

  constructor(
    private readonly context: Pick<ServerContext, 'ledger' | 'database'>,
    private readonly caller: Caller,
    secondsLeft: number,
    private readonly events: MeterEvents,
  ) {
    this.reading = { billedSeconds: 0, secondsLeft };
  }

  advanceTo(billableMs: number): void {
    const seconds = Math.floor(billableMs / 1000) - Math.floor(this.meteredMs / 1000);
    this.meteredMs = billableMs;
    if (seconds > 0) this.inTurn(() => this.charge(seconds));
  }

  /** The last fraction of a second stays with the device, until such fractions make a whole one. */
  settle(): Promise<void> {
    this.inTurn(async () => {
      const fractionMs = Math.floor(this.meteredMs % 1000);
      if (fractionMs === 0 || this.reading.secondsLeft === 0) return;
      const { carried_ms } = await this.context.database
        .updateTable('devices')
        .set({ carried_ms: sql`(carried_ms + ${fractionMs}) % 1000` })
        .where('id', '=', this.caller.deviceId)
        .returning('carried_ms')
        .executeTakeFirstOrThrow();
      if (carried_ms < fractionMs) await this.charge(1);
    });
    return this.charging;
  }

  private inTurn(step: () => Promise<void>): void {
    this.charging = this.charging.then(step).catch(this.events.onFailure);
  }

  private async charge(seconds: number): Promise<void> {
    const spending = await this.context.ledger.spend(this.caller, seconds, this.streamId);
    this.reading = {
      billedSeconds: this.reading.billedSeconds + spending.spentSeconds,
      secondsLeft: spending.secondsLeft,
    };
    this.events.onCharged(this.reading);
  }
}
