import { z } from 'zod';

export const engineStateSchema = z.enum(['loading', 'ready', 'down', 'none']);
export type EngineState = z.infer<typeof engineStateSchema>;

export const healthSchema = z.object({
  translator: engineStateSchema,
  explainer: engineStateSchema,
  testPurchases: z.boolean(),
});
export type Health = z.infer<typeof healthSchema>;
