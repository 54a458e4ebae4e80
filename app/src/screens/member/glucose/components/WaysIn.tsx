import type { Day } from '@metabolic/core/time/day';
import { clockOf, dayOf, momentOn } from '@metabolic/core/time/moment';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Activity from 'lucide-react-native/icons/activity';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Panel } from '@/components/Panel';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { Row } from '@/components/Row';
import { useLogbook } from '@/hooks/useLogbook';
import { useSensorLink } from '@/hooks/useSensorLink';
import { deviceZone, momentNow } from '@/lib/clock';

export function AddReadingButtons({ day }: { day: Day }): ReactNode {
  const navigation = useNavigation();
  function addReading(): void {
    const now = momentNow();
    navigation.navigate('TypedReading', {
      at: day < dayOf(now) ? momentOn(day, clockOf(now), deviceZone) : now,
    });
  }
  return (
    <ButtonRow>
      <PillButton className="grow basis-32 px-3" label={t('glucose.addReading')} onPress={addReading} />
      <PillButton
        className="grow basis-32 px-3"
        variant="secondary"
        label={t('glucose.importFile')}
        onPress={() => navigation.navigate('GlucoseImport')}
      />
    </ButtonRow>
  );
}

/** Not under a day that already has a curve, as from a file or health data. */
export function ConnectSensorPrompt({ day }: { day: Day }): ReactNode {
  const navigation = useNavigation();
  const hasCurve = useLogbook('sensorDay').days('sensorDay').includes(day);
  if (useSensorLink().isConnected || hasCurve) return null;
  return (
    <Panel>
      <Row
        icon={Bluetooth}
        title={t('glucose.connectSensor')}
        detail={t('glucose.waysIn.noSensorHelp')}
        onPress={() => navigation.navigate('Devices')}
      />
    </Panel>
  );
}

/** In place of the day's chart until there is a first reading. */
export function FirstReadingPrompt(): ReactNode {
  const navigation = useNavigation();
  const { isConnected } = useSensorLink();
  return (
    <Panel>
      <EmptyState
        icon={Activity}
        title={t('glucose.waysIn.firstTitle')}
        message={t(isConnected ? 'glucose.waysIn.waiting' : 'glucose.waysIn.firstMessage')}
      >
        <PillButton label={t('glucose.addReading')} onPress={() => navigation.navigate('TypedReading')} />
        {!isConnected && (
          <PillButton
            variant="secondary"
            label={t('glucose.connectSensor')}
            onPress={() => navigation.navigate('Devices')}
          />
        )}
        <PillButton
          variant="secondary"
          label={t('glucose.importFile')}
          onPress={() => navigation.navigate('GlucoseImport')}
        />
      </EmptyState>
    </Panel>
  );
}
