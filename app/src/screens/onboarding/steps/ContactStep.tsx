import { formatPhone } from '@metabolic/core/profile/phoneNumber';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { PillButton } from '@/components/PillButton';
import { ContactFields } from '@/components/profile/ContactFields';
import { useWorkspace } from '@/contexts/Workspace.context';
import type { AnswersFormProps } from '@/hooks/useAnswersForm';
import { useSignOut } from '@/hooks/useSignOut';

export function ContactStep({ form, onDone }: AnswersFormProps): ReactNode {
  const { account } = useWorkspace();
  const signOut = useSignOut();
  return (
    <>
      <ContactFields form={form} onDone={onDone} autoFocus={!form.formState.defaultValues?.name} />
      <View className="flex-row flex-wrap items-center justify-between pl-1">
        <Copy variant="caption" className="shrink">
          {t('onboarding.signedInAs', { phone: formatPhone(account.phone) })}
        </Copy>
        <PillButton variant="link" className="px-1" label={t('account.signOut')} onPress={signOut} />
      </View>
    </>
  );
}
