import { t } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { SheetLayout } from '@/layouts/Sheet.layout';
import type { ScreenProps } from '@/navigation/params';
import { AlertGuidance } from '../components/AlertGuidance';
import { useCurrentAlert } from '../hooks/useCurrentAlert';

/** Follows the saving of a low, on whichever screen it was typed. */
export function LowGuidanceSheet({ navigation }: ScreenProps<'LowGuidance'>): ReactNode {
  const alert = useCurrentAlert();
  const isOver = !alert;
  useEffect(() => {
    if (isOver && navigation.isFocused()) navigation.goBack();
  }, [isOver, navigation]);
  if (!alert) return null;
  const { typedId: id } = alert;
  return (
    <SheetLayout
      title={t(`alerts.titles.${alert.kind}`)}
      footer={
        <ButtonRow>
          {id && (
            <PillButton
              variant="secondary"
              className="grow basis-32"
              label={t('alerts.correct')}
              onPress={() => navigation.replace('TypedReading', { id })}
            />
          )}
          <PillButton className="grow basis-32" label={t('common.done')} onPress={navigation.goBack} />
        </ButtonRow>
      }
    >
      <AlertGuidance alert={alert} />
    </SheetLayout>
  );
}
