import { dismissal, nextStep } from '@metabolic/core/insights/nextStep';
import { STEP_KINDS } from '@metabolic/core/insights/stepRules';
import { t } from 'i18next';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { IconButton } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { useLogbook, useProfile } from '@/hooks/useLogbook';
import { useSave } from '@/hooks/useSave';
import { momentNow } from '@/lib/clock';
import { openDestination } from '@/lib/navigationRef';
import { useCoaching } from '../hooks/useCoaching';
import { stepWords } from '../wording/stepWords';
import { MeterReminderButton } from './MeterReminderButton';
import { SwapNote } from './SwapNote';

export function NextStepCard(): ReactNode {
  const profile = useProfile();
  const save = useSave();
  const step = useCoaching(useLogbook(...STEP_KINDS), nextStep)?.result;
  if (!step) return null;

  const { title, text, action, opens, isReadOnce } = stepWords(step, profile);
  const take = async (): Promise<void> => {
    openDestination(opens);
    if (isReadOnce) await save([dismissal(step, momentNow())]);
  };
  return (
    <Panel testID="next-step">
      <View className="gap-1">
        <View className="flex-row items-start">
          <View className="flex-1 gap-0.5">
            <Copy variant="overline" tone="accent">
              {t('steps.label')}
            </Copy>
            <Copy variant="heading">{title}</Copy>
          </View>
          <IconButton
            icon={X}
            size={20}
            color="muted"
            className="-mt-2.5 -mr-2.5"
            label={t('steps.dismiss')}
            onPress={() => save([dismissal(step, momentNow())], t('steps.dismissed'))}
          />
        </View>
        <Copy tone="muted" className="text-sm">
          {text}
        </Copy>
      </View>
      {step.rule === 'trySwap' && <SwapNote swap={step.swap} />}
      {step.rule === 'meterCheck' && !step.isDue ? (
        <MeterReminderButton mealId={step.meal.id} />
      ) : (
        <PillButton label={action} onPress={take} />
      )}
    </Panel>
  );
}
