import { afterEach, describe, expect, setDefaultTimeout, spyOn, test } from 'bun:test';
import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readSettings } from '../src/config/settings';
import { rowsOf } from '../src/db/connection';
import { openDatabase } from '../src/db/open';
import { clientOf } from './support/client';
import { POSTGRES_URL } from './support/database';
import { scratchPaths } from './support/folders';
import { exampleRecord } from './support/records';
import { SLOW_MS } from './support/server';

setDefaultTimeout(SLOW_MS);
const newPath = scratchPaths();
const DATA_DIR = newPath('with space');

const children = [];
afterEach(() => Promise.all(children.splice(0).map((child) => (child.kill('SIGKILL'), child.exited))));

function spawn(args, env, under = []) {
  const child = Bun.spawn([...under, process.execPath, join(import.meta.dir, '../src/main.ts'), ...args], {
    env: { PORT: '0', DATA_DIR, ...env },
    cwd: newPath('.'),
    stderr: 'pipe',
  });
  children.push(child);
  return child;
}

async function run(args, env) {
  const child = spawn(args, env);
  return { exitCode: await child.exited, output: (await child.stdout.text()) + (await child.stderr.text()) };
}

async function launch(env, under) {
  const child = spawn([], env, under);
  const reader = child.stdout.pipeThrough(new TextDecoderStream()).getReader();
  let output = '';
  async function printed(pattern) {
    while (!pattern.test(output)) {
      const { done, value } = await reader.read();
      if (done) throw new Error(await child.stderr.text());
      output += value;
    }
    return output.match(pattern)[1];
  }
  const url = await printed(/running at (\S+)\n/);
  return {
    child,
    ...clientOf(url, (phone) => printed(new RegExp(`Sign-in code for \\${phone}: (\\d{6})\n`))),
  };
}

describe.skipIf(POSTGRES_URL)('the embedded database', () => {
  test('a first start that was cut short does no harm', async () => {
    fs.mkdirSync(join(DATA_DIR, 'database.part'), { recursive: true });
    fs.writeFileSync(join(DATA_DIR, 'database.part/PG_VERSION'), '17');
    expect((await (await launch()).get('/health')).status).toBe(200);
  });

  test('kill -9 during writes loses no acknowledged write, and a second server is refused', async () => {
    const server = await launch();
    const member = await server.signIn();
    expect(await run([])).toEqual({
      exitCode: 1,
      output: expect.stringContaining('Another server is using'),
    });

    const acknowledged = [];
    const keepWriting = async () => {
      for (;;) {
        const meal = exampleRecord('meal');
        expect((await member.sync([meal])).verdicts).toEqual([{ accepted: true }]);
        if (acknowledged.push(meal) === 40) server.child.kill('SIGKILL');
      }
    };
    await Promise.allSettled([keepWriting(), keepWriting(), keepWriting(), keepWriting()]);
    await server.child.exited;

    const { changes } = await (await launch()).withToken(member.token).sync();
    expect(acknowledged.length).toBeGreaterThanOrEqual(40);
    expect(changes).toEqual(expect.arrayContaining(acknowledged));
  });

  test('a server stops cleanly, and its backup restores into a new folder', async () => {
    const server = await launch();
    const member = await server.signIn();
    const meal = exampleRecord('meal');
    await member.sync([meal]);
    server.child.kill('SIGTERM');
    expect(await server.child.exited).toBe(0);

    const elsewhere = { DATA_DIR: newPath('not/yet/there') };
    expect(await run(['backup', 'copy.gz'])).toMatchObject({ exitCode: 0 });
    expect(await run(['restore', 'copy.gz'], elsewhere)).toMatchObject({ exitCode: 0 });
    expect((await (await launch(elsewhere)).withToken(member.token).sync()).changes).toEqual([meal]);
  });

  test('a server that npm started stops when its shell is ended', async () => {
    const shell = ['/bin/sh', '-c', '"$@"; true', 'sh'];
    const server = await launch({ npm_lifecycle_event: 'start' }, shell);
    server.child.kill('SIGTERM');
    // The pipe closes once the server has ended too.
    expect(await server.child.stderr.text()).toBe('');
    await expect(server.get('/health')).rejects.toThrow();
  });

  test('a commit reaches fsync, and upkeep gives back the room of deleted rows', async () => {
    const { db, upkeep, close } = await openDatabase(readSettings({ DATA_DIR }));
    await db.execute(sql`create table filler as select generate_series(1, 10000)`);
    const fsync = spyOn(fs, 'fsyncSync');
    await db.execute(sql`delete from filler`);
    expect(fsync).toHaveBeenCalled();
    fsync.mockRestore();

    await upkeep();
    expect(await rowsOf(db, sql`select pg_relation_size('filler')::int as bytes`)).toEqual([{ bytes: 0 }]);
    await close();
  });

  test.each([
    [[], { PORT: 'http' }, 'Invalid setting PORT'],
    [['--wbe'], {}, 'Usage'],
    [['backup', 'typo.gz'], { DATA_DIR: 'typo' }, 'There is no database in'],
  ])('%j with %j exits with advice', async (args, env, advice) => {
    expect(await run(args, env)).toEqual({ exitCode: 1, output: expect.stringContaining(advice) });
  });
});
