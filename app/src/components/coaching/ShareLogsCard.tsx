import { SHARED_DAYS, SHARED_WEIGHT_DAYS, sharesLogs } from '@metabolic/core/coaching/sharing';
import { t } from 'i18next';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useLogbook } from '@/hooks/useLogbook';
import { useSave } from '@/hooks/useSave';
import { useOffline } from '@/hooks/useSyncStatus';
import { Banner } from '../Banner';
import { Copy } from '../Copy';
import { SwitchRow } from '../fields/SwitchRow';
import { Panel } from '../Panel';

/** The member's switch. It says what the coach can see only once the server has the change. */
export function ShareLogsCard(): ReactNode {
  const { store } = useWorkspace();
  const save = useSave();
  const isOffline = useOffline();
  const enabled = sharesLogs(useLogbook('sharing'));
  const isUnsent = useSyncExternalStore(store.subscribe, () =>
    store.listUnsent().some(({ kind }) => kind === 'sharing'),
  );
  const state = enabled ? 'on' : 'off';

  return (
    <Panel>
      <SwitchRow
        title={t('sharing.title')}
        detail={t(isUnsent ? 'sharing.sending' : `sharing.${state}`)}
        value={enabled}
        onChange={(value) => save([{ kind: 'sharing', body: { enabled: value } }])}
      />
      {isUnsent && isOffline && <Banner tone="caution" icon={CloudOff} text={t(`sharing.unsent.${state}`)} />}
      <Copy variant="caption">
        {t('sharing.scope', { days: SHARED_DAYS, weightDays: SHARED_WEIGHT_DAYS })}
      </Copy>
    </Panel>
  );
}
