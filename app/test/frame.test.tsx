import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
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

test('signing out asks before it discards an unfinished meal', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const draft = { ...testMeal('2020-01-02T12:00:00+00:00'), id: 'lunch', changedMs: 0 };
  const store = await renderMember({
    records: [{ kind: 'deviceValue', id: 'mealDrafts', body: { value: [draft] } }],
  });
  jest.spyOn(store, 'countUnsent').mockReturnValue(0);
  fireEvent.press(screen.getByRole('button', { name: 'Your account' }));
  fireEvent.press(await screen.findByText('Sign out'));
  await waitFor(() => expect(alert.mock.calls[0][0]).toBe('You have an unfinished meal'));
});
