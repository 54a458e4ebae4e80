import { t } from 'i18next';
import { useState } from 'react';
import { showNotice } from '@/components/Notice';
import { useSingleRun } from '@/hooks/useSingleRun';

/** A button's props for work that takes a while and ends in a save. */
export function useAttempt(
  work: () => Promise<unknown>,
  done?: string,
): { busy: boolean; onPress: () => Promise<void> } {
  const [busy, setBusy] = useState(false);
  const onPress = useSingleRun(async () => {
    setBusy(true);
    try {
      await work();
      if (done) showNotice(done);
    } catch {
      showNotice(t('common.saveFailed'), { failure: true });
    }
    setBusy(false);
  });
  return { busy, onPress };
}
