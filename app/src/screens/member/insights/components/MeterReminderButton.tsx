import { t } from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { PillButton } from '@/components/PillButton';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import { useNotificationAccess } from '@/hooks/useNotificationAccess';
import { useSave } from '@/hooks/useSave';
import { remindedMeal } from '@/lib/alerts/meterReminder';
import { openSystemSettings } from '@/lib/systemSettings';

export function MeterReminderButton({ mealId }: { mealId: string }): ReactNode {
  const { status, request } = useNotificationAccess();
  const isSet = useDeviceValue(remindedMeal) === mealId;
  const save = useSave();

  if (status === 'unavailable') return null;
  if (status === 'denied') {
    const action = openSystemSettings && { label: t('common.enableInSettings'), onPress: openSystemSettings };
    return <Banner tone="caution" icon={BellOff} text={t('steps.meterCheck.noReminders')} action={action} />;
  }
  async function toggle(): Promise<void> {
    if (isSet) await save([remindedMeal.change(undefined)]);
    else if ((await request()) === 'granted') await save([remindedMeal.change(mealId)]);
  }
  return (
    <PillButton
      variant={isSet ? 'secondary' : 'primary'}
      icon={isSet ? BellRing : Bell}
      label={t(isSet ? 'steps.meterCheck.reminderSet' : 'steps.meterCheck.remind')}
      onPress={toggle}
    />
  );
}
