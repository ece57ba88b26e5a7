import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { openStore } from '@/infrastructure/sqlite/openStore';
import { aCardWith, insertCards } from '@/tests/support/histories';
import { memorySql } from '@/tests/support/memorySql';
import { aSession, SAMPLE_TIME } from '@/tests/support/samples';

const KILLS = { grade: 17, return: 20, migration: 13 };

const folder = mkdtempSync(join(tmpdir(), 'device-kills-'));
after(() => rmSync(folder, { recursive: true }));

async function startingFile(job: string) {
  const path = join(folder, `${job}.db`);
  writeFileSync(path, '');
  if (job === 'migration') return path;
  const sql = memorySql(path);
  const store = await openStore(sql);
  await store.write(async (tables) => {
    await tables.sessions.insert(aSession({ id: 'session' }));
    await insertCards(tables, aCardWith({ id: 'card' }, [[3, 4]], SAMPLE_TIME));
  });
  sql.database.close();
  return path;
}

/** All that the next launch would find. */
function contentsOf(path: string) {
  const { database } = memorySql(path);
  assert.equal(database.pragma('integrity_check', { simple: true }), 'ok');
  const objects = database.prepare('SELECT type, name FROM sqlite_master').all() as {
    type: string;
    name: string;
  }[];
  const contents = JSON.stringify([
    database.pragma('user_version'),
    objects.map(({ type, name }) =>
      type === 'table' ? database.prepare(`SELECT * FROM ${name}`).all() : name,
    ),
  ]);
  database.close();
  return contents;
}

let runCount = 0;

async function run(start: string, job: string, death: string) {
  const path = join(folder, `run-${runCount++}.db`);
  copyFileSync(start, path);
  const child = fork(new URL('./doomedDevice.ts', import.meta.url), [path, job, death], {
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  let output = '';
  child.stdout!.on('data', (text) => {
    output += text;
    if (death === 'duringCommit') child.kill('SIGKILL');
  });
  const [, signal] = await once(child, 'close');
  assert.equal(signal, death === 'never' ? null : 'SIGKILL');
  return { path, output };
}

for (const [job, kills] of Object.entries(KILLS)) {
  test(`${kills} kills during a ${job} each leave the old state or the new`, async () => {
    const start = await startingFile(job);
    const whole = await run(start, job, 'never');
    const states = [contentsOf(start), contentsOf(whole.path)];
    const statementCount = Number(whole.output);
    assert.ok(statementCount < kills, 'There is a kill after every statement.');

    const seen = new Set<number>();
    for (let kill = 1; kill <= kills; kill++) {
      const death = kill <= statementCount ? String(kill) : 'duringCommit';
      const { path } = await run(start, job, death);
      const state = states.indexOf(contentsOf(path));
      assert.notEqual(state, -1, `A kill at ${death} left the work half done.`);
      seen.add(state);
      const sql = memorySql(path);
      await (await openStore(sql)).read(({ cards }) => cards.totals());
      sql.database.close();
    }
    assert.equal(seen.size, 2);
  });
}
