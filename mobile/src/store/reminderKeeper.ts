import type { Task } from '@cma/core/api/records.ts';
import { addDays } from '@cma/core/calendar/day.ts';
import { createStore } from 'zustand/vanilla';
import { i18n } from '../locales/i18n.ts';
import type { Reminder, ReminderPermission, ReminderScheduler } from '../services/reminders/scheduler.ts';
import { coalesced } from '../utils/coalesced.ts';
import { localDay } from '../utils/dates.ts';
import type { Account } from './account.ts';

const DAYS_AHEAD = 14;

/** A repeating notification has one text for ever, so each day gets a dated one with its own count. */
function remindersFor(tasks: Task[], time: string, now: Date): Reminder[] {
  return Array.from({ length: DAYS_AHEAD }, (_, ahead) => addDays(localDay(now), ahead)).flatMap((day) => {
    const at = new Date(`${day}T${time}:00`);
    const count = tasks.filter(({ date, status }) => date === day && status === 'pending').length;
    if (count === 0 || at <= now) return [];
    return { at, title: i18n.t('settings:reminder.notification'), text: i18n.t('settings:reminder.count', { count }) };
  });
}

/** Keeps the device's reminders in step with the one account that it follows. */
export function createReminderKeeper(scheduler: ReminderScheduler, now: () => Date) {
  const state = createStore<{ permission: ReminderPermission | null; failed: boolean }>(() => ({
    permission: null,
    failed: false,
  }));
  let followed: Account | null = null;
  /** What the device holds, or null when that is not known. */
  let standing: string | null = null;

  function wanted(): Reminder[] {
    const time = followed?.study.state.getState().data?.snapshot?.user.reminderTime;
    return followed && time ? remindersFor(followed.tasks.current(), time, now()) : [];
  }

  async function reschedule() {
    const permission = await scheduler.permission();
    state.setState({ permission });
    const reminders = permission === 'granted' ? wanted() : [];
    if (JSON.stringify(reminders) === standing) return;
    standing = null;
    await scheduler.cancelAll();
    for (const reminder of reminders) await scheduler.schedule(reminder);
    standing = JSON.stringify(reminders);
  }

  const refresh = coalesced(() =>
    reschedule().then(
      () => state.setState({ failed: false }),
      () => state.setState({ failed: true }),
    ),
  );

  return {
    state,
    refresh,
    ask: () => scheduler.ask().then(refresh),

    /** Gives the way to stop following. The reminders then stay, as they must when the app is closed. */
    follow(account: Account): () => void {
      followed = account;
      const stops = [account.study.state.subscribe(refresh), account.tasks.subscribe(refresh)];
      void refresh();
      return () => stops.forEach((stop) => stop());
    },

    cancel(): Promise<void> {
      followed = null;
      return refresh();
    },
  };
}
