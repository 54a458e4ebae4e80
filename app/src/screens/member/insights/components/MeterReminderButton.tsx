import { t } from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { NotificationWarning } from '@/components/NotificationWarning';
import { PillButton } from '@/components/PillButton';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import { useNotificationAccess } from '@/hooks/useNotificationAccess';
import { useSave } from '@/hooks/useSave';
import { remindedMeal } from '@/lib/alerts/meterReminder';

export function MeterReminderButton({ mealId }: { mealId: string }): ReactNode {
  const { status, request } = useNotificationAccess();
  const isSet = useDeviceValue(remindedMeal) === mealId;
  const save = useSave();

  if (status === 'denied' || status === 'unavailable') {
    return <NotificationWarning text={t('steps.meterCheck.noReminders')} />;
  }
  async function toggle(): Promise<void> {
    if (isSet) await save([remindedMeal.change(undefined)]);
    else if ((await request()) === 'granted') await save([remindedMeal.change(mealId)]);
  }
  return (
    <PillButton
      variant={isSet ? 'secondary' : 'tinted'}
      icon={isSet ? BellRing : Bell}
      label={t(isSet ? 'steps.meterCheck.reminderSet' : 'steps.meterCheck.remind')}
      onPress={toggle}
    />
  );
}
