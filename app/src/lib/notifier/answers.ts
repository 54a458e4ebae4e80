import { session } from '../account/session';
import { observable } from '../observable';
import { notifier } from './notifier';
import type { Destination, NotificationAnswer } from './notifier.types';

/** The screen that a tapped notification asked for, until the navigator is there to open it. */
export const awaitedDestination = observable<Destination | undefined>(undefined);

async function handleAnswer({ action, opens }: NotificationAnswer): Promise<void> {
  if (session.get() && action === 'open') awaitedDestination.set(opens);
}

// Set up as the bundle loads, since a notification can start the app with no screen.
notifier.onAnswer(handleAnswer);

session.subscribe(() => {
  if (session.get()) return;
  awaitedDestination.set(undefined);
  void notifier.clear();
});
