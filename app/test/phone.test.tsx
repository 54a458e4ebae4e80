import { momentAt } from '@metabolic/core/time/moment';
import { onlineManager } from '@tanstack/react-query';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FieldProblem } from '@/components/fields/FieldFrame';
import { fromPickerDate, pickerValue } from '@/components/fields/pickerDate';
import { NoticeHost, showNotice } from '@/components/Notice';
import { useFormScrolling } from '@/layouts/keyboardScrolling';
import { deviceZone, tickScreenClock } from '@/lib/clock';
import { watchConnectivity } from '@/lib/connectivity';

function travelTo(timeZone) {
  jest.spyOn(require('expo-localization'), 'getCalendars').mockReturnValue([{ timeZone }]);
  tickScreenClock();
}

test('after a journey the clock is local, although Date keeps the old zone', () => {
  const noon = Date.parse('2026-07-01T12:00:00Z');
  travelTo('Asia/Kolkata');
  expect(momentAt(noon, deviceZone)).toBe('2026-07-01T17:30:00+05:30');
  travelTo('Europe/London');
  expect(momentAt(noon, deviceZone)).toBe('2026-07-01T13:00:00+01:00');
});

test.each(['Pacific/Auckland', 'Pacific/Honolulu'])(
  'the pickers show and return what was chosen in %s',
  (zone) => {
    travelTo(zone);
    const time = pickerValue({ mode: 'time', value: '07:05' });
    const date = pickerValue({ mode: 'date', value: '2026-03-08' });
    const shown = ({ value, timeZoneName }) => value.toLocaleString('sv', { timeZone: timeZoneName ?? zone });
    expect(shown(time)).toContain('07:05');
    expect(shown(date)).toContain('2026-03-08');
    expect(fromPickerDate(time.value, 'time')).toBe('07:05');
    expect(fromPickerDate(date.value, 'date')).toBe('2026-03-08');
  },
);

test('a return to the front notices a connection that no event reported', async () => {
  AppState.addEventListener.mockClear();
  await act(async () => watchConnectivity());
  expect(onlineManager.isOnline()).toBe(false);
  jest.spyOn(require('expo-network'), 'getNetworkStateAsync').mockResolvedValue({ isConnected: true });
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(onlineManager.isOnline()).toBe(true);
});

test.each([
  ['scrolls a field that it covers into view', 500, [[{ y: 288, animated: false }]]],
  ['leaves a field that shows where it is', 100, []],
])('the keyboard %s', (_, top, scrolls) => {
  const field = { measureLayout: (_content, found) => found(0, top, 300, 44) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const scrollTo = jest.fn();
  const { result } = renderHook(() => useFormScrolling({ current: { scrollTo } }, { current: {} }));
  for (const height of [600, 300, 400]) result.current.onLayout({ nativeEvent: { layout: { height } } });
  expect(scrollTo.mock.calls).toEqual(scrolls);
});

test('a failed save is told above the keyboard', () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  render(<NoticeHost />);
  act(() => showNotice('Not saved', { failure: true }));
  expect(screen.getByTestId('notice').props.style.bottom).toBeGreaterThan(300);
});

test('a screen reader says what is wrong with a field', () => {
  render(<FieldProblem message="Enter a number" />);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Enter a number', {
    queue: true,
  });
});
