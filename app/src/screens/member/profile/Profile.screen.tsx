import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ShareLogsCard } from '@/components/coaching/ShareLogsCard';
import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { BodyFields } from '@/components/profile/BodyFields';
import { ContactFields } from '@/components/profile/ContactFields';
import { GlucoseFields } from '@/components/profile/GlucoseFields';
import { GoalFields } from '@/components/profile/GoalFields';
import { PageLayout } from '@/layouts/Page.layout';
import { AccountCard } from './components/AccountCard';
import { ExportCard } from './components/ExportCard';
import { useProfileEditor } from './hooks/useProfileEditor';

const Section = ({
  name,
}: {
  name: 'contact' | 'body' | 'goal' | 'glucose' | 'data' | 'account';
}): ReactNode => (
  <Copy variant="overline" role="heading" className="-mb-1 px-1 pt-2">
    {t(`profile.sections.${name}`)}
  </Copy>
);

export function ProfileScreen(): ReactNode {
  const { form, submit } = useProfileEditor();
  return (
    <PageLayout
      title={t('account.profile')}
      footer={<PillButton label={t('common.save')} onPress={submit} />}
    >
      <Section name="contact" />
      <Panel>
        <ContactFields form={form} />
      </Panel>
      <Section name="body" />
      <Panel>
        <BodyFields form={form} />
      </Panel>
      <Section name="goal" />
      <GoalFields form={form} />
      <Section name="glucose" />
      <Panel>
        <GlucoseFields form={form} />
      </Panel>
      <Section name="data" />
      <ShareLogsCard />
      <ExportCard />
      <Section name="account" />
      <AccountCard />
    </PageLayout>
  );
}
