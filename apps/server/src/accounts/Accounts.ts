import { randomUUID } from 'node:crypto';

import type { NewCodeRequest, RecoverRequest, RegisterRequest, SignInRequest } from '@lts/protocol';

import type { ServerContext } from '../context';
import { eraseDeletedRows } from '../database/erasure';
import type { AccountRow } from '../database/locks';
import type { Database } from '../database/tables';
import { Refusal } from '../refusal';
import { fingerprint } from '../secrets';
import { type Credential, verifyClaim, whileVerified } from './credentials';
import { hashPassword } from './passwords';
import { accountIdOf, accountRequired, type Caller, issueToken } from './tokens';

/** What one caller may do with accounts. Methods that give a string give a new account token. */
export class Accounts {
  constructor(
    private readonly context: ServerContext,
    private readonly caller: Caller,
    private readonly address: string,
  ) {}

  async register({ email, password, recoveryProof }: RegisterRequest): Promise<string> {
    await this.context.caps.take('newAccounts', this.address);
    const password_hash = await hashPassword(password);
    const recovery_hash = recoveryProof ? fingerprint(recoveryProof) : null;
    return this.context.database.transaction().execute(async (transaction) => {
      const account = await transaction
        .insertInto('accounts')
        .values({ id: randomUUID(), email, password_hash, recovery_hash })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!account) throw new Refusal(409, 'email_taken', 'This email already has an account.');
      return this.tokenFor(transaction, account.id);
    });
  }

  async signIn({ email, password }: SignInRequest): Promise<string> {
    const account = await this.verify(email, { password });
    return whileVerified(this.context.database, account, (transaction) =>
      this.tokenFor(transaction, account.id),
    );
  }

  /** Sets a new password and signs every other device out. */
  async recover({ email, password, recoveryProof }: RecoverRequest): Promise<string> {
    const account = await this.verify(email, { recoveryProof });
    const password_hash = await hashPassword(password);
    return whileVerified(this.context.database, account, (transaction) =>
      this.changeSecrets(transaction, account.id, { password_hash }),
    );
  }

  async checkCode(recoveryProof: string): Promise<void> {
    await this.verifyOwn({ recoveryProof });
  }

  /** For a lost code. What the old one encrypted goes; the devices still hold it all. */
  async replaceCode({ password, recoveryProof }: NewCodeRequest): Promise<string> {
    const account = await this.verifyOwn({ password });
    return whileVerified(this.context.database, account, async (transaction) => {
      await transaction.deleteFrom('sync_records').where('account_id', '=', account.id).execute();
      return this.changeSecrets(transaction, account.id, {
        recovery_hash: fingerprint(recoveryProof),
        sync_bytes: 0,
      });
    });
  }

  async delete(password: string): Promise<void> {
    const account = await this.verifyOwn({ password });
    await whileVerified(this.context.database, account, async (transaction) => {
      await transaction.deleteFrom('ledger_entries').where('holder_id', '=', account.id).execute();
      await transaction.deleteFrom('accounts').where('id', '=', account.id).execute();
    });
    await eraseDeletedRows(this.context.database);
  }

  private verify(email: string, credential: Credential): Promise<AccountRow> {
    return verifyClaim(this.context, { email, credential, address: this.address });
  }

  private async verifyOwn(credential: Credential): Promise<AccountRow> {
    const { email } = await this.context.database
      .selectFrom('accounts')
      .select('email')
      .where('id', '=', accountIdOf(this.caller))
      .executeTakeFirstOrThrow(accountRequired);
    return this.verify(email, credential);
  }

  private async changeSecrets(
    transaction: Database,
    id: string,
    changes: Partial<AccountRow>,
  ): Promise<string> {
    await transaction.updateTable('accounts').set(changes).where('id', '=', id).execute();
    await transaction.deleteFrom('tokens').where('account_id', '=', id).execute();
    return this.tokenFor(transaction, id);
  }

  private tokenFor(transaction: Database, accountId: string): Promise<string> {
    return issueToken(transaction, { deviceId: this.caller.deviceId, accountId });
  }
}
