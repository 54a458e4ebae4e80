import type { MealType } from '@metabolic/core/schemas/meal';
import { t } from 'i18next';
import { z } from 'zod';
import { notifier } from '../notifier/notifier';
import { deviceValue } from '../store/deviceValue';

const ID = 'meter-check';

/** The meal whose two-hour check the member asked to be reminded of. */
export const remindedMeal = deviceValue('meterReminder', z.string());

export const scheduleMeterReminder = (mealType: MealType, atMs: number): Promise<void> =>
  notifier.schedule(
    {
      id: ID,
      channel: 'reminders',
      title: t('steps.meterCheck.due'),
      body: t('steps.meterCheck.notification', { meal: t(`mealNames.${mealType}`) }),
      opens: { name: 'TypedReading', params: { tag: 'afterMeal' } },
    },
    { atMs },
  );

export const cancelMeterReminder = (): Promise<void> => notifier.cancel(ID);
