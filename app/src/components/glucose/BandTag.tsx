import { bandOf, type Band } from '@metabolic/core/glucose/bands';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Tag, type Tint } from '../Tag';

const BAND_TONES = {
  veryLow: 'alert',
  low: 'alert',
  inRange: 'good',
  high: 'caution',
  veryHigh: 'caution',
} as const satisfies Record<Band, Tint>;

export function BandTag({ mgdl }: { mgdl: number }): ReactNode {
  const band = bandOf(mgdl);
  return <Tag label={t(`glucose.bands.${band}`)} tone={BAND_TONES[band]} />;
}
