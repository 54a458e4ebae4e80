import { isKind } from '@metabolic/core/sync/kinds';
import { filingDay } from '@metabolic/core/sync/shelves';
import type { Unsent } from '@metabolic/core/sync/staging';
import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { askToConfirm } from '@/components/confirm';
import { Copy } from '@/components/Copy';
import { EmptyState } from '@/components/EmptyState';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { Row } from '@/components/Row';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useUnsentCounts } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useTime';
import { PageLayout } from '@/layouts/Page.layout';
import { formatDay } from '@/lib/format/time';

function RefusedLog({ log }: { log: Unsent }): ReactNode {
  const { store } = useWorkspace();
  const today = useToday();
  const { kind, id, refusal } = log;
  const entry = isKind(kind) && store.logbook.get(kind, id);
  const day = entry ? filingDay({ kind, body: entry }) : undefined;

  async function discard(): Promise<void> {
    const question = {
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
    };
    if (await askToConfirm(question)) await store.discard(log);
  }
  return (
    <Panel>
      <Row
        overline={day && formatDay(day, today)}
        title={t(`sync.kinds.${kind}`, { defaultValue: t('sync.otherKind') })}
        detail={refusal}
        end={<PillButton variant="dangerLink" label={t('common.discard')} onPress={discard} />}
      />
    </Panel>
  );
}

export function RefusedLogsScreen(): ReactNode {
  const { store } = useWorkspace();
  const { refused } = useUnsentCounts();
  return (
    <PageLayout title={t('sync.refusedTitle')}>
      {refused === 0 ? (
        <EmptyState icon={CircleCheck} title={t('sync.noneRefused')} />
      ) : (
        <Copy tone="muted">{t('sync.refusedHelp')}</Copy>
      )}
      {store.listUnsent().map((log) => log.refusal && <RefusedLog key={`${log.kind} ${log.id}`} log={log} />)}
    </PageLayout>
  );
}
