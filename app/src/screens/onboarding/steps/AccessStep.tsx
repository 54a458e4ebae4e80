import Bell from 'lucide-react-native/icons/bell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { Panel } from '@/components/Panel';
import { DisclaimerText } from '@/components/profile/DisclaimerText';
import type { AnswersFormProps } from '@/hooks/useAnswersForm';
import { useHealthAccess } from '@/hooks/useHealthAccess';
import { useNotificationAccess } from '@/hooks/useNotificationAccess';
import { openSystemSettings } from '@/lib/systemSettings';
import { AcceptBox } from '../components/AcceptBox';
import { AccessRow } from '../components/AccessRow';

export function AccessStep({ form }: AnswersFormProps): ReactNode {
  const health = useHealthAccess();
  const notifications = useNotificationAccess();
  return (
    <>
      <AccessRow
        topic="health"
        icon={HeartPulse}
        status={health.status === 'granted' && health.isAnswerHidden ? 'asked' : health.status}
        request={health.request}
        openSettings={health.openSettings}
      />
      <AccessRow topic="notifications" icon={Bell} {...notifications} openSettings={openSystemSettings} />
      <Panel>
        <DisclaimerText />
        <AcceptBox form={form} />
      </Panel>
    </>
  );
}
