import type { Moment } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Copy } from '@/components/Copy';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { useToday } from '@/hooks/useTime';
import { formatMoment } from '@/lib/format/time';
import { MealTimeSheet } from '../sheets/MealTime.sheet';

export function MealTimeButton(props: { eatenAt: Moment; onChange: (eatenAt: Moment) => void }): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const when = formatMoment(props.eatenAt, useToday());
  function open(): void {
    Keyboard.dismiss();
    setChoosing(true);
  }
  return (
    <>
      <Tap
        aria-label={t('composer.time.change', { when })}
        onPress={open}
        className="max-w-full flex-row items-center gap-0.5 pr-2"
      >
        <Copy variant="label" tone="accent" className="shrink">
          {when}
        </Copy>
        <Icon icon={ChevronDown} size={16} color="accent-text" />
      </Tap>
      {choosing && <MealTimeSheet {...props} onClose={() => setChoosing(false)} />}
    </>
  );
}
