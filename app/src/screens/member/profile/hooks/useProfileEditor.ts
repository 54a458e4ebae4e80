import { weightKgOn } from '@metabolic/core/profile/calorieTarget';
import { profileEditChanges } from '@metabolic/core/profile/saveProfile';
import { profileSchema } from '@metabolic/core/schemas/profile';
import { t } from 'i18next';
import { useState } from 'react';
import { useAnswersForm, type AnswersForm } from '@/hooks/useAnswersForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLogbook, useProfile } from '@/hooks/useLogbook';
import { useSave } from '@/hooks/useSave';
import { useToday } from '@/hooks/useTime';
import { momentNow } from '@/lib/clock';
import { answersOf, answersSchema } from '@/lib/profile/answers';
import { completeProfile } from '@/lib/profile/readAnswers';

export function useProfileEditor(): { form: AnswersForm; submit: () => Promise<void> } {
  const save = useSave();
  const today = useToday();
  const profile = useProfile();
  const weights = useLogbook('weight');
  const [opened] = useState(() => ({
    profile: profileSchema.parse(profile),
    weightKg: weightKgOn(weights, today),
  }));
  const form = useAnswersForm(answersOf(opened.profile, opened.weightKg), answersSchema.keyof().options);
  const { isDirty } = form.formState;
  const leave = useLeaveGuard(isDirty);

  const submit = form.handleSubmit(async (answers) => {
    const edited = completeProfile(answers, today);
    const saved =
      edited &&
      (await save(
        (logbook) => profileEditChanges(logbook, opened, edited, momentNow()),
        isDirty ? t('profile.saved') : undefined,
      ));
    if (saved) leave();
  });
  return { form, submit: () => submit() };
}
