import type { Routes } from './routes';

export const balanceRoutes: Routes = async (app, { ledger }) => {
  app.get('/balance', (request) => ledger.balance(request.caller));
};
