import { MINUTE_MS } from '@metabolic/core/time/duration';
import { momentAt, type Moment } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { ChoiceChip } from '@/components/fields/Choices';
import { FormMoment } from '@/components/fields/TimeFields';
import { PillButton } from '@/components/PillButton';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { PopupSheet } from '@/layouts/Sheet.layout';
import { deviceZone } from '@/lib/clock';
import { formatAge } from '@/lib/format/time';
import { pastMomentInput } from '@/lib/forms/inputs';

const MINUTES_AGO = [0, 15, 30, 60, 120];

const momentAgo = (minutes: number): Moment => momentAt(Date.now() - minutes * MINUTE_MS, deviceZone);

interface MealTimeSheetProps {
  eatenAt: Moment;
  onChange: (eatenAt: Moment) => void;
  onClose: () => void;
}

export function MealTimeSheet({ eatenAt, onChange, onClose }: MealTimeSheetProps): ReactNode {
  const { control, handleSubmit } = useSchemaForm(z.object({ eatenAt: pastMomentInput() }), { eatenAt });
  function choose(chosen: Moment): void {
    onChange(chosen);
    onClose();
  }
  return (
    <PopupSheet
      title={t('composer.time.title')}
      onClose={onClose}
      footer={<PillButton label={t('common.done')} onPress={handleSubmit((form) => choose(form.eatenAt))} />}
    >
      <View className="flex-row flex-wrap gap-2">
        {MINUTES_AGO.map((minutes) => (
          <ChoiceChip
            key={minutes}
            label={minutes === 0 ? t('composer.time.now') : formatAge(minutes * MINUTE_MS)}
            onPress={() => choose(momentAgo(minutes))}
          />
        ))}
      </View>
      <FormMoment control={control} name="eatenAt" />
    </PopupSheet>
  );
}
