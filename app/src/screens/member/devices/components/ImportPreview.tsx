import { firstDayOf } from '@metabolic/core/glucose/import/dateOrder';
import type { DateOrder } from '@metabolic/core/glucose/import/writtenTime';
import type { SensorReading } from '@metabolic/core/glucose/readings';
import { clockOf, dayOf, momentAt } from '@metabolic/core/time/moment';
import { getCalendars } from 'expo-localization';
import { t } from 'i18next';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Copy } from '@/components/Copy';
import { ChipChoice } from '@/components/fields/Choices';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { Row } from '@/components/Row';
import { useSingleRun } from '@/hooks/useSingleRun';
import { PageLayout } from '@/layouts/Page.layout';
import { formatNumber } from '@/lib/format/number';
import { formatClock, formatDate } from '@/lib/format/time';
import { cityOf } from '@/lib/import/timeZones';
import type { FoundExport } from '../hooks/useImportFlow';
import { useImportPreview } from '../hooks/useImportPreview';
import { useRemoveOrigin } from '../hooks/useRemoveOrigin';
import { TimeZoneSheet } from '../sheets/TimeZone.sheet';
import { fullDate, readingCount } from '../wording';
import { SkippedCard } from './SkippedCard';

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Copy tone="muted" className="text-sm">
        {label}
      </Copy>
      <Copy variant="label">{value}</Copy>
    </View>
  );
}

interface ImportPreviewProps {
  found: FoundExport;
  onImport: (fileName: string, readings: SensorReading[]) => Promise<void>;
  onPickAnother: () => unknown;
}

export function ImportPreview({
  found: { fileName, parsed },
  onImport,
  onPickAnother,
}: ImportPreviewProps): ReactNode {
  const { readings, skipped, newCount, shifted, zone, zoneName, setZoneName, order, setOrder } =
    useImportPreview(parsed);
  const remove = useRemoveOrigin();
  const [isChoosingZone, setChoosingZone] = useState(false);
  const confirm = useSingleRun(() => onImport(fileName, readings));
  const orders = useMemo(
    () =>
      (parsed.dates.basis === 'rows' ? [] : (['dmy', 'mdy'] as const)).map((value) => ({
        value: value as DateOrder,
        label: t(`devices.import.${value}`, {
          date: formatDate(firstDayOf(parsed.rows, value), 'd MMMM yyyy'),
        }),
      })),
    [parsed],
  );

  function timeOf(ms: number): string {
    const moment = momentAt(ms, zone);
    return `${fullDate(dayOf(moment))}, ${formatClock(clockOf(moment))}`;
  }
  const [first, last] = [readings[0], readings.at(-1)];
  const repeats = readings.length - newCount;
  const shownZone = zoneName ?? getCalendars()[0].timeZone;
  const isPointless = order !== undefined && newCount === 0;
  const footer = isPointless ? (
    <PillButton label={t('devices.import.chooseAnother')} onPress={onPickAnother} />
  ) : (
    <PillButton
      label={
        order
          ? t(shifted ? 'devices.import.confirmAnyway' : 'devices.import.confirm', {
              readings: readingCount(newCount),
            })
          : t('devices.import.chooseDateFirst')
      }
      variant={shifted ? 'secondary' : undefined}
      disabled={!order}
      onPress={confirm}
    />
  );

  return (
    <PageLayout title={t('devices.import.title')} footer={footer}>
      <Panel testID="import-preview">
        <View>
          <Copy variant="overline">{t(`devices.import.formats.${parsed.format}`)}</Copy>
          <Copy variant="figure">{readingCount(readings.length)}</Copy>
          <Copy variant="caption">{fileName}</Copy>
        </View>
        {order && first && <Fact label={t('devices.import.first')} value={timeOf(first.atMs)} />}
        {order && last && <Fact label={t('devices.import.last')} value={timeOf(last.atMs)} />}
        <Fact label={t('devices.import.unit')} value={parsed.unit} />
        {!parsed.needsZone && (
          <Fact label={t('devices.import.zone')} value={t('devices.import.zoneInFile')} />
        )}
      </Panel>
      {orders.length > 0 && (
        <Panel>
          <Row title={t('devices.import.dateOrder')} detail={t('devices.import.dateOrderHelp')} />
          <ChipChoice
            label={t('devices.import.dateOrder')}
            options={orders}
            value={order}
            onChange={setOrder}
          />
        </Panel>
      )}
      {order && shifted && (
        <Banner
          tone="caution"
          text={t('devices.import.shifted', {
            here: timeOf(shifted.fileMs),
            there: timeOf(shifted.storedMs),
          })}
          action={{ label: t('devices.import.removeEarlier'), onPress: () => remove(shifted.origin) }}
        />
      )}
      {order && !shifted && repeats > 0 && (
        <Banner
          text={
            newCount === 0
              ? t('devices.import.allHeld')
              : t('devices.import.partlyHeld', { figure: formatNumber(repeats) })
          }
        />
      )}
      {parsed.needsZone && (
        <Panel>
          <Row
            overline={t('devices.import.zone')}
            title={shownZone ? cityOf(shownZone) : t('devices.import.deviceZone')}
            end={
              <PillButton
                variant="link"
                className="-mr-3"
                label={t('devices.import.change')}
                aria-label={t('devices.import.changeZone')}
                onPress={() => setChoosingZone(true)}
              />
            }
          />
          <Copy variant="caption">{t('devices.import.zoneHelp')}</Copy>
        </Panel>
      )}
      <SkippedCard skipped={skipped} />
      {!isPointless && (
        <PillButton variant="link" label={t('devices.import.chooseAnother')} onPress={onPickAnother} />
      )}
      {isChoosingZone && <TimeZoneSheet onChoose={setZoneName} onClose={() => setChoosingZone(false)} />}
    </PageLayout>
  );
}
