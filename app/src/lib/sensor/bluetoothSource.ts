import {
  decodeMeasurements,
  readingFrom,
  type Measurement,
} from '@metabolic/core/glucose/bluetooth/measurement';
import {
  MAX_OFFSET_MIN,
  decodeRecordAnswer,
  encodeRecordRequest,
  isReportComplete,
} from '@metabolic/core/glucose/bluetooth/recordAccess';
import {
  decodeFeature,
  decodeStartTime,
  decodeStatus,
  isSessionStopped,
  sessionStart,
  type SessionStart,
} from '@metabolic/core/glucose/bluetooth/session';
import type { Unreadable } from '@metabolic/core/glucose/bluetooth/wire';
import type { SensorReading } from '@metabolic/core/glucose/readings';
import { MINUTE_MS, SECOND_MS } from '@metabolic/core/time/duration';
import { sensorErrorFrom } from './bleManager';
import { CgmConnection } from './cgmConnection';
import { SensorError, type GlucoseSource, type SensorEvents, type SensorProblem } from './glucoseSource';

const PAIRING_PAUSE_MS = 3 * SECOND_MS;
const SILENCE_LIMIT_MS = 30 * SECOND_MS;
/** A live record timed further than this from now belongs to another session. */
const LIVE_WINDOW_MS = 20 * MINUTE_MS;

type Received = Measurement | Unreadable;

interface Transfer {
  take(records: Received[]): void;
  end(problem?: SensorProblem): void;
}

const isReadable = (record: Received): record is Measurement => !('error' in record);

/** A sensor that speaks the Bluetooth SIG's CGM service. Calls must not overlap: a sensor serves one at a time. */
export class BluetoothSource implements GlucoseSource {
  private connection?: CgmConnection;
  private hasCrc = false;
  private transfer?: Transfer;

  constructor(
    private readonly sensorId: string,
    private readonly events: SensorEvents,
    private session?: SessionStart,
  ) {}

  async connect(): Promise<void> {
    if (this.connection) return;
    try {
      const connection = await CgmConnection.open(this.sensorId, () => this.onDrop());
      this.connection = connection;
      await connection.discover();
      // The first protected read opens the system's pairing dialog, and may fail while that is up.
      const feature = await connection.read('feature', decodeFeature).catch(async () => {
        await new Promise((resolve) => setTimeout(resolve, PAIRING_PAUSE_MS));
        return connection.read('feature', decodeFeature);
      });
      this.hasCrc = feature.hasCrc;
      connection.listen('measurement', (bytes) => this.onRecords(decodeMeasurements(bytes, this.hasCrc)));
      connection.listen('recordAccess', (bytes) =>
        this.transfer?.end(isReportComplete(decodeRecordAnswer(bytes)) ? undefined : 'unreadable'),
      );
    } catch (error) {
      await this.disconnect();
      throw sensorErrorFrom(error);
    }
  }

  async disconnect(): Promise<void> {
    const { connection } = this;
    this.connection = undefined;
    this.transfer?.end('outOfReach');
    await connection?.close();
  }

  async readingsSince(ms: number): Promise<SensorReading[]> {
    try {
      if (!this.connection) throw new SensorError('outOfReach');
      return await this.backfill(this.connection, ms);
    } catch (error) {
      // A fresh link is the one sure way to end a request that the sensor may still be answering.
      await this.disconnect();
      throw sensorErrorFrom(error);
    }
  }

  private async backfill(connection: CgmConnection, sinceMs: number): Promise<SensorReading[]> {
    const status = await connection.read('status', (bytes) => decodeStatus(bytes, this.hasCrc));
    const claimed = await connection.read('startTime', (bytes) => decodeStartTime(bytes, this.hasCrc));
    const session = sessionStart(claimed, status, Date.now(), this.session);
    if (!session) throw new SensorError('sessionEnded');
    this.session = session;
    this.events.onSession(session);

    const byOffset = new Map<number, Measurement>();
    let nextOffset = Math.max(0, Math.floor((sinceMs - session.atMs) / MINUTE_MS) + 1);
    let problem: SensorProblem | undefined;
    // A record damaged on the way is asked for once more; one damaged twice is damaged in the sensor.
    for (let tries = 2; tries > 0 && nextOffset <= MAX_OFFSET_MIN; tries--) {
      const report = await this.report(connection, nextOffset);
      let isDamaged = false;
      for (const record of report.records) {
        if (!isReadable(record)) {
          isDamaged = true;
          continue;
        }
        byOffset.set(record.offsetMin, record);
        // A live record can cut in ahead of older ones, so only those from before the request mark progress.
        if (!isDamaged && record.offsetMin < status.offsetMin) nextOffset = record.offsetMin + 1;
      }
      problem = report.problem;
      if (problem || !isDamaged) break;
    }

    const readings = this.readingsOf([...byOffset.values()]).sort((a, b) => a.atMs - b.atMs);
    problem ??= isSessionStopped(status) ? 'sessionEnded' : undefined;
    if (!problem) return readings;
    const completeToMs = Math.max(sinceMs, session.atMs + (nextOffset - 1) * MINUTE_MS);
    throw new SensorError(problem, { readings, completeToMs });
  }

  /** Collects notifications until the sensor says that it is done, falls silent or drops the link. */
  private report(
    connection: CgmConnection,
    fromOffset: number,
  ): Promise<{ records: Received[]; problem?: SensorProblem }> {
    return new Promise((resolve) => {
      const records: Received[] = [];
      let silence: ReturnType<typeof setTimeout> | undefined;
      const transfer: Transfer = {
        take: (more) => {
          records.push(...more);
          clearTimeout(silence);
          silence = setTimeout(() => transfer.end('outOfReach'), SILENCE_LIMIT_MS);
        },
        end: (problem) => {
          clearTimeout(silence);
          if (this.transfer === transfer) this.transfer = undefined;
          resolve({ records, problem });
        },
      };
      this.transfer = transfer;
      transfer.take([]);
      connection
        .requestRecords(encodeRecordRequest('records', fromOffset))
        .catch(() => transfer.end('outOfReach'));
    });
  }

  private onRecords(records: Received[]): void {
    if (this.transfer) return this.transfer.take(records);
    const readings = this.readingsOf(records.filter(isReadable));
    if (readings.some(({ atMs }) => Math.abs(atMs - Date.now()) > LIVE_WINDOW_MS))
      this.events.onInterrupted();
    else if (readings.length > 0) this.events.onLive(readings);
  }

  private onDrop(): void {
    this.connection = undefined;
    this.transfer?.end('outOfReach');
    this.events.onInterrupted();
  }

  private readingsOf(records: Measurement[]): SensorReading[] {
    const { session } = this;
    return session ? records.flatMap((record) => readingFrom(record, session.atMs) ?? []) : [];
  }
}
