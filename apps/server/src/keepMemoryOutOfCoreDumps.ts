import { writeFile } from 'node:fs/promises';

/**
 * Audio passes through this process, so a core dump would record it. Node cannot lower its own core
 * limit, but Linux lets a process leave all its memory out. Other systems dump none by default.
 */
export async function keepMemoryOutOfCoreDumps(): Promise<void> {
  if (process.platform !== 'linux') return;
  await writeFile('/proc/self/coredump_filter', '0').catch(() =>
    console.warn('Core dumps could hold audio. Start the server under `ulimit -c 0`.'),
  );
}
