import { MINUTE_MS } from '@metabolic/core/time/duration';
import { momentAt, type Moment } from '@metabolic/core/time/moment';
import { AppState } from 'react-native';
import { deviceZone, followDeviceZone } from './deviceZone';
import { observable } from './observable';

export { deviceZone };

export const momentNow = (): Moment => momentAt(Date.now(), deviceZone);

/** The time that screens show things against. */
export const screenClock = observable(Date.now());

export function tickScreenClock(): void {
  followDeviceZone();
  screenClock.set(Date.now());
}

/** Ticks on each minute and on return to the foreground. Returns the way to stop. */
export function runScreenClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    clearTimeout(timer);
    tickScreenClock();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  const foreground = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
