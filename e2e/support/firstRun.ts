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
