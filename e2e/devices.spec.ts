import { clarityCsv, libreCsv } from '../core/test/support/exportFiles';
import { button, expect, expectAccessible, openTab, shown, test } from './support/fixtures';
import { injectHealthStore } from './support/healthStandIn';
import { injectSensor } from './support/sensorStandIn';

const MINUTE = 60_000;

async function openDevices(page) {
  await button(page, 'Your account').click();
  await button(page, 'Devices').click();
  await expect(page.getByRole('heading', { name: 'Devices' })).toBeVisible();
}

async function pickFile(page, name, text) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file$/).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

const readingsOnServer = async (server, account) =>
  (await server.sync(account))
    .list('sensorDay')
    .flatMap(({ day, seconds, mgdl }) =>
      seconds.map((second, index) => [
        new Date(Date.parse(day) + second * 1000).toISOString().slice(0, 16),
        mgdl[index],
      ]),
    );

test('acceptance 6: a workout in the health store appears once after opening the app twice', async ({
  openMember,
  server,
}) => {
  const run = {
    externalId: 'run-1',
    activity: 'Running',
    startMs: Date.now() - 45 * MINUTE,
    minutes: 30,
    kcal: 300,
  };
  const { page, account } = await openMember({
    prepare: (page) => injectHealthStore(page, { workouts: [run] }),
  });
  await openDevices(page);
  const card = page.getByTestId('health-store');
  await expect(card).toContainText('late readings raise no alert');
  await button(card, 'Connect').click();
  await expect(card).toContainText('Last sync just now');
  await expectAccessible(page);

  const looks = () => page.evaluate(() => Number(sessionStorage.getItem('healthLooks')));
  for (let opening = 0; opening < 2; opening++) {
    const before = await looks();
    await page.reload();
    await expect.poll(looks).toBeGreaterThan(before);
  }
  await openTab(page, 'Health');
  await button(page, /^Exercise/).click();
  await expect(button(page, /^Running/)).toHaveText([/300 kcal.*30 min.*from health data/]);
  await expect
    .poll(async () => (await server.sync(account)).list('exercise'))
    .toMatchObject([{ externalId: 'run-1', source: 'health', kcal: 300 }]);
});

test('a refused health store offers Settings', async ({ openMember }) => {
  const { page } = await openMember({ prepare: (page) => injectHealthStore(page, { answer: 'denied' }) });
  await openDevices(page);
  const card = page.getByTestId('health-store');
  await button(card, 'Connect').click();
  await expect(card).toContainText('You can still log exercise and glucose yourself');
  await button(card, 'Enable in Settings').click();
  await expect.poll(() => page.evaluate(() => sessionStorage.getItem('healthSettings'))).toBe('1');
});

test('a browser says what it cannot connect, and sample data comes and goes', async ({
  openMember,
  server,
}) => {
  const { page, account } = await openMember();
  await openDevices(page);
  await expect(page.getByTestId('health-store')).toContainText('A browser has no health data');
  await expect(page.getByTestId('sensor')).toContainText('Connecting a sensor needs the phone app');

  const count = async () => (await readingsOnServer(server, account)).length;
  await button(page, 'Try sample data').click();
  await expect.poll(count).toBeGreaterThanOrEqual(14 * 288);
  await button(page, 'Remove sample data').click();
  await expect.poll(count).toBe(0);
});

test('a sensor is connected after a warning, goes stale, and keeps its readings when disconnected', async ({
  openMember,
}) => {
  const now = Date.now();
  const readings = [9, 4].map((minutesAgo) => ({ atMs: now - minutesAgo * MINUTE, mgdl: 110 }));
  const { page } = await openMember({
    now,
    prepare: (page) => injectSensor(page, readings, { refusals: 1 }),
  });
  await openDevices(page);
  const card = page.getByTestId('sensor');
  await expect(card).toContainText('not yet tried with a real sensor');
  await button(card, 'Connect').click();
  await expect(shown(page, 'can silence the alarms of its maker’s app')).toBeVisible();
  await button(page, 'I understand, find my sensor').click();
  await button(page, 'CGM 1234').click();
  await expect(shown(page, 'The sensor did not answer')).toBeVisible();
  await button(page, 'CGM 1234').click();
  await expect(card).toContainText(/Newest reading [45] min ago/);

  await page.clock.fastForward(60 * MINUTE);
  await button(card, 'Sync now').click();
  await expect(card).toContainText('Last sync just now');
  await expect(card).toContainText('No reading for 1 h');

  await button(card, 'Disconnect').click();
  await expect(card).toContainText('Not connected');
  await expect(page.getByTestId('imports')).toContainText('2 readings');
});

