import { digestOf, episodesThisWeek } from '@metabolic/core/coaching/concerns';
import type { Concern } from '@metabolic/core/schemas/coaching';
import type { Day } from '@metabolic/core/time/day';
import { dayOf, momentAt } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { useLogbook } from '@/hooks/useLogbook';
import { useNow, useToday, useZone } from '@/hooks/useTime';
import { formatMoment } from '@/lib/format/time';
import { ConcernTags } from '../../components/ConcernTags';

const EPISODES_SHOWN = 4;

interface ConcernsCardProps {
  concerns: Concern[];
  onOpenDay: (day: Day) => void;
}

/** Why the member needs attention, with the way to the charts of the latest lows and highs. */
export function ConcernsCard({ concerns, onOpenDay }: ConcernsCardProps): ReactNode {
  const logbook = useLogbook('glucoseOrigin', 'sensorDay', 'typedReading', 'homeZone');
  const nowMs = useNow();
  const today = useToday();
  const zone = useZone();
  const episodes = useMemo(() => {
    const digest = digestOf(logbook, undefined, nowMs);
    return (['lows', 'highs'] as const).flatMap((type) =>
      episodesThisWeek(digest[type], nowMs)
        .reverse()
        .map((atMs) => ({ type, at: momentAt(atMs, zone) })),
    );
  }, [logbook, nowMs, zone]);

  return (
    <Panel testID="concerns" className="gap-2">
      <View className="flex-row flex-wrap gap-1.5">
        <ConcernTags concerns={concerns} />
      </View>
      {episodes.slice(0, EPISODES_SHOWN).map(({ type, at }) => (
        <Row
          key={type + at}
          title={t(`memberLogs.episodes.${type}`)}
          detail={formatMoment(at, today)}
          onPress={() => onOpenDay(dayOf(at))}
        />
      ))}
    </Panel>
  );
}
