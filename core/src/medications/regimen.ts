import { MAX_EARLIER_REGIMENS, type Medication, type Regimen } from '../schemas/medication';
import { weekdayOf, type Day } from '../time/day';
import { HOUR_MS, MINUTE_MS } from '../time/duration';
import { clockOf, dayOf, minuteOfDay, type ClockTime, type Moment } from '../time/moment';

export const MISSED_AFTER_MS = 2 * HOUR_MS;

export type MedicationInput = Omit<Medication, 'since' | 'earlier'>;

const regimenFrom = (
  { dose, unit, times, weekdays, active }: Omit<Regimen, 'since'>,
  since: Moment,
): Regimen => ({
  dose,
  unit,
  times: [...times].sort(),
  weekdays: weekdays && weekdays.length < 7 ? [...weekdays].sort() : undefined,
  active,
  since,
});

/** The record after an addition or an edit at `now`. The regimen that an edit ends is kept for its days. */
export function revisedMedication(
  held: Medication | undefined,
  input: MedicationInput,
  now: Moment,
): Medication {
  const naming = { name: input.name, rxcui: input.rxcui };
  if (!held) return { ...regimenFrom(input, now), ...naming, earlier: [] };
  const before = regimenFrom(held, held.since);
  const isSame = JSON.stringify(before) === JSON.stringify(regimenFrom(input, held.since));
  return isSame
    ? { ...before, ...naming, earlier: held.earlier }
    : {
        ...regimenFrom(input, now),
        ...naming,
        earlier: [...held.earlier, before].slice(-MAX_EARLIER_REGIMENS),
      };
}

export const firstDayOf = (medication: Medication): Day => dayOf((medication.earlier[0] ?? medication).since);

export interface DoseTime {
  time: ClockTime;
  regimen: Regimen;
}

const timesUnder = (regimen: Regimen, day: Day): ClockTime[] =>
  regimen.active && (regimen.weekdays?.includes(weekdayOf(day)) ?? true) ? regimen.times : [];

/** Pairs each time that an edit dropped with the nearest one that it added. */
function movedTimes(dropped: ClockTime[], added: ClockTime[]): Map<ClockTime, ClockTime> {
  const pairs = dropped
    .flatMap((from) =>
      added.map((to) => ({ from, to, apart: Math.abs(minuteOfDay(from) - minuteOfDay(to)) })),
    )
    .sort((first, second) => first.apart - second.apart);
  const moves = new Map<ClockTime, ClockTime>();
  for (const { from, to } of pairs) {
    if (!moves.has(from) && ![...moves.values()].includes(to)) moves.set(from, to);
  }
  return moves;
}

/** A dose whose time is moved stays one dose on the day of the edit: never asked for twice, and never lost. */
function afterEdit(before: DoseTime[], regimen: Regimen, day: Day, marked: readonly ClockTime[]): DoseTime[] {
  const isAhead = (time: ClockTime): boolean => time >= clockOf(regimen.since);
  // A dose that is due but not yet taken follows the edit, or a stopped medicine would still be asked for.
  const isPending = (time: ClockTime): boolean =>
    (minuteOfDay(clockOf(regimen.since)) - minuteOfDay(time)) * MINUTE_MS < MISSED_AFTER_MS;
  const oldTimes = before.map(({ time }) => time);
  const newTimes = timesUnder(regimen, day);
  const added = newTimes.filter((time) => !oldTimes.includes(time));
  const dropped = oldTimes.filter((time) => !newTimes.includes(time));
  const moves = movedTimes(dropped, added);

  const carried = before.flatMap((held): DoseTime[] => {
    if (marked.includes(held.time)) return [held];
    const newTime = newTimes.includes(held.time) ? held.time : moves.get(held.time);
    if (newTime === undefined) return isPending(held.time) ? [] : [held];
    if (isAhead(newTime) || marked.includes(newTime)) return [{ time: newTime, regimen }];
    return [isPending(held.time) ? { ...held, regimen } : held];
  });
  const fresh = added.filter((time) => isAhead(time) && ![...moves.values()].includes(time));
  return [...carried, ...fresh.map((time) => ({ time, regimen }))];
}

/** When a medication is due on a day, in wall time, so that neither travel nor a clock change adds a dose. */
export function doseTimesOn(medication: Medication, day: Day, marked: readonly ClockTime[]): DoseTime[] {
  let due: DoseTime[] = [];
  for (const regimen of [...medication.earlier, medication]) {
    const from = dayOf(regimen.since);
    if (from < day) due = timesUnder(regimen, day).map((time) => ({ time, regimen }));
    else if (from === day) due = afterEdit(due, regimen, day, marked);
  }
  return due;
}
