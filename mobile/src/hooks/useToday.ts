import type { Day } from '@cma/core/calendar/day.ts';
import { useStore } from 'zustand';
import { device } from '../store/device.ts';
import { useSnapshot } from './useAccount.ts';

/** The device's date, except that the student's day never steps back, as after a flight westwards. */
export function useToday(): Day {
  const local = useStore(device.state, ({ today }) => today);
  const { today } = useSnapshot();
  return local > today ? local : today;
}
