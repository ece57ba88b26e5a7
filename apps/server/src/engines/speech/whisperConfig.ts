import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

const MULTILINGUAL_VOCABULARY_SIZE = 51865;

const configSchema = z.object({
  model_type: z.literal('whisper'),
  d_model: z.number(),
  num_mel_bins: z.number(),
  encoder_layers: z.number(),
  encoder_attention_heads: z.number(),
  decoder_layers: z.number(),
  decoder_attention_heads: z.number(),
  vocab_size: z.number().min(MULTILINGUAL_VOCABULARY_SIZE),
});
export type WhisperConfig = z.infer<typeof configSchema>;

export function readWhisperConfig(modelFolder: string): WhisperConfig {
  const config = configSchema.safeParse(
    JSON.parse(readFileSync(join(modelFolder, 'config.json'), 'utf8')),
  );
  if (config.success) return config.data;
  throw new Error(
    `${modelFolder} is not a multilingual Whisper model. Set SPEECH_MODEL to one, such as openai/whisper-small.`,
  );
}
