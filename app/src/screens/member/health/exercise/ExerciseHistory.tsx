import { countedExercise, type CountedExercise } from '@metabolic/core/exercise/burned';
import { singleDay } from '@metabolic/core/time/day';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Footprints from 'lucide-react-native/icons/footprints';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { EmptyState } from '@/components/EmptyState';
import { Panel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { Tap } from '@/components/Tap';
import { useLogbook } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useTime';
import { formatKcal, formatNumber } from '@/lib/format/number';
import { formatMinutes, formatMoment } from '@/lib/format/time';
import { usePaged } from '../hooks/usePaged';

const DAYS_A_PAGE = 20;

function EntryRow({ entry }: { entry: CountedExercise }): ReactNode {
  const navigation = useNavigation();
  const { id, activity, minutes, kcal, countedKcal, startedAt, source, overlaps } = entry;
  return (
    <Tap onPress={() => navigation.navigate('ExerciseEntry', { id })} className="justify-center gap-0.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Copy variant="strong" className="shrink">
          {activity}
        </Copy>
        <Copy variant="strong" tone={overlaps ? 'muted' : 'plain'} className={overlaps && 'line-through'}>
          {formatKcal(kcal)}
        </Copy>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Copy variant="caption" className="shrink">
          {formatMoment(startedAt, useToday())} · {formatMinutes(minutes)}
        </Copy>
        {source === 'health' && <Tag tone="accent" label={t('exercise.imported')} />}
      </View>
      {overlaps && (
        <Copy variant="caption" tone="caution">
          {t(countedKcal > 0 ? 'exercise.countedPartly' : 'exercise.countedOnce', {
            activity: overlaps.activity,
            kcal: formatNumber(countedKcal),
          })}
        </Copy>
      )}
    </Tap>
  );
}

export function ExerciseHistory(): ReactNode {
  const logbook = useLogbook('exercise');
  const { items: days, more } = usePaged(
    useCallback(() => [...logbook.days('exercise')].reverse(), [logbook]),
    DAYS_A_PAGE,
  );
  const entries = days.flatMap((day) => countedExercise(logbook, singleDay(day)).reverse());
  return (
    <Panel testID="history" className="gap-4">
      {entries.length === 0 ? (
        <EmptyState icon={Footprints} title={t('exercise.empty')} message={t('exercise.emptyHelp')} />
      ) : (
        <Copy variant="heading">{t('health.history')}</Copy>
      )}
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {more}
    </Panel>
  );
}
