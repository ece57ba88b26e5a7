import { sql } from 'kysely';

import type { Clock } from '../clock';
import type { Database } from '../database/tables';
import { Refusal } from '../refusal';
import { fingerprint } from '../secrets';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Each is set well above real use. */
export const CAPS = {
  newDevices: { limit: 100, windowMs: DAY_MS, of: 'new devices from this address' },
  deviceTokens: { limit: 200, windowMs: DAY_MS, of: 'tokens for this device' },
  translate: { limit: 5000, windowMs: DAY_MS, of: 'translations' },
  explain: { limit: 1000, windowMs: DAY_MS, of: 'explanations' },
  image: { limit: 1000, windowMs: DAY_MS, of: 'images' },
  imagePerCard: { limit: 5, windowMs: DAY_MS, of: 'images for this card' },
  speak: { limit: 2000, windowMs: DAY_MS, of: 'spoken phrases' },
  share: { limit: 100, windowMs: DAY_MS, of: 'share links' },
  newAccounts: { limit: 30, windowMs: DAY_MS, of: 'new accounts from this address' },
  attemptsPerEmail: { limit: 10, windowMs: 15 * MINUTE_MS, of: 'attempts for this email' },
  attemptsPerAddress: { limit: 60, windowMs: 15 * MINUTE_MS, of: 'attempts from this address' },
} as const;
export type CapName = keyof typeof CAPS;

const keyOf = (name: CapName, holder: string): string => fingerprint(`${name}:${holder}`);

/** Limits that are counted in the database, so they hold across restarts and copies. */
export class Caps {
  private nextSweepMs = 0;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly isOn: boolean,
  ) {}

  /** Counts one use, and refuses with 429 past the limit. A window opens at its first use. */
  async take(name: CapName, holder: string): Promise<void> {
    if (!this.isOn) return;
    const { limit, windowMs, of } = CAPS[name];
    const nowMs = this.clock.nowMs();
    await this.sweep(nowMs);
    const isOver = sql`cap_counts.ends_at_ms <= ${nowMs}`;
    const { count, ends_at_ms } = await this.database
      .insertInto('cap_counts')
      .values({ key: keyOf(name, holder), count: 1, ends_at_ms: nowMs + windowMs })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`case when ${isOver} then 1 when cap_counts.count > ${limit}
            then cap_counts.count else cap_counts.count + 1 end`,
          ends_at_ms: sql`case when ${isOver} then excluded.ends_at_ms else cap_counts.ends_at_ms end`,
        }),
      )
      .returning(['count', 'ends_at_ms'])
      .executeTakeFirstOrThrow();
    if (count <= limit) return;
    const waitSeconds = Math.ceil((ends_at_ms - nowMs) / 1000);
    throw new Refusal(429, 'rate_limited', `Too many ${of}. Try again later.`, waitSeconds);
  }

  /** Undoes a `take` whose work failed through no fault of the caller, or that should not count. */
  async giveBack(name: CapName, holder: string): Promise<void> {
    if (!this.isOn) return;
    const { limit } = CAPS[name];
    await this.database
      .updateTable('cap_counts')
      .set({ count: sql`case when count > ${limit} then ${limit} else count end - 1` })
      .where('key', '=', keyOf(name, holder))
      .where('count', '>', 0)
      .execute();
  }

  /** Counts one use for some work, unless the work fails. */
  async spendOn<Result>(
    name: CapName,
    holder: string,
    work: () => Promise<Result>,
  ): Promise<Result> {
    await this.take(name, holder);
    try {
      return await work();
    } catch (error) {
      await this.giveBack(name, holder);
      throw error;
    }
  }

  private async sweep(nowMs: number): Promise<void> {
    if (nowMs < this.nextSweepMs) return;
    this.nextSweepMs = nowMs + 10 * MINUTE_MS;
    await this.database.deleteFrom('cap_counts').where('ends_at_ms', '<=', nowMs).execute();
  }
}
