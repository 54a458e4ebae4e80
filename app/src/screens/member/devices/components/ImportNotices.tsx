import { t } from 'i18next';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';

export function ExportGuide(): ReactNode {
  return (
    <Panel>
      {(['clarity', 'libreView', 'nightscout'] as const).map((format) => (
        <Row
          key={format}
          title={t(`devices.import.formats.${format}`)}
          detail={t(`devices.import.howTo.${format}`)}
        />
      ))}
    </Panel>
  );
}

export function ImportProgress({ title, share }: { title: string; share: number }): ReactNode {
  const percent = Math.round(share * 100);
  return (
    <EmptyState icon={FileUp} title={title}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-accent-tint"
      >
        <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </EmptyState>
  );
}
