import type { Serving } from '@metabolic/core/schemas/food';
import { BOUNDS } from '@metabolic/core/schemas/limits';
import { roundTo } from '@metabolic/core/units/typedNumber';
import { t } from 'i18next';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatNumber } from '@/lib/format/number';
import { Copy } from '../Copy';
import { ChoiceChip } from '../fields/Choices';
import { IconButton } from '../Icon';

interface CounterProps {
  serving: Serving;
  count: number;
  onChoose: (grams: number) => void;
}

/** The chosen serving, which counts up for a second slice or down to a half. */
function ServingCounter({ serving, count, onChoose }: CounterProps): ReactNode {
  const { label } = serving;
  const step = (icon: typeof Plus, name: string, to: number): ReactNode => {
    const grams = roundTo(to * serving.grams, 2);
    const fits = grams >= BOUNDS.portionGrams.min && grams <= BOUNDS.portionGrams.max;
    return (
      <IconButton
        icon={icon}
        size={18}
        color="accent-text"
        label={name}
        disabled={!fits}
        onPress={() => onChoose(grams)}
      />
    );
  };
  return (
    <View className="max-w-full flex-row items-center rounded-3xl bg-accent-tint">
      {step(Minus, t('foods.fewer', { label }), count <= 1 ? count - 0.5 : Math.ceil(count) - 1)}
      <Copy variant="label" tone="accent" aria-live="polite" className="shrink text-center">
        {count === 1
          ? label
          : t('foods.servingTimes', { times: formatNumber(count, 1), label: label.replace(/^1 /, '') })}
      </Copy>
      {step(Plus, t('foods.more', { label }), Math.floor(count) + 1)}
    </View>
  );
}

interface ServingChipsProps {
  servings: Serving[];
  grams: number | undefined;
  onChoose: (grams: number) => void;
}

export function ServingChips({ servings, grams, onChoose }: ServingChipsProps): ReactNode {
  const [chosen, setChosen] = useState(
    () => servings.find((serving) => serving.grams === grams) ?? servings[0],
  );
  const count = chosen && grams ? roundTo(grams / chosen.grams, 3) : 0;
  const isCounting = count > 0 && Number.isInteger(count * 2);

  return servings.map((serving) =>
    isCounting && serving.label === chosen?.label ? (
      <ServingCounter key={serving.label} serving={serving} count={count} onChoose={onChoose} />
    ) : (
      <ChoiceChip
        key={serving.label}
        label={serving.label}
        onPress={() => {
          setChosen(serving);
          onChoose(serving.grams);
        }}
      />
    ),
  );
}
