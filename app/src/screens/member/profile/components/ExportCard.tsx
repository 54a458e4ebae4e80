import { Spinner } from 'heroui-native/spinner';
import { t } from 'i18next';
import Activity from 'lucide-react-native/icons/activity';
import Download from 'lucide-react-native/icons/download';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { useExport, type ExportName } from '../hooks/useExport';

const EXPORTS = [
  { name: 'everything', icon: Download },
  { name: 'meals', icon: Utensils },
  { name: 'glucose', icon: Activity },
] as const;

export function ExportCard(): ReactNode {
  const exportFile = useExport();
  const [underWay, setUnderWay] = useState<ExportName[]>([]);

  async function run(name: ExportName): Promise<void> {
    setUnderWay((names) => [...names, name]);
    await exportFile(name);
    setUnderWay((names) => names.filter((each) => each !== name));
  }

  return (
    <Panel>
      {EXPORTS.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`profile.exports.${name}.title`)}
          detail={t(underWay.includes(name) ? 'profile.exports.preparing' : `profile.exports.${name}.detail`)}
          onPress={() => run(name)}
          end={
            underWay.includes(name) && (
              <View aria-hidden>
                <Spinner size="sm" />
              </View>
            )
          }
        />
      ))}
    </Panel>
  );
}
