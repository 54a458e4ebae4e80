import { snapshotOf } from '@metabolic/core/foods/snapshot';
import {
  draftToResume,
  mealDraftSchema,
  type MealDraft,
  type MealRequest,
} from '@metabolic/core/meals/drafts';
import { latestMeals } from '@metabolic/core/meals/habits';
import { withPartAdded } from '@metabolic/core/meals/plate';
import { withCurrentFoods } from '@metabolic/core/meals/repeats';
import { mealTiming, type MealTiming } from '@metabolic/core/meals/timing';
import type { Meal, MealPart } from '@metabolic/core/schemas/meal';
import type { Change, Logbook } from '@metabolic/core/sync/logbook';
import { dayOf, momentAt, type Moment } from '@metabolic/core/time/moment';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useEffect, useMemo, useRef, useState } from 'react';
import { z } from 'zod';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useKnownFoods } from '@/hooks/foods/useKnownFoods';
import { useSave } from '@/hooks/useSave';
import { useNow, useToday } from '@/hooks/useTime';
import { deviceZone, momentNow } from '@/lib/clock';
import { deviceValue } from '@/lib/store/deviceValue';
import type { RouteParams } from '@/navigation/params';

/** The latest first. */
const drafts = deviceValue('mealDrafts', z.array(mealDraftSchema));

function draftChange(logbook: Logbook<'deviceValue'>, id: string, draft?: MealDraft): Change {
  const kept = [...(draft ? [draft] : []), ...(drafts.read(logbook) ?? []).filter((each) => each.id !== id)];
  return drafts.change(kept.length > 0 ? kept : undefined);
}

interface Entered {
  id: string;
  chosen: MealRequest;
  items: MealPart[];
  /** When the first food went in. Until then, the meal's time follows the clock. */
  startedAt?: Moment;
  resumed?: boolean;
}

export interface DraftMeal extends MealTiming {
  items: MealPart[];
  /** What habits and repeats are read from. */
  history: Meal[];
  resumed: boolean;
  /** Unfinished meals other than this one. */
  others: MealDraft[];
  choose: (choice: MealRequest) => void;
  setItems: (items: MealPart[]) => void;
  startAgain: () => void;
  resume: (draft: MealDraft) => void;
  discard: (draft: MealDraft) => Promise<void>;
  log: (items: MealPart[]) => Promise<boolean>;
}

/** A new meal as it is entered. Every change is kept on the device, so leaving needs no question. */
export function useDraftMeal({ food, grams, ...request }: NonNullable<RouteParams['MealEditor']>): DraftMeal {
  const { logbook } = useWorkspace().store;
  const save = useSave();
  const today = useToday();
  const nowMs = useNow();
  const known = useKnownFoods();

  const fresh = (): Entered => ({ id: randomUUID(), chosen: request, items: [] });
  const fromDraft = ({ id, mealType, eatenAt, items }: MealDraft): Entered => ({
    id,
    chosen: { mealType, eatenAt },
    items: withCurrentFoods(logbook, items),
    resumed: true,
  });
  const withItems = (meal: Entered, items: MealPart[]): Entered => ({
    ...meal,
    items,
    startedAt: items.length > 0 ? (meal.startedAt ?? momentNow()) : undefined,
  });

  const [unfinished, setUnfinished] = useState(() => drafts.read(logbook) ?? []);
  const [entered, setEntered] = useState(() => {
    const draft = draftToResume(unfinished, request, today, nowMs);
    const meal = draft ? fromDraft(draft) : fresh();
    if (!food) return meal;
    const portion = { food: snapshotOf(food), grams: grams ?? known.gramsFor(known.complete(food)) };
    return withItems(meal, withPartAdded(meal.items, portion));
  });
  const { id, chosen, items, startedAt } = entered;

  const day = chosen.eatenAt ? dayOf(chosen.eatenAt) : (chosen.day ?? today);
  const history = useMemo(() => latestMeals(logbook, day), [logbook, day]);
  const timing = mealTiming(history, chosen, startedAt ?? momentAt(nowMs, deviceZone), deviceZone);
  const { mealType, eatenAt } = timing;

  const isLogged = useRef(false);
  useEffect(() => {
    if (isLogged.current) return;
    const draft = items.length > 0 ? { id, mealType, eatenAt, items, changedMs: Date.now() } : undefined;
    void save((current) => [draftChange(current, id, draft)]);
  }, [save, id, mealType, eatenAt, items]);

  const forget = (draftId: string): void => setUnfinished((all) => all.filter((each) => each.id !== draftId));

  return {
    ...timing,
    items,
    history,
    resumed: Boolean(entered.resumed),
    others: unfinished.filter((each) => each.id !== id),
    choose: (choice) => setEntered((meal) => ({ ...meal, chosen: { ...meal.chosen, ...choice } })),
    setItems: (next) => setEntered((meal) => withItems(meal, next)),
    startAgain: () => setEntered({ ...fresh(), id }),
    resume(draft) {
      setUnfinished(drafts.read(logbook) ?? []);
      setEntered(fromDraft(draft));
    },
    async discard(draft) {
      if (await save((current) => [draftChange(current, draft.id)])) forget(draft.id);
    },
    async log(logged) {
      isLogged.current = true;
      const meal: Change = { kind: 'meal', id, body: { mealType, eatenAt, items: logged } };
      const done = t('meals.logged', { meal: t(`mealTypes.${mealType}`) });
      isLogged.current = Boolean(await save((current) => [meal, draftChange(current, id)], done));
      return isLogged.current;
    },
  };
}
