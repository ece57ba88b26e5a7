import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, type Page } from '@playwright/test';

import type { Tables } from '@/domain/ports/store';
import { openStore } from '@/infrastructure/sqlite/openStore';
import type { Sql } from '@/infrastructure/sqlite/sql';
import { memorySql } from '@/tests/support/memorySql';

/** expo-sqlite keeps each database in a pooled file, behind a header that starts with its path. */
const HEADER_BYTES = 4096;

/** Reads the database's bytes as base64, after replacing them with those at `sourceUrl` if given. */
async function inBrowser([headerBytes, sourceUrl]: [number, string?]): Promise<string> {
  async function find(
    folder: FileSystemDirectoryHandle,
  ): Promise<FileSystemFileHandle | undefined> {
    for await (const entry of folder.values()) {
      if (entry.kind === 'directory') {
        const found = await find(entry as FileSystemDirectoryHandle);
        if (found) return found;
      } else if (
        (await (await (entry as FileSystemFileHandle).getFile()).slice(0, 512).text()).includes(
          'study.db\0',
        )
      )
        return entry as FileSystemFileHandle;
    }
  }
  const handle = (await find(await navigator.storage.getDirectory()))!;
  const file = await handle.getFile();
  if (!sourceUrl) {
    const reader = new FileReader();
    reader.readAsDataURL(new Blob([await file.slice(headerBytes).arrayBuffer()]));
    await new Promise((resolve) => (reader.onloadend = resolve));
    return (reader.result as string).split(',')[1]!;
  }
  const parts = [
    await file.slice(0, headerBytes).arrayBuffer(),
    await (await fetch(sourceUrl)).blob(),
  ];
  const writer = await handle.createWritable();
  await writer.write(new Blob(parts));
  await writer.close();
  return '';
}

/** Passed as text, since a transpiler's helpers do not exist in the page. */
function runInBrowser(page: Page, sourceUrl?: string): Promise<string> {
  const call = `((__name) => (${inBrowser})(${JSON.stringify([HEADER_BYTES, sourceUrl])}))((f) => f)`;
  return page.evaluate(call);
}

async function copyOfDatabase(page: Page) {
  // A read fails, or is torn, while the app is writing.
  for (let triesLeft = 50; ; triesLeft--) {
    try {
      const sql = memorySql(Buffer.from(await runInBrowser(page), 'base64'));
      if (sql.database.pragma('quick_check', { simple: true }) === 'ok') return sql;
      throw new Error('The database is damaged.');
    } catch (error) {
      if (triesLeft === 0) throw error;
      await page.waitForTimeout(100);
    }
  }
}

/** Runs a query on a copy of the app's database as it is now. */
export async function queryDevice<Row = Record<string, unknown>>(
  page: Page,
  query: string,
): Promise<Row[]> {
  return (await copyOfDatabase(page)).getAllAsync<Row>(query, []);
}

/** Closes the onboarded app, writes to its database through its own tables, and opens it at `path`. */
export async function seed(
  page: Page,
  write: (tables: Tables, sql: Sql) => Promise<unknown>,
  path = '/',
): Promise<void> {
  const { origin } = new URL(page.url());
  // Any page of the same origin that is not the app.

  await page.goto(`${origin}/health`);
  const sql = await copyOfDatabase(page);
  await (await openStore(sql)).write((tables) => write(tables, sql));

  const bytes = sql.database.serialize();
  const source = createServer((_, response) =>
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end(bytes),
  );
  await once(source.listen(0, '127.0.0.1'), 'listening');
  const sourceUrl = `http://127.0.0.1:${(source.address() as AddressInfo).port}`;
  // The closed page's worker may hold the file a moment longer.
  await expect(() => runInBrowser(page, sourceUrl)).toPass({ timeout: 60_000 });
  source.close();
  await page.goto(origin + path);
}
