import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { newReadingChanges } from '@metabolic/core/glucose/readings';
import { HOUR_MS, MINUTE_MS } from '@metabolic/core/time/duration';
import { dayAt, momentAt } from '@metabolic/core/time/moment';
import { spreadApart } from '@/components/charts/plot';
import { deviceZone } from '@/lib/clock';
import { navigationRef, openDestination } from '@/lib/navigationRef';
import { sensorLink } from '@/lib/sensor/sensorLink';
import { level, readingsFrom } from '../../core/test/support/glucose';
import { newStore, testMeal } from '../../core/test/support/records';
import { goTo, renderMember } from './support/renderApp';

const sensorRecords = (readings) => [
  {
    kind: 'glucoseOrigin',
    id: 'sensor',
    body: { type: 'sensor', label: 'Sensor', addedAt: '2020-01-01T00:00:00Z' },
  },
  ...newReadingChanges(newStore().logbook, 'sensor', readings).changes,
];

test('a reading typed in mmol/L is stored in mg/dL', async () => {
  const store = await renderMember({ profile: { glucoseUnit: 'mmol/L' } });
  await goTo('TypedReading', { tag: 'fasting' });
  fireEvent.changeText(await screen.findByLabelText('Glucose', { exact: true }), '5,5');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() =>
    expect(store.logbook.list('typedReading')).toMatchObject([{ mgdl: 5.5 * 18.016, tag: 'fasting' }]),
  );
});

test('changing only the tag of a reading shown in mmol/L keeps its value', async () => {
  const store = await renderMember({
    profile: { glucoseUnit: 'mmol/L' },
    records: [{ kind: 'typedReading', id: 'reading', body: { at: '2020-01-02T07:00:00+00:00', mgdl: 127 } }],
  });
  await goTo('TypedReading', { id: 'reading' });
  fireEvent.press(await screen.findByRole('radio', { name: 'After meal' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() =>
    expect(store.logbook.list('typedReading')).toMatchObject([{ mgdl: 127, tag: 'afterMeal' }]),
  );
});

test('a reminder tapped while a reading is being corrected opens a form of its own', async () => {
  await renderMember({
    records: [{ kind: 'typedReading', id: 'reading', body: { at: '2020-01-02T07:00:00+00:00', mgdl: 127 } }],
  });
  await goTo('TypedReading', { id: 'reading' });
  const reminder = { name: 'TypedReading', params: { tag: 'afterMeal' } };
  await act(async () => openDestination(reminder));
  await act(async () => openDestination(reminder));
  const { routes } = navigationRef.getRootState();
  expect(routes.slice(1).map(({ params }) => params)).toEqual([{ id: 'reading' }, { tag: 'afterMeal' }]);
  expect(screen.getByLabelText('Glucose', { exact: true })).toHaveDisplayValue('');
});

test("the day's chart, the comparison and the meal's page all draw a meal's response", async () => {
  const eatenMs = Date.parse('2020-01-02T12:00:00Z');
  const readings = readingsFrom('2020-01-02T11:30:00Z', [...level(100, 10), 150, ...level(100, 20)]);
  await renderMember({
    records: [{ kind: 'meal', body: testMeal(momentAt(eatenMs, deviceZone)) }, ...sensorRecords(readings)],
  });
  await goTo('Tabs', { screen: 'Glucose', params: { day: dayAt(eatenMs, deviceZone) } });
  const chart = await screen.findByRole('img', { name: /highest 150 mg\/dL/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(within(chart).getByTestId('curve')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Compare meals' }));
  fireEvent.press(await screen.findByTestId('compare-lunch'));
  expect(await screen.findByTestId('score-working')).toHaveTextContent(/A rise of 50 mg\/dL−40.*Score60/);
});

test('a sensor that has been silent for over an hour gets a banner, and its value no arrow', async () => {
  const atMs = Date.now() - 3 * HOUR_MS - MINUTE_MS;
  const link = {
    sensorId: 'sensor',
    name: 'Sensor',
    pairedMs: 0,
    completeToMs: atMs,
    newestReadingMs: atMs,
    lastSyncMs: Date.now(),
  };
  await renderMember({
    records: [sensorLink.change(link), ...sensorRecords([{ atMs, mgdl: 270, trend: 'rising' }])],
  });
  expect(screen.getByText(/^No reading from your sensor for 3 h/)).toBeOnTheScreen();
  expect(screen.getByTestId('latest-glucose')).toHaveTextContent(/270.*3 h ago/);
  expect(screen.queryByLabelText('rising')).toBeNull();
});

test('meal markers stay on their times where there is room, and never overlap or leave the chart', () => {
  expect(spreadApart([50, 150, 250], 44, 320)).toEqual([50, 150, 250]);
  expect(spreadApart([150, 150], 44, 320)).toEqual([128, 172]);
  expect(spreadApart([5, 310, 315], 44, 320)).toEqual([22, 254, 298]);
});
