import { speakRequestSchema } from '@lts/protocol';

import type { Routes } from './routes';

export const speakRoutes: Routes = async (app, { engines, ledger, caps }) => {
  app.post('/speak', { schema: { body: speakRequestSchema } }, async ({ caller, body }, reply) => {
    await ledger.requireMember(caller);
    const wav = await caps.spendOn('speak', caller.deviceId, () => engines.voice.speak(body));
    return reply.type('audio/wav').send(wav);
  });
};
