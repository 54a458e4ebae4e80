import type { ReactNode } from 'react';
import { DoubleTapShield } from '@/components/DoubleTapShield';
import { PortionCard } from '@/components/food/PortionCard';
import { SwapList } from '@/components/food/SwapList';
import { PageLayout } from '@/layouts/Page.layout';
import type { OpenPortion, Plate } from './usePlate';

interface PortionStepProps {
  plate: Plate;
  portion: OpenPortion;
  canSwap: boolean;
  footer: ReactNode;
}

export function PortionStep({
  plate,
  portion: { food, grams },
  canSwap,
  footer,
}: PortionStepProps): ReactNode {
  return (
    // Keyed, so that a swap starts at the top with the new food's portion.
    <PageLayout key={food.id} title={food.name} onBack={plate.leavePortion} footer={footer}>
      <PortionCard autoFocus food={food} initialGrams={grams} onChange={plate.setGrams} />
      <SwapList food={food} grams={grams} onSwap={canSwap ? plate.swap : undefined} />
      <DoubleTapShield />
    </PageLayout>
  );
}
