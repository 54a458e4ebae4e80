import { CREDITS } from '@metabolic/catalog/credits';
import { ONLY_ID } from '@metabolic/core/sync/kinds';
import { dayOf } from '@metabolic/core/time/moment';
import Constants from 'expo-constants';
import { t } from 'i18next';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { DisclaimerText } from '@/components/profile/DisclaimerText';
import { Row } from '@/components/Row';
import { useLogbook } from '@/hooks/useLogbook';
import { PageLayout } from '@/layouts/Page.layout';
import { formatDate } from '@/lib/format/time';

export function AboutScreen(): ReactNode {
  // A coach has no profile.
  const acceptedAt = useLogbook('profile').get('profile', ONLY_ID)?.disclaimerAcceptedAt;
  return (
    <PageLayout title={t('account.about')}>
      <Panel>
        <Row
          icon={HeartPulse}
          title={t('common.appName')}
          detail={t('about.version', { version: Constants.expoConfig?.version ?? '' })}
        />
      </Panel>
      <Panel>
        <DisclaimerText />
        {acceptedAt ? (
          <Copy variant="label">
            {t('disclaimer.accepted', { date: formatDate(dayOf(acceptedAt), 'd MMMM yyyy') })}
          </Copy>
        ) : null}
      </Panel>
      <Panel>
        <Copy variant="heading">{t('about.sources')}</Copy>
        <Copy tone="muted" className="text-sm">
          {t('about.modelLabelled')}
        </Copy>
        {CREDITS.map(({ name, citation, licence }) => (
          <View key={name} className="gap-0.5">
            <Copy variant="label">{name}</Copy>
            <Copy variant="caption">{`${citation} ${licence}`}</Copy>
          </View>
        ))}
      </Panel>
    </PageLayout>
  );
}
