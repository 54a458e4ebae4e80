import { z } from 'zod';
import { mealSchema, type MealType } from '../schemas/meal';
import { idSchema } from '../schemas/values';
import type { Day } from '../time/day';
import { HOUR_MS } from '../time/duration';
import { dayOf, type Moment } from '../time/moment';

/** After this long, the member has more likely come to log the next meal than to finish that one. */
const RESUMES_WITHIN_MS = 2 * HOUR_MS;

/** An unfinished meal. It is saved under its own id, so saving twice makes one meal. */
export const mealDraftSchema = mealSchema.extend({ id: idSchema, changedMs: z.number() });
export type MealDraft = z.infer<typeof mealDraftSchema>;

/** What the editor was opened for. */
export interface MealRequest {
  mealType?: MealType;
  eatenAt?: Moment;
  day?: Day;
}

/** The draft that the editor carries on with. Any other is only offered, so that today's food never joins it unseen. */
export function draftToResume(
  drafts: readonly MealDraft[],
  { mealType, eatenAt, day }: MealRequest,
  today: Day,
  nowMs: number,
): MealDraft | undefined {
  return drafts.find(
    (draft) =>
      nowMs - draft.changedMs < RESUMES_WITHIN_MS &&
      dayOf(draft.eatenAt) === (day ?? (eatenAt ? dayOf(eatenAt) : today)) &&
      draft.mealType === (mealType ?? draft.mealType) &&
      draft.eatenAt === (eatenAt ?? draft.eatenAt),
  );
}
