import { MAX_SYNC_RECORD_BYTES, SYNC_PAGE_BYTES, syncRequestSchema } from '@lts/protocol';

import { accountIdOf } from '../accounts/tokens';
import { exchangeRecords } from '../sync/exchangeRecords';
import type { Routes } from './routes';

export const syncRoutes: Routes = async (app, { database, ledger, clock }) => {
  app.put(
    '/sync',
    {
      schema: { body: syncRequestSchema },
      // A full page, with room for its ids.
      bodyLimit: MAX_SYNC_RECORD_BYTES + 2 * SYNC_PAGE_BYTES,
      preParsing: (request) => ledger.requireMember(request.caller),
    },
    ({ caller, body }) => exchangeRecords(database, accountIdOf(caller), body, clock.nowMs()),
  );
};
