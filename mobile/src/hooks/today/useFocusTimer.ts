import { asPlanned } from '@cma/core/api/plan.ts';
import type { TimerPhase } from '@cma/core/timer/timer.ts';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { device } from '../../store/device.ts';
import { reminders } from '../../store/reminders.ts';
import { isSameWork } from '../../utils/ticks.ts';
import { useAccount, useSnapshot } from '../useAccount.ts';
import { useTasks } from '../useTasks.ts';
import { useActiveTimer } from './useActiveTimer.ts';
import { useSetDone } from './useSetDone.ts';

/** The phases that come by themselves, while the student's eyes are on a book. */
const ALERTS: (TimerPhase | undefined)[] = ['breakDue', 'breakOver', 'finished'];

function useAwakeAndAlerts(phase: TimerPhase | undefined) {
  const { t } = useTranslation('today');
  const inFront = useStore(device.state, (state) => state.inFront);
  // A browser lets go of the screen when the page is hidden, so it is asked again on return.
  const awake = inFront && (phase === 'running' || phase === 'onBreak');
  useEffect(() => (awake ? device.keepAwake() : undefined), [awake]);

  const last = useRef(phase);
  useEffect(() => {
    if (phase && phase !== last.current && ALERTS.includes(phase)) device.announceMark(true, t(`timer.phase.${phase}`));
    last.current = phase;
  }, [phase, t]);
}

export function useFocusTimer(taskId: string) {
  const { timer } = useAccount();
  const { plan } = useSnapshot();
  const active = useActiveTimer();
  const listed = useTasks().find(({ id }) => id === taskId);
  const reading = active && (active.task.id === taskId || (listed && isSameWork(active.task, listed))) ? active : null;
  // A replan may take the task out of the plan while it is on screen. It can still be timed and ticked.
  const [opened] = useState(listed ?? reading?.task);
  const task = listed ?? opened;
  const setDone = useSetDone();
  useAwakeAndAlerts(reading?.phase);

  if (!task || !plan) return null;
  return {
    task,
    /** Null until this task's timer is started. */
    reading,
    secondsLeft: reading?.secondsLeft ?? timer.minutesToTime(task) * 60,
    breaks: plan,
    otherTask: reading ? undefined : active?.task,
    start() {
      void timer.start(task, plan);
      if (reminders.state.getState().permission === 'askable') void reminders.ask();
    },
    pause: timer.pause,
    resume: timer.resume,
    takeBreak: timer.takeBreak,
    stop: timer.stop,
    markDone: (minutes?: number) => setDone(task, true, minutes),
    wholeMinutes: asPlanned(task).minutes,
    timedMinutes: () => timer.timedMinutes(task),
  };
}

export type FocusTimerView = NonNullable<ReturnType<typeof useFocusTimer>>;
