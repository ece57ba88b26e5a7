import { phraseInLineSchema, translateRequestSchema } from '@lts/protocol';

import { translatePhrase } from '../cards/translatePhrase';
import type { Routes } from './routes';

export const wordRoutes: Routes = async (app, { engines, caps }) => {
  app.post('/lookup', { schema: { body: phraseInLineSchema } }, ({ body }) =>
    engines.lexicon.lookUp(body),
  );
  app.post('/translate', { schema: { body: translateRequestSchema } }, ({ body, caller }) =>
    caps.spendOn('translate', caller.deviceId, () => translatePhrase(engines, body)),
  );
};
