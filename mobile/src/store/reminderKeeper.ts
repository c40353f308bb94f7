import type { Task } from '@cma/core/api/records.ts';
import { addDays } from '@cma/core/calendar/day.ts';
import { nextSignal } from '@cma/core/timer/timer.ts';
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

/** A locked phone runs no JavaScript, so the end of a block or a break is scheduled as it begins. */
function timerSignalOf({ timer }: Account, now: Date): Reminder[] {
  const { active } = timer.state.getState();
  const signal = active && nextSignal(active.timer);
  if (!signal || signal.at <= now.getTime()) return [];
  return [
    { at: new Date(signal.at), title: i18n.t(`today:timer.phase.${signal.phase}`), text: active.task.chapterTitle },
  ];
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
    if (!followed) return [];
    const time = followed.study.current()?.user.reminderTime;
    return [...timerSignalOf(followed, now()), ...(time ? remindersFor(followed.tasks.current(), time, now()) : [])];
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
      const stops = [
        account.study.state.subscribe(refresh),
        account.tasks.subscribe(refresh),
        account.timer.state.subscribe(refresh),
      ];
      void refresh();
      return () => stops.forEach((stop) => stop());
    },

    cancel(): Promise<void> {
      followed = null;
      return refresh();
    },
  };
}
