import { callingCodeOf } from '@metabolic/core/profile/phoneNumber';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import type { CountryCode } from 'libphonenumber-js';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Copy } from '@/components/Copy';
import { EmptyState } from '@/components/EmptyState';
import { TextBox } from '@/components/fields/TextBox';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { LIST_SCROLLING } from '@/layouts/keyboardScrolling';
import { countryName, findCountries } from './countries';
import { SignedOutLayout } from './SignedOut.layout';

interface CountryScreenProps {
  chosen: CountryCode;
  onChoose: (country: CountryCode) => void;
}

export function CountryScreen({ chosen, onChoose }: CountryScreenProps): ReactNode {
  const [query, setQuery] = useState('');
  const countries = findCountries(query);
  return (
    <SignedOutLayout title={t('signIn.country')} onBack={() => onChoose(chosen)} scroll={false}>
      <TextBox
        hideLabel
        autoFocus
        autoCorrect={false}
        className="px-4 pb-2"
        label={t('signIn.findCountry')}
        placeholder={t('signIn.findCountry')}
        start={<Icon icon={Search} color="muted" />}
        value={query}
        onChangeText={setQuery}
        enterKeyHint="done"
        onSubmitEditing={() => query !== '' && countries[0] && onChoose(countries[0])}
      />
      <FlatList
        data={countries}
        keyExtractor={(country) => country}
        initialNumToRender={20}
        {...LIST_SCROLLING}
        contentContainerClassName="px-4 pb-4"
        ListEmptyComponent={
          <EmptyState icon={Globe} title={t('signIn.noCountry')} message={t('signIn.noCountryHelp')} />
        }
        renderItem={({ item: country }) => (
          <Tap
            onPress={() => onChoose(country)}
            className={cn(
              'min-h-12 flex-row items-center gap-3 rounded-2xl px-3.5 py-2',
              country === chosen && 'bg-accent-tint',
            )}
          >
            <Copy variant={country === chosen ? 'strong' : 'body'} className="flex-1">
              {countryName(country)}
            </Copy>
            <Copy tone="muted">{callingCodeOf(country)}</Copy>
          </Tap>
        )}
      />
    </SignedOutLayout>
  );
}
