import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { onboardedChanges } from '../../core/test/support/records';
import { PHONE } from './browser';
import { launchServer } from './server';

export { expect };

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await launchServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /**
   * Opens the app in a browser of its own, signed in as `account` if one is given. `now` sets its clock,
   * `prepare(page)` runs before it loads, and the rest are context options. An error in the page fails the test.
   */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const errors = [];
    await use(async ({ account, now, prepare, ...options } = {}) => {
      const localStorage = account ? [{ name: 'session', value: JSON.stringify(account) }] : [];
      const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
      const context = await browser.newContext({ ...PHONE, storageState, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        const aboutNetwork = /^(Failed to load resource|WebSocket connection)/.test(message.text());
        if (message.type() === 'error' && !aboutNetwork) errors.push(message.text());
      });
      if (now) await page.clock.install({ time: new Date(now) });
      await prepare?.(page);
      await page.goto(server.url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  /** An onboarded member on Home, with `profile` overrides and `records` already stored. */
  openMember: async ({ server, openApp }, use) => {
    await use(async ({ profile, records = [], ...options } = {}) => {
      const account = { ...(await server.signIn(server.newPhone())), isNew: false };
      await server.sync(account, [...records, ...onboardedChanges(profile)]);
      const page = await openApp({ account, ...options });
      await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
      return { page, account };
    });
  },
});

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

/** Screens under the top one stay in the page, so text is looked for among what shows. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const shownById = (page, testId) => page.getByTestId(testId).filter({ visible: true });

export const radio = (page, name) => page.getByRole('radio', { name, exact: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' | ')}`),
  ).toEqual([]);
}

/** As a phone's largest text setting does: the text doubles and the spacing stays. */
export const doubleTextSize = (page) => page.addStyleTag({ content: 'html { font-size: 200% }' });
