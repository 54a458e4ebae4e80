import { mealDraftSchema, type MealDraft } from '@metabolic/core/meals/drafts';
import type { Change, Logbook } from '@metabolic/core/sync/logbook';
import { z } from 'zod';
import { deviceValue } from '@/lib/store/deviceValue';
import { useDeviceValue } from './useDeviceValue';

const stored = deviceValue('mealDrafts', z.array(mealDraftSchema));

/** The unfinished meals on this device, the latest first. */
export const mealDrafts = (logbook: Logbook<'deviceValue'>): MealDraft[] => stored.read(logbook) ?? [];

export const useMealDrafts = (): MealDraft[] => useDeviceValue(stored) ?? [];

/** Keeps `draft`, or without one removes the draft with this id. */
export function draftChange(logbook: Logbook<'deviceValue'>, id: string, draft?: MealDraft): Change {
  const kept = [...(draft ? [draft] : []), ...mealDrafts(logbook).filter((each) => each.id !== id)];
  return stored.change(kept.length > 0 ? kept : undefined);
}
