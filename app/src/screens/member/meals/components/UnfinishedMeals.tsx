import { t } from 'i18next';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Copy } from '@/components/Copy';
import { partNames } from '@/components/meals/wording';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { useToday } from '@/hooks/useTime';
import { formatMoment } from '@/lib/format/time';
import type { DraftMeal } from '../hooks/useDraftMeal';

/** Says when the editor has carried on with an unfinished meal, and offers any others. */
export function UnfinishedMeals({ meal, onResumed }: { meal: DraftMeal; onResumed: () => void }): ReactNode {
  const today = useToday();
  return (
    <>
      {meal.resumed && (
        <Banner
          icon={History}
          text={t('composer.draft.resumed')}
          action={{ label: t('composer.draft.startAgain'), onPress: meal.startAgain }}
        />
      )}
      {meal.others.map((draft) => (
        <Panel key={draft.id} testID="unfinished-meal" className="gap-0 pt-3 pb-1">
          <Copy variant="strong">
            {t('composer.draft.title', { meal: t(`mealNames.${draft.mealType}`) })}
          </Copy>
          <Copy variant="caption" numberOfLines={2}>
            {`${formatMoment(draft.eatenAt, today)} · ${partNames(draft.items)}`}
          </Copy>
          <View className="-ml-3 flex-row flex-wrap">
            <PillButton
              variant="link"
              label={t('composer.draft.finish')}
              onPress={() => {
                meal.resume(draft);
                onResumed();
              }}
            />
            <PillButton
              variant="dangerLink"
              label={t('common.discard')}
              onPress={() => meal.discard(draft)}
            />
          </View>
        </Panel>
      ))}
    </>
  );
}
