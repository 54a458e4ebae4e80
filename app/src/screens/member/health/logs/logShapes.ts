import { sleepSchema, stressSchema, type WellbeingKind } from '@metabolic/core/schemas/wellbeing';
import type { BodyOf } from '@metabolic/core/sync/kinds';
import type { Day } from '@metabolic/core/time/day';
import { dayOf, wallInstantOf, type Moment } from '@metabolic/core/time/moment';
import { weightIn, type UnitSystem } from '@metabolic/core/units/body';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Brain from 'lucide-react-native/icons/brain';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Scale from 'lucide-react-native/icons/scale';
import { formatNumber, formatWeight } from '@/lib/format/number';
import { formatDay, formatMoment } from '@/lib/format/time';

/** What tells one log from another in a list and a chart. */
interface LogShape<Body> {
  icon: LucideIcon;
  text: (body: Body, units: UnitSystem) => string;
  /** One value for each line of the chart. */
  plotted: (body: Body, units: UnitSystem) => number[];
  /** For a rating, the names of the plotted values 0, 1 and 2. */
  levels?: () => string[];
  /** For a chart with several lines, their names. */
  lines?: () => string[];
}

const SLEEP_LEVELS = [...sleepSchema.shape.quality.options].reverse();

const LOG_SHAPES: { [K in WellbeingKind]: LogShape<BodyOf<K>> } = {
  sleep: {
    icon: Moon,
    text: ({ quality }) => t(`wellbeing.sleep.levels.${quality}`),
    plotted: ({ quality }) => [SLEEP_LEVELS.indexOf(quality)],
    levels: () => SLEEP_LEVELS.map((quality) => t(`wellbeing.sleep.levels.${quality}`)),
  },
  stress: {
    icon: Brain,
    text: ({ level }) => t(`wellbeing.stress.levels.${level}`),
    plotted: ({ level }) => [stressSchema.shape.level.options.indexOf(level)],
    levels: () => [
      t('wellbeing.stress.levels.normal'),
      t('wellbeing.stress.slightlyShort'),
      t('wellbeing.stress.levels.stressed'),
    ],
  },
  weight: {
    icon: Scale,
    text: ({ weightKg }, units) => formatWeight(weightKg, units),
    plotted: ({ weightKg }, units) => [weightIn(weightKg, units)],
  },
  bloodPressure: {
    icon: Gauge,
    text: ({ systolic, diastolic }) =>
      `${formatNumber(systolic)}/${formatNumber(diastolic)} ${t('wellbeing.bloodPressure.unit')}`,
    plotted: ({ systolic, diastolic }) => [systolic, diastolic],
    lines: () => [t('wellbeing.bloodPressure.systolic'), t('wellbeing.bloodPressure.diastolic')],
  },
  pulse: {
    icon: HeartPulse,
    text: ({ bpm }) => `${formatNumber(bpm)} ${t('wellbeing.pulse.unit')}`,
    plotted: ({ bpm }) => [bpm],
  },
};

export const shapeOf = <K extends WellbeingKind>(kind: K): LogShape<BodyOf<K>> => LOG_SHAPES[kind];

type Dated = { at: Moment } | { date: Day };

export const formatWhen = (body: Dated, today: Day): string =>
  'at' in body ? formatMoment(body.at, today) : formatDay(body.date, today);

export const dayLogged = (body: Dated): Day => ('at' in body ? dayOf(body.at) : body.date);

export const axisMsOf = (body: Dated): number =>
  'at' in body ? wallInstantOf(body.at) : Date.parse(body.date);
