import { riseLevel } from '@metabolic/core/insights/evidence';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useYourFoods } from '@/hooks/insights/useYourFoods';
import { useProfile } from '@/hooks/useLogbook';
import { evidenceWords } from '@/lib/format/evidence';
import { Copy } from '../Copy';

export const RISE_TONES = { gentle: 'good', moderate: 'plain', sharp: 'caution' } as const;

/** What the member's own meals with a food did, where there are enough of them. */
export function OwnEvidence({ foodId, className }: { foodId: string; className?: string }): ReactNode {
  const { glucoseUnit } = useProfile();
  const evidence = useYourFoods().foods.find(({ portion }) => portion.food.id === foodId);
  if (!evidence) return null;
  return (
    <Copy variant="caption" tone={RISE_TONES[riseLevel(evidence.meanMgdl)]} className={className}>
      {t('evidence.inSearch', evidenceWords(evidence, glucoseUnit))}
    </Copy>
  );
}
