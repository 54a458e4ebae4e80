import { FEED_KINDS, insightFeed, type FeedLogbook, type Setting } from '@metabolic/core/insights/feed';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useCallback, useState, type ReactNode } from 'react';
import { Deferred } from '@/components/Deferred';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { useLogbook } from '@/hooks/useLogbook';
import { useCoaching } from '../hooks/useCoaching';
import { useFollowsGlucose } from '../hooks/useFollowsGlucose';
import { InsightSummary } from './InsightSummary';

const PAGE = 10;
const IN_VIEW = 4;

export function InsightFeed(): ReactNode {
  const navigation = useNavigation();
  const followsGlucose = useFollowsGlucose();
  const [wanted, setWanted] = useState(PAGE);
  const read = useCallback(
    (logbook: FeedLogbook, setting: Setting) => insightFeed(logbook, wanted, setting),
    [wanted],
  );
  const feed = useCoaching(useLogbook(...FEED_KINDS), read)?.result;
  if (!feed) return <LoadingState />;
  const cards = feed.insights.map((insight) => (
    <Panel key={insight.id}>
      <InsightSummary insight={insight} />
    </Panel>
  ));
  return (
    <>
      {feed.insights.length === 0 && (
        <Panel>
          <EmptyState
            icon={Lightbulb}
            title={t('insights.nothingNew')}
            message={t(`insights.nothingNewHelp.${followsGlucose ? 'glucose' : 'weight'}`)}
          >
            <PillButton label={t('insights.addMeal')} onPress={() => navigation.navigate('MealEditor')} />
          </EmptyState>
        </Panel>
      )}
      {cards.slice(0, IN_VIEW)}
      <Deferred>
        {cards.slice(IN_VIEW)}
        {feed.hasEarlier && (
          <PillButton
            variant="link"
            label={t('insights.earlier')}
            onPress={() => setWanted(Math.max(wanted, feed.insights.length) + PAGE)}
          />
        )}
      </Deferred>
    </>
  );
}
