import { namedZone, type Zone } from '@metabolic/core/time/zone';
import { getCalendars } from 'expo-localization';

let zoneName = getCalendars()[0].timeZone;
let zone: Zone = (ms) => -new Date(ms).getTimezoneOffset();

export const deviceZone: Zone = (ms) => zone(ms);

/** Hermes's `Date` keeps the zone that the app started in, so after a journey the zone is looked up by name. */
export function followDeviceZone(): void {
  const { timeZone } = getCalendars()[0];
  if (!timeZone || timeZone === zoneName) return;
  zoneName = timeZone;
  zone = namedZone(timeZone);
}
