import { calorieTarget, MIN_KCAL_TARGET, type CalorieTarget } from '@metabolic/core/profile/calorieTarget';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { AnswersFormProps } from '@/hooks/useAnswersForm';
import { useToday } from '@/hooks/useTime';
import { formatNumber } from '@/lib/format/number';
import { readAnswers } from '@/lib/profile/readAnswers';
import { Copy } from '../Copy';
import { PillButton } from '../PillButton';

function explain({ maintenanceKcal, deficitKcal, deficitWithheld, floored }: CalorieTarget): string {
  const figures = {
    hold: formatNumber(maintenanceKcal),
    less: formatNumber(deficitKcal),
    floor: formatNumber(MIN_KCAL_TARGET),
  };
  const sentences = [
    deficitKcal > 0 ? t('profile.target.lose', figures) : t('profile.target.hold', figures),
    deficitWithheld && t('profile.target.withheld'),
    floored && t('profile.target.floored', figures),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** The daily calorie target of the answers as they stand, with its working. */
export function TargetCard({ form }: AnswersFormProps): ReactNode {
  const today = useToday();
  const [showsMethod, setShowsMethod] = useState(false);
  const { heightCm, weightKg, targetWeightKg, goal, sex, birthYear } = useWatch({
    control: form.control,
    compute: (answers) => readAnswers(answers, today).values,
  });
  if (heightCm === undefined || weightKg === undefined || !goal) return null;
  const target = calorieTarget({ heightCm, goal, sex, birthYear }, weightKg, today);
  const aimsNoLower = target.deficitKcal > 0 && targetWeightKg !== undefined && targetWeightKg >= weightKg;

  return (
    <View className="items-start gap-1 rounded-3xl bg-accent-tint px-4 pt-3 pb-1" testID="calorie-target">
      <Copy aria-live="polite" className="font-bold text-xl">
        {t('profile.target.daily', { kcal: formatNumber(target.kcal) })}
      </Copy>
      <Copy className="text-sm">{explain(target)}</Copy>
      {aimsNoLower && <Copy className="text-sm">{t('profile.target.noLower')}</Copy>}
      {target.rough && <Copy variant="caption">{t('profile.target.rough')}</Copy>}
      <PillButton
        variant="link"
        className="-mt-1 -ml-3"
        aria-expanded={showsMethod}
        label={t('profile.target.how')}
        onPress={() => setShowsMethod(!showsMethod)}
      />
      {showsMethod && <Copy className="pb-3 text-sm">{t('profile.target.method')}</Copy>}
    </View>
  );
}
