import { t } from 'i18next';
import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { CenteredLayout } from '@/layouts/Centered.layout';

export function OtherTabScreen(): ReactNode {
  return (
    <CenteredLayout>
      <EmptyState
        icon={AppWindow}
        title={t('account.otherTabTitle')}
        message={t('account.otherTabMessage')}
      />
    </CenteredLayout>
  );
}
