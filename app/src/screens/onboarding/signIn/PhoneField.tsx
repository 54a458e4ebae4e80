import { absorbCallingCode, callingCodeOf, type PhoneEntry } from '@metabolic/core/profile/phoneNumber';
import { t } from 'i18next';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Copy } from '@/components/Copy';
import { TextBox } from '@/components/fields/TextBox';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { countryName } from './countries';

interface PhoneFieldProps {
  entry: PhoneEntry;
  problem?: string;
  onChange: (entry: PhoneEntry) => void;
  onPickCountry: () => void;
  onSubmit: () => void;
}

export function PhoneField({
  entry,
  problem,
  onChange,
  onPickCountry,
  onSubmit,
}: PhoneFieldProps): ReactNode {
  const name = countryName(entry.country);
  const countryButton = (
    <Tap
      aria-label={t('signIn.chosenCountry', { name })}
      onPress={onPickCountry}
      className="flex-row items-center gap-1 border-r border-border pr-2"
    >
      <Copy variant="strong">{callingCodeOf(entry.country)}</Copy>
      <Icon icon={ChevronDown} color="muted" size={18} />
    </Tap>
  );
  return (
    <TextBox
      autoFocus
      label={t('signIn.phone')}
      hint={name}
      start={countryButton}
      inputMode="tel"
      autoComplete="tel"
      enterKeyHint="send"
      submitBehavior="submit"
      error={problem}
      value={entry.text}
      onChangeText={(text) => onChange(absorbCallingCode({ ...entry, text }))}
      onSubmitEditing={onSubmit}
    />
  );
}
