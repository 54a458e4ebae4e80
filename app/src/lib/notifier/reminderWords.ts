import { isBedtime } from '@metabolic/core/schedule/plans';
import type { ReminderTopic } from '@metabolic/core/schedule/series';
import type { DoseCall } from '@metabolic/core/schemas/reminder';
import { t } from 'i18next';
import { formatDose } from '../format/schedule';
import { formatClock, formatMinutes } from '../format/time';
import type { LocalNotification } from './notifier.types';

export function reminderWords(topic: ReminderTopic): Omit<LocalNotification, 'id'> {
  switch (topic.kind) {
    case 'medication':
      return {
        channel: 'doses',
        // The title shows on a locked screen, so it names no drug.
        title: t('notifications.dose', { clock: formatClock(topic.time) }),
        body: topic.doses.map((dose) => `${dose.name}, ${formatDose(dose)}`).join('\n'),
        opens: { name: 'Medications' },
        subject: {
          time: topic.time,
          medicationIds: topic.doses.map(({ medicationId }) => medicationId),
        } satisfies DoseCall,
      };
    case 'meal':
      return {
        channel: 'reminders',
        title: t(`mealTypes.${topic.plan.mealType}`),
        body: t('notifications.mealBody'),
        opens: { name: 'Tabs', params: { screen: 'Today' } },
      };
    case 'exercise':
      return {
        channel: 'reminders',
        title: t('notifications.exercise'),
        body: `${topic.plan.activity} · ${formatMinutes(topic.plan.minutes)}`,
        opens: { name: 'ExerciseEntry', params: { planId: topic.plan.id } },
      };
    case 'sleep':
      return isBedtime(topic.time)
        ? {
            channel: 'reminders',
            title: t('notifications.bedtime'),
            body: t('notifications.bedtimeBody'),
            opens: { name: 'Sleep' },
          }
        : {
            channel: 'reminders',
            title: t('wellbeing.sleep.question'),
            body: t('notifications.morningBody'),
            opens: { name: 'WellbeingEntry', params: { kind: 'sleep' } },
          };
  }
}
