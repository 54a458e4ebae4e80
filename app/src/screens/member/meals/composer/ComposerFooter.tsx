import { totalsOf } from '@metabolic/core/nutrition/totals';
import type { MealPart } from '@metabolic/core/schemas/meal';
import { t } from 'i18next';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { Icon } from '@/components/Icon';
import { amountText, kcalText, partNames } from '@/components/meals/wording';
import { PillButton } from '@/components/PillButton';
import { Tap } from '@/components/Tap';
import { usePortionUnit } from '@/hooks/foods/usePortionUnit';
import { formatGrams } from '@/lib/format/number';

interface FooterButton {
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

interface FooterProps {
  parts: MealPart[];
  main: FooterButton;
  other: FooterButton;
}

const totalsText = (parts: MealPart[]): string =>
  t('composer.totals', { kcal: kcalText(parts), carbs: formatGrams(totalsOf(parts).carbs) });

function PlateTray({ parts, onPress }: { parts: MealPart[]; onPress: () => void }): ReactNode {
  const unit = usePortionUnit();
  const newestFirst = [...parts].reverse().map((part) => `${partNames([part])} ${amountText(part, unit)}`);
  return (
    <Tap
      testID="plate-tray"
      accessibilityHint={t('composer.reviewHint')}
      onPress={onPress}
      className="min-h-12 shrink grow-[99] basis-[8.5rem] flex-row items-center gap-1 rounded-3xl bg-accent-tint py-1 pr-2 pl-4"
    >
      <View className="flex-1">
        <Copy variant="label" aria-live="polite" className="font-semibold">
          {totalsText(parts)}
        </Copy>
        <Copy variant="caption" tone="plain" numberOfLines={1}>
          {[...(parts.length > 1 ? [t('composer.items', { count: parts.length })] : []), ...newestFirst].join(
            ' · ',
          )}
        </Copy>
      </View>
      <Icon icon={ChevronUp} size={18} color="accent-text" />
    </Tap>
  );
}

function ButtonPair({ first, main }: { first: ReactNode; main: FooterButton }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {first}
      <PillButton className="max-w-full grow px-4" {...main} />
    </View>
  );
}

/** One row, since the keyboard leaves little room for results: once there is food, the totals take `other`'s place. */
export function SearchFooter({
  parts,
  main,
  other,
  onReview,
}: FooterProps & { onReview: () => void }): ReactNode {
  if (parts.length === 0) return <StepFooter parts={parts} main={main} other={other} />;
  return <ButtonPair first={<PlateTray parts={parts} onPress={onReview} />} main={main} />;
}

export function StepFooter({ parts, main, other }: FooterProps): ReactNode {
  return (
    <View className="gap-2">
      {parts.length > 0 && (
        <View accessible testID="running-totals" className="flex-row flex-wrap justify-between gap-x-3 px-2">
          <Copy variant="label" tone="muted">
            {t('composer.inMeal', { count: parts.length })}
          </Copy>
          <Copy variant="label" className="font-semibold">
            {totalsText(parts)}
          </Copy>
        </View>
      )}
      <ButtonPair
        first={<PillButton variant="secondary" className="max-w-full grow px-4" {...other} />}
        main={main}
      />
    </View>
  );
}
