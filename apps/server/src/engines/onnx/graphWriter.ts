import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { EngineMethods } from '../process/messages';
import { WEIGHTS_FILE } from './ensureGraph';
import type { Graph } from './Graph';
import { openSafetensors, type Weights } from './safetensors';

export interface GraphWriterConfig {
  moduleUrl: string;
  modelFolder: string;
  part?: number;
  path: string;
}

/** The file gets its name only once it is whole, so an interrupted start leaves no broken graph. */
export async function load({
  moduleUrl,
  modelFolder,
  part,
  path,
}: GraphWriterConfig): Promise<EngineMethods> {
  const { buildGraph } = (await import(moduleUrl)) as {
    buildGraph(weights: Weights, modelFolder: string, part?: number): Graph;
  };
  const graph = buildGraph(openSafetensors(join(modelFolder, WEIGHTS_FILE)), modelFolder, part);
  const unfinished = `${path}.${process.pid}.part`;
  await writeFile(unfinished, graph.encode(), { flush: true });
  await rename(unfinished, path);
  return {};
}
