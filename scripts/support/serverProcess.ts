import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { clientOf, type Client } from './client';

export interface ServerProcess extends Client {
  pid: number | undefined;
  stop(): Promise<void>;
}

export interface Launch {
  cwd: string;
  command: [string, ...string[]];
}

const FROM_SOURCE: Launch = {
  cwd: `${__dirname}/../..`,
  command: ['node_modules/.bin/bun', '--smol', 'server/src/main.ts', '--web', 'app/dist'],
};

/** The real server in a process of its own, in memory unless `settings` say otherwise, serving the web build. */
export async function spawnServer(
  settings: Record<string, string | undefined> = {},
  { cwd, command: [program, ...args] } = FROM_SOURCE,
): Promise<ServerProcess> {
  const child = spawn(program, args, {
    cwd,
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: 'memory', TRUST_PROXY: '1', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  const exited = once(child, 'exit');

  async function printed(pattern: RegExp, from = 0): Promise<string> {
    for (;;) {
      const found = output.slice(from).match(pattern)?.[1];
      if (found) return found;
      await Promise.race([once(child.stdout, 'data'), exited.then(() => Promise.reject(new Error(output)))]);
    }
  }
  return {
    ...clientOf(await printed(/(http:\/\/[\w.]+:\d+)/), async (phone, send) => {
      const from = output.length;
      await send();
      return printed(new RegExp(`\\${phone}: (\\d{6})`), from);
    }),
    pid: child.pid,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
