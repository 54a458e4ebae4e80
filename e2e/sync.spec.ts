import { onboardedChanges } from '../core/test/support/records';
import { expectTitle, field, finishOnboarding, signInByPhone } from './support/firstRun';
import { button, expect, shown, test } from './support/fixtures';
import { kcalEaten, logFood } from './support/quickLogs';

// 130 kcal per 100 g.
const RICE = 'White rice, cooked';

const gramsOnServer = async (server, account) =>
  (await server.sync(account)).list('meal').map(({ items }) => items[0].grams);

test('a new member signs in, finishes onboarding, and logs a USDA food and a reading', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await signInByPhone(page, server, server.newPhone());
  await finishOnboarding(page);
  await expect(shown(page, 'Nothing logged today')).toBeVisible();

  // Not among the bundled foods, so it has to come from the server. SR28 gives it 146 kcal per 100 g.
  await logFood(page, 'Elk, roasted', 200);
  await expect(kcalEaten(page)).toHaveText('292');
  await button(page, 'Add a glucose reading').click();
  await field(page, 'Glucose').fill('104');
  await button(page, 'Save').click();
  await expect(page.getByTestId('latest-glucose')).toContainText('104');
});

test('a meal saved offline survives a reload, arrives once, and shows on a second device', async ({
  openMember,
  openApp,
  server,
}) => {
  const { page, account } = await openMember({ serviceWorkers: 'allow' });
  await expect.poll(() => page.evaluate(async () => Boolean(await caches.match('/')))).toBe(true);
  await page.context().setOffline(true);
  await logFood(page, RICE, 200);
  await page.reload();
  await expect(kcalEaten(page)).toHaveText('260');
  await expect(shown(page, /^Offline · \d+ waiting to send$/)).toBeVisible();

  // The first upload is stored, but its answer is lost.
  await page.context().route('**/sync', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.context().setOffline(false);
  await expect(shown(page, /^Offline/)).toHaveCount(0);
  await expect.poll(() => gramsOnServer(server, account)).toEqual([200]);

  const second = await openApp({ account: await server.signIn(account.phone) });
  await expect(kcalEaten(second)).toHaveText('260');
});

test('meals queued before a 401 wait for the same account, and another account neither sees nor sends them', async ({
  openMember,
  server,
}) => {
  const { page, account } = await openMember();
  const other = await server.signIn(server.newPhone());
  await server.sync(other, onboardedChanges());

  await page.context().setOffline(true);
  for (const grams of [100, 200, 300]) await logFood(page, RICE, grams);
  await server.call('POST', '/auth/sign-out', undefined, account.token);
  await page.context().setOffline(false);

  await signInByPhone(page, server, other.phone);
  await expect(shown(page, 'Nothing logged today')).toBeVisible();
  await logFood(page, RICE, 50);
  await expect.poll(() => gramsOnServer(server, other)).toEqual([50]);
  await button(page, 'Your account').click();
  await button(page, /^Sign out/).click();

  await signInByPhone(page, server, account.phone);
  await expect(kcalEaten(page)).toHaveText('780');
  const elsewhere = await server.signIn(account.phone);
  await expect.poll(async () => (await gramsOnServer(server, elsewhere)).sort()).toEqual([100, 200, 300]);
});

test('a save that storage refuses is shown as failed, and what was typed stays', async ({ openMember }) => {
  const { page } = await openMember();
  await button(page, 'Add a glucose reading').click();
  await field(page, 'Glucose').fill('104');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('No space', 'QuotaExceededError');
    };
  });
  await button(page, 'Save').click();
  await expect(shown(page, 'That could not be saved')).toBeVisible();
  await expect(field(page, 'Glucose')).toHaveValue('104');
});

test('a log that the server refuses stays visible until it is discarded', async ({ openMember }) => {
  const { page } = await openMember();
  await page.route('**/sync', async (route) => {
    const request = route.request().postDataJSON();
    const answer = await (await route.fetch({ postData: { ...request, records: [] } })).json();
    const verdicts = request.records.map(({ kind }) => ({ accepted: kind !== 'meal', reason: 'Not today' }));
    await route.fulfill({ json: { ...answer, verdicts } });
  });
  await logFood(page, RICE, 100);
  await expect(kcalEaten(page)).toHaveText('130');
  await button(page, '1 log was not accepted').click();
  await expect(shown(page, 'Not today')).toBeVisible();
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'Nothing logged today')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
});

test('a second tab takes the store over, and can erase it while the first is open', async ({
  openMember,
  server,
}) => {
  const { page, account } = await openMember();
  await logFood(page, RICE, 100);
  const newer = await page.context().newPage();
  await newer.goto(server.url);
  await expect(kcalEaten(newer)).toHaveText('130');
  await expectTitle(page, 'Open in another tab');

  await expect.poll(() => gramsOnServer(server, account)).toEqual([100]);
  await expect(shown(newer, 'waiting to send')).toBeHidden();
  await button(newer, 'Your account').click();
  await button(newer, /^Sign out/).click();
  const kept = async () => [await indexedDB.databases(), localStorage.getItem('session')];
  await expect.poll(() => newer.evaluate(kept)).toEqual([[], null]);
});

test('an account that the server has lost gets its logs back from the device', async ({
  openApp,
  server,
}) => {
  // The device works under a number and an id that the server does not know, until its borrowed token ends.
  const lost = {
    ...(await server.signIn(server.newPhone())),
    phone: server.newPhone(),
    userId: crypto.randomUUID(),
  };
  await server.sync(lost, onboardedChanges());
  const page = await openApp({ account: lost });
  await logFood(page, RICE, 100);
  await expect.poll(() => gramsOnServer(server, lost)).toEqual([100]);
  await server.call('POST', '/auth/sign-out', undefined, lost.token);

  await signInByPhone(page, server, lost.phone);
  await expect(kcalEaten(page)).toHaveText('130');
  const elsewhere = await server.signIn(lost.phone);
  await expect.poll(() => gramsOnServer(server, elsewhere)).toEqual([100]);
});
