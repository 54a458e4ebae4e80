import { fireEvent, screen } from '@testing-library/react-native';
import { testMeal } from '../../core/test/support/records';
import { renderMember } from './support/renderApp';

test('offline, the header counts what waits to be sent', async () => {
  await renderMember({ records: [{ kind: 'meal', body: testMeal('2020-01-02T12:00:00+00:00') }] });
  expect(screen.getByText(/^Offline · \d+ waiting to send$/)).toBeOnTheScreen();
});

test('the avatar opens the account menu', async () => {
  await renderMember();
  fireEvent.press(screen.getByRole('button', { name: 'Your account' }));
  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
});
