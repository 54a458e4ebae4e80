import { SKIP_REASONS, type SkippedRows } from '@metabolic/core/glucose/import/parsedExport';
import { sumOf } from '@metabolic/core/units/arithmetic';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { formatNumber } from '@/lib/format/number';

/** Rows that every export has. Where they are is of no use to anyone. */
const ROUTINE = ['errorCode', 'repeat', 'otherDevice', 'scan', 'notAReading'];

export function SkippedCard({ skipped }: { skipped: SkippedRows }): ReactNode {
  const lines = SKIP_REASONS.flatMap((reason) => (skipped[reason] ? [{ reason, ...skipped[reason] }] : []));
  const total = sumOf(lines.map(({ count }) => count));
  if (total === 0) return null;
  return (
    <Panel testID="skipped-rows">
      <Copy variant="strong">
        {t('devices.import.skippedTitle', { count: total, figure: formatNumber(total) })}
      </Copy>
      {lines.map(({ reason, count, row, example }) => (
        <View key={reason} className="flex-row gap-3">
          <View className="flex-1">
            <Copy className="text-sm">{t(`devices.import.skipped.${reason}`)}</Copy>
            {!ROUTINE.includes(reason) && (
              <Copy variant="caption">
                {t(example ? 'devices.import.firstAtWith' : 'devices.import.firstAt', { row, example })}
              </Copy>
            )}
          </View>
          <Copy variant="label">{formatNumber(count)}</Copy>
        </View>
      ))}
    </Panel>
  );
}
