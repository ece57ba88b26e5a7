import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { downloadFile } from 'ipull';
import { lock, type LockOptions } from 'proper-lockfile';

import type { CallContext } from '../process/messages';

const TURN_TAKING: LockOptions = {
  realpath: false,
  retries: { retries: 7200, factor: 1, minTimeout: 1000 },
  // A machine that slept loses its turn; the hash still guards the file.
  onCompromised: () => undefined,
};

export interface Download {
  url: string;
  path: string;
  sha256: string | null;
}

export interface DownloadProgress {
  percent: number;
  totalBytes: number;
}

export type DownloadMethods = {
  /** Gives what went wrong, if anything. */
  download(download: Download, context: CallContext): Promise<string | null>;
};

async function sha256Of(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

async function transfer(
  url: string,
  savePath: string,
  report: (progress: DownloadProgress) => void,
): Promise<void> {
  // ipull leaves rejections unhandled when one of its streams fails or the disk is full.
  const failed = new Promise((_resolve, reject) => process.on('unhandledRejection', reject));
  const download = await downloadFile({ url, savePath, retry: { retries: 3 } });
  let lastPercent = -1;
  download.on('progress', ({ percentage, totalBytes }) => {
    const percent = Math.floor(percentage);
    if (percent > lastPercent) report({ percent: (lastPercent = percent), totalBytes });
  });
  await Promise.race([download.download(), failed]);
}

/** Servers that share a folder take turns, since two writers would damage the file. */
async function fetchInTurn(
  { url, path, sha256 }: Download,
  { report }: CallContext,
): Promise<void> {
  const unchecked = join(dirname(path), '.unchecked', basename(path));
  await mkdir(dirname(unchecked), { recursive: true });
  const unlock = await lock(path, TURN_TAKING);
  try {
    if (existsSync(path)) return;
    await transfer(url, unchecked, report);
    if (sha256 && (await sha256Of(unchecked)) !== sha256) {
      await rm(unchecked);
      throw new Error('the download was damaged and has been deleted');
    }
    await rename(unchecked, path);
  } finally {
    await unlock().catch(() => undefined);
  }
}

export async function load(): Promise<DownloadMethods> {
  return {
    download: (download, context) =>
      fetchInTurn(download, context).then(
        () => null,
        (error: Error & { statusCode?: number }) =>
          error.statusCode ? `the server answered ${error.statusCode}` : error.message,
      ),
  };
}
