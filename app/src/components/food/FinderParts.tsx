import { useNavigation } from '@react-navigation/native';
import { MAX_NAME_LENGTH } from '@metabolic/core/schemas/limits';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FoodResults } from '@/hooks/foods/useFoodResults';
import { Copy } from '../Copy';
import { EmptyState, LoadingState } from '../EmptyState';
import { Icon } from '../Icon';
import { PillButton } from '../PillButton';
import { Tap } from '../Tap';

interface ListHeadingProps {
  title: ReactNode;
  lowGiOnly: boolean;
  onFilter: (lowGiOnly: boolean) => void;
}

/** What the list shows, with the low-GI filter. */
export function ListHeading({ title, lowGiOnly, onFilter }: ListHeadingProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      {typeof title === 'string' ? (
        <Copy variant="overline" role="heading" className="shrink px-1">
          {title}
        </Copy>
      ) : (
        title
      )}
      <Tap
        role="checkbox"
        aria-checked={lowGiOnly}
        className="justify-center"
        onPress={() => onFilter(!lowGiOnly)}
      >
        <View
          className={cn(
            'flex-row items-center gap-1.5 rounded-3xl px-3 py-1.5',
            lowGiOnly ? 'bg-good-tint' : 'bg-surface',
          )}
        >
          <Icon icon={lowGiOnly ? Check : ListFilter} size={16} color={lowGiOnly ? 'good' : 'muted'} />
          <Copy variant="label" tone={lowGiOnly ? 'good' : 'plain'}>
            {t('foods.lowGiOnly')}
          </Copy>
        </View>
      </Tap>
    </View>
  );
}

export function CustomFoodOffer({ name, prominent }: { name?: string; prominent?: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <PillButton
      icon={Plus}
      variant={prominent ? 'primary' : 'link'}
      label={t('foods.addCustom')}
      onPress={() => navigation.navigate('CustomFood', { name })}
    />
  );
}

export function NoLowGi({ onShowAll }: { onShowAll: () => void }): ReactNode {
  return (
    <EmptyState icon={ListFilter} title={t('foods.noLowGi')} message={t('foods.noLowGiHelp')}>
      <PillButton variant="secondary" label={t('foods.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}

/** In place of results, when a search has none. */
export function NothingFound({ query, results }: { query: string; results: FoodResults }): ReactNode {
  if (results.verdict === 'tooLong' || results.verdict === 'noWords') {
    const message = t(`foods.${results.verdict}`, { max: MAX_NAME_LENGTH });
    return <EmptyState icon={SearchX} title={t('foods.cannotSearch')} message={message} />;
  }
  if (results.server === 'asking') return <LoadingState />;
  return (
    <EmptyState icon={SearchX} title={t('foods.nothingFound')} message={t('foods.nothingFoundHelp')}>
      <CustomFoodOffer prominent name={query} />
    </EmptyState>
  );
}
