import type { Reminder, ReminderPermission, ReminderScheduler } from './scheduler.ts';

/** A scheduler that shows nothing, and records the reminders that stand. */
export function recordingScheduler(permission: ReminderPermission): ReminderScheduler & { scheduled: Reminder[] } {
  const scheduled: Reminder[] = [];
  return {
    scheduled,
    permission: async () => permission,
    ask: async () => {},
    schedule: async (reminder) => void scheduled.push(reminder),
    cancelAll: async () => void scheduled.splice(0),
  };
}
