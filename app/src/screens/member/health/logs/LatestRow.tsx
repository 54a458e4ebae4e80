import type { WellbeingKind } from '@metabolic/core/schemas/wellbeing';
import { latestEntry } from '@metabolic/core/sync/logbook';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { useLogbook, useProfile } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useTime';
import { formatDay } from '@/lib/format/time';
import { AddButton } from '../components/AddButton';
import { dayLogged, shapeOf } from './logShapes';

export function LatestRow({ kind, onPress }: { kind: WellbeingKind; onPress: () => void }): ReactNode {
  const navigation = useNavigation();
  const { units } = useProfile();
  const today = useToday();
  const latest = latestEntry(useLogbook(kind), kind);
  const { icon, text } = shapeOf(kind);
  return (
    <Row
      icon={icon}
      title={t(`wellbeing.${kind}.title`)}
      detail={
        latest ? `${text(latest, units)} · ${formatDay(dayLogged(latest), today)}` : t('health.notLogged')
      }
      onPress={onPress}
      end={
        <AddButton
          label={t(`wellbeing.${kind}.add`)}
          onPress={() => navigation.navigate('WellbeingEntry', { kind })}
        />
      }
    />
  );
}
