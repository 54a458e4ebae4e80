import { dayAt } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { useZone } from '@/hooks/useTime';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/params';
import { ExportGuide, ImportProgress } from './components/ImportNotices';
import { ImportPreview } from './components/ImportPreview';
import { SkippedCard } from './components/SkippedCard';
import { useImportFlow } from './hooks/useImportFlow';
import { readingCount } from './wording';

export function GlucoseImportScreen({ navigation }: ScreenProps<'GlucoseImport'>): ReactNode {
  const { step, pick, store } = useImportFlow();
  const zone = useZone();
  const title = t('devices.import.title');

  switch (step.name) {
    case 'start':
    case 'failed':
      return (
        <PageLayout title={title} footer={<PillButton label={t('devices.import.choose')} onPress={pick} />}>
          {step.name === 'failed' && (
            <Banner tone="alert" icon={TriangleAlert} text={t('devices.import.saveFailed')} />
          )}
          <EmptyState
            icon={FileUp}
            title={t('devices.import.intro')}
            message={t('devices.import.introDetail')}
          />
          <ExportGuide />
        </PageLayout>
      );
    case 'reading':
    case 'saving':
      return (
        <PageLayout title={title}>
          <ImportProgress title={t(`devices.import.${step.name}`)} share={step.share} />
        </PageLayout>
      );
    case 'refused':
      return (
        <PageLayout
          title={title}
          footer={<PillButton label={t('devices.import.chooseAnother')} onPress={pick} />}
        >
          <EmptyState icon={FileX} title={t('devices.import.nothingStored')} message={step.fileName} />
          <Banner tone="alert" icon={TriangleAlert} text={t(`devices.import.problems.${step.problem}`)} />
          <SkippedCard skipped={step.skipped ?? {}} />
          <ExportGuide />
        </PageLayout>
      );
    case 'preview':
      return <ImportPreview key={step.found.key} found={step.found} onImport={store} onPickAnother={pick} />;
    case 'done': {
      const seeGlucose = (): void =>
        navigation.popTo('Tabs', {
          screen: 'Glucose',
          params: { day: dayAt(step.lastMs, zone), view: 'day' },
        });
      return (
        <PageLayout
          title={title}
          footer={<PillButton label={t('devices.import.seeGlucose')} onPress={seeGlucose} />}
        >
          <EmptyState
            icon={CircleCheck}
            title={t('devices.import.done', { readings: readingCount(step.added) })}
            message={t('devices.import.doneDetail')}
          >
            <PillButton variant="link" label={t('devices.import.chooseAnother')} onPress={pick} />
          </EmptyState>
        </PageLayout>
      );
    }
  }
}
