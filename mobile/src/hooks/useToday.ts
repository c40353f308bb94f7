import type { Day } from '@cma/core/calendar/day.ts';
import { useStore } from 'zustand';
import { device } from '../store/device.ts';
import { studentDay } from '../utils/dates.ts';
import { useSnapshot } from './useAccount.ts';

export function useToday(): Day {
  const local = useStore(device.state, ({ today }) => today);
  return studentDay(local, useSnapshot().today);
}