test('a file is previewed, imported once in the chosen zone and date order, and removed', async ({
  openMember,
  server,
}) => {
  const { page, account } = await openMember();
  await openDevices(page);
  await button(page, 'Import a file').click();

  await pickFile(page, 'report.pdf', '%PDF-1.7');
  await expect(shown(page, 'This is a PDF report')).toBeVisible();

  const rows = [
    ['03-04-2025 08:00', 104],
    ['03-04-2025 08:15', 110],
    ['03-04-2025 08:20', 111, 1],
    ['03-04-2025 08:30', '?'],
  ];
  // This file's date order must not carry over to the next.
  await pickFile(page, 'other.csv', libreCsv([['25-04-2025 08:00', 104]]));
  await expect(button(page, 'Import 1 reading')).toBeVisible();
  await pickFile(page, 'libre.csv', libreCsv(rows));
  await expect(page.getByTestId('import-preview')).toContainText('2 readings');
  await expect(page.getByTestId('skipped-rows')).toContainText(
    /2 rows left out.*First at row 6: “\?”.*Scans/,
  );
  await expect(button(page, 'Choose a date above')).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '4 March 2025 (month first)' }).click();
  await expect(page.getByTestId('import-preview')).toContainText('4 Mar 2025, 08:00');
  await button(page, 'Change time zone').click();
  await page.getByRole('textbox', { name: 'City or region' }).fill('new york');
  await button(page, /^New York/).click();
  expect(await readingsOnServer(server, account)).toEqual([]);

  await button(page, 'Import 2 readings').click();
  await expect(shown(page, '2 readings imported')).toBeVisible();
  await expect
    .poll(() => readingsOnServer(server, account))
    .toEqual([
      ['2025-03-04T13:00', 104],
      ['2025-03-04T13:15', 110],
    ]);

  await pickFile(
    page,
    'again.csv',
    clarityCsv([
      ['2025-03-04T13:00:00', 104],
      ['2025-03-04T13:15:00', 110],
    ]),
  );
  await expect(shown(page, 'You already have every reading in this file.')).toBeVisible();

  await button(page, 'Back').click();
  await expect(page.getByTestId('imports')).toContainText(/2 readings\s*4 Mar 2025/);
  await button(page, 'Remove libre.csv').click();
  await button(page, 'Remove').click();
  await expect.poll(() => readingsOnServer(server, account)).toEqual([]);
});

test('a file imported in the wrong time zone is noticed when it comes again, and replaced', async ({
  openMember,
  server,
}) => {
  const { page, account } = await openMember();
  const file = clarityCsv(
    Array.from({ length: 30 }, (_, index) => [
      new Date(Date.parse('2025-03-04T08:00Z') + index * 5 * MINUTE).toISOString().slice(0, 19),
      100 + index,
    ]),
  );
  await openDevices(page);
  await button(page, 'Import a file').click();
  await pickFile(page, 'clarity.csv', file);
  await button(page, 'Import 30 readings').click();

  await pickFile(page, 'clarity.csv', file);
  await button(page, 'Change time zone').click();
  await page.getByRole('textbox', { name: 'City or region' }).fill('berlin');
  await button(page, /^Berlin/).click();
  await expect(shown(page, 'the one at 4 Mar 2025, 08:00 is saved at 4 Mar 2025, 09:00')).toBeVisible();
  await button(page, 'Remove earlier import').click();
  await button(page, 'Remove').click();
  await button(page, 'Import 30 readings').click();
  const ends = async () => {
    const readings = await readingsOnServer(server, account);
    return [readings.length, readings[0]];
  };
  await expect.poll(ends).toEqual([30, ['2025-03-04T07:00', 100]]);
});
