import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { ModelStore } from '../models/hub';
import { EngineProcess } from '../process/EngineProcess';
import type { GraphWriterConfig } from './graphWriter';

export const WEIGHTS_FILE = 'model.safetensors';

export interface GraphRecipe {
  /** Part of the file's name. Change its version number whenever the graph changes. */
  name: string;
  /** A module that exports `buildGraph(weights, modelFolder, part): Graph`. */
  moduleUrl: URL;
  /** Holds `model.safetensors`. It may be read-only. */
  modelFolder: string;
  /** Which graph, where one module builds several. */
  part?: number;
}

/**
 * Gives the path of a model's ONNX graph, writing it the first time. A short-lived process does
 * the writing, since it takes a gigabyte that a server would never hand back.
 */
export async function ensureGraph(recipe: GraphRecipe, { modelsDir }: ModelStore): Promise<string> {
  const { name, moduleUrl, modelFolder, part } = recipe;
  const { size, mtimeMs } = await stat(join(modelFolder, WEIGHTS_FILE));
  const source = createHash('sha256').update(`${size} ${mtimeMs}`).digest('hex').slice(0, 12);
  const path = join(modelsDir, 'graphs', `${name}-${source}.onnx`);
  if (existsSync(path)) return path;

  console.log(`Preparing ${name}`);
  await mkdir(dirname(path), { recursive: true });
  const config: GraphWriterConfig = { moduleUrl: moduleUrl.href, modelFolder, part, path };
  const writer = new EngineProcess({
    name: `model in ${modelFolder}`,
    moduleUrl: new URL('./graphWriter.ts', import.meta.url),
    config,
  });
  await writer.start();
  await writer.close();
  return path;
}
