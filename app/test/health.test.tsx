import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { centre, DEFAULT_ACTION_IDENTIFIER } from 'expo-notifications';
import { testMedication } from '../../core/test/support/medications';
import { goTo, renderMember } from './support/renderApp';

test('exercise is stored with its energy', async () => {
  const store = await renderMember();
  await goTo('ExerciseEntry');
  await act(async () => fireEvent.press(await screen.findByRole('radio', { name: 'Running' })));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Minutes'), '30'));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  expect(store.logbook.list('exercise')).toMatchObject([
    { met: 8, minutes: 30, kcal: 320, source: 'manual' },
  ]);
});

test('a tap on a dose reminder opens Medications, and denied notifications show a warning there', async () => {
  await renderMember({
    records: [{ kind: 'medication', body: testMedication({ since: '2020-01-01T00:00:00+00:00' }) }],
  });
  await waitFor(() => expect(centre.scheduled.size).toBe(1));
  const [request] = centre.scheduled.values();

  centre.permission = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };
  const response = { actionIdentifier: DEFAULT_ACTION_IDENTIFIER, notification: { date: 1, request } };
  await act(async () => Promise.all([...centre.listeners].map((listener) => listener(response))));
  expect(await screen.findByText('Your medications')).toBeTruthy();
  expect(await screen.findByRole('button', { name: 'Enable in Settings' })).toBeTruthy();
});
