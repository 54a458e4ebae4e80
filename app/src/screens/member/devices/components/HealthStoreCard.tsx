import { t } from 'i18next';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Copy } from '@/components/Copy';
import { PillButton } from '@/components/PillButton';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import { useHealthAccess } from '@/hooks/useHealthAccess';
import { healthLink, importFromHealthStore } from '@/lib/health/healthLink';
import { healthStore } from '@/lib/health/healthStore';
import { useAttempt } from '../hooks/useAttempt';
import { DeviceCard, LinkButtons } from './DeviceCard';

export function HealthStoreCard(): ReactNode {
  const workspace = useWorkspace();
  const { status, isAnswerHidden, request, openSettings } = useHealthAccess();
  const link = useDeviceValue(healthLink);
  const connect = useAttempt(request);
  const name = healthStore?.name ?? t('devices.health.title');
  const card = { testID: 'health-store', icon: HeartPulse, title: name };
  const settings = openSettings && { label: t('common.enableInSettings'), onPress: openSettings };

  if (status === 'unavailable') {
    return (
      <DeviceCard {...card} status="unavailable">
        <Copy className="text-sm">
          {healthStore ? t('devices.health.notInstalled', { name }) : t('devices.health.noStore')}
        </Copy>
      </DeviceCard>
    );
  }
  if (status === 'denied') {
    return (
      <DeviceCard {...card} status="denied">
        <Banner tone="caution" text={t('devices.health.denied', { name })} action={settings} />
        <PillButton variant="secondary" label={t('common.retry')} {...connect} />
      </DeviceCard>
    );
  }
  const failed = link?.status === 'error';
  const hasBroughtData = link?.newestGlucoseMs !== undefined || link?.seenWorkouts !== undefined;
  return (
    <DeviceCard {...card} status={!link ? 'disconnected' : failed ? 'error' : 'connected'} link={link}>
      {failed && <Banner tone="caution" text={t('devices.health.failed')} />}
      <Copy className="text-sm">{t('devices.health.about')}</Copy>
      <Copy variant="caption">{t('devices.health.late')}</Copy>
      {link?.lastSyncMs !== undefined && isAnswerHidden && !hasBroughtData && (
        <Banner text={t('devices.health.answerHidden')} action={settings} />
      )}
      {link ? (
        <LinkButtons
          onSync={() => importFromHealthStore(workspace)}
          onDisconnect={() => workspace.store.save([healthLink.change(undefined)])}
          farewell={t('devices.health.disconnected')}
        />
      ) : (
        <PillButton label={t('devices.connect')} {...connect} />
      )}
    </DeviceCard>
  );
}
