import { MINUTE_MS } from '../../time/duration';
import { crcOf, faultIn, uint16At, type Unreadable } from './wire';

const uuid = (short: string): string => `0000${short}-0000-1000-8000-00805f9b34fb`;

/** The Bluetooth SIG's Continuous Glucose Monitoring Service. */
export const CGM_SERVICE = uuid('181f');

/** The control point that sets, starts and stops a sensor is left out on purpose. */
export const CGM_CHARACTERISTICS = {
  measurement: uuid('2aa7'),
  feature: uuid('2aa8'),
  status: uuid('2aa9'),
  startTime: uuid('2aaa'),
  runTime: uuid('2aab'),
  recordAccess: uuid('2a52'),
} as const;

export interface Feature {
  bits: number;
  hasCrc: boolean;
  fluid: number;
  site: number;
}

const FEATURE_CRC = 1 << 12;

export function decodeFeature(bytes: Uint8Array): Feature | Unreadable {
  if (bytes.length !== 6) return { error: 'length' };
  const [, , high = 0, fluidAndSite = 0] = bytes;
  const bits = uint16At(bytes, 0) | (high << 16);
  const hasCrc = (bits & FEATURE_CRC) !== 0;
  if (hasCrc && crcOf(bytes.subarray(0, 4)) !== uint16At(bytes, 4)) return { error: 'crc' };
  return { bits, hasCrc, fluid: fluidAndSite & 0x0f, site: fluidAndSite >> 4 };
}

export interface Status {
  /** The session's age. */
  offsetMin: number;
  status: number;
  calTemp: number;
  warning: number;
}

export function decodeStatus(bytes: Uint8Array, needsCrc = false): Status | Unreadable {
  const [, , status = 0, calTemp = 0, warning = 0] = bytes;
  return faultIn(bytes, 5, needsCrc) ?? { offsetMin: uint16At(bytes, 0), status, calTemp, warning };
}

export const isSessionStopped = ({ status }: Status): boolean => (status & 1) !== 0;

export function decodeRunTime(bytes: Uint8Array, needsCrc = false): { hours: number } | Unreadable {
  return faultIn(bytes, 2, needsCrc) ?? { hours: uint16At(bytes, 0) };
}

export interface StartTime {
  /** The sensor's wall time, written as if it were UTC. Missing if its clock was never set. */
  wallMs?: number;
  /** Missing too if it does not know its zone. */
  atMs?: number;
}

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const DAYLIGHT_SAVINGS = [0, 2, 4, 8];

export function decodeStartTime(bytes: Uint8Array, needsCrc = false): StartTime | Unreadable {
  const fault = faultIn(bytes, 9, needsCrc);
  if (fault) return fault;
  const year = uint16At(bytes, 0);
  const [, , month = 0, day = 0, hour = 0, minute = 0, second = 0, zoneByte = 0, saving = 0] = bytes;
  if (year === 0 || month === 0 || day === 0) return {};
  const wallMs = Date.UTC(year, month - 1, day, hour, minute, second);
  const zone = (zoneByte << 24) >> 24;
  const knowsZone = zone >= -48 && zone <= 56 && DAYLIGHT_SAVINGS.includes(saving);
  return knowsZone ? { wallMs, atMs: wallMs - (zone + saving) * QUARTER_HOUR_MS } : { wallMs };
}

export interface SessionStart {
  atMs: number;
  /** What the sensor gave as its start, which tells one session from the next. */
  claimedWallMs?: number;
}

/** A sensor's crystal drifts by a minute or two over its wear; a new session moves the start by far more. */
const DRIFT_MS = 10 * MINUTE_MS;
/** The session's age comes in whole minutes. */
const WELL_SET_CLOCK_MS = 2 * MINUTE_MS;

/**
 * When the session began. The phone's clock less the session's age is always near the truth, so it vouches for
 * the other two: the start already in use, which must not move or stored readings would come again at new times,
 * and the sensor's own claim, which is exact only if its clock was set right.
 */
export function sessionStart(
  claimed: StartTime,
  status: Status,
  nowMs: number,
  known?: SessionStart,
): SessionStart | undefined {
  const startingAt = (atMs: number): SessionStart => ({ atMs, claimedWallMs: claimed.wallMs });
  // A stopped session's age no longer grows: the phone's clock would pass its old readings off as fresh.
  if (isSessionStopped(status)) {
    if (known && known.claimedWallMs === claimed.wallMs) return known;
    return claimed.atMs === undefined ? undefined : startingAt(claimed.atMs);
  }
  const byPhoneMs = nowMs - status.offsetMin * MINUTE_MS;
  if (known && Math.abs(known.atMs - byPhoneMs) <= DRIFT_MS) return startingAt(known.atMs);
  const { atMs = byPhoneMs } = claimed;
  return startingAt(Math.abs(atMs - byPhoneMs) <= WELL_SET_CLOCK_MS ? atMs : byPhoneMs);
}
