import { readTimer } from '@cma/core/timer/timer.ts';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../useAccount.ts';

const REDRAW_MS = 250;

/** The timer's task and its reading, kept up with the clock. Null when there is no timer. */
export function useActiveTimer() {
  const { timer } = useAccount();
  const active = useStore(timer.state, (state) => state.active);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (!active) return;
    function keepUp() {
      setNow(Date.now());
      void timer.settle();
    }
    keepUp();
    const clock = setInterval(keepUp, REDRAW_MS);
    return () => clearInterval(clock);
  }, [active, timer]);

  return active && { task: active.task, breakMin: active.timer.breakMin, ...readTimer(active.timer, now) };
}
