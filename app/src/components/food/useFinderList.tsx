import { everydayFoods } from '@metabolic/catalog/everydayFoods';
import { isLowGi } from '@metabolic/core/foods/giStatus';
import type { Food } from '@metabolic/core/schemas/food';
import { t } from 'i18next';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useFoodResults } from '@/hooks/foods/useFoodResults';
import type { KnownFoods } from '@/hooks/foods/useKnownFoods';
import { Copy } from '../Copy';
import { EmptyState } from '../EmptyState';
import { PillButton } from '../PillButton';
import { CustomFoodOffer, ListHeading, NoLowGi, NothingFound } from './FinderParts';
import { FoodShelves, shelfName, type Shelf } from './FoodShelves';

const RECENT_SHOWN = 12;

/** A food, or something between the foods, which has a key. */
export type FinderLine = Food | ReactElement;

export interface FinderList {
  view: 'start' | 'results' | Shelf;
  lines: FinderLine[];
  serverUnreachable: boolean;
}

/** What the finder lists: results for a query, or else a shelf, or else recent foods and the shelves. */
export function useFinderList(query: string, known: KnownFoods): FinderList {
  const [shelf, setShelf] = useState<Shelf>();
  const [lowGiOnly, setLowGiOnly] = useState(false);
  const results = useFoodResults(query, lowGiOnly, known);

  const heading = (title: string | ReactElement): ReactElement => (
    <ListHeading key="heading" title={title} lowGiOnly={lowGiOnly} onFilter={setLowGiOnly} />
  );
  const noLowGi = <NoLowGi key="noLowGi" onShowAll={() => setLowGiOnly(false)} />;
  function filtered(foods: Food[]): FinderLine[] {
    const kept = lowGiOnly ? foods.filter(isLowGi) : foods;
    return kept.length === 0 && foods.length > 0 ? [noLowGi] : kept;
  }

  function resultLines(): FinderLine[] {
    const { foods, further, verdict } = results;
    const top = heading(t(verdict === 'near' ? 'foods.nearMatches' : 'foods.per100g.heading'));
    const offer = <CustomFoodOffer key="offer" name={query} />;
    if (foods.length === 0) {
      if (further.length > 0) return [top, ...further, offer];
      if (lowGiOnly && verdict === 'nothing') return [top, noLowGi];
      return [<NothingFound key="nothing" query={query} results={results} />];
    }
    const more = (
      <Copy key="more" variant="overline" role="heading" className="px-1">
        {t('foods.further')}
      </Copy>
    );
    // The offer goes above the server's foods, so that their arrival moves nothing.
    return [top, ...foods, offer, ...(further.length > 0 ? [more, ...further] : [])];
  }

  function shelfLines(chosen: Shelf): FinderLine[] {
    const name = shelfName(chosen);
    const top = heading(
      <PillButton
        variant="link"
        className="-ml-3 shrink gap-1"
        icon={ChevronLeft}
        label={name}
        accessibilityHint={t('foods.backToBrowse')}
        onPress={() => setShelf(undefined)}
      />,
    );
    if (chosen !== 'own') {
      return [
        top,
        ...filtered([...known.own, ...everydayFoods()].filter((food) => food.category === chosen)),
      ];
    }
    if (known.own.length > 0) return [top, ...filtered(known.own), <CustomFoodOffer key="offer" />];
    return [
      top,
      <EmptyState
        key="none"
        icon={NotebookPen}
        title={t('foods.noOwnFoods')}
        message={t('foods.noOwnFoodsHelp')}
      >
        <CustomFoodOffer prominent />
      </EmptyState>,
    ];
  }

  function startLines(): FinderLine[] {
    const recent = known.recent.slice(0, RECENT_SHOWN);
    const shelves = <FoodShelves key="shelves" onChoose={setShelf} />;
    return recent.length > 0 ? [heading(t('foods.recent')), ...filtered(recent), shelves] : [shelves];
  }

  const serverUnreachable = results.server === 'unreachable';
  if (query) return { view: 'results', lines: resultLines(), serverUnreachable };
  return { view: shelf ?? 'start', lines: shelf ? shelfLines(shelf) : startLines(), serverUnreachable };
}
