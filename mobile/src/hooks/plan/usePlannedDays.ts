import type { Task } from '@cma/core/api/records.ts';
import { addDays, type Day } from '@cma/core/calendar/day.ts';
import { groupBy } from '@cma/core/groupBy.ts';
import { useMemo, useState } from 'react';
import { useSnapshot } from '../useAccount.ts';
import { useSubjectOf } from '../useSubjectOf.ts';
import { useTasks } from '../useTasks.ts';
import { useToday } from '../useToday.ts';

export interface PlannedDay {
  date: Day;
  tasks: Task[];
  /** The run of free days just before it. */
  freeFrom: Day | null;
}

const monthOf = (date: Day): Day => `${date.slice(0, 7)}-01`;

/** The days that hold tasks, with exam day among them, from today or from the month that the student picks. */
export function usePlannedDays() {
  const { examDate } = useSnapshot().user;
  const tasks = useTasks();
  const today = useToday();
  const examPassed = examDate < today;
  const [wantedMonth, setMonth] = useState<Day>();

  const all = useMemo((): PlannedDay[] => {
    const byDate = groupBy(
      tasks.filter(({ date }) => date >= today),
      ({ date }) => date,
    );
    if (examPassed || byDate.size === 0) return [];
    return [...new Set([...byDate.keys(), examDate])].sort().map((date, index, dates) => {
      const first = addDays(dates[index - 1] ?? addDays(today, -1), 1);
      return { date, tasks: byDate.get(date) ?? [], freeFrom: first < date ? first : null };
    });
  }, [tasks, today, examDate, examPassed]);

  const months = [...new Set(all.map(({ date }) => monthOf(date)))];
  const month = months.find((each) => each === wantedMonth) ?? monthOf(all[0]?.date ?? today);
  return {
    days: all.filter(({ date }) => date >= month),
    months,
    month,
    setMonth,
    today,
    examDate,
    examPassed,
    subjectOf: useSubjectOf(),
  };
}
