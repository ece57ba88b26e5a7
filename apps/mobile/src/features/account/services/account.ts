import { newRecoveryCode, recoveryProofOf } from '@/domain/account/recoveryCode';
import type { Backend } from '@/domain/ports/backend';
import type { Services } from '@/domain/ports/services';
import { keepBalance } from '@/features/purchase/services/balance';
import { queryClient } from '@/features/shell/services/queryClient';
import { queryKeys } from '@/features/shell/services/queryKeys';

export interface Account {
  email: string;
  /** Null on a device that signed in with the password alone. */
  recoveryCode: string | null;
}

const keyOf = ({ address }: Backend): string => `account:${address}`;

export async function readAccount(
  services: Services,
  backend = services.backend(),
): Promise<Account | null> {
  if (!(await backend.isSignedIn())) return null;
  return JSON.parse((await services.secrets.read(keyOf(backend))) ?? 'null') as Account | null;
}

async function keep(services: Services, backend: Backend, account: Account | null): Promise<void> {
  if (account) await services.secrets.write(keyOf(backend), JSON.stringify(account));
  else await services.secrets.remove(keyOf(backend));
  queryClient.setQueryData(queryKeys.account(backend.address), account);
}

/** Sync starts off for each account, and the kept balance was somebody else's. */
async function switchTo(
  services: Services,
  backend: Backend,
  account: Account | null,
): Promise<void> {
  await services.profile.update({ syncEnabled: false });
  await keep(services, backend, account);
  await keepBalance(services, backend.address, null);
  await queryClient.invalidateQueries({ queryKey: queryKeys.serverBalance(backend.address) });
}

export async function register(services: Services, email: string, password: string): Promise<void> {
  const backend = services.backend();
  const recoveryCode = await newRecoveryCode(services.cipher);
  const recoveryProof = await recoveryProofOf(services.cipher, recoveryCode);
  await backend.register({ email, password, recoveryProof });
  await switchTo(services, backend, { email, recoveryCode });
}

export async function signIn(services: Services, email: string, password: string): Promise<void> {
  const backend = services.backend();
  await backend.signIn({ email, password });
  await switchTo(services, backend, { email, recoveryCode: null });
}

export async function recover(
  services: Services,
  email: string,
  recoveryCode: string,
  password: string,
): Promise<void> {
  const backend = services.backend();
  const recoveryProof = await recoveryProofOf(services.cipher, recoveryCode);
  await backend.recover({ email, password, recoveryProof });
  await switchTo(services, backend, { email, recoveryCode });
}

/** The server checks the code first, so that a wrong one never encrypts anything. */
export async function addRecoveryCode(
  services: Services,
  { email }: Account,
  recoveryCode: string,
): Promise<void> {
  const backend = services.backend();
  await backend.checkCode(await recoveryProofOf(services.cipher, recoveryCode));
  await keep(services, backend, { email, recoveryCode });
}

export async function replaceRecoveryCode(
  services: Services,
  { email }: Account,
  password: string,
): Promise<void> {
  const backend = services.backend();
  const recoveryCode = await newRecoveryCode(services.cipher);
  const recoveryProof = await recoveryProofOf(services.cipher, recoveryCode);
  // First, so that nothing goes up under the old key with the new token.
  await services.profile.update({ syncEnabled: false });
  await backend.replaceCode({ password, recoveryProof });
  await keep(services, backend, { email, recoveryCode });
}

export async function signOut(services: Services, backend = services.backend()): Promise<void> {
  await backend.signOut();
  await switchTo(services, backend, null);
}

export async function deleteAccount(services: Services, password: string): Promise<void> {
  const backend = services.backend();
  await backend.deleteAccount(password);
  await switchTo(services, backend, null);
}
