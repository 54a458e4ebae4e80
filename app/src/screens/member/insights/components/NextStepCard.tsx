import { dismissal } from '@metabolic/core/insights/nextStep';
import type { Step } from '@metabolic/core/insights/stepRules';
import { t } from 'i18next';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { DoubleTapShield } from '@/components/DoubleTapShield';
import { IconButton } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { useProfile } from '@/hooks/useLogbook';
import { useSave } from '@/hooks/useSave';
import { momentNow } from '@/lib/clock';
import { openDestination } from '@/lib/navigationRef';
import { stepWords } from '../wording/stepWords';
import { MeterReminderButton } from './MeterReminderButton';

export const NextStepCard = memo(function NextStepCard({ step }: { step: Step }): ReactNode {
  const profile = useProfile();
  const save = useSave();
  const { title, text, action, opens, isReadOnce } = stepWords(step, profile);
  const take = async (): Promise<void> => {
    openDestination(opens);
    if (isReadOnce) await save([dismissal(step, momentNow())]);
  };
  return (
    <Panel testID="next-step" className="gap-2 py-3">
      <View className="flex-row items-start">
        <View className="flex-1 gap-0.5 pt-1">
          <Copy role="heading" variant="strong">
            {title}
          </Copy>
          <Copy variant="caption">{text}</Copy>
        </View>
        <IconButton
          icon={X}
          size={20}
          color="muted"
          className="-mt-1.5 -mr-2.5"
          label={t('steps.dismiss')}
          onPress={() => save([dismissal(step, momentNow())], t('steps.dismissed'))}
        />
      </View>
      {step.rule === 'meterCheck' && !step.isDue ? (
        <MeterReminderButton mealId={step.meal.id} />
      ) : (
        <PillButton variant="tinted" label={action} onPress={take} />
      )}
      <DoubleTapShield key={title} />
    </Panel>
  );
});
