import type { ComparedMeal } from '@metabolic/core/glucose/comparison';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { MEAL_ICONS } from '../mealIcons';
import { Panel } from '../Panel';
import type { Figure } from './Figures';

/** Under this window width, a third of it cannot hold an icon beside "Breakfast". */
const NARROW = 380;
const LARGE_TEXT = 1.25;

export interface ComparisonCardProps {
  mealType: ComparedMeal;
  result?: { score: number; figures: Figure[] };
  /** Why there is no result. */
  message?: string;
  meterLine?: string;
  notes?: string[];
  /** Names what a press does, on a card that has nothing else to show. */
  actionLabel?: string;
  onPress?: () => void;
}

/** One of the three cards that stand side by side. They stack when the text is too large for that. */
export function ComparisonCard({
  mealType,
  result,
  message,
  meterLine,
  notes,
  actionLabel,
  onPress,
}: ComparisonCardProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const narrow = width < NARROW;
  return (
    <Panel
      testID={`compare-${mealType}`}
      onPress={onPress}
      className={cn(
        'grow basis-[5.5rem] gap-2 px-3',
        narrow && 'px-2.5',
        fontScale > LARGE_TEXT && 'basis-full',
      )}
    >
      <View className={cn('gap-1', !narrow && 'flex-row flex-wrap items-center')}>
        <Icon icon={MEAL_ICONS[mealType]} color={mealType} size={16} />
        <Copy className="font-semibold text-sm">{t(`mealTypes.${mealType}`)}</Copy>
      </View>
      {result && (
        <View>
          <Copy variant="figure">{result.score}</Copy>
          <Copy variant="caption">{t('glucose.response.score')}</Copy>
        </View>
      )}
      {result?.figures.map(({ label, value, note }) => (
        <View key={label}>
          <Copy variant="caption">{label}</Copy>
          <Copy variant="strong">{value}</Copy>
          {note ? <Copy variant="caption">{note}</Copy> : null}
        </View>
      ))}
      {message ? (
        <Copy tone="muted" className="text-sm">
          {message}
        </Copy>
      ) : null}
      {meterLine ? <Copy variant="strong">{meterLine}</Copy> : null}
      {actionLabel ? (
        <Copy variant="strong" tone="accent">
          {actionLabel}
        </Copy>
      ) : null}
      {notes && notes.length > 0 && (
        <Copy tone="muted" className="mt-auto font-medium text-xs">
          {notes.join('\n')}
        </Copy>
      )}
    </Panel>
  );
}
