import type { ServerContext } from '../context';
import { type AccountRow, lockAccount } from '../database/locks';
import type { Database } from '../database/tables';
import { Refusal } from '../refusal';
import { fingerprint } from '../secrets';
import { isPasswordOf } from './passwords';

export type Credential = { password: string } | { recoveryProof: string };

export interface Claim {
  email: string;
  credential: Credential;
  /** Where the attempt comes from. */
  address: string;
}

export function findAccount(database: Database, email: string): Promise<AccountRow | undefined> {
  return database.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
}

function wrong(credential: Credential): Refusal {
  return 'password' in credential
    ? new Refusal(403, 'wrong_password', 'The email or the password is wrong.')
    : new Refusal(403, 'wrong_recovery_code', 'The email or the recovery code is wrong.');
}

/** Only failures count against the limits. */
export async function verifyClaim(
  { database, caps }: ServerContext,
  { email, credential, address }: Claim,
): Promise<AccountRow> {
  // Counted apart, so that a stranger's guesses at the password cannot block recovery.
  const target = `${Object.keys(credential)[0]}:${email}`;
  await caps.take('attemptsPerAddress', address);
  await caps.take('attemptsPerEmail', target);
  const account = await findAccount(database, email);
  const isRight =
    'password' in credential
      ? await isPasswordOf(account?.password_hash, credential.password)
      : account?.recovery_hash === fingerprint(credential.recoveryProof);
  if (!account || !isRight) throw wrong(credential);
  await caps.giveBack('attemptsPerAddress', address);
  await caps.giveBack('attemptsPerEmail', target);
  return account;
}

/** Runs a transaction on a verified account, unless its secrets changed while they were checked. */
export function whileVerified<Result>(
  database: Database,
  verified: AccountRow,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, verified.id);
    if (
      account?.password_hash !== verified.password_hash ||
      account.recovery_hash !== verified.recovery_hash
    ) {
      throw new Refusal(409, 'account_changed', 'The account has just changed. Try again.');
    }
    return work(transaction);
  });
}
