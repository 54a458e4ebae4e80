import type { ClockTime } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { PickerField } from '@/components/fields/TimeFields';
import { Panel } from '@/components/Panel';
import { useLogbook } from '@/hooks/useLogbook';
import { useSave } from '@/hooks/useSave';

const FIRST_TIME = '22:00';

export function SleepReminder(): ReactNode {
  const save = useSave();
  const held = useLogbook('reminder').get('reminder', 'sleep');
  // The picker shows a new time at once, and not only when the write has finished.
  const [unsaved, setUnsaved] = useState<ClockTime>();
  const time = unsaved ?? (held?.kind === 'sleep' ? held.time : FIRST_TIME);

  async function change(enabled: boolean, chosen: ClockTime): Promise<void> {
    setUnsaved(chosen);
    await save([{ kind: 'reminder', body: { kind: 'sleep', time: chosen, enabled } }]);
    setUnsaved((shown) => (shown === chosen ? undefined : shown));
  }

  return (
    <Panel>
      <SwitchRow
        title={t('reminders.sleep')}
        detail={t('reminders.sleepHelp')}
        value={held?.enabled ?? false}
        onChange={(enabled) => change(enabled, time)}
      />
      {held?.enabled && (
        <PickerField
          mode="time"
          label={t('reminders.sleepTime')}
          value={time}
          onChange={(chosen) => change(true, chosen)}
        />
      )}
    </Panel>
  );
}
