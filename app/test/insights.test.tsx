import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { momentAt } from '@metabolic/core/time/moment';
import { deviceZone } from '@/lib/clock';
import { RICE, mealOf, typedAt } from '../../core/test/support/coaching';
import { centre } from './support/notificationCentre';
import { goTo, renderMember } from './support/renderApp';

const minutesAgo = (minutes) => momentAt(Date.now() - minutes * 60_000, deviceZone);
async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('a typed low notifies and shows its guidance, and a correction takes both back', async () => {
  const store = await renderMember();
  await goTo('TypedReading');
  fireEvent.changeText(screen.getByLabelText('Glucose'), '27');
  await press('Save');
  await screen.findByRole('button', { name: 'Edit reading' });
  await waitFor(() => expect(centre.shown.get('glucose/veryLow').request.content.body).toMatch(/^27 mg\/dL/));

  const [{ id, at }] = store.logbook.list('typedReading');
  await act(() => store.save([{ kind: 'typedReading', id, body: { at, mgdl: 127 } }]));
  await waitFor(() => expect(centre.shown.size).toBe(0));
  expect(screen.queryByTestId('alert-guidance')).toBeNull();
});

test('a meter reminder follows its meal, and goes once the check is made', async () => {
  const lunch = mealOf(minutesAgo(70), [RICE]);
  const store = await renderMember({ records: [typedAt(minutesAgo(90), 118), lunch] });
  const minutesAfter = ({ eatenAt }) =>
    (centre.scheduled.get('meter-check').trigger.date - Date.parse(eatenAt)) / 60_000;
  await press('Remind me');
  await waitFor(() => expect(minutesAfter(lunch.body)).toBe(120));

  const moved = { ...lunch.body, eatenAt: minutesAgo(80) };
  await act(() => store.save([{ ...lunch, body: moved }]));
  await waitFor(() => expect(minutesAfter(moved)).toBe(120));

  await act(() => store.save([typedAt(minutesAgo(0), 180)]));
  await waitFor(() => expect(centre.scheduled.has('meter-check')).toBe(false));
  await goTo('Insights');
  expect(await screen.findByText('Up 62 mg/dL after lunch')).toBeOnTheScreen();
  await goTo('Insights', { view: 'foods' });
  expect(await screen.findByText('+62')).toBeOnTheScreen();
});
