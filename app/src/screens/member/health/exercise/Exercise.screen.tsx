import { burnedKcalIn } from '@metabolic/core/exercise/burned';
import { compareTimes } from '@metabolic/core/lookup/order';
import { exerciseWeekdays } from '@metabolic/core/schedule/plans';
import { daysEnding } from '@metabolic/core/time/day';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Copy } from '@/components/Copy';
import { NotificationWarning } from '@/components/NotificationWarning';
import { Panel } from '@/components/Panel';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { Row } from '@/components/Row';
import { useHealthAccess } from '@/hooks/useHealthAccess';
import { useLogbook } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useTime';
import { PageLayout } from '@/layouts/Page.layout';
import { formatNumber } from '@/lib/format/number';
import { formatSchedule } from '@/lib/format/schedule';
import { formatMinutes } from '@/lib/format/time';
import type { ScreenProps } from '@/navigation/params';
import { ExerciseHistory } from './ExerciseHistory';

const TOTALS = [
  { label: 'exercise.today', days: 1 },
  { label: 'exercise.week', days: 7 },
] as const;

function HealthAccessNote(): ReactNode {
  const { status, isAnswerHidden, request, openSettings } = useHealthAccess();
  const hasImports = useLogbook('exercise')
    .list('exercise', daysEnding(useToday(), 30))
    .some(({ source }) => source === 'health');
  const enable = openSettings && { label: t('common.enableInSettings'), onPress: openSettings };
  if (status === 'unasked') {
    return (
      <Banner
        text={t('exercise.health.unasked')}
        action={{ label: t('exercise.health.connect'), onPress: request }}
      />
    );
  }
  if (status === 'denied')
    return <Banner tone="caution" text={t('exercise.health.denied')} action={enable} />;
  return isAnswerHidden && !hasImports && <Banner text={t('exercise.health.hidden')} action={enable} />;
}

export function ExerciseScreen({ navigation }: ScreenProps<'Exercise'>): ReactNode {
  const today = useToday();
  const logbook = useLogbook('exercise', 'exercisePlan');
  const plans = logbook.list('exercisePlan').sort((first, second) => compareTimes(first.time, second.time));
  const footer = (
    <ButtonRow>
      <PillButton
        variant="secondary"
        label={t('exercise.schedule')}
        className="grow basis-[8rem]"
        onPress={() => navigation.navigate('ExercisePlan')}
      />
      <PillButton
        label={t('exercise.add')}
        className="grow basis-[8rem] px-3"
        onPress={() => navigation.navigate('ExerciseEntry')}
      />
    </ButtonRow>
  );

  return (
    <PageLayout title={t('exercise.title')} footer={footer}>
      {logbook.days('exercise').length > 0 && (
        <Panel className="flex-row flex-wrap">
          {TOTALS.map(({ label, days }) => (
            <View key={label} className="grow basis-[7rem] items-center">
              <Copy variant="figure">{formatNumber(burnedKcalIn(logbook, daysEnding(today, days)))}</Copy>
              <Copy variant="caption">{t(label)}</Copy>
            </View>
          ))}
        </Panel>
      )}
      <HealthAccessNote />
      {plans.length > 0 && (
        <Panel>
          <Copy variant="heading">{t('exercise.scheduled')}</Copy>
          {plans.map((plan) => (
            <Row
              key={plan.id}
              title={plan.activity}
              detail={`${formatMinutes(plan.minutes)} · ${formatSchedule([plan.time], exerciseWeekdays(plan))}`}
              onPress={() => navigation.navigate('ExercisePlan', { id: plan.id })}
            />
          ))}
          <NotificationWarning />
        </Panel>
      )}
      <ExerciseHistory />
    </PageLayout>
  );
}
