#!/usr/bin/env node
// The installed command: runs the bundled server, with the web app, under the Bun that this package depends on.
const { spawn } = require('node:child_process');
const { dirname, join } = require('node:path');

const bunPackage = require.resolve('bun/package.json');
const bun = join(dirname(bunPackage), require(bunPackage).bin.bun);
const main = require.resolve('../dist/server/main.js');

// --smol collects garbage sooner, which keeps a busy server's memory down.
const server = spawn(bun, ['--smol', main, '--web', join(main, '../../web'), ...process.argv.slice(2)], {
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));
// npx signals the shell that it runs this in, and Debian's shell dies without passing that on.
const { ppid } = process;
if (process.env.npm_lifecycle_event) setInterval(() => process.ppid !== ppid && server.kill(), 100);
server.on('exit', (code) => process.exit(code ?? 1));
