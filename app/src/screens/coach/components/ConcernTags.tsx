import { SHARED_DAYS } from '@metabolic/core/coaching/sharing';
import type { Concern } from '@metabolic/core/schemas/coaching';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Tag } from '@/components/Tag';

const TONES = { lows: 'alert', highs: 'caution', quiet: 'muted' } as const;

/** Why a member needs attention. Place it in a row that wraps. */
export function ConcernTags({ concerns }: { concerns: Concern[] }): ReactNode {
  return concerns.map(({ type, count }) => {
    const wording = type === 'quiet' && count >= SHARED_DAYS ? 'longQuiet' : type;
    return <Tag key={type} tone={TONES[type]} label={t(`inbox.concerns.${wording}`, { count })} />;
  });
}
