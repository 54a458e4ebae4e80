import { snapshotOf } from '@metabolic/core/foods/snapshot';
import type { MealPart } from '@metabolic/core/schemas/meal';
import { t } from 'i18next';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FoodFinder } from '@/components/food/FoodFinder';
import { useEarlierNoticeHidden } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { FullScreenLayout } from '@/layouts/Page.layout';
import { QuickEntrySheet } from '../sheets/QuickEntry.sheet';
import { SearchFooter, StepFooter } from './ComposerFooter';
import { ComposerHeader, type ComposerHeaderProps } from './ComposerHeader';
import { PlateList } from './PlateList';
import { PortionStep } from './PortionStep';
import { useComposerExit } from './useComposerExit';
import { usePlate } from './usePlate';

type Step = 'search' | 'review';

export interface SuggestionActions {
  /** Puts foods on the plate. */
  add: (parts: MealPart[]) => void;
  review: () => void;
  /** Saves these parts in place of the plate. */
  saveAs: (parts: MealPart[]) => unknown;
}

interface ComposerProps {
  header: Omit<ComposerHeaderProps, 'onBack'>;
  parts: MealPart[];
  onChange: (parts: MealPart[]) => void;
  firstStep: Step;
  /** Above the recent foods. */
  suggestions?: (actions: SuggestionActions) => ReactNode;
  /** Fields below the plate. With any, saving waits until they have been seen. */
  details?: ReactNode;
  /** What was eaten cannot be swapped: its alternatives are for next time. */
  alreadyEaten?: boolean;
  /** Holds changes that leaving would lose. */
  dirty?: boolean;
  saveLabel: string;
  /** Each resolves to something truthy once stored, on which the screen closes. */
  onSave: (parts: MealPart[]) => Promise<unknown>;
  removal?: { label: string; run: () => Promise<unknown> };
}

/** Hidden, not closed, so that going back finds the same results; and not redrawn while a portion is typed. */
const Underneath = memo(
  function Underneath({ hidden, children }: { hidden: boolean; children: ReactNode }): ReactNode {
    return (
      <View aria-hidden={hidden} className={hidden ? 'hidden' : 'flex-1'}>
        {children}
      </View>
    );
  },
  (before, after) => before.hidden && after.hidden,
);

/** Puts a meal together, logged or planned: search, a food's portion, and a review of the plate. */
export function Composer(props: ComposerProps): ReactNode {
  const { header, parts, firstStep, details, removal } = props;
  const plate = usePlate(parts, props.onChange);
  const [step, setStep] = useState(firstStep);
  const [searchCount, setSearchCount] = useState(0);
  const [typingQuickEntry, setTypingQuickEntry] = useState(false);
  const { portion } = plate;
  useEarlierNoticeHidden();

  const toFirstStep = step === firstStep ? undefined : () => setStep(firstStep);
  const finish = useComposerExit(portion ? plate.leavePortion : toFirstStep, Boolean(props.dirty));
  const saveAs = (saved: MealPart[]): Promise<void> => finish(() => props.onSave(saved));

  function goTo(next: Step): void {
    plate.keepPortion();
    setSearchCount(searchCount + 1);
    setStep(next);
  }
  const review = (): void => goTo('review');

  const mustReview = Boolean(details) && (step === 'search' || portion);
  const main = {
    label: mustReview ? t('common.next') : props.saveLabel,
    onPress: mustReview ? review : () => saveAs(parts),
    disabled: parts.length === 0 || portion?.isValid === false,
  };
  const quickEntry = { label: t('meals.quickEntry'), onPress: () => setTypingQuickEntry(true) };
  const addMore = { label: t('composer.addMore'), onPress: () => goTo('search') };

  return (
    <>
      <Underneath hidden={Boolean(portion)}>
        <FullScreenLayout
          scroll={step === 'review'}
          header={<ComposerHeader {...header} onBack={toFirstStep} />}
          footer={
            step === 'search' ? (
              <SearchFooter parts={parts} main={main} other={quickEntry} onReview={review} />
            ) : (
              <StepFooter parts={parts} main={main} other={addMore} />
            )
          }
        >
          {step === 'search' ? (
            <FoodFinder
              key={searchCount}
              autoFocus
              onOpen={plate.openPortion}
              onAdd={(food, grams) => plate.add([{ food: snapshotOf(food), grams }])}
            >
              {props.suggestions?.({ add: plate.add, review, saveAs })}
            </FoodFinder>
          ) : (
            <>
              <PlateList plate={plate} showTotals={!details} />
              {details}
              <PillButton variant="link" label={t('composer.quick.addOne')} onPress={quickEntry.onPress} />
              {removal && (
                <PillButton variant="dangerLink" label={removal.label} onPress={() => finish(removal.run)} />
              )}
            </>
          )}
        </FullScreenLayout>
      </Underneath>
      {portion && (
        <PortionStep
          plate={plate}
          portion={portion}
          canSwap={!props.alreadyEaten}
          footer={
            <StepFooter
              parts={parts}
              main={main}
              other={{
                ...(step === 'search' ? addMore : { label: t('common.done'), onPress: review }),
                disabled: !portion.isValid,
              }}
            />
          }
        />
      )}
      {typingQuickEntry && (
        <QuickEntrySheet onDone={(entry) => plate.add([entry])} onClose={() => setTypingQuickEntry(false)} />
      )}
    </>
  );
}
