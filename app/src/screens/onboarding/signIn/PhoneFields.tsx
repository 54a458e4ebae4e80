import { absorbCallingCode, callingCodeOf, type PhoneEntry } from '@metabolic/core/profile/phoneNumber';
import { t } from 'i18next';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Copy } from '@/components/Copy';
import { FieldFrame, useFieldBox } from '@/components/fields/FieldFrame';
import { TextBox } from '@/components/fields/TextBox';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { countryName } from './countries';

interface PhoneFieldsProps {
  entry: PhoneEntry;
  problem?: string;
  onChange: (entry: PhoneEntry) => void;
  onPickCountry: () => void;
  onSubmit: () => void;
}

export function PhoneFields({
  entry,
  problem,
  onChange,
  onPickCountry,
  onSubmit,
}: PhoneFieldsProps): ReactNode {
  const name = countryName(entry.country);
  return (
    <>
      <FieldFrame label={t('signIn.country')}>
        <Tap
          aria-label={t('signIn.chosenCountry', { name })}
          onPress={onPickCountry}
          className={useFieldBox()}
        >
          <Copy className="flex-1 py-2">{name}</Copy>
          <Icon icon={ChevronDown} color="muted" />
        </Tap>
      </FieldFrame>
      <TextBox
        autoFocus
        label={t('signIn.phone')}
        start={<Copy variant="strong">{callingCodeOf(entry.country)}</Copy>}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        submitBehavior="submit"
        error={problem}
        value={entry.text}
        onChangeText={(text) => onChange(absorbCallingCode({ ...entry, text }))}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
