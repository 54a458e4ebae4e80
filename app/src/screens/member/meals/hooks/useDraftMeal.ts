import { snapshotOf } from '@metabolic/core/foods/snapshot';
import { draftToResume, type MealDraft, type MealRequest } from '@metabolic/core/meals/drafts';
import { latestMeals } from '@metabolic/core/meals/habits';
import { withPartAdded } from '@metabolic/core/meals/plate';
import { withCurrentFoods } from '@metabolic/core/meals/repeats';
import { mealTiming, type MealTiming } from '@metabolic/core/meals/timing';
import type { Meal, MealPart } from '@metabolic/core/schemas/meal';
import type { Change } from '@metabolic/core/sync/logbook';
import { dayOf, momentAt, type Moment } from '@metabolic/core/time/moment';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useKnownFoods } from '@/hooks/foods/useKnownFoods';
import { draftChange, mealDrafts } from '@/hooks/useMealDrafts';
import { useSave } from '@/hooks/useSave';
import { useMinute, useToday } from '@/hooks/useTime';
import { deviceZone, momentNow } from '@/lib/clock';
import { formatDay } from '@/lib/format/time';
import type { RouteParams } from '@/navigation/params';

interface Entered {
  id: string;
  chosen: MealRequest;
  items: MealPart[];
  /** When the first food went in. Until then, the meal's time follows the clock. */
  startedAt?: Moment;
  resumed?: boolean;
}

export interface DraftMeal extends MealTiming {
  id: string;
  items: MealPart[];
  /** What habits and repeats are read from. */
  history: Meal[];
  resumed: boolean;
  choose: (choice: MealRequest) => void;
  setItems: (items: MealPart[]) => void;
  resume: (draft: MealDraft) => void;
  discard: (draftId: string) => Promise<boolean>;
  log: (items: MealPart[]) => Promise<boolean>;
}

/** A new meal as it is entered. Every change is kept on the device, so leaving needs no question. */
export function useDraftMeal({
  food,
  grams,
  draftId,
  ...request
}: NonNullable<RouteParams['MealEditor']>): DraftMeal {
  const { logbook } = useWorkspace().store;
  const save = useSave();
  const today = useToday();
  const nowMs = useMinute();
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

  const [entered, setEntered] = useState(() => {
    const drafts = mealDrafts(logbook);
    const draft = draftId
      ? drafts.find((each) => each.id === draftId)
      : draftToResume(drafts, request, today, nowMs);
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

  return {
    ...timing,
    id,
    items,
    history,
    resumed: Boolean(entered.resumed),
    choose: (choice) => setEntered((meal) => ({ ...meal, chosen: { ...meal.chosen, ...choice } })),
    setItems: (next) => setEntered((meal) => withItems(meal, next)),
    resume: (draft) => setEntered(fromDraft(draft)),
    async discard(discarded) {
      const done = await save((current) => [draftChange(current, discarded)], t('composer.draft.discarded'));
      if (done && discarded === id) setEntered(fresh());
      return Boolean(done);
    },
    async log(logged) {
      isLogged.current = true;
      const meal: Change = { kind: 'meal', id, body: { mealType, eatenAt, items: logged } };
      const done = t(dayOf(eatenAt) === today ? 'meals.logged' : 'meals.loggedOn', {
        meal: t(`mealTypes.${mealType}`),
        day: formatDay(dayOf(eatenAt), today),
      });
      isLogged.current = Boolean(await save((current) => [meal, draftChange(current, id)], done));
      return isLogged.current;
    },
  };
}
