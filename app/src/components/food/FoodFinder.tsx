import { t } from 'i18next';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { isValidElement, useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, View, type TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useKnownFoods } from '@/hooks/foods/useKnownFoods';
import { useOffline } from '@/hooks/useSyncStatus';
import { LIST_SCROLLING } from '@/layouts/keyboardScrolling';
import { Banner } from '../Banner';
import { DoubleTapShield } from '../DoubleTapShield';
import { TextBox } from '../fields/TextBox';
import { Icon, IconButton } from '../Icon';
import { FoodResult, type PortionAction } from './FoodResult';
import { useFinderList, type FinderLine, type FinderList } from './useFinderList';

interface FoodFinderProps {
  /** Gets the food with its last or usual portion. */
  onOpen: PortionAction;
  /** Gives each food a "+", which adds that portion and leaves the field ready for the next food. */
  onAdd?: PortionAction;
  autoFocus?: boolean;
  /** Shown above the recent foods, before anything is typed. */
  children?: ReactNode;
}

/**
 * Results are keyed by place, so that each letter refills the rows instead of building new ones. Other lists can be
 * reordered by a sync during a press, which must not pass to another food.
 */
function keyOf(line: FinderLine, place: number, view: FinderList['view']): string {
  if (isValidElement(line)) return `line ${line.key}`;
  return view === 'results' ? `result ${place}` : `food ${line.id}`;
}

/** The search field and its list. It scrolls by itself: give it a layout with `scroll={false}`. */
export function FoodFinder({ onOpen, onAdd, autoFocus, children }: FoodFinderProps): ReactNode {
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const known = useKnownFoods();
  const offline = useOffline();
  const { view, lines, serverUnreachable } = useFinderList(query, known);
  const field = useRef<TextInput>(null);
  const list = useRef<FlatList<FinderLine>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, view]);

  function startOver(): void {
    setTyped('');
    field.current?.focus();
  }

  const open = useLatestCallback(onOpen);
  const add = useLatestCallback<PortionAction>((food, grams) => {
    if (query || autoFocus) startOver();
    return onAdd?.(food, grams);
  });

  const notice = (text: string): ReactNode => <Banner icon={CloudOff} text={text} />;
  return (
    <View className="flex-1 gap-1 pt-2">
      <TextBox
        ref={field}
        className="px-4"
        label={t('foods.search')}
        hideLabel
        placeholder={t('foods.search')}
        value={typed}
        onChangeText={setTyped}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        start={<Icon icon={Search} color="muted" />}
        end={
          typed ? (
            <IconButton
              icon={X}
              size={20}
              color="muted"
              className="-mr-3"
              label={t('foods.clear')}
              onPress={startOver}
            />
          ) : null
        }
      />
      <View className="flex-1">
        <FlatList
          ref={list}
          tabIndex={0}
          className="flex-1"
          contentContainerClassName="gap-2 px-4 pb-4"
          {...LIST_SCROLLING}
          initialNumToRender={6}
          maxToRenderPerBatch={4}
          windowSize={3}
          data={lines}
          keyExtractor={(line, place) => keyOf(line, place, view)}
          renderItem={({ item }) =>
            isValidElement(item) ? (
              item
            ) : (
              <FoodResult food={item} grams={known.gramsFor(item)} onOpen={open} onAdd={onAdd && add} />
            )
          }
          ListHeaderComponent={
            view === 'start' && children ? (
              <View className="gap-3 pt-2">{children}</View>
            ) : view === 'results' && offline ? (
              <View className="pt-2">{notice(t('foods.offline'))}</View>
            ) : null
          }
          // A failure comes late, so it is told below the results, where it moves none of them.
          ListFooterComponent={serverUnreachable && !offline ? <>{notice(t('foods.unreachable'))}</> : null}
        />
        {view !== 'results' && <DoubleTapShield key={view} />}
      </View>
    </View>
  );
}
