import { formatPhone } from '@metabolic/core/profile/phoneNumber';
import { t } from 'i18next';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useSignOut } from '@/hooks/useSignOut';
import { SheetLayout } from '@/layouts/Sheet.layout';
import type { ScreenProps } from '@/navigation/params';

export function AccountMenuSheet({ navigation }: ScreenProps<'AccountMenu'>): ReactNode {
  const { account } = useWorkspace();
  const signOut = useSignOut();
  return (
    <SheetLayout title={t('account.menu')}>
      {account.role === 'member' && (
        <>
          <Row icon={User} title={t('account.profile')} onPress={() => navigation.replace('Profile')} />
          <Row icon={Bluetooth} title={t('account.devices')} onPress={() => navigation.replace('Devices')} />
        </>
      )}
      <Row icon={Info} title={t('account.about')} onPress={() => navigation.replace('About')} />
      <Row icon={LogOut} title={t('account.signOut')} detail={formatPhone(account.phone)} onPress={signOut} />
    </SheetLayout>
  );
}
