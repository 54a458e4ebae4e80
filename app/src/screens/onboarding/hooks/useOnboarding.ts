import { glucoseUnitForPhone, unitsInRegion } from '@metabolic/core/profile/regionalUnits';
import { onboardingChanges } from '@metabolic/core/profile/saveProfile';
import { getLocales } from 'expo-localization';
import { useCallback, useState } from 'react';
import { z } from 'zod';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useSave } from '@/hooks/useSave';
import { useToday } from '@/hooks/useTime';
import { momentNow } from '@/lib/clock';
import { answersOf, answersSchema, type Answers } from '@/lib/profile/answers';
import { completeProfile, readAnswers } from '@/lib/profile/readAnswers';
import { deviceValue } from '@/lib/store/deviceValue';
import { STEPS } from '../steps/steps';

const draftSchema = z.object({ place: z.int(), answers: answersSchema });
type Draft = z.infer<typeof draftSchema>;
const storedDraft = deviceValue('onboarding', draftSchema);

export interface Onboarding extends Draft {
  /** Stores the answers as they stand, so that closing the app loses none. */
  keep: (answers: Answers) => void;
  back: (answers: Answers) => void;
  /** On the last step, finishes. */
  next: (answers: Answers) => Promise<void>;
}

export function useOnboarding(): Onboarding {
  const { store, account } = useWorkspace();
  const save = useSave();
  const today = useToday();
  const [draft, setDraft] = useState<Draft>(
    () =>
      storedDraft.read(store.logbook) ?? {
        place: 0,
        answers: answersOf({
          units: unitsInRegion(getLocales()[0].regionCode),
          glucoseUnit: glucoseUnitForPhone(account.phone),
        }),
      },
  );
  const { place } = draft;
  const keep = useCallback(
    (answers: Answers) => void save([storedDraft.change({ place, answers })]),
    [place, save],
  );

  function move(moved: Draft): void {
    setDraft(moved);
    void save([storedDraft.change(moved)]);
  }

  async function finish(answers: Answers): Promise<void> {
    const complete = completeProfile(answers, today);
    if (complete) {
      await save((logbook) => [
        ...onboardingChanges(logbook, complete, momentNow()),
        storedDraft.change(undefined),
      ]);
      return;
    }
    // A draft can outlive the rules that passed it.
    const { problems } = readAnswers(answers, today);
    move({ place: STEPS.findIndex(({ asks }) => asks.some((name) => problems[name])), answers });
  }

  return {
    ...draft,
    keep,
    back: (answers) => move({ place: place - 1, answers }),
    next: async (answers) =>
      place < STEPS.length - 1 ? move({ place: place + 1, answers }) : finish(answers),
  };
}
