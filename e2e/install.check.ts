import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { finishOnboarding, signInByPhone } from './support/firstRun';
import { kcalEaten, logFood } from './support/quickLogs';
import { launchServer } from './support/server';

const ROOT = join(__dirname, '..');

// As from a plain shell: this test's own npm run must not steer the installs.
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith('npm_')));
const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, env, encoding: 'utf8' }).trim();

const SOURCES = {
  'the packed tarball': (folder) =>
    join(folder, npm(ROOT, 'pack', '--silent', '--pack-destination', folder).split('\n').at(-1)),
  'a git address': () => `git+${pathToFileURL(ROOT)}`,
};

for (const [name, sourceFor] of Object.entries(SOURCES)) {
  test(`installed from ${name}, the command serves the app and keeps a meal outside the package`, async ({
    page,
  }) => {
    const cwd = mkdtempSync(join(tmpdir(), 'metabolic-install-'));
    writeFileSync(join(cwd, 'package.json'), '{}');
    npm(cwd, 'install', '--no-audit', '--no-fund', sourceFor(cwd));

    const server = await launchServer(
      { DATA_DIR: '' },
      { cwd, command: ['node_modules/.bin/metabolic-wellness'] },
    );
    try {
      const phone = server.newPhone();
      await page.goto(server.url);
      await signInByPhone(page, server, phone);
      await finishOnboarding(page);
      await logFood(page, 'White rice, cooked', 200);
      await expect(kcalEaten(page)).toHaveText('260');

      const elsewhere = await server.signIn(phone);
      await expect.poll(async () => (await server.sync(elsewhere)).list('meal')).toHaveLength(1);
      expect(existsSync(join(cwd, 'data/database'))).toBe(true);
      await page.goto(`${server.url}/docs`);
      await expect(page.getByText('/auth/verify')).toBeVisible();
    } finally {
      await server.stop();
      rmSync(cwd, { recursive: true });
    }
  });
}
