import type { OrderMode } from '@cma/core/api/fields.ts';
import type { Task } from '@cma/core/api/records.ts';
import type { Day } from '@cma/core/calendar/day.ts';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../store/toast.ts';
import { useAccount, useSnapshot } from '../useAccount.ts';
import { useAction } from '../useAction.ts';
import { useOnline } from '../useOnline.ts';
import { useTasks } from '../useTasks.ts';
import { useToday } from '../useToday.ts';

export interface PlannedDay {
  date: Day;
  tasks: Task[];
}

export function usePlanHome() {
  const { t } = useTranslation('plan');
  const { syllabus } = useAccount();
  const [view, setView] = useState<'days' | 'subjects'>('days');
  const regenerate = useAction(() => syllabus.regenerate().then(() => toast.show(t('regenerated'))));
  return { view, setView, regenerate, online: useOnline() };
}

/** The days from today on that hold tasks, with exam day among them. */
export function usePlannedDays() {
  const { user, subjects, chapters } = useSnapshot();
  const { examDate } = user;
  const tasks = useTasks();
  const today = useToday();
  const examPassed = examDate < today;

  const days = useMemo(() => {
    const ahead = tasks.filter(({ date, status }) => date >= today && status !== 'superseded');
    if (examPassed || ahead.length === 0) return [];
    const byDate = new Map<Day, Task[]>([[examDate, []]]);
    for (const task of ahead) byDate.set(task.date, [...(byDate.get(task.date) ?? []), task]);
    return [...byDate].map(([date, own]) => ({ date, tasks: own })).sort((a, b) => (a.date < b.date ? -1 : 1));
  }, [tasks, today, examDate, examPassed]);

  function subjectOf({ chapterId }: Task) {
    const subjectId = chapters.find(({ id }) => id === chapterId)?.subjectId;
    return subjects.find(({ id }) => id === subjectId);
  }
  return { days, today, examDate, examPassed, subjectOf };
}

export function useOrderPreset() {
  const { settings } = useAccount();
  const { run, error } = useAction((orderMode: OrderMode) => settings.change({ orderMode }));
  return { orderMode: useSnapshot().user.orderMode, choose: run, error };
}
