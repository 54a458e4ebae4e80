import { button, expect, test } from './support/fixtures';

test('a sheet stays in view when a keyboard leaves it less room than it needs', async ({ openMember }) => {
  const { page } = await openMember();
  await button(page, /^(Add|Log).*(reading|glucose)/i)
    .last()
    .click();
  const field = page.getByRole('dialog').getByRole('textbox').first();
  await expect(field).toBeInViewport({ ratio: 1 });
  // The sheet follows a change of room by other means while it is still opening.
  await page.getByRole('dialog').getByRole('heading').hover();
  await page.setViewportSize({ width: 390, height: 380 });
  await expect(field).toBeInViewport({ ratio: 1 });
});

test('the Tab key never reaches the screen under a sheet', async ({ openMember }) => {
  const { page } = await openMember();
  await button(page, 'Your account').press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  for (let presses = 0; presses < 10; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[role=main] :focus')).toHaveCount(0, { timeout: 100 });
  }
});
