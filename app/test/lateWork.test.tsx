import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Freeze } from 'react-freeze';
import { Text } from 'react-native';
import { NavigationContext } from '@react-navigation/native';
import { Deferred } from '@/components/Deferred';
import { RecordsContext } from '@/contexts/Records.context';
import { useLogbook } from '@/hooks/useLogbook';
import { useNowFor } from '@/hooks/useTime';
import { deviceZone, screenClock } from '@/lib/clock';
import { formatDate } from '@/lib/format/time';
import { createSyncer } from '@/lib/sync/syncer';
import { newStore, testMeal } from '../../core/test/support/records';

const lunch = { kind: 'meal', body: testMeal('2020-01-02T12:00:00+00:00') };
const nextFrame = () => act(() => jest.advanceTimersByTimeAsync(50));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-06T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

/** A screen whose lower part counts the meals. */
function openScreen() {
  const store = newStore();
  const source = { records: store, zone: deviceZone };
  const navigation = { isFocused: jest.fn(() => true), addListener: jest.fn(() => () => {}) };
  const built = jest.fn();
  function Count() {
    useEffect(() => void built(), []);
    return <Text>{useLogbook('meal').list('meal').length} meals</Text>;
  }
  const tree = (frozen) => (
    <NavigationContext value={navigation}>
      <RecordsContext value={source}>
        <Freeze freeze={frozen}>
          <Deferred>
            <Count />
          </Deferred>
        </Freeze>
      </RecordsContext>
    </NavigationContext>
  );
  render(tree(false));
  return { store, navigation, built, freeze: (frozen) => act(async () => screen.rerender(tree(frozen))) };
}

test('the lower part of a covered screen catches up when the screen is on top again', async () => {
  const { store, navigation } = openScreen();
  navigation.isFocused.mockReturnValue(false);
  await act(() => store.save([lunch]));
  await nextFrame();
  expect(screen.getByText('0 meals')).toBeOnTheScreen();

  navigation.isFocused.mockReturnValue(true);
  navigation.addListener.mock.calls.find(([event]) => event === 'focus')[1]();
  await nextFrame();
  expect(screen.getByText('1 meals')).toBeOnTheScreen();
});

test('the lower part of a frozen tab is not rebuilt when the tab returns', async () => {
  const { built, freeze } = openScreen();
  await freeze(true);
  await freeze(false);
  expect(built).toHaveBeenCalledTimes(1);
});

test('a save in the background is uploaded although no timer fires', async () => {
  const store = newStore();
  const post = jest.fn(async (_path, { records }) => ({
    data: {
      epoch: 'one',
      cursor: 0,
      more: false,
      changes: [],
      verdicts: records.map(() => ({ accepted: true })),
    },
  }));
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  const client = new QueryClient();
  const stop = createSyncer(store, { post }, client).run();
  focusManager.setFocused(false);
  await nextFrame();

  await store.save([lunch]);
  await jest.advanceTimersByTimeAsync(0);
  stop();
  expect(store.listUnsent()).toEqual([]);
});

test('a figure’s time is that of its records’ last change, and follows a clock that is set back', () => {
  const changedMs = Date.parse('2027-01-06T15:00:20Z');
  screenClock.set(changedMs + 5000);
  const { result } = renderHook(() => useNowFor({ changedMs }));
  expect(result.current).toBe(changedMs);
  act(() => screenClock.set(Date.parse('2027-01-06T11:58:00Z')));
  expect(result.current).toBe(Date.parse('2027-01-06T11:58:00Z'));
});

test('a date long past shows its year', () => {
  expect([formatDate('2026-12-28'), formatDate('2026-01-01')]).toEqual(['28 Dec', '1 Jan 2026']);
});
