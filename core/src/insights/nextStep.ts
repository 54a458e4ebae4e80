import { ONLY_ID } from '../sync/kinds';
import type { Change } from '../sync/logbook';
import { daysEnding, shiftDay } from '../time/day';
import { DAY_MS, HOUR_MS } from '../time/duration';
import { dayAt, instantOf, type Moment } from '../time/moment';
import { currentAlert } from './alertReadings';
import type { Setting } from './feed';
import { STEP_RULES, type Step, type StepLogbook } from './stepRules';

const DISMISSED_FOR_DAYS = 90;
/** Putting one step away must not bring up the next. */
const QUIET_MS = 2 * HOUR_MS;
/** A rule that was dismissed this often in this time rests. */
const REST = { after: 3, withinMs: 21 * DAY_MS };

/** The one thing worth doing now, if there is one. During a low or a high, its guidance is all that shows. */
export function nextStep(logbook: StepLogbook, setting: Setting): Step | undefined {
  const { nowMs, zone } = setting;
  const profile = logbook.get('profile', ONLY_ID);
  if (!profile || currentAlert(logbook, nowMs)) return undefined;

  const today = dayAt(nowMs, zone);
  const dismissed = logbook
    .list('dismissedStep', daysEnding(shiftDay(today, 1), DISMISSED_FOR_DAYS))
    .map((each) => ({ ...each, agoMs: nowMs - instantOf(each.at) }));
  const isQuiet = dismissed.some(({ agoMs }) => agoMs < QUIET_MS);

  for (const rule of STEP_RULES) {
    const step = rule({ ...setting, logbook, profile, today });
    if (!step) continue;
    const same = dismissed.filter((each) => each.rule === step.rule);
    if (same.some(({ subject }) => subject === step.subject)) continue;
    // A reading before the meal is the member's own request for the check after it.
    if (step.rule === 'meterCheck' && step.beforeMgdl !== undefined) return step;
    if (isQuiet) return undefined;
    if (same.filter(({ agoMs }) => agoMs < REST.withinMs).length < REST.after) return step;
  }
  return undefined;
}

export const dismissal = ({ rule, subject }: Step, at: Moment): Change => ({
  kind: 'dismissedStep',
  body: { rule, subject, at },
});
