import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { recheckProblems, type AnswersFormProps } from '@/hooks/useAnswersForm';
import { FieldFrame } from '../fields/FieldFrame';
import { TextBox } from '../fields/TextBox';
import { nextKey } from './keyboardKeys';

/** Two boxes for one height, with one message under both. */
export function FeetAndInchesFields({ form }: AnswersFormProps): ReactNode {
  const feet = useController({ control: form.control, name: 'feet' });
  const inches = useController({ control: form.control, name: 'inches' });
  const box = {
    hideLabel: true,
    selectTextOnFocus: true,
    autoComplete: 'off',
    className: 'grow basis-24',
  } as const;
  const { ref: feetRef, ...feetField } = feet.field;
  const { ref: inchesRef, ...inchesField } = inches.field;

  return (
    <FieldFrame
      label={t('profile.height')}
      error={(feet.fieldState.error ?? inches.fieldState.error)?.message}
    >
      <View className="flex-row flex-wrap gap-3">
        <TextBox
          {...box}
          ref={feetRef}
          label={t('profile.heightFeet')}
          unit="ft"
          inputMode="numeric"
          invalid={feet.fieldState.invalid}
          value={feetField.value}
          onChangeText={(text) => {
            feetField.onChange(text);
            recheckProblems(form);
            // Feet take one digit.
            if (/^\d$/.test(text)) form.setFocus('inches');
          }}
          {...nextKey(form, 'inches')}
        />
        <TextBox
          {...box}
          ref={inchesRef}
          label={t('profile.heightInches')}
          unit="in"
          inputMode="decimal"
          invalid={inches.fieldState.invalid}
          value={inchesField.value}
          onChangeText={(text) => {
            inchesField.onChange(text);
            recheckProblems(form);
          }}
          // Only now is the height whole: 3 ft is too short, and 3 ft 6 in is not.
          onBlur={() => void form.trigger(['feet', 'inches'])}
          {...nextKey(form, 'weight')}
        />
      </View>
    </FieldFrame>
  );
}
