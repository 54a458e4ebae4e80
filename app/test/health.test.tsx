import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { centre, DEFAULT_ACTION_IDENTIFIER } from 'expo-notifications';
import { testMedication } from '../../core/test/support/medications';
import { testMeal } from '../../core/test/support/records';
import { goTo, renderMember } from './support/renderApp';

afterEach(() => jest.useRealTimers());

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

test('after midnight, Home keeps last night’s dose and unfinished meal, and Taken marks that dose', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 5, 0, 10), advanceTimers: true });
  const eatenAt = '2027-01-04T23:50:00+00:00';
  const draft = { ...testMeal(eatenAt), id: 'late', changedMs: Date.parse(eatenAt) };
  const store = await renderMember({
    records: [
      { kind: 'medication', id: 'pill', body: testMedication({ times: ['23:00'] }) },
      { kind: 'deviceValue', id: 'mealDrafts', body: { value: [draft] } },
    ],
  });
  expect(await screen.findByText('Yesterday, 23:50')).toBeTruthy();
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Taken: Test medicine at 23:00' })),
  );
  expect(store.logbook.list('dose')).toMatchObject([{ id: 'pill/2027-01-04/23:00', status: 'taken' }]);

  await act(async () =>
    store.save([{ kind: 'dose', body: { ...store.logbook.list('dose')[0], status: 'skipped' } }]),
  );
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Undo' })));
  expect(screen.getByText(/changed again since/)).toBeTruthy();
  expect(store.logbook.list('dose')).toMatchObject([{ status: 'skipped' }]);
});
