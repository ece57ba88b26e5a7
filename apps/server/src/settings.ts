import { join, resolve } from 'node:path';

import envPaths from 'env-paths';
import { z } from 'zod';

const userFolders = envPaths('live-translation-study', { suffix: '' });

const switchSchema = (fallback: boolean): z.ZodType<boolean, string | undefined> =>
  z.stringbool({ truthy: ['on'], falsy: ['off'] }).default(fallback);
const folderSchema = (fallback: string): z.ZodType<string, string | undefined> =>
  z
    .string()
    .default(fallback)
    .transform((path) => resolve(path));
const webAddressSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/+$/, ''));

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxiesSchema = z
  .string()
  .refine(
    (value) =>
      /^(on|off|\d+)$/.test(value) ||
      value.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success),
    'Give on, off, a count of proxies, or their addresses with commas between them.',
  );

/** The environment's settings. Each description is its line in `--help`. */
export const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8787).describe('Port (8787)'),
  HOST: z.string().default('127.0.0.1').describe('Address to listen on (127.0.0.1)'),
  DATA_DIR: folderSchema(userFolders.data).describe('All that the server writes, models aside'),
  MODELS_DIR: folderSchema(join(userFolders.cache, 'models')).describe('Models and dictionaries'),
  HF_ENDPOINT: webAddressSchema.default('https://huggingface.co').describe('The model hub'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .optional()
    .describe('A PostgreSQL URL (SQLite in DATA_DIR without one)'),
  TEST_PURCHASES: switchSchema(false).describe('on|off: accept receipts that prove nothing (off)'),
  RATE_LIMITS: switchSchema(true).describe('on|off (on)'),
  PUBLIC_URL: webAddressSchema.optional().describe('The address in share links'),
  TRUST_PROXY: proxiesSchema
    .optional()
    .describe('on, a count of proxies, or their addresses (off)'),
  SPEECH_MODEL: z
    .string()
    .default('openai/whisper-small')
    .describe("A Whisper model's hub name or folder (openai/whisper-small)"),
  TRANSLATOR: z
    .string()
    .default('tencent/Hy-MT2-1.8B-GGUF/Hy-MT2-1.8B-Q4_K_M.gguf')
    .describe('A GGUF file on the hub or on disk, an OpenAI-compatible URL, or none'),
  EXPLAINER: z
    .string()
    .default('unsloth/Qwen3.5-4B-GGUF/Qwen3.5-4B-Q4_K_M.gguf')
    .describe('As TRANSLATOR'),
});

export type Settings = z.infer<typeof environmentSchema>;

/** An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  throw new Error(`These settings are wrong:\n${z.prettifyError(result.error)}`);
}
