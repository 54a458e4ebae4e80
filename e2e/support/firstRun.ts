import { button, expect } from './fixtures';

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const choice = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name}`) });
export const expectTitle = (page, name) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

export async function fillIn(page, answers) {
  for (const [name, text] of Object.entries(answers)) await field(page, name).fill(text);
}

/** From the phone screen to the code boxes. Returns the code that was sent. */
export async function askForCode(page, server, phone, typed = phone) {
  await field(page, 'Mobile number').fill(typed);
  const code = await server.codeAfter(phone, () => button(page, 'Send code').click());
  await expectTitle(page, 'Enter your code');
  return code;
}

/** From the welcome panels or the phone screen, through the code. */
export async function signInByPhone(page, server, phone) {
  const skip = button(page, 'Skip');
  await expect(skip.or(field(page, 'Mobile number'))).toBeVisible();
  if (await skip.isVisible()) await skip.click();
  await field(page, 'Sign-in code').fill(await askForCode(page, server, phone));
}

/** The four steps, with a weight goal, to Home. */
export async function finishOnboarding(page) {
  await fillIn(page, { Name: 'Test Member' });
  await button(page, 'Next').click();
  await fillIn(page, { Height: '180', Weight: '90' });
  await button(page, 'Next').click();
  await choice(page, 'Both').click();
  await fillIn(page, { 'Target weight': '80' });
  await button(page, 'Next').click();
  await page.getByRole('checkbox', { name: /I accept/ }).click();
  await button(page, 'Finish').click();
  await expectTitle(page, 'Today');
}
