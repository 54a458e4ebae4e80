import { MEAL_TYPES, type MealType } from '@metabolic/core/schemas/meal';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Copy } from '@/components/Copy';
import { Segments } from '@/components/fields/Choices';
import { IconButton } from '@/components/Icon';

/** A screen's height over its text scale, under which the keyboard and the meal types leave no room for a result. */
const ROOMY_HEIGHT = 600;

export interface ComposerHeaderProps {
  title: string;
  mealType: MealType;
  onChangeType: (mealType: MealType) => void;
  /** Beside the title. */
  time?: ReactNode;
  /** Under the meal types. */
  hint?: ReactNode;
  /** Goes back a step, in place of closing. */
  onBack?: () => void;
}

export function ComposerHeader({
  title,
  mealType,
  onChangeType,
  time,
  hint,
  onBack,
}: ComposerHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const isCramped = useKeyboardState(({ isVisible }) => isVisible) && height / fontScale < ROOMY_HEIGHT;
  return (
    <View className="px-4">
      <View className="-mx-2 min-h-14 flex-row items-center gap-1 pt-1">
        {onBack ? (
          <IconButton icon={ChevronLeft} size={26} label={t('common.back')} onPress={onBack} />
        ) : (
          <IconButton icon={X} label={t('common.close')} onPress={navigation.goBack} />
        )}
        <View className="flex-1 flex-row flex-wrap items-center justify-between">
          <Copy variant="heading" className="font-bold text-xl">
            {title}
          </Copy>
          {time}
        </View>
      </View>
      {!isCramped && (
        <Segments
          label={t('composer.mealType')}
          options={MEAL_TYPES.map((value) => ({ value, label: t(`mealTypes.${value}`) }))}
          value={mealType}
          onChange={onChangeType}
        />
      )}
      {!isCramped && hint}
    </View>
  );
}
