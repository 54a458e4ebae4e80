import { FEED_KINDS, latestInsight } from '@metabolic/core/insights/feed';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { memo, type ReactNode } from 'react';
import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { Row } from '@/components/Row';
import { useLogbook } from '@/hooks/useLogbook';
import { useCoaching } from '../hooks/useCoaching';
import { useFollowsGlucose } from '../hooks/useFollowsGlucose';
import { InsightSummary } from './InsightSummary';

export const InsightsCard = memo(function InsightsCard(): ReactNode {
  const navigation = useNavigation();
  const followsGlucose = useFollowsGlucose();
  const latest = useCoaching(useLogbook(...FEED_KINDS), latestInsight);
  if (!latest) return null;
  const open = (view: 'feed' | 'foods'): void => navigation.navigate('Insights', { view });
  return (
    <Panel testID="insights-card">
      {latest.result ? (
        <InsightSummary insight={latest.result} />
      ) : (
        <Row
          icon={Lightbulb}
          title={t('insights.nothingNew')}
          detail={t(`insights.nothingNewHelp.${followsGlucose ? 'glucose' : 'weight'}`)}
        />
      )}
      <ButtonRow>
        <PillButton
          variant="secondary"
          className="grow basis-[7rem] px-3"
          label={t('insights.all')}
          onPress={() => open('feed')}
        />
        {followsGlucose && (
          <PillButton
            variant="secondary"
            className="grow basis-[7rem] px-3"
            label={t('insights.views.foods')}
            onPress={() => open('foods')}
          />
        )}
      </ButtonRow>
      {latest.result && <Copy variant="caption">{t('common.informationalOnly')}</Copy>}
    </Panel>
  );
});
