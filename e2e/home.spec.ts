import { namedZone } from '@metabolic/core/time/zone';
import { instantOn } from '@metabolic/core/time/moment';
import { sampleHistory } from '../demo/history';
import { field } from './support/firstRun';
import { button, expect, shown, test } from './support/fixtures';

const zoneName = 'Europe/London';
const EVENING = instantOn('2026-01-13', '18:20', namedZone(zoneName));

test('what is next and the coaching step are in view, and a double tap logs one thing', async ({
  openMember,
}) => {
  const { page } = await openMember({
    now: EVENING,
    records: sampleHistory({ days: 14, nowMs: EVENING, zoneName }),
  });
  const log = button(page, 'Log planned dinner');
  await expect(log).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('next-step')).toBeInViewport({ ratio: 1 });

  const { x, y, width, height } = await log.boundingBox();
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 60 });
  await expect(page.getByTestId('schedule-line').first()).toContainText('Next · 19:00Metformin');
  await button(page, 'Taken: Metformin at 19:00').click();
  await expect(shown(page, /taken at 18:2\d/)).toBeVisible();
});

test('a member who works on weight alone sees the glucose card from their first reading', async ({
  openMember,
}) => {
  const { page } = await openMember({ profile: { goal: 'weight' } });
  await expect(shown(page, 'Start with a meal or a walk.')).toBeVisible();
  await expect(page.getByTestId('latest-glucose')).toHaveCount(0);

  await button(page, 'Add a glucose reading').click();
  await field(page, 'Glucose').fill('104');
  await button(page, 'Save').click();
  await expect(page.getByTestId('latest-glucose')).toContainText('104');
});

test('a slow click counts although leaving the field shows an error', async ({ openMember }) => {
  const { page } = await openMember({ hasTouch: false });
  await button(page, 'Your account').click();
  await button(page, 'Profile').click();
  await field(page, 'E-mail (optional)').fill('no address');
  const imperial = page.getByRole('radio', { name: 'ft/in and lb' });
  await imperial.click({ delay: 300, position: { x: 40, y: 8 } });
  await expect(imperial).toBeChecked();
  await expect(shown(page, /^Enter an address like/)).toBeVisible();
});
