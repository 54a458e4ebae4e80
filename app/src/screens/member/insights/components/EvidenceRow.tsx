import { riseLevel, type Evidence } from '@metabolic/core/insights/evidence';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { RISE_TONES } from '@/components/insights/OwnEvidence';
import { Tap } from '@/components/Tap';
import { useProfile } from '@/hooks/useLogbook';
import { evidenceWords } from '@/lib/format/evidence';

/** So that small rises look small, even when they are the largest on the page. */
const SHORTEST_SCALE_MGDL = 80;

const FILLS = { gentle: 'bg-good', moderate: 'bg-muted', sharp: 'bg-caution' } as const;

/** The rise at the bars' right end, shared by rows that are read together. */
export const scaleFor = (all: readonly Evidence[]): number =>
  Math.max(SHORTEST_SCALE_MGDL, ...all.map(({ highestMgdl }) => highestMgdl));

/** The range as a band, and the average as a solid mark in it. */
function RangeBar({ evidence, scaleMgdl }: { evidence: Evidence; scaleMgdl: number }): ReactNode {
  const percent = (mgdl: number): number => (100 * Math.max(0, mgdl)) / scaleMgdl;
  const fill = FILLS[riseLevel(evidence.meanMgdl)];
  return (
    <View aria-hidden className="h-2 rounded-full bg-default px-1.5">
      <View className="flex-1">
        <View
          className={cn('absolute -mx-1.5 h-2 rounded-full opacity-40', fill)}
          style={{
            left: `${percent(evidence.lowestMgdl)}%`,
            right: `${100 - percent(evidence.highestMgdl)}%`,
          }}
        />
        <View
          className={cn('absolute -ml-1.5 h-2 w-3 rounded-full', fill)}
          style={{ left: `${percent(evidence.meanMgdl)}%` }}
        />
      </View>
    </View>
  );
}

interface EvidenceRowProps {
  name: string;
  /** Before the count and range. */
  note?: string;
  evidence: Evidence;
  scaleMgdl: number;
  onPress?: () => unknown;
}

export function EvidenceRow({ name, note, evidence, scaleMgdl, onPress }: EvidenceRowProps): ReactNode {
  const { mean, summary } = evidenceWords(evidence, useProfile().glucoseUnit);
  const props = {
    className: 'gap-2 py-1',
    children: (
      <>
        <View className="flex-row flex-wrap items-start justify-between gap-x-3">
          <View className="grow basis-[8rem]">
            <Copy variant="strong" numberOfLines={3}>
              {name}
            </Copy>
            <Copy variant="caption">{note ? `${note} · ${summary}` : summary}</Copy>
          </View>
          <Copy
            variant="strong"
            tone={RISE_TONES[riseLevel(evidence.meanMgdl)]}
            className="font-bold text-xl"
          >
            {mean}
          </Copy>
        </View>
        <RangeBar evidence={evidence} scaleMgdl={scaleMgdl} />
      </>
    ),
  };
  return onPress ? <Tap onPress={onPress} {...props} /> : <View {...props} />;
}
