import { totalsOf } from '@metabolic/core/nutrition/totals';
import type { MealPart } from '@metabolic/core/schemas/meal';
import { t } from 'i18next';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { Icon } from '@/components/Icon';
import { amountText, kcalText, partName } from '@/components/meals/wording';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { Tap } from '@/components/Tap';
import { useProfile } from '@/hooks/useLogbook';
import { formatGrams } from '@/lib/format/number';

interface FooterButton {
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

interface ComposerFooterProps {
  parts: MealPart[];
  main: FooterButton;
  other: FooterButton;
  /** Makes the totals a button that opens the plate. */
  onReview?: () => void;
}

function RunningTotals({ parts, onReview }: Pick<ComposerFooterProps, 'parts' | 'onReview'>): ReactNode {
  const { units } = useProfile();
  if (parts.length === 0) return null;
  const totals = {
    testID: 'running-totals',
    className: 'flex-row items-center gap-3 rounded-2xl bg-accent-tint px-3 py-1.5',
    children: (
      <>
        <View className="flex-1">
          <Copy variant="strong" aria-live="polite">
            {t('composer.totals', { kcal: kcalText(parts), carbs: formatGrams(totalsOf(parts).carbs) })}
          </Copy>
          {onReview && (
            <Copy variant="caption" tone="plain" numberOfLines={1}>
              {[...parts]
                .reverse()
                .map((part) => `${partName(part)} ${amountText(part, units)}`)
                .join(' · ')}
            </Copy>
          )}
        </View>
        <View className="flex-row items-center gap-1">
          <Copy variant="label" tone={onReview ? 'accent' : 'plain'}>
            {t('composer.items', { count: parts.length })}
          </Copy>
          {onReview && <Icon icon={ChevronUp} size={18} color="accent-text" />}
        </View>
      </>
    ),
  };
  return onReview ? (
    <Tap accessibilityHint={t('composer.reviewHint')} onPress={onReview} {...totals} />
  ) : (
    <View accessible {...totals} />
  );
}

/** The meal's running totals and Save, in view at every step. */
export function ComposerFooter({ parts, main, other, onReview }: ComposerFooterProps): ReactNode {
  return (
    <View className="gap-2">
      <RunningTotals parts={parts} onReview={onReview} />
      <ButtonRow>
        <PillButton variant="secondary" className="grow px-3" {...other} />
        <PillButton className="grow-2 px-3" {...main} />
      </ButtonRow>
    </View>
  );
}
