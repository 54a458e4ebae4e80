import { MAX_READINGS_A_DAY, type SensorDay } from '../schemas/glucose';

/** Every reading of both. Where they share a second the larger wins, so the order of merging never matters. */
export function sensorDayUnion(first: SensorDay, second: SensorDay): SensorDay {
  const readings = new Map<number, [mgdl: number, marks: number]>();
  for (const { seconds, mgdl, marks } of [first, second]) {
    seconds.forEach((at, index) => {
      const reading: [number, number] = [mgdl[index] ?? 0, marks[index] ?? 0];
      const kept = readings.get(at);
      if (!kept || (reading[0] - kept[0] || reading[1] - kept[1]) > 0) readings.set(at, reading);
    });
  }
  // No sensor comes near the limit, but a day past it could be neither sent nor shared.
  const inOrder = [...readings].sort(([a], [b]) => a - b).slice(0, MAX_READINGS_A_DAY);
  return {
    originId: first.originId,
    day: first.day,
    seconds: inOrder.map(([at]) => at),
    mgdl: inOrder.map(([, [mgdl]]) => mgdl),
    marks: inOrder.map(([, [, marks]]) => marks),
  };
}
