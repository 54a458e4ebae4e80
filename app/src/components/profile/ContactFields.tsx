import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { AnswersFormProps } from '@/hooks/useAnswersForm';
import { FormText } from '../fields/TextBox';
import { lastKey, nextKey } from './keyboardKeys';

export function ContactFields({
  form,
  onDone,
  autoFocus,
}: AnswersFormProps & { autoFocus?: boolean }): ReactNode {
  return (
    <>
      <FormText
        control={form.control}
        name="name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={autoFocus}
        {...nextKey(form, 'email')}
      />
      <FormText
        control={form.control}
        name="email"
        label={t('profile.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...lastKey(onDone)}
      />
    </>
  );
}
