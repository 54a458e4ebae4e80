import { markDose } from '@metabolic/core/medications/doses';
import { session } from '../account/session';
import { currentWorkspace } from '../account/workspace';
import { momentNow } from '../clock';
import { observable } from '../observable';
import { notifier } from './notifier';
import type { Destination, NotificationAnswer } from './notifier.types';
import { clearNotifications, dosesAskedBy, refreshReminders } from './reminders';

/** The screen that a tapped notification asked for, until the navigator is there to open it. */
export const awaitedDestination = observable<Destination | undefined>(undefined);

async function handleAnswer({ action, opens, subject, shownAtMs }: NotificationAnswer): Promise<void> {
  const workspace = await currentWorkspace();
  if (!workspace) return;
  if (action === 'open') return awaitedDestination.set(opens);

  await workspace.store.save((logbook) => {
    const asked = dosesAskedBy(logbook, subject, shownAtMs) ?? [];
    // Too late to mark: the screen shows how things stand.
    if (asked.some(({ isEditable }) => !isEditable)) awaitedDestination.set(opens);
    return asked.flatMap((dose) => markDose(dose, action, momentNow()));
  });
  await refreshReminders(workspace);
  // Offline, the mark waits in the queue.
  await workspace.syncer.once().catch(() => {});
}

// Set up as the bundle loads, since a notification can start the app with no screen.
notifier.onAnswer((answer) => handleAnswer(answer).catch(() => awaitedDestination.set(answer.opens)));

session.subscribe(() => {
  if (session.get()) return;
  awaitedDestination.set(undefined);
  void clearNotifications();
});
