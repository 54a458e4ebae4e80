// Fills dist/ with what the installed package runs. npm calls this after every install, since `prepare` is the
// only script that it runs for a git dependency, but names a resolved package only when it is packing one.
import { cpSync, rmSync } from 'node:fs';
import { dependencies } from '../package.json';

if (process.env.npm_package_resolved) {
  await import('./build');
  rmSync('dist', { recursive: true, force: true });
  await Bun.build({
    entrypoints: ['server/src/main.ts'],
    outdir: 'dist/server',
    target: 'bun',
    // These read files of their own, so they are installed and not bundled.
    external: Object.keys(dependencies),
  });
  for (const folder of ['migrations', 'generated']) {
    cpSync(`server/src/db/${folder}`, `dist/db/${folder}`, { recursive: true });
  }
  cpSync('app/dist', 'dist/web', { recursive: true });
}
