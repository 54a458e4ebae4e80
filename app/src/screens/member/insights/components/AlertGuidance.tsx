import { isLow, type AlertReading } from '@metabolic/core/insights/alertReadings';
import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { TINTS } from '@/components/Tag';
import { useProfile } from '@/hooks/useLogbook';
import { alertWords } from '@/lib/alerts/wording';
import { useCurrentAlert } from '../hooks/useCurrentAlert';

interface AlertGuidanceProps {
  alert: AlertReading;
  /** Where no title stands above it. */
  titled?: boolean;
  children?: ReactNode;
}

export function AlertGuidance({ alert, titled, children }: AlertGuidanceProps): ReactNode {
  const { title, reading, care, emergency } = alertWords(alert, useProfile().glucoseUnit);
  const tone = isLow(alert) ? 'alert' : 'caution';
  return (
    <View role="alert" testID="alert-guidance" className={cn('gap-2 rounded-3xl p-4', TINTS[tone])}>
      <View className="flex-row items-center gap-3">
        <Icon icon={TriangleAlert} color={tone} size={24} />
        <View className="flex-1">
          {titled && (
            <Copy variant="overline" tone={tone}>
              {title}
            </Copy>
          )}
          <Copy variant="heading">{reading}</Copy>
        </View>
      </View>
      <Copy className={cn(titled && 'text-sm')}>{care}</Copy>
      <Copy className={cn('font-semibold', titled && 'text-sm')}>{emergency}</Copy>
      <Copy variant="caption" tone="plain">
        {t('alerts.notAnAlarm')}
      </Copy>
      {children}
    </View>
  );
}

/** Shows for as long as the latest reading is fresh and out of range, whatever became of the notification. */
export function CurrentAlertCard(): ReactNode {
  const navigation = useNavigation();
  const alert = useCurrentAlert();
  if (!alert) return null;
  return (
    <AlertGuidance alert={alert} titled>
      <PillButton
        variant="secondary"
        className="mt-1 bg-surface"
        label={t('alerts.recheck')}
        onPress={() => navigation.navigate('TypedReading')}
      />
    </AlertGuidance>
  );
}
