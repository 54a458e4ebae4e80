import { realSensorReadings, type SensorReading } from '../glucose/readings';
import { byTime } from '../glucose/sensorReading';
import type { Logbook } from '../sync/logbook';
import { DAY_MS } from '../time/duration';
import { clockOf, dayOf, instantOf, momentAt, type Moment } from '../time/moment';
import type { Zone } from '../time/zone';
import { glucoseIn } from '../units/glucose';
import { roundTo } from '../units/typedNumber';
import { toCsv, type Cell } from './csv';

type GlucoseLogbook = Logbook<'typedReading' | 'glucoseOrigin' | 'sensorDay'>;

const HEADER = 'date,time,measured_at,mg_dl,mmol_l,source,context,trend,flag'.split(',');

const valueCells = (at: Moment, mgdl: number): Cell[] => [
  dayOf(at),
  clockOf(at),
  at,
  roundTo(mgdl),
  roundTo(glucoseIn(mgdl, 'mmol/L'), 1),
];

function everySensorReading(logbook: GlucoseLogbook): SensorReading[] {
  const days = logbook.days('sensorDay');
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return [];
  return realSensorReadings(logbook, { fromMs: Date.parse(first), toMs: Date.parse(last) + DAY_MS });
}

const flagOf = ({ beyondRange, needsCalibration }: SensorReading): Cell =>
  beyondRange ? `${beyondRange}_beyond_range` : needsCalibration ? 'needs_calibration' : null;

/** Typed and sensor readings as the charts show them, oldest first. Sample readings are left out. */
export function glucoseCsv(logbook: GlucoseLogbook, zone: Zone): string {
  const typed = logbook.list('typedReading').map(({ at, mgdl, tag }) => ({
    atMs: instantOf(at),
    cells: [...valueCells(at, mgdl), 'typed', tag, null, null],
  }));
  const sensed = everySensorReading(logbook).map((reading) => ({
    atMs: reading.atMs,
    cells: [
      ...valueCells(momentAt(reading.atMs, zone), reading.mgdl),
      'sensor',
      null,
      reading.trend,
      flagOf(reading),
    ],
  }));
  const rows = [...typed, ...sensed].sort(byTime).map(({ cells }) => cells);
  return toCsv(HEADER, rows);
}
