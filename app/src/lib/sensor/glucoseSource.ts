import type { SessionStart } from '@metabolic/core/glucose/bluetooth/session';
import type { SensorReading } from '@metabolic/core/glucose/readings';

export interface GlucoseSource {
  /** Does nothing when already connected. */
  connect(): Promise<void>;
  disconnect(): Promise<void>;
  /** Everything that the source holds from after `ms`, oldest first. */
  readingsSince(ms: number): Promise<SensorReading[]>;
}

export const SENSOR_PROBLEMS = [
  'unsupported',
  'notAllowed',
  'bluetoothOff',
  'outOfReach',
  'notPaired',
  'unreadable',
  'sessionEnded',
] as const;
export type SensorProblem = (typeof SENSOR_PROBLEMS)[number];

export class SensorError extends Error {
  constructor(
    readonly problem: SensorProblem,
    /** What a broken transfer had brought, and the time up to which that is complete. */
    readonly salvage?: { readings: SensorReading[]; completeToMs: number },
  ) {
    super(`Sensor problem: ${problem}`);
  }
}

export const problemOf = (error: unknown): SensorProblem =>
  error instanceof SensorError ? error.problem : 'outOfReach';

export interface NearbySensor {
  id: string;
  name: string;
}

export interface SensorEvents {
  /** Readings that arrived unasked. */
  onLive(readings: SensorReading[]): void;
  /** The link dropped, or the sensor began a session that has to be read anew. */
  onInterrupted(): void;
  /** The start that readings are timed from, to keep and to pass to `open` next time. */
  onSession(start: SessionStart): void;
}

/** The phone's Bluetooth, as far as glucose sensors go. */
export interface SensorRadio {
  /** Asks for permission, then reports sensors until `signal` aborts. Rejects with a `SensorError`. */
  scan(onFound: (sensor: NearbySensor) => void, signal: AbortSignal): Promise<void>;
  open(sensorId: string, events: SensorEvents, session?: SessionStart): GlucoseSource;
}
