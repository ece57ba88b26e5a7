import { randomUUID } from 'node:crypto';

import { emailSchema, PURCHASE_KINDS, purchaseKindSchema } from '@lts/protocol';

import { findAccount } from '../accounts/credentials';
import type { Database } from '../database/tables';
import { creditPayment } from './purchases';
import { refundPurchase } from './refunds';

export interface OperatorCommand {
  /** The names of its arguments, for `--help`. */
  operands: string[];
  summary: string;
  /** Gives the text to print, and throws an error whose message says what was wrong. */
  run(database: Database, operands: string[], nowMs: number): Promise<string>;
}

async function accountIdByEmail(database: Database, email = ''): Promise<string> {
  const account = await findAccount(database, emailSchema.safeParse(email).data ?? '');
  if (!account) throw new Error(`No account has the email ${email}.`);
  return account.id;
}

export const operatorCommands: Record<string, OperatorCommand> = {
  grant: {
    operands: ['EMAIL', 'KIND'],
    summary: `Give an account one of: ${PURCHASE_KINDS.join(', ')}`,
    async run(database, [email, kindName], nowMs) {
      const kind = purchaseKindSchema.safeParse(kindName).data;
      if (!kind) throw new Error(`KIND is one of: ${PURCHASE_KINDS.join(', ')}.`);
      const id = randomUUID();
      const accountId = await accountIdByEmail(database, email);
      await creditPayment(database, { id, kind }, { accountId }, nowMs);
      return `Granted ${kind} to ${email} as purchase ${id}.`;
    },
  },
  purchases: {
    operands: ['EMAIL'],
    summary: "List an account's purchases with their ids",
    async run(database, [email]) {
      const purchases = await database
        .selectFrom('purchases')
        .selectAll()
        .where('account_id', '=', await accountIdByEmail(database, email))
        .orderBy('position')
        .execute();
      const lines = purchases.map(({ id, created_at_ms, kind, status }) =>
        [id, new Date(created_at_ms).toISOString(), kind, status].join('\t'),
      );
      return lines.join('\n') || 'No purchases.';
    },
  },
  refund: {
    operands: ['PURCHASE_ID'],
    summary: 'Take back what is unused of a purchase',
    async run(database, [id = ''], nowMs) {
      const seconds = await refundPurchase(database, id.toLowerCase(), nowMs);
      if (seconds === null) throw new Error(`There is no paid purchase with the id ${id}.`);
      return `Refunded ${id} and removed ${seconds} unused seconds.`;
    },
  },
};
