import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { downloadFile } from 'ipull';
import { lock, type LockOptions } from 'proper-lockfile';

const TURN_TAKING: LockOptions = {
  realpath: false,
  retries: { retries: 7200, factor: 1, minTimeout: 1000 },
  // A machine that slept loses its turn; the hash still guards the file.
  onCompromised: () => undefined,
};

export interface HubModel {
  repo: string;
  revision: string;
  /** Each file's path in the repository, with its SHA-256 where that is pinned. */
  files: Record<string, string | null>;
}

export interface ModelStore {
  modelsDir: string;
  hubUrl: string;
  /** Takes the place of the progress bar. */
  onProgress?: (percent: number) => void;
}

export class ModelUnavailableError extends Error {
  override name = 'ModelUnavailableError';
}

async function sha256Of(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

/**
 * Downloads with progress and resume. The file gets its name only once it is whole and checked.
 * Servers that share a folder take turns, since two writers would damage the file.
 */
export async function downloadChecked(
  url: string,
  path: string,
  sha256: string | null,
  onProgress?: ModelStore['onProgress'],
): Promise<void> {
  const unchecked = `${path}.unchecked`;
  await mkdir(dirname(path), { recursive: true });
  const unlock = await lock(path, TURN_TAKING);
  try {
    if (existsSync(path)) return;
    const download = await downloadFile({
      url,
      savePath: unchecked,
      cliProgress: !onProgress,
      cliStyle: process.stdout.isTTY ? 'auto' : 'ci',
      cliName: basename(path),
      retry: { retries: 3 },
    });
    download.on('progress', ({ percentage }) => onProgress?.(percentage));
    await download.download();
    if (sha256 && (await sha256Of(unchecked)) !== sha256) {
      await rm(unchecked);
      throw new Error('the download was damaged and has been deleted');
    }
    await rename(unchecked, path);
  } finally {
    await unlock().catch(() => undefined);
  }
}

/** The hub names a large file's SHA-256 in its redirect. Mirrors may not. */
async function publishedSha256(url: string): Promise<string | null> {
  const response = await fetch(url, { method: 'HEAD', redirect: 'manual' }).catch(() => null);
  return /\b[0-9a-f]{64}\b/.exec(response?.headers.get('x-linked-etag') ?? '')?.[0] ?? null;
}

/** ipull's own message spans several lines and lists every header. */
function causeOf(error: Error & { statusCode?: number }): string {
  return error.statusCode ? `the hub answered ${error.statusCode}` : error.message;
}

/** Gives the folder that holds the model's files, downloading those that are not there yet. */
export async function ensureHubModel(model: HubModel, store: ModelStore): Promise<string> {
  const folder = join(store.modelsDir, model.repo);
  for (const [file, sha256] of Object.entries(model.files)) {
    const path = join(folder, file);
    if (existsSync(path)) continue;
    const url = `${store.hubUrl}/${model.repo}/resolve/${model.revision}/${file}`;
    const expected = sha256 ?? (await publishedSha256(url));
    await downloadChecked(url, path, expected, store.onProgress).catch((error: Error) => {
      throw new ModelUnavailableError(
        `Could not get ${model.repo}: ${causeOf(error)}. ` +
          `Start again to retry, or save ${url} as ${path}.`,
      );
    });
  }
  return folder;
}
