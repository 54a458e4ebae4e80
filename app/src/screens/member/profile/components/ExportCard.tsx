import { t } from 'i18next';
import Activity from 'lucide-react-native/icons/activity';
import Download from 'lucide-react-native/icons/download';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { useExport } from '../hooks/useExport';

const EXPORTS = [
  { name: 'everything', icon: Download },
  { name: 'meals', icon: Utensils },
  { name: 'glucose', icon: Activity },
] as const;

export function ExportCard(): ReactNode {
  const exportFile = useExport();
  return (
    <Panel>
      {EXPORTS.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`profile.exports.${name}.title`)}
          detail={t(`profile.exports.${name}.detail`)}
          onPress={() => exportFile(name)}
        />
      ))}
    </Panel>
  );
}
