import { originExtent } from '@metabolic/core/glucose/originChanges';
import type { Entry } from '@metabolic/core/sync/kinds';
import { dayAt, instantOf } from '@metabolic/core/time/moment';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import FileUp from 'lucide-react-native/icons/file-up';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { Row } from '@/components/Row';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import { useLogbook } from '@/hooks/useLogbook';
import { useZone } from '@/hooks/useTime';
import { healthLink } from '@/lib/health/healthLink';
import { sensorLink } from '@/lib/sensor/sensorLink';
import { useRemoveOrigin } from '../hooks/useRemoveOrigin';
import { period, readingCount } from '../wording';

function StoredOrigin({ origin }: { origin: Entry<'glucoseOrigin'> }): ReactNode {
  const { id, label } = origin;
  const logbook = useLogbook('sensorDay');
  const extent = useMemo(() => originExtent(logbook, id), [logbook, id]);
  const zone = useZone();
  const remove = useRemoveOrigin();
  return (
    <View className="border-border border-t pt-3">
      <Copy variant="label">{label}</Copy>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {extent && (
          <View className="shrink">
            <Copy variant="caption">{readingCount(extent.count)}</Copy>
            <Copy variant="caption">{period(dayAt(extent.fromMs, zone), dayAt(extent.toMs, zone))}</Copy>
          </View>
        )}
        <PillButton
          variant="dangerLink"
          className="-mr-3 ml-auto"
          label={t('devices.stored.remove')}
          aria-label={t('devices.stored.removeNamed', { name: label })}
          onPress={() => remove(origin)}
        />
      </View>
    </View>
  );
}

/** Imported files, and the readings of sensors and health stores that are no longer connected. */
export function ImportsCard(): ReactNode {
  const navigation = useNavigation();
  const sensor = useDeviceValue(sensorLink);
  const health = useDeviceValue(healthLink);
  const origins = useLogbook('glucoseOrigin')
    .list('glucoseOrigin')
    .filter(
      ({ type, label }) =>
        type === 'file' || (type === 'sensor' && label !== sensor?.name) || (type === 'health' && !health),
    )
    .sort((first, second) => instantOf(second.addedAt) - instantOf(first.addedAt));
  return (
    <Panel testID="imports">
      <Row icon={FileUp} title={t('devices.stored.title')} detail={t('devices.stored.about')} />
      {origins.map((origin) => (
        <StoredOrigin key={origin.id} origin={origin} />
      ))}
      <PillButton
        variant="secondary"
        label={t('devices.stored.importFile')}
        onPress={() => navigation.navigate('GlucoseImport')}
      />
    </Panel>
  );
}
