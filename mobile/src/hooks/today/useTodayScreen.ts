import type { Task } from '@cma/core/api/records.ts';
import { daysBetween } from '@cma/core/calendar/day.ts';
import { listedOnce } from '@cma/core/plan/missed.ts';
import { streakOn } from '@cma/core/progress/streak.ts';
import { breakSlots } from '@cma/core/timer/breakSlots.ts';
import { useStore } from 'zustand';
import { i18n } from '../../locales/i18n.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { toast } from '../../store/toast.ts';
import { isSameWork } from '../../utils/ticks.ts';
import { useAccount, useSnapshot } from '../useAccount.ts';
import { useAction } from '../useAction.ts';
import { useSubjectOf } from '../useSubjectOf.ts';
import { useToday } from '../useToday.ts';
import { useSetDone } from './useSetDone.ts';

const isDone = ({ status }: Task) => status === 'done';
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export function useTodayScreen() {
  const account = useAccount();
  const navigation = useAppNavigation();
  const { user, plan, chapters } = useSnapshot();
  const { tasks, scoreDays } = useStore(account.tasks.state);
  const today = useToday();
  const setDone = useSetDone();

  const daysToExam = daysBetween(today, user.examDate);
  // Tasks after the exam are the shortfall, and wait for a new exam date.
  const planned = daysToExam > 0 ? tasks.filter(({ date }) => date === today) : [];
  // Once the student has studied on a later day, a missed task's work is under way again and it needs no more showing.
  const lastStudied = scoreDays.filter(({ date, streak }) => date < today && streak > 0).at(-1)?.date ?? '';
  // A late tick stays in the list for the day, so that a slip of the thumb can be undone.
  const behind = tasks.filter(
    (task) =>
      task.date < today && (isDone(task) ? task.doneOn === today : task.origin === 'plan' && task.date >= lastStudied),
  );
  const missedOn = (task: Task) => behind.find((old) => !isDone(old) && isSameWork(old, task))?.date;
  const next = tasks.find(({ date, status }) => date > today && status === 'pending');
  const ahead = useAction(account.syllabus.studyAhead);
  const timedMinutes = useStore(account.outbox.state, () =>
    sum(planned.map((task) => (isDone(task) ? 0 : account.timer.loggedMinutes(task)))),
  );
  const slots = plan
    ? breakSlots(
        planned.map(({ minutes }) => minutes),
        plan.breakEveryMin,
      )
    : [];

  function situation() {
    if (daysToExam < 0) return 'examPassed';
    if (daysToExam === 0) return 'examDay';
    if (planned.length > 0) return planned.every(isDone) ? 'allDone' : 'studying';
    return chapters.length === 0 ? 'noSubjects' : 'nothingPlanned';
  }

  return {
    today,
    daysToExam,
    situation: situation(),
    streak: streakOn(today, scoreDays),
    minutesDone: timedMinutes + sum(planned.filter(isDone).map(({ minutes }) => minutes)),
    minutesPlanned: sum(planned.map(({ minutes }) => minutes)),
    replanned: plan?.reason === 'missed_day' && plan.generatedOn === today,
    breakMin: plan?.breakMin ?? 0,
    planned: planned.map((task, index) => ({ task, breaks: slots[index], missedOn: missedOn(task) })),
    /** The task that "Study ahead" would bring forward, once the day's own are done. */
    next: daysToExam > 0 && planned.every((task) => isDone(task) || task.origin === 'offer') ? next : undefined,
    ahead,
    subjectOf: useSubjectOf(),
    refresh: useAction(() =>
      account.study.sync().then(() => toast.show(account.study.state.getState().error ?? i18n.t('today:upToDate'))),
    ),
    /** The latest day first. Work that today's list holds is not listed again. */
    missed: listedOnce(behind, planned).sort((one, other) => other.date.localeCompare(one.date)),
    toggle: (task: Task) => setDone(task, !isDone(task)),
    open({ id: taskId, type, chapterId }: Task) {
      if (type === 'practice' && chapterId) navigation.navigate('TestSetUp', { chapterId, taskId });
      else navigation.navigate('Timer', { taskId });
    },
  } as const;
}

export type TodayView = ReturnType<typeof useTodayScreen>;
