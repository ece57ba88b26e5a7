import type { DownloadProgress } from './downloadProcess';

const BAR_WIDTH = 25;
const PERCENT_PER_LINE = 10;
const MIN_SHOWN_BYTES = 5e6;

/** A bar on a terminal. Elsewhere, and beside other output, a line for each tenth. */
export function showProgress(name: string, isAlone: boolean): (progress: DownloadProgress) => void {
  let lastLine = -1;
  return ({ percent, totalBytes }) => {
    if (totalBytes < MIN_SHOWN_BYTES) return;
    const label = `Downloading ${name} (${Math.round(totalBytes / 1e6)} MB)`;
    const line = Math.floor(percent / PERCENT_PER_LINE);
    if (isAlone && process.stdout.isTTY) {
      const bar = '█'.repeat((percent * BAR_WIDTH) / 100).padEnd(BAR_WIDTH, '░');
      process.stdout.write(`${lastLine < 0 ? `${label}\n` : '\r'}${bar} ${percent}%`);
      if (percent === 100) process.stdout.write('\n');
    } else if (line > lastLine) console.log(`${label}: ${percent}%`);
    lastLine = line;
  };
}
