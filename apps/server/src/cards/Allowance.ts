import { randomUUID } from 'node:crypto';

import { FREE_EXPLANATIONS_PER_DAY } from '@lts/protocol';
import { type Selectable, sql } from 'kysely';

import type { Clock } from '../clock';
import { type DeviceRow, lockDevice } from '../database/locks';
import type { Database, Tables } from '../database/tables';
import { Refusal } from '../refusal';
import { nextAllowanceDay } from './allowanceDay';

const MAX_FREE_RETRIES = 3;
const REQUESTS_KEPT_MS = 30 * 86_400_000;

type RequestRow = Selectable<Tables['explanation_requests']>;

export interface Claim {
  deviceId: string;
  isMember: boolean;
  timeZone: string;
  id: string;
  bodyHash: string;
}

export interface Reservation extends Claim {
  isFreeRetry: boolean;
}

/** A non-member's explanations for the day. Each step holds the device locked, so copies agree. */
export class Allowance {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Refuses with 409 for a request id that had another body, and with 402 at the limit. */
  async reserve(claim: Claim): Promise<Reservation> {
    await this.database
      .deleteFrom('explanation_requests')
      .where('created_at_ms', '<', this.clock.nowMs() - REQUESTS_KEPT_MS)
      .execute();
    return this.locked(claim, async (transaction, device) => {
      const known = await this.open(transaction, claim);
      if (known.body_hash !== claim.bodyHash) {
        throw new Refusal(409, 'request_id_reused', 'This request id was used with another body.');
      }
      const reservation = { ...claim, isFreeRetry: false };
      if (claim.isMember) return reservation;
      if (known.reserved_date || known.is_delivered) {
        if (known.free_retries < MAX_FREE_RETRIES) {
          await this.update(transaction, claim, { free_retries: known.free_retries + 1 });
          return { ...reservation, isFreeRetry: true };
        }
        reservation.id = randomUUID();
        await this.open(transaction, reservation);
      }
      await this.takePlace(transaction, device, reservation);
      return reservation;
    });
  }

  /** A twin of the request may have failed meanwhile and given its place back. */
  confirm(reservation: Reservation): Promise<void> {
    return this.locked(reservation, async (transaction, device) => {
      const { reserved_date, is_delivered } = await this.open(transaction, reservation);
      if (!reserved_date && !is_delivered && !reservation.isMember) {
        await this.takePlace(transaction, device, reservation);
      }
      await this.update(transaction, reservation, { is_delivered: 1 });
    });
  }

  giveBack(reservation: Reservation, { wasTried }: { wasTried: boolean }): Promise<void> {
    return this.locked(reservation, async (transaction, device) => {
      const request = await this.open(transaction, reservation);
      if (request.is_delivered) {
        if (!reservation.isFreeRetry || wasTried) return;
        const free_retries = Math.max(0, request.free_retries - 1);
        return this.update(transaction, reservation, { free_retries });
      }
      await this.update(transaction, reservation, { reserved_date: null, free_retries: 0 });
      if (!request.reserved_date || request.reserved_date !== device.explanations_date) return;
      await transaction
        .updateTable('devices')
        .set({ explanations_used: sql`explanations_used - 1` })
        .where('id', '=', device.id)
        .execute();
    });
  }

  private async takePlace(transaction: Database, device: DeviceRow, claim: Claim): Promise<void> {
    const nowMs = this.clock.nowMs();
    const isSameDay = (device.explanations_reset_at_ms ?? 0) > nowMs;
    const used = isSameDay ? device.explanations_used : 0;
    if (used >= FREE_EXPLANATIONS_PER_DAY) {
      throw new Refusal(402, 'explanation_limit', "Today's free explanations are used up.");
    }
    const nextDay = nextAllowanceDay(nowMs, claim.timeZone, device.explanations_date);
    const date = isSameDay ? (device.explanations_date ?? nextDay.date) : nextDay.date;
    await transaction
      .updateTable('devices')
      .set({
        explanations_used: used + 1,
        explanations_date: date,
        explanations_reset_at_ms: isSameDay ? undefined : nextDay.endsAtMs,
      })
      .where('id', '=', device.id)
      .execute();
    await this.update(transaction, claim, { reserved_date: date });
  }

  private locked<Result>(
    { deviceId }: Claim,
    work: (transaction: Database, device: DeviceRow) => Promise<Result>,
  ): Promise<Result> {
    return this.database
      .transaction()
      .execute(async (transaction) => work(transaction, await lockDevice(transaction, deviceId)));
  }

  /** The request's row, made if it is new. */
  private open(transaction: Database, { id, bodyHash }: Claim): Promise<RequestRow> {
    return transaction
      .insertInto('explanation_requests')
      .values({ id, body_hash: bodyHash, created_at_ms: this.clock.nowMs() })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ id }))
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  private async update(
    transaction: Database,
    { id }: Claim,
    changes: Partial<RequestRow>,
  ): Promise<void> {
    await transaction
      .updateTable('explanation_requests')
      .set(changes)
      .where('id', '=', id)
      .execute();
  }
}
