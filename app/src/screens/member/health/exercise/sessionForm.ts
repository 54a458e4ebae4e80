import { activities } from '@metabolic/catalog/activities';
import { BOUNDS } from '@metabolic/core/schemas/limits';
import type { BodyOf } from '@metabolic/core/sync/kinds';
import { t } from 'i18next';
import { z } from 'zod';
import { numberInput } from '@/lib/forms/numberInput';

type Session = Pick<BodyOf<'exercise'>, 'activity' | 'met' | 'minutes'>;

interface SessionForm {
  shape: { activity: z.ZodType<Omit<Session, 'minutes'>, string>; minutes: z.ZodType<number, string> };
  defaults: { activity: string; minutes: string };
}

/** The fields that an entry and a schedule share. `held` may be an import, with a name and a MET of its own. */
export function sessionForm(held?: Session): SessionForm {
  const rule = { bounds: BOUNDS.exerciseMinutes, unit: t('exercise.minutesUnit'), whole: true };
  const minutes = numberInput(rule, held?.minutes);
  const activity = z.string().transform((name, context) => {
    const met = name === held?.activity ? held.met : activities().find((each) => each.name === name)?.met;
    if (met !== undefined) return { activity: name, met };
    context.addIssue({ code: 'custom', message: t('exercise.chooseActivity') });
    return z.NEVER;
  });
  return {
    shape: { activity, minutes: minutes.schema },
    defaults: { activity: held?.activity ?? '', minutes: minutes.text },
  };
}
