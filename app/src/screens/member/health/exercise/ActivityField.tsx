import { activities } from '@metabolic/catalog/activities';
import { findByName } from '@metabolic/core/lookup/findByName';
import { daysEnding } from '@metabolic/core/time/day';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { ChipChoice } from '@/components/fields/Choices';
import { FieldFrame, useFieldBox } from '@/components/fields/FieldFrame';
import { TextBox, type FormBinding } from '@/components/fields/TextBox';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { useLogbook } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useTime';

const SHORTLIST_LENGTH = 6;
const RECENT_DAYS = 30;

/** Offers the member's recent activities, then the commonest. The rest are found by search or listed in full. */
export function ActivityField<Values extends FieldValues, Output>({
  onChosen,
  ...binding
}: FormBinding<Values, Output, string> & { onChosen: () => void }): ReactNode {
  const { field, fieldState } = useController(binding);
  const [isChanging, setIsChanging] = useState(false);
  const box = useFieldBox();
  const [query, setQuery] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  const all = activities().map(({ name }) => name);
  const recent = useLogbook('exercise')
    .list('exercise', daysEnding(useToday(), RECENT_DAYS))
    .map(({ activity }) => activity)
    .filter((name) => all.includes(name))
    .reverse();

  function namesShown(): string[] {
    if (query.trim()) return findByName(activities(), query).map(({ name }) => name);
    if (showsAll) return [...all].sort();
    const shortlist = [...new Set([...recent, ...all])].slice(0, SHORTLIST_LENGTH);
    return !field.value || shortlist.includes(field.value)
      ? shortlist
      : [field.value, ...shortlist.slice(0, -1)];
  }
  const names = namesShown();

  function choose(name: string): void {
    field.onChange(name);
    setQuery('');
    setShowsAll(false);
    setIsChanging(false);
    onChosen();
  }

  // Folded away once chosen, which keeps the minutes in view above the keyboard.
  if (field.value && !isChanging) {
    return (
      <FieldFrame label={t('exercise.activity')}>
        <View className={cn(box, 'flex-wrap justify-between gap-0')}>
          <Copy variant="strong" className="shrink">
            {field.value}
          </Copy>
          <PillButton
            variant="link"
            className="-mr-2"
            label={t('exercise.change')}
            aria-label={t('exercise.changeSpoken')}
            onPress={() => setIsChanging(true)}
          />
        </View>
      </FieldFrame>
    );
  }

  return (
    <View className="gap-2">
      <TextBox
        label={t('exercise.activity')}
        placeholder={t('exercise.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        hint={names.length === 0 ? t('exercise.noMatch') : undefined}
        error={fieldState.error?.message}
        start={<Icon icon={Search} color="muted" />}
        end={
          <PillButton
            variant="link"
            className="-mr-2"
            label={t(showsAll ? 'exercise.showFewer' : 'exercise.showAll')}
            onPress={() => {
              setQuery('');
              setShowsAll(!showsAll);
            }}
          />
        }
      />
      {names.length > 0 && (
        <ChipChoice<string>
          label={t('exercise.activities')}
          options={names.map((name) => ({ value: name, label: name }))}
          value={field.value}
          onChange={choose}
        />
      )}
    </View>
  );
}
