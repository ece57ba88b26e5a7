import { explainRequestSchema } from '@lts/protocol';

import { Explanations } from '../cards/Explanations';
import type { Routes } from './routes';

export const explainRoutes: Routes = async (app, context) => {
  const explanations = new Explanations(context);
  app.post('/explain', { schema: { body: explainRequestSchema } }, (request) =>
    explanations.explain(request.caller, request.body),
  );
};
