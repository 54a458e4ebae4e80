import type { SensorReading } from '@metabolic/core/glucose/readings';
import { MAX_NAME_LENGTH } from '@metabolic/core/schemas/limits';
import { MINUTE_MS, SECOND_MS } from '@metabolic/core/time/duration';
import { t } from 'i18next';
import { session } from '../account/session';
import { deviceReadingChanges, isSignedIn, saveFromDevice, type Recipient } from './deviceWork';
import { SensorError, problemOf, type GlucoseSource, type NearbySensor } from './glucoseSource';
import { sampleRemoval } from './sampleRun';
import { sensorLink, type SensorLink } from './sensorLink';
import { sensorRadio } from './sensorRadio';

const FIRST_RETRY_MS = 10 * SECOND_MS;
const SLOWEST_RETRY_MS = 5 * MINUTE_MS;

/** The name comes over the air, where it may be padded with control characters, or missing. */
export const sensorName = ({ name }: NearbySensor): string =>
  name
    .replace(/[^ -~\u00a0-\ud7ff]/g, '')
    .trim()
    .slice(0, MAX_NAME_LENGTH) || t('devices.sensor.unnamed');

/** Keeps one member's sensor connected, and its readings stored, with or without a screen. */
class SensorKeeper {
  private source?: GlucoseSource;
  private syncing?: Promise<void>;
  private retry?: ReturnType<typeof setTimeout>;
  private retryMs = FIRST_RETRY_MS;
  private reconnectedMs = 0;

  constructor(private readonly recipient: Recipient) {
    const stop = session.subscribe(() => {
      if (isSignedIn(recipient)) return;
      stop();
      void this.release();
    });
  }

  /** Resolves once the sensor has answered; its stored readings follow. A failure leaves nothing paired. */
  async pair(sensor: NearbySensor): Promise<void> {
    await this.release();
    const link = { sensorId: sensor.id, name: sensorName(sensor), pairedMs: Date.now(), completeToMs: 0 };
    try {
      await this.open(link).connect();
      await saveFromDevice(this.recipient, (logbook) => [...sampleRemoval(logbook), sensorLink.change(link)]);
    } catch (error) {
      await this.release();
      throw error;
    }
    this.syncUnwatched();
  }

  /** The readings stay. */
  async unpair(): Promise<void> {
    await saveFromDevice(this.recipient, () => [sensorLink.change(undefined)]);
    await this.release();
  }

  /** Connects if need be and fetches what is missing. A sensor's problem is kept in the link, for Devices to show. */
  sync(): Promise<void> {
    if (this.syncing) return this.syncing;
    const syncing = this.fetchMissing().finally(() => {
      if (this.syncing === syncing) this.syncing = undefined;
    });
    return (this.syncing = syncing);
  }

  private async fetchMissing(): Promise<void> {
    const link = sensorLink.read(this.recipient.store.logbook);
    if (!link || !sensorRadio || !isSignedIn(this.recipient)) return;
    clearTimeout(this.retry);
    const source = this.source ?? this.open(link);
    try {
      await source.connect();
      // Disconnect was pressed while the link was still coming up.
      if (source !== this.source) return await source.disconnect();
      const readings = await source.readingsSince(link.completeToMs);
      const completeToMs = readings.at(-1)?.atMs ?? link.completeToMs;
      await this.keep(source, { completeToMs, problem: undefined, lastSyncMs: Date.now() }, readings);
      this.retryMs = FIRST_RETRY_MS;
    } catch (error) {
      const { readings = [], completeToMs = link.completeToMs } =
        (error instanceof SensorError && error.salvage) || {};
      const problem = problemOf(error);
      if (source === this.source && problem !== 'sessionEnded') this.retryLater();
      await this.keep(source, { completeToMs, problem }, readings);
    }
  }

  private open(link: SensorLink): GlucoseSource {
    if (!sensorRadio) throw new SensorError('unsupported');
    // Whatever fails to be stored here is fetched again by the next sync.
    const keep = (fields: Partial<SensorLink>, readings?: SensorReading[]): void =>
      void this.keep(source, fields, readings).catch(() => {});
    const source = sensorRadio.open(
      link.sensorId,
      {
        onLive: (readings) => keep({ lastSyncMs: Date.now() }, readings),
        onSession: (start) => keep({ session: start }),
        onInterrupted: () => source === this.source && this.reconnect(),
      },
      link.session,
    );
    return (this.source = source);
  }

  private keep(
    source: GlucoseSource,
    fields: Partial<SensorLink>,
    readings: SensorReading[] = [],
  ): Promise<void> {
    return saveFromDevice(this.recipient, (logbook) => {
      const link = sensorLink.read(logbook);
      if (!link || source !== this.source) return [];
      const newestReadingMs = readings.reduce(
        (newest, { atMs }) => Math.max(newest, atMs),
        link.newestReadingMs ?? 0,
      );
      return [
        ...deviceReadingChanges(logbook, { type: 'sensor', label: link.name }, readings),
        sensorLink.change({ ...link, ...fields, newestReadingMs: newestReadingMs || undefined }),
      ];
    });
  }

  private syncUnwatched(): void {
    // It rejects only when storage fails, and by then a retry is waiting.
    this.sync().catch(() => {});
  }

  /** At once, since a sleeping app runs no timers, but not in a loop for a sensor that keeps hanging up. */
  private reconnect(): void {
    if (Date.now() - this.reconnectedMs < MINUTE_MS) return this.retryLater();
    this.reconnectedMs = Date.now();
    void Promise.allSettled([this.syncing]).then(() => this.syncUnwatched());
  }

  private retryLater(): void {
    clearTimeout(this.retry);
    this.retry = setTimeout(() => this.syncUnwatched(), this.retryMs);
    this.retryMs = Math.min(2 * this.retryMs, SLOWEST_RETRY_MS);
  }

  private async release(): Promise<void> {
    const { source } = this;
    this.source = this.syncing = undefined;
    this.retryMs = FIRST_RETRY_MS;
    clearTimeout(this.retry);
    await source?.disconnect();
  }
}

let current: { token: string; keeper: SensorKeeper } | undefined;

export function sensorKeeperFor(recipient: Recipient): SensorKeeper {
  if (current?.token !== recipient.token)
    current = { token: recipient.token, keeper: new SensorKeeper(recipient) };
  return current.keeper;
}
