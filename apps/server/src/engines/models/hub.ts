import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { downloadFile } from 'ipull';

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

async function sha256Of(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

/** Downloads with progress and resume. The file gets its name only once it is whole and checked. */
export async function downloadChecked(
  url: string,
  path: string,
  sha256: string | null,
): Promise<void> {
  const unchecked = `${path}.unchecked`;
  await mkdir(dirname(path), { recursive: true });
  const download = await downloadFile({
    url,
    savePath: unchecked,
    cliProgress: true,
    cliStyle: process.stdout.isTTY ? 'auto' : 'ci',
    cliName: basename(path),
    retry: { retries: 3 },
  });
  await download.download();
  if (sha256 && (await sha256Of(unchecked)) !== sha256) {
    await rm(unchecked);
    throw new Error('the download was damaged and has been deleted');
  }
  await rename(unchecked, path);
}

/** Gives the folder that holds the model's files, downloading those that are not there yet. */
export async function ensureHubModel(model: HubModel, store: ModelStore): Promise<string> {
  const folder = join(store.modelsDir, model.repo);
  for (const [file, sha256] of Object.entries(model.files)) {
    const path = join(folder, file);
    if (existsSync(path)) continue;
    const url = `${store.hubUrl}/${model.repo}/resolve/${model.revision}/${file}`;
    await downloadChecked(url, path, sha256).catch((error: Error) => {
      throw new ModelUnavailableError(
        `Could not get ${model.repo}: ${error.message}. ` +
          `Start again to retry, or save ${url} as ${path}.`,
      );
    });
  }
  return folder;
}
