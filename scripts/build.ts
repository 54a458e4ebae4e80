// Builds what is missing or older than its sources: `bun scripts/build.ts [catalog] [database] [web]`.
import { statSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(import.meta.dir, '..');

interface Step {
  name: string;
  output: string;
  sources: string[];
  command: string[];
  cwd: string;
}

const STEPS: Step[] = [
  {
    name: 'catalog',
    output: 'catalog/generated/everyday-foods.json',
    sources: ['catalog/{src,tables}/**', 'core/src/{foods,schemas}/**'],
    command: [process.execPath, 'src/build/main.ts'],
    cwd: 'catalog',
  },
  {
    name: 'database',
    output: 'server/src/db/generated/empty-database.tgz',
    sources: ['scripts/emptyDatabase.ts', 'package-lock.json'],
    command: [process.execPath, 'scripts/emptyDatabase.ts'],
    cwd: '.',
  },
  {
    name: 'web',
    output: 'app/dist/index.html',
    sources: [
      'app/*.*',
      'app/{src,public}/**',
      'core/src/**',
      'catalog/{src,generated}/**',
      'package-lock.json',
    ],
    command: ['npx', 'expo', 'export', '--platform', 'web'],
    cwd: 'app',
  },
];

const modifiedMs = (path: string): number =>
  statSync(join(ROOT, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

function isFresh({ output, sources }: Step): boolean {
  const builtMs = modifiedMs(output);
  return sources.every((pattern) =>
    [...new Bun.Glob(pattern).scanSync(ROOT)].every((source) => modifiedMs(source) <= builtMs),
  );
}

const only = process.argv.slice(2);
for (const step of STEPS) {
  if ((only.length > 0 && !only.includes(step.name)) || isFresh(step)) continue;
  console.log(`Building the ${step.name}…`);
  const { exitCode } = Bun.spawnSync(step.command, {
    cwd: join(ROOT, step.cwd),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  if (exitCode !== 0) process.exit(exitCode);
}
