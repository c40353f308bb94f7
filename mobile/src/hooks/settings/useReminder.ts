import { useStore } from 'zustand';
import { reminders } from '../../store/reminders.ts';
import { useAccount, useSnapshot } from '../useAccount.ts';
import { useAction } from '../useAction.ts';

const FIRST_TIME = '19:00';

export function useReminder() {
  const { settings } = useAccount();
  const { reminderTime } = useSnapshot().user;
  const on = reminderTime !== null;
  const permission = useStore(reminders.state, (state) => state.permission);
  const failed = useStore(reminders.state, (state) => state.failed);

  const turn = useAction(async (wanted: boolean) => {
    if (reminderTime) await settings.lastReminderTime.write(reminderTime);
    await settings.change({ reminderTime: wanted ? ((await settings.lastReminderTime.read()) ?? FIRST_TIME) : null });
    if (wanted && permission === 'askable') await reminders.ask();
  });
  const mend = useAction(() => (failed ? reminders.refresh() : reminders.ask()));

  /** Why no reminder will show. The web says so before the student switches one on. */
  function hint(): Exclude<typeof permission, 'granted'> | 'failed' {
    if (permission === 'unsupported') return permission;
    if (!on) return null;
    if (failed) return 'failed';
    return permission === 'granted' ? null : permission;
  }
  return { on, turn, mend, hint: hint() };
}
