import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { BackHandler } from 'react-native';
import { endSession, session } from '@/lib/account/session';
import { requestCode, verifyCode } from '@/services/account';
import { ApiFailure } from '@/services/api';
import { testMeal } from '../../core/test/support/records';
import { goTo, renderApp, renderMember, renderSignedOut } from './support/renderApp';

jest.mock('@/services/account');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const press = (name, role = 'button') =>
  act(async () => void fireEvent.press(screen.getByRole(role, { name })));
const type = (label, text) => act(async () => void fireEvent.changeText(screen.getByLabelText(label), text));
const expectTitle = async (name) => expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();

const backListeners = new Set();
BackHandler.addEventListener = (_, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
};
const pressSystemBack = () => act(async () => [...backListeners].reverse().some((listener) => listener()));

test('a typed number and code reach the server clean, and each refusal has its words', async () => {
  requestCode.mockResolvedValue({ expiresInSec: 600 });
  verifyCode.mockRejectedValue(new ApiFailure({ code: 'locked', message: '', retryAfterSec: 600 }));
  renderSignedOut();
  await press('Skip');
  await press('Country: United Kingdom');
  await type('Search by name or code', 'zzz');
  await expectTitle('No country matches');
  await pressSystemBack();
  await type('Mobile number', '07700 900900');
  const refusals = {
    rate_limited: /Try again in 5 min\.$/,
    sms_failed: /^The text could not be sent/,
    internal: /on our side/,
  };
  for (const [code, words] of Object.entries(refusals)) {
    requestCode.mockRejectedValueOnce(new ApiFailure({ code, message: '', retryAfterSec: 241 }));
    await press('Send code');
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  await press('Send code');
  await type('Sign-in code', '123 456');
  expect(verifyCode.mock.calls).toEqual([[{ phone: '+447700900900', code: '123456' }]]);
  await expectTitle('Sign-in is locked');
});

test('the four steps store a profile and a first weight, and the back button keeps the answers', async () => {
  const store = await renderApp({ account: { phone: '+447700900900' } });
  await expectTitle('What’s your name?');
  await type('Name', 'Member');
  await press('Next');
  await type('Height', '180');
  await pressSystemBack();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Member');
  await press('Next');
  await type('Weight', '82,5');
  await press('Next');
  await press(/^Glucose/, 'radio');
  await press('Sensor', 'radio');
  await press('Next');
  await press('Finish');
  expect(store.logbook.list('profile')).toEqual([]);
  await press(/I accept/, 'checkbox');
  await press('Finish');
  await expectTitle('Today');
  expect(store.logbook.list('profile')).toMatchObject([
    { heightCm: 180, glucoseUnit: 'mmol/L', measuresWith: 'sensor' },
  ]);
  expect(store.logbook.list('weight')).toMatchObject([{ weightKg: 82.5 }]);
  expect(store.logbook.get('deviceValue', 'onboarding')).toBeUndefined();
});

test('Profile stores an edit, and an export is shared as a file that goes at sign-out', async () => {
  const store = await renderMember({
    records: [{ kind: 'meal', body: testMeal('2020-01-02T12:00:00+00:00') }],
  });
  await goTo('Profile');
  await press(/^Export meals/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.calls[0];
  expect(options.mimeType).toBe('text/csv');
  expect(await new File(uri).text()).toContain('lunch,Test food,150,300');

  await type('Target weight', '72');
  await press('Save');
  expect(store.logbook.get('profile', 'me').targetWeightKg).toBe(72);
  await goTo('About');
  await expectTitle('Where the figures come from');

  await act(() => endSession(session.get(), 'signedOut', false));
  expect(new File(uri).exists).toBe(false);
});
