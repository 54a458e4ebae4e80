import { t } from 'i18next';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useLogbook } from '@/hooks/useLogbook';
import { useSensorLink } from '@/hooks/useSensorLink';
import { sampleOrigins, sampleRemoval, startSampleRun } from '@/lib/sensor/sampleRun';
import { useAttempt } from '../hooks/useAttempt';

export function SampleCard(): ReactNode {
  const workspace = useWorkspace();
  const isOn = sampleOrigins(useLogbook('glucoseOrigin')).length > 0;
  const start = useAttempt(() => startSampleRun(workspace));
  const stop = useAttempt(() => workspace.store.save(sampleRemoval), t('devices.sample.removed'));
  if (useSensorLink().isConnected && !isOn) return null;
  return (
    <Panel testID="sample">
      <Row
        icon={FlaskConical}
        title={t('devices.sample.title')}
        detail={t('devices.sample.about')}
        end={isOn && <Tag tone="accent" label={t('devices.sample.on')} />}
      />
      <PillButton
        variant="secondary"
        label={t(isOn ? 'devices.sample.stop' : 'devices.sample.start')}
        {...(isOn ? stop : start)}
      />
    </Panel>
  );
}
