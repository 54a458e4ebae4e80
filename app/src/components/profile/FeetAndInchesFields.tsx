import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { recheckProblems, type AnswersFormProps } from '@/hooks/useAnswersForm';
import { FieldFrame } from '../fields/FieldFrame';
import { TextBox, type TextBoxProps } from '../fields/TextBox';
import { nextKey } from './keyboardKeys';

const PARTS = ['feet', 'inches'] as const;

type PartBoxProps = AnswersFormProps & TextBoxProps & { name: (typeof PARTS)[number] };

function PartBox({ form, name, ...box }: PartBoxProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextBox
      ref={ref}
      hideLabel
      selectTextOnFocus
      autoComplete="off"
      className="grow basis-24"
      invalid={fieldState.invalid}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        recheckProblems(form);
        // Feet take one digit.
        if (name === 'feet' && /^\d$/.test(text)) form.setFocus('inches');
      }}
      {...box}
    />
  );
}

/** Two boxes for one height, with one message under both. */
export function FeetAndInchesFields({ form }: AnswersFormProps): ReactNode {
  const { errors } = useFormState({ control: form.control, name: PARTS });
  return (
    <FieldFrame label={t('profile.height')} error={(errors.feet ?? errors.inches)?.message}>
      <View className="flex-row flex-wrap gap-3">
        <PartBox
          form={form}
          name="feet"
          label={t('profile.heightFeet')}
          unit="ft"
          inputMode="numeric"
          {...nextKey(form, 'inches')}
        />
        <PartBox
          form={form}
          name="inches"
          label={t('profile.heightInches')}
          unit="in"
          inputMode="decimal"
          // Only now is the height whole: 3 ft is too short, and 3 ft 6 in is not.
          onBlur={() => void form.trigger(PARTS)}
          {...nextKey(form, 'weight')}
        />
      </View>
    </FieldFrame>
  );
}
