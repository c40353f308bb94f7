import { deviceScheduler } from '../services/reminders/deviceScheduler';
import type { Account } from './account.ts';
import { device } from './device.ts';
import { createReminderKeeper } from './reminderKeeper.ts';

export const reminders = createReminderKeeper(deviceScheduler, () => new Date());

/** Follows the account's tasks and settings until the returned function is called. */
export function keepReminders(account: Account): () => void {
  const stopFollowing = reminders.follow(account);
  // The permission may have changed in the system's settings, and a new day adds one at the far end.
  const stopWatching = device.state.subscribe((now, before) => {
    if ((now.inFront && !before.inFront) || now.today !== before.today) void reminders.refresh();
  });
  return () => {
    stopFollowing();
    stopWatching();
  };
}

/** Takes every reminder off the device. It never rejects. */
export const cancelReminders = (): Promise<void> => reminders.cancel();
