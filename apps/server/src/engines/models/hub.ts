import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { EngineProcess } from '../process/EngineProcess';
import type { DownloadMethods } from './downloadProcess';
import { showProgress } from './showProgress';

export interface HubModel {
  repo: string;
  revision: string;
  /** Each file's path in the repository, with its SHA-256 where that is pinned. */
  files: Record<string, string | null>;
}

export interface ModelStore {
  modelsDir: string;
  hubUrl: string;
}

export class ModelUnavailableError extends Error {
  override name = 'ModelUnavailableError';
}

/**
 * Downloads with progress and resume, in a process of its own. The file gets its name only once it
 * is whole and checked. A download behind the running server is given a signal to end it.
 */
export async function downloadChecked(
  url: string,
  path: string,
  sha256: string | null,
  signal?: AbortSignal,
): Promise<void> {
  const downloader = new EngineProcess<DownloadMethods>({
    name: 'downloader',
    moduleUrl: new URL('./downloadProcess.ts', import.meta.url),
    config: null,
  });
  await downloader.start();
  const onProgress = showProgress(`${basename(dirname(path))}/${basename(path)}`, !signal);
  const fault = await downloader
    .call('download', { url, path, sha256 }, { signal, onProgress })
    .finally(() => downloader.close());
  if (fault) throw new Error(fault);
}

/** The hub names a large file's SHA-256 in its redirect. Mirrors may not. */
async function publishedSha256(url: string): Promise<string | null> {
  const request = { method: 'HEAD', redirect: 'manual' } as const;
  const response = await fetch(url, request).catch(() => null);
  return /\b[0-9a-f]{64}\b/.exec(response?.headers.get('x-linked-etag') ?? '')?.[0] ?? null;
}

/** Gives the folder that holds the model's files, downloading those that are not there yet. */
export async function ensureHubModel(
  model: HubModel,
  store: ModelStore,
  signal?: AbortSignal,
): Promise<string> {
  const folder = join(store.modelsDir, model.repo);
  for (const [file, sha256] of Object.entries(model.files)) {
    const path = join(folder, file);
    if (existsSync(path)) continue;
    signal?.throwIfAborted();
    const url = `${store.hubUrl}/${model.repo}/resolve/${model.revision}/${file}`;
    const expected = sha256 ?? (await publishedSha256(url));
    await downloadChecked(url, path, expected, signal).catch((error: Error) => {
      throw new ModelUnavailableError(
        `Could not get ${model.repo}: ${error.message}. ` +
          `Start again to retry, or save ${url} as ${path}.`,
      );
    });
  }
  return folder;
}
