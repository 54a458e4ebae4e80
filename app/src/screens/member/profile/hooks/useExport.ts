import { everythingJson, type CoachingHistory } from '@metabolic/core/export/everythingJson';
import { glucoseCsv } from '@metabolic/core/export/glucoseCsv';
import { mealsCsv } from '@metabolic/core/export/mealsCsv';
import { dayOf } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import { showNotice } from '@/components/Notice';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useOffline } from '@/hooks/useSyncStatus';
import { deviceZone, momentNow } from '@/lib/clock';
import { shareFile } from '@/lib/shareFile';
import type { TextFile } from '@/lib/shareFile.types';
import { fetchCoachingHistory } from '@/services/account';

export type ExportName = 'everything' | 'meals' | 'glucose';

export function useExport(): (name: ExportName) => Promise<void> {
  const { store, syncer, account, api } = useWorkspace();
  const offline = useOffline();

  function fileOf(name: ExportName, coaching?: CoachingHistory): TextFile {
    const now = momentNow();
    const stem = `metabolic-wellness-${name}-${dayOf(now)}`;
    if (name === 'everything') {
      const text = everythingJson(store.logbook, { exportedAt: now, phone: account.phone, coaching });
      return { name: `${stem}.json`, mimeType: 'application/json', text };
    }
    const text = name === 'meals' ? mealsCsv(store.logbook) : glucoseCsv(store.logbook, deviceZone);
    return { name: `${stem}.csv`, mimeType: 'text/csv', text };
  }

  async function catchUp(name: ExportName): Promise<{ coaching?: CoachingHistory }> {
    // Another device may have logged something since the last sync.
    await syncer.once();
    return name === 'everything' ? { coaching: await fetchCoachingHistory(api, account.userId) } : {};
  }

  return async (name) => {
    const fromServer = offline ? undefined : await catchUp(name).catch(() => undefined);
    try {
      await shareFile(fileOf(name, fromServer?.coaching));
      if (!fromServer) showNotice(t('profile.exports.deviceOnly'));
    } catch {
      showNotice(t('profile.exports.failed'), { failure: true });
    }
  };
}
