import { formatPhone } from '@metabolic/core/profile/phoneNumber';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { Row } from '@/components/Row';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useSignOut } from '@/hooks/useSignOut';
import { useAccountDeletion } from '../hooks/useAccountDeletion';

export function AccountCard(): ReactNode {
  const navigation = useNavigation();
  const { account } = useWorkspace();
  const signOut = useSignOut();
  const deletion = useAccountDeletion();
  return (
    <>
      <Panel>
        <Row icon={Info} title={t('account.about')} onPress={() => navigation.navigate('About')} />
        <Row
          icon={LogOut}
          title={t('account.signOut')}
          detail={formatPhone(account.phone)}
          onPress={signOut}
        />
      </Panel>
      <PillButton
        variant="dangerLink"
        label={t('profile.deletion.start')}
        busy={deletion.busy}
        onPress={deletion.start}
      />
    </>
  );
}
