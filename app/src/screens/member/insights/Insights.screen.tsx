import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Copy } from '@/components/Copy';
import { Segments } from '@/components/fields/Choices';
import { useLogbook } from '@/hooks/useLogbook';
import { PageLayout } from '@/layouts/Page.layout';
import { sampleOrigins } from '@/lib/sensor/sampleRun';
import type { ScreenProps } from '@/navigation/params';
import { CurrentAlertCard } from './components/AlertGuidance';
import { AlertsOffBanner } from './components/AlertsOffBanner';
import { InsightFeed } from './components/InsightFeed';
import { YourFoodsList } from './components/YourFoodsList';
import { useFollowsGlucose } from './hooks/useFollowsGlucose';
import { sentences } from './wording/parts';

const VIEWS = ['feed', 'foods'] as const;

export function InsightsScreen({ navigation, route }: ScreenProps<'Insights'>): ReactNode {
  const view = route.params?.view ?? 'feed';
  const hasSample = sampleOrigins(useLogbook('glucoseOrigin')).length > 0;
  const followsGlucose = useFollowsGlucose();
  return (
    // Keyed, so that each view opens at its top.
    <PageLayout key={view} title={t('insights.title')}>
      {followsGlucose && (
        <Segments
          label={t('insights.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`insights.views.${value}`) }))}
          value={view}
          onChange={(next) => navigation.setParams({ view: next })}
        />
      )}
      <CurrentAlertCard />
      {hasSample && <Banner text={t('insights.sampleUnused')} />}
      {view === 'feed' && <AlertsOffBanner />}
      {view === 'feed' ? <InsightFeed /> : <YourFoodsList />}
      <Copy variant="caption" className="px-1 text-center">
        {sentences(t('common.informationalOnly'), followsGlucose && t('insights.withMedicines'))}
      </Copy>
    </PageLayout>
  );
}
