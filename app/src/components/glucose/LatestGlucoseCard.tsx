import { bandOf } from '@metabolic/core/glucose/bands';
import { RECENT_MS, STALE_AFTER_MS, latestGlucose, type LatestGlucose } from '@metabolic/core/glucose/latest';
import type { Trend } from '@metabolic/core/schemas/glucose';
import { scaleLinear } from 'd3-scale';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Droplet from 'lucide-react-native/icons/droplet';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/contexts/Palette.context';
import { useLogbook, useProfile } from '@/hooks/useLogbook';
import { useNowFor } from '@/hooks/useTime';
import { formatReading } from '@/lib/format/glucose';
import { formatAge } from '@/lib/format/time';
import { ChartCanvas } from '../charts/ChartCanvas';
import { pathThrough } from '../charts/plot';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { Panel } from '../Panel';
import { Row } from '../Row';
import { Tag } from '../Tag';
import { BandTag } from './BandTag';
import { TARGET_BAND, extentWithBand, readingRuns } from './glucosePlots';
import { SampleTag } from './SampleTag';

const ARROWS: Record<Trend, LucideIcon> = {
  falling_fast: ArrowDown,
  falling: ArrowDownRight,
  flat: ArrowRight,
  rising: ArrowUpRight,
  rising_fast: ArrowUp,
};

const SPARK_HEIGHT = 64;
const DOT_RADIUS = 3.5;

/** A sensor's last hours as a line, or a meter's last days as dots. */
function Sparkline({ latest: { recent, from, atMs } }: { latest: LatestGlucose }): ReactNode {
  const palette = usePalette();
  const y = scaleLinear(extentWithBand(recent.map(({ mgdl }) => mgdl)), [SPARK_HEIGHT - 2, 2]);
  const [low, high] = TARGET_BAND;
  return (
    <ChartCanvas height={SPARK_HEIGHT} summary="">
      {(width) => {
        const x = scaleLinear([atMs - RECENT_MS[from], atMs], [2 * DOT_RADIUS, width - 2 * DOT_RADIUS]);
        const color = from === 'typed' ? palette.line : palette.foreground;
        return (
          <>
            <Rect y={y(high)} width={width} height={y(low) - y(high)} rx={6} fill={palette['good-tint']} />
            {from !== 'typed' && (
              <Path
                d={pathThrough(readingRuns(recent), x, y)}
                fill="none"
                stroke={color}
                strokeWidth={2}
                strokeLinecap="round"
              />
            )}
            {(from === 'typed' ? recent : recent.slice(-1)).map((dot, index, dots) => (
              <Circle
                key={index}
                cx={x(dot.atMs)}
                cy={y(dot.mgdl)}
                r={index === dots.length - 1 ? DOT_RADIUS : 2.5}
                fill={color}
              />
            ))}
          </>
        );
      }}
    </ChartCanvas>
  );
}

/** The newest reading with its trend and age. */
export function LatestGlucoseCard({ onPress }: { onPress?: (latest?: LatestGlucose) => void }): ReactNode {
  const logbook = useLogbook('glucoseOrigin', 'sensorDay', 'typedReading');
  const unit = useProfile().glucoseUnit;
  const nowMs = useNowFor(logbook);
  const latest = useMemo(() => latestGlucose(logbook, nowMs), [logbook, nowMs]);
  const press = onPress && (() => onPress(latest));
  if (!latest) {
    return (
      <Panel testID="latest-glucose">
        <Row
          icon={Droplet}
          title={t('glucose.latest.none')}
          detail={t('glucose.latest.noneHelp')}
          onPress={press}
        />
      </Panel>
    );
  }

  const { mgdl, trend, ageMs, from, beyondRange, needsCalibration } = latest;
  // A sensor's value is taken for the present one, so an old one is dimmed.
  const old = from !== 'typed' && ageMs > STALE_AFTER_MS;
  return (
    <Panel
      testID="latest-glucose"
      onPress={press}
      className="flex-row flex-wrap items-center gap-x-4 gap-y-2"
    >
      <View className="max-w-full">
        <Copy variant="overline">{t('glucose.latest.title')}</Copy>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Copy variant="figure" tone={old ? 'muted' : 'plain'}>
            {formatReading(latest, unit)}
          </Copy>
          {trend && (
            <View accessible role="img" aria-label={t(`glucose.trends.${trend}`)}>
              <Icon icon={ARROWS[trend]} size={26} />
            </View>
          )}
          {bandOf(mgdl) !== 'inRange' && !beyondRange && <BandTag mgdl={mgdl} />}
        </View>
        <Copy variant="caption">
          {`${beyondRange ? t('glucose.latest.beyondRange') : unit} · ${formatAge(ageMs)}`}
        </Copy>
      </View>
      <View aria-hidden className="ml-auto max-w-44 grow basis-20">
        <Sparkline latest={latest} />
      </View>
      {(from === 'sample' || needsCalibration) && (
        <View className="basis-full flex-row">
          {from === 'sample' ? <SampleTag /> : <Tag label={t('glucose.needsCalibration')} tone="caution" />}
        </View>
      )}
    </Panel>
  );
}
