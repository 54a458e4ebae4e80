import { testMedication } from '../core/test/support/medications';
import { button, expect, expectAccessible, openTab, radio, shown, test } from './support/fixtures';

/** 6 January 2027 is a Wednesday, and London is on UTC. */
const at = (time, day = '06') => `2027-01-${day}T${time}:00+00:00`;
const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const sheet = (page) => page.getByRole('dialog');
const line = (page, text) =>
  page.getByTestId('schedule').getByTestId('schedule-line').filter({ hasText: text });

async function save(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

async function moveClock(page, time) {
  await page.clock.setSystemTime(new Date(time));
  await page.clock.fastForward('01:00');
}

/** A headless browser has no notification centre, so this keeps what would have shown. */
const standInNotifications = (permission) => (page) =>
  page.addInitScript((given) => {
    window.notices = [];
    window.Notification = class {
      static permission = given;
      constructor(title, { body }) {
        window.notices.push(Object.assign(this, { title, body }));
      }
      close() {}
    };
  }, permission);

test('acceptance 5: 30 minutes at MET 8 and 80 kg show 320 kcal', async ({ openMember, server }) => {
  const { page, account } = await openMember({ now: at('12:00') });
  await button(page, /exercise/i)
    .first()
    .click();
  await radio(page, 'Running').click();
  await field(page, 'Minutes').fill('601');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter 1 to 600 min.')).toBeVisible();
  await field(page, 'Minutes').fill('30');
  await expect(sheet(page)).toContainText('Burned at MET 8');
  await expect(sheet(page)).toContainText('320 kcal');
  await expectAccessible(page);
  await save(page);
  await expect(page.getByTestId('kcal-burned')).toHaveText('320');

  await test.step('the same run from a watch counts once, and the overlap shows', async () => {
    const run = { activity: 'Running', met: 7.5, minutes: 30, kcal: 300, startedAt: at('11:31') };
    await server.sync(account, [
      { kind: 'exercise', body: { ...run, source: 'health', externalId: 'watch' } },
    ]);
    await page.clock.fastForward('01:00');
    await expect(page.getByTestId('kcal-burned')).toHaveText('300');
    await openTab(page, 'Health');
    await button(page, /^Exercise/).click();
    await expect(page.getByText('from health data', { exact: true })).toHaveCount(1);
    await expect(shown(page, 'so it is counted once')).toBeVisible();
  });

  await test.step('a weekly session is logged from Home with one tap', async () => {
    await button(page, 'Schedule').click();
    await field(page, 'Activity').fill('tai');
    await radio(page, 'Tai chi or qi gong').click();
    await field(page, 'Minutes').fill('60');
    await field(page, 'Time').fill('07:00');
    await radio(page, 'Weekly').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'Choose at least one day.')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Wednesday' }).click();
    await save(page);
    await button(page, 'Back').click();
    await openTab(page, 'Today');
    await button(page, 'Log Tai chi or qi gong').click();
    await expect(page.getByTestId('kcal-burned')).toHaveText(String(300 + 264));
    await expect(page.getByTestId('schedule-line')).toHaveText([
      /Done · 07:00Tai chi/,
      /Done · 11:31Running/,
    ]);
  });
});

test('acceptance 9: a dose due at 08:00 and not acted on is missed at 10:01', async ({
  openMember,
  server,
}) => {
  const { page, account } = await openMember({ now: at('07:00'), prepare: standInNotifications('denied') });
  await openTab(page, 'Health');
  await button(page, 'Add medication').click();
  const searched = page.waitForResponse(/\/drugs\?q=metf$/);
  await field(page, 'Name').fill('metf');
  expect((await searched).ok()).toBe(true);
  await button(page, 'Metformin tablet or capsule').click();
  await expect(field(page, 'Dose')).toHaveValue('');
  await field(page, 'Dose').fill('500');
  await radio(page, 'mg').click();
  await field(page, 'Time 1').fill('08:00');
  await expectAccessible(page);
  await save(page);

  await button(page, /^Medications/).click();
  await expect(page.getByTestId('medication-list')).toContainText('Metformin500 mg · 08:00 · Every day');
  await expect(shown(page, 'Notifications are off, so reminders will not show.')).toBeVisible();
  await radio(page, 'History').click();
  const today = page.getByTestId('doses-2027-01-06');
  await moveClock(page, at('09:55'));
  await expect(today).toContainText('Pending');
  await moveClock(page, at('10:00'));
  await expect(today).toContainText('Missed');
  await expect(page.getByTestId('doses-2027-01-05')).toHaveCount(0);

  await test.step('at 17:00 it is marked as taken at 08:05, which the server then holds', async () => {
    await moveClock(page, at('17:00'));
    await today.getByRole('button').click();
    await field(page, 'Taken at').fill('08:05');
    await button(page, 'Taken').click();
    await expect(today).toContainText('500 mg · taken at 08:05Taken');
    await expect
      .poll(async () => (await server.sync(account)).list('dose'))
      .toMatchObject([{ status: 'taken', actedAt: at('08:05') }]);
    expect((await server.sync(account)).list('medication')).toMatchObject([{ rxcui: '1161611' }]);
  });

  await test.step("the next day's new dose leaves it at 500 mg, and it becomes final", async () => {
    await moveClock(page, at('07:00', '07'));
    await radio(page, 'Current').click();
    await page.getByTestId('medication-list').getByRole('button').click();
    await field(page, 'Dose').fill('1000');
    await save(page);
    await radio(page, 'History').click();
    await expect(page.getByTestId('doses-2027-01-07')).toContainText('1,000 mg');
    await expect(today).toContainText('08:00 · 500 mg');
    await moveClock(page, at('17:30', '07'));
    await today.getByRole('button').click();
    await expect(sheet(page)).toContainText('This one is now final.');
    await expect(button(page, 'Skip')).toBeHidden();
  });
});

