import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { DoubleTapShield } from '@/components/DoubleTapShield';
import { partNames } from '@/components/meals/wording';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { useMealDrafts } from '@/hooks/useMealDrafts';
import { useToday } from '@/hooks/useTime';
import { formatMoment } from '@/lib/format/time';
import type { DraftMeal } from '../hooks/useDraftMeal';

/** The unfinished meal that the editor has carried on with, and any others. */
export function UnfinishedMeals({ meal, onReview }: { meal: DraftMeal; onReview: () => void }): ReactNode {
  const today = useToday();
  const drafts = useMealDrafts().filter(({ id }) => id !== meal.id || meal.resumed);
  return drafts.map((draft, place) => {
    const isOpen = draft.id === meal.id;
    function finish(): void {
      if (!isOpen) meal.resume(draft);
      onReview();
    }
    return (
      <Panel key={draft.id} testID="unfinished-meal" className="gap-0 pt-3 pb-1">
        <Copy variant="strong">
          {t(isOpen ? 'composer.draft.resumed' : 'composer.draft.title', {
            meal: t(`mealNames.${draft.mealType}`),
          })}
        </Copy>
        <Copy variant="caption" numberOfLines={1}>
          {`${formatMoment(draft.eatenAt, today)} · ${partNames(draft.items)}`}
        </Copy>
        <View className="-ml-3 flex-row flex-wrap">
          <PillButton
            variant="link"
            label={t(isOpen ? 'composer.draft.review' : 'composer.draft.finish')}
            onPress={finish}
          />
          <PillButton
            variant="dangerLink"
            label={t('common.discard')}
            onPress={() => meal.discard(draft.id)}
          />
        </View>
        <DoubleTapShield key={place} />
      </Panel>
    );
  });
}
