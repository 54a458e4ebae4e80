import type { UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Banner } from './Banner';
import { LoadingState } from './EmptyState';

/** Why something from the server is missing or may be out of date. Nothing while all is well. */
export function FetchState({ query, offline }: { query: UseQueryResult; offline: string }): ReactNode {
  if (query.fetchStatus === 'paused') return <Banner icon={CloudOff} text={offline} />;
  if (query.isError) {
    const action = { label: t('common.retry'), onPress: query.refetch };
    return <Banner tone="caution" icon={CircleAlert} text={t('coaching.loadFailed')} action={action} />;
  }
  return query.isPending ? <LoadingState /> : null;
}
