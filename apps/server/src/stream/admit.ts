import { totalSecondsLeft } from '@lts/protocol';

import { type Caller, findCaller } from '../accounts/tokens';
import type { ServerContext } from '../context';
import { StreamRefusal } from './StreamRefusal';

export interface Admission {
  caller: Caller;
  secondsLeft: number;
}

export async function admit(token: string, context: ServerContext): Promise<Admission> {
  const caller = await findCaller(context.database, token);
  if (!caller) throw new StreamRefusal('unauthorized', 'The token is not valid.');
  const secondsLeft = totalSecondsLeft(await context.ledger.balance(caller));
  if (secondsLeft === 0) throw new StreamRefusal('no_balance', 'No time is left.');
  return { caller, secondsLeft };
}