test('acceptance 10: a blood pressure of 80/90 is blocked with an error', async ({ openMember, server }) => {
  const { page, account } = await openMember({ now: at('12:00'), profile: { units: 'imperial' } });
  await button(page, /more/i).first().click();
  await button(page, 'Blood pressure').click();
  await field(page, 'Systolic (top)').fill('80');
  await field(page, 'Diastolic (bottom)').fill('90');
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('Systolic must be higher than diastolic.');
  await field(page, 'Systolic (top)').fill('251');
  await expect(sheet(page).getByRole('alert')).toHaveText('Enter 70 to 250 mmHg.');
  await field(page, 'Systolic (top)').fill('80');
  // Mending the other number clears the error too.
  await field(page, 'Diastolic (bottom)').fill('55');
  await expect(sheet(page).getByRole('alert')).toHaveCount(0);
  await save(page);

  await openTab(page, 'Health');
  await button(page, /^Blood pressure/).click();
  await expect(page.getByTestId('history').getByRole('button')).toHaveText([/^80\/55 mmHg/]);
  await expect(page.getByRole('img', { name: /^Blood pressure: 80\/55/ })).toBeVisible();
  await expectAccessible(page);

  await test.step('a weight in pounds is edited without drifting', async () => {
    await radio(page, 'Weight').click();
    await button(page, 'Log weight').click();
    await field(page, 'Weight').last().fill('233');
    await save(page);
    await button(page, /^233.0 lb/).click();
    await field(page, 'Time').fill('06:30');
    await save(page);
    await expect
      .poll(async () => (await server.sync(account)).list('weight').slice(1))
      .toMatchObject([{ at: at('06:30'), weightKg: 233 * 0.45359237 }]);
  });
});

test('offline, sleep, stress and a medication are logged, corrected and sent later', async ({
  openMember,
  server,
}) => {
  const { page, account } = await openMember({ now: at('12:00') });
  await page.context().setOffline(true);
  await openTab(page, 'Health');
  for (const quality of ['Good', 'Not good']) {
    await button(page, 'Log sleep').click();
    await radio(page, quality).click();
    await save(page);
  }
  await button(page, 'Log stress').click();
  await radio(page, 'Slightly stressed').click();
  await field(page, 'Note (optional)').fill('Late train');
  await field(page, 'Time').fill('13:00');
  await button(page, 'Save').click();
  await expect(shown(page, 'That time has not come yet.')).toBeVisible();
  await field(page, 'Time').fill('09:00');
  await save(page);

  await button(page, 'Add medication').click();
  await field(page, 'Name').fill('ozem');
  await expect(button(page, /^Ozempic semaglutide · injection/)).toBeVisible();
  await field(page, 'Name').fill('Gliclazide');
  await field(page, 'Dose').fill('0,5');
  await radio(page, 'tablets').click();
  await save(page);

  await button(page, /^Stress/).click();
  await button(page, /Late train/).click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No stress logged yet')).toBeVisible();
  await button(page.getByRole('status').filter({ hasText: 'Stress deleted' }), 'Undo').click();
  await expect(button(page, /Late train/)).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await server.sync(account)).list('stress'))
    .toMatchObject([{ note: 'Late train' }]);
  const held = await server.sync(account);
  expect(held.list('sleep')).toMatchObject([{ date: '2027-01-06', quality: 'not_good' }]);
  expect(held.list('medication')).toMatchObject([{ name: 'Gliclazide', dose: 0.5, unit: 'tablet' }]);
});

test('reminders show on time, open their screen, and stay quiet once done or turned off', async ({
  openMember,
}) => {
  const medication = (name, time) => ({ kind: 'medication', body: testMedication({ name, times: [time] }) });
  const { page } = await openMember({
    now: at('07:50'),
    prepare: standInNotifications('granted'),
    records: [medication('Early', '08:00'), medication('Ahead', '09:00'), medication('Silent', '09:30')],
  });
  const notices = () => page.evaluate(() => window.notices.map(({ title, body }) => `${title}: ${body}`));

  await openTab(page, 'Health');
  await button(page, /^Reminders/).click();
  await page.getByRole('switch', { name: /^Silent/ }).click();
  await page.getByRole('switch', { name: /^Sleep reminder/ }).click();
  await field(page, 'Reminder time').fill('09:45');
  await expectAccessible(page);

  await moveClock(page, at('08:00'));
  await expect.poll(notices).toEqual(['Time for your 08:00 medication: Early, 500 mg']);
  await page.evaluate(() => window.notices[0].onclick());
  await expect(page.getByRole('heading', { name: 'Your medications' })).toBeVisible();

  await test.step('after a restart, the unanswered dose is still pending on Home', async () => {
    await moveClock(page, at('08:39'));
    await page.reload();
    await expect(page.getByTestId('schedule-line')).toHaveText([
      /Next · 08:00Early/,
      /Ahead/,
      /Silent/,
      /Sleep reminder/,
    ]);
    await button(page, 'Taken: Early at 08:00').click();
    await expect(line(page, 'Early')).toContainText('taken at 08:40');
    await button(page, 'Skip Ahead at 09:00').click();
    await expect(line(page, 'Ahead')).toContainText('Skipped');
  });

  await moveClock(page, at('09:45'));
  await expect.poll(notices).toEqual([expect.stringMatching(/^How did you sleep/)]);
  await page.evaluate(() => window.notices[0].onclick());
  await radio(page, 'Normal').click();
  await save(page);
  await expect(line(page, 'Sleep reminder')).toContainText('Last night: Normal');
});
