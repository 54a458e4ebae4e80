import type { Slot } from '@metabolic/core/schemas/coaching';
import { t } from 'i18next';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useScheduleChange } from '@/hooks/useSchedule';
import { useOffline } from '@/hooks/useSyncStatus';
import { formatSlotHours } from '@/lib/format/appointment';
import { removeSlot } from '@/services/coaching';

export function OpenSlotLine({ slot }: { slot: Slot }): ReactNode {
  const change = useScheduleChange();
  const isOffline = useOffline();
  const hours = formatSlotHours(slot);
  const remove = (): Promise<boolean> =>
    change((api) => removeSlot(api, slot.id), {
      done: t('slots.removed'),
      refusals: { slot_taken: t('slots.justBooked') },
    });
  return (
    <View testID="open-slot" className="border-border border-t pt-3">
      <Row
        title={hours}
        detail={t('slots.open')}
        end={
          <IconButton
            icon={Trash}
            color="muted"
            size={20}
            label={t('slots.remove', { hours })}
            className="-mr-2"
            disabled={isOffline}
            onPress={remove}
          />
        }
      />
    </View>
  );
}
