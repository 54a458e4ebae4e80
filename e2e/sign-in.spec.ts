import { askForCode, expectTitle, field } from './support/firstRun';
import { button, doubleTextSize, expect, expectAccessible, shown, test } from './support/fixtures';
import { expectNothingCutOff } from './support/layout';

const wrongCode = (code) => (code === '000000' ? '111111' : '000000');

test('acceptance 1: the correct code opens onboarding on a new install', async ({ openApp, server }) => {
  const page = await openApp();
  for (const title of ['Log a meal in seconds', 'See what each meal does']) {
    await expectTitle(page, title);
    await button(page, 'Next').click();
  }
  await expectTitle(page, 'Talk it over with a coach');
  await expectAccessible(page);
  await button(page, 'Get started').click();

  await button(page, 'Country: United Kingdom').click();
  await expect(page.getByRole('button', { name: /\+\d/ }).first()).toHaveText('United Kingdom+44');
  await expectAccessible(page);
  const search = field(page, 'Search by name or code');
  for (const [query, found] of Object.entries({
    turkiye: /^Türkiye/,
    '+353': /^Ireland/,
    usa: /^United States/,
  })) {
    await search.fill(query);
    await expect(page.getByRole('button', { name: /\+\d/ })).toHaveText([found]);
  }
  await button(page, /^United States/).click();

  await field(page, 'Mobile number').fill('202 555');
  await button(page, 'Send code').click();
  await expect(shown(page, 'too short for a number in this country (United States)')).toBeVisible();
  await expectAccessible(page);
  const phone = server.newPhone();
  const code = await askForCode(page, server, phone, phone.replace(/^\+1(...)(...)/, '($1) $2-'));

  // The phone may close the app while the member reads the text.
  await page.reload();
  await expect(shown(page, /^Send a new code in 0:\d\d$/)).toBeVisible();
  await expectAccessible(page);
  await expect(field(page, 'Sign-in code')).toBeFocused();
  await page.keyboard.type('12');
  await page.keyboard.insertText(`${code} is your Metabolic Wellness sign-in code.`);
  await expectTitle(page, 'What’s your name?');
});

test('acceptance 2: five wrong codes show a 10-minute lock, which outlasts a restart', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ now: Date.now(), viewport: { width: 320, height: 568 }, colorScheme: 'dark' });
  await button(page, 'Skip').click();
  const phone = server.newPhone();
  const code = await askForCode(page, server, phone);
  for (let tries = 1; tries <= 4; tries++) {
    await field(page, 'Sign-in code').fill(wrongCode(code));
    await expect(field(page, 'Sign-in code')).toHaveValue('');
    await expect(shown(page, 'That code is not right.')).toBeVisible();
  }
  await field(page, 'Sign-in code').fill(wrongCode(code));
  await expect(shown(page, 'locked for 10 minutes')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^(10:00|9:5\d)$/);

  await page.clock.fastForward('04:00');
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/^(6:00|5:\d\d)$/);
  await expect(button(page, 'Send a new code')).toBeDisabled();
  await expectAccessible(page);
  await doubleTextSize(page);
  await expectNothingCutOff(page);

  // Only this device's clock has moved on, so the server still holds the lock.
  await page.clock.fastForward('06:00');
  await expectTitle(page, 'You can try again');
  await button(page, 'Send a new code').click();
  await expect(page.getByRole('timer')).toHaveText(/^(10:00|9:\d\d)$/);

  await button(page, 'Use another number').click();
  await askForCode(page, server, server.newPhone());
  await expectNothingCutOff(page);
});

test('a coach signs in to the inbox, through a lost connection and a second code', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ now: Date.now(), locale: 'en-US' });
  await button(page, 'Skip').click();
  const phone = server.newCoachPhone();
  await field(page, 'Mobile number').pressSequentially(`00 44 (0)${phone.slice(3)}`);
  await expect(button(page, 'Country: United Kingdom')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Send code').click();
  await expect(shown(page, 'Signing in needs a connection.')).toBeVisible();
  await page.context().setOffline(false);
  await server.codeAfter(phone, () => button(page, 'Send code').click());

  await expect(shown(page, 'Send a new code in')).toBeVisible();
  await page.clock.fastForward('00:30');
  const code = await server.codeAfter(phone, () => button(page, 'Send a new code').click());
  await expect(shown(page, 'A new code is on its way.')).toBeVisible();

  await page.context().setOffline(true);
  await field(page, 'Sign-in code').fill(code);
  await expect(shown(page, 'Signing in needs a connection.')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Sign in').click();
  await expectTitle(page, 'Inbox');

  await button(page, 'Your account').click();
  await button(page, 'About').click();
  await expectTitle(page, 'This is not medical advice');
});

test('a refused token returns to sign-in, which says why, also after a restart, and leads back to Home', async ({
  openMember,
  server,
}) => {
  const { page, account } = await openMember();
  await server.call('POST', '/auth/sign-out', undefined, account.token);
  await page.reload();
  await expect(shown(page, 'You were signed out.')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'You were signed out.')).toBeVisible();
  await field(page, 'Sign-in code').fill(await askForCode(page, server, account.phone));
  await expectTitle(page, 'Today');
});
