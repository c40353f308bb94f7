import { day, examDateProblem } from '@cma/core/api/fields.ts';
import { toMinutes } from '@cma/core/calendar/hours.ts';
import { inOrder } from '@cma/core/plan/order.ts';
import { fitInHours, schedule } from '@cma/core/plan/schedule.ts';
import { useFormContext, useWatch } from 'react-hook-form';
import { useStore } from 'zustand';
import { device } from '../../store/device.ts';
import { hoursThatFit, type Hours } from '../../utils/hoursThatFit.ts';
import type { ChosenPaper } from './useChosenPapers.ts';
import type { Answers } from './useOnboarding.ts';

/** Whether the plan will fit, by the rules that will build it. Null until there is an exam date. */
export function useFit(papers: ChosenPaper[] | null, hours: Hours) {
  const { control } = useFormContext<Answers>();
  const [examDate, subjectsPerDay = 1, orderMode] = useWatch({
    control,
    name: ['examDate', 'subjectsPerDay', 'orderMode'],
  });
  const today = useStore(device.state, (state) => state.today);
  if (!papers || !day.safeParse(examDate).success || examDateProblem(examDate, today)) return null;

  const chapters = papers.flatMap((paper) =>
    paper.chapters.map(({ id, difficulty, hours: estHours, done }) => ({
      id,
      difficulty,
      subjectId: paper.id,
      estMinutes: toMinutes(estHours),
      doneByHandAt: done ? today : null,
      studiedMinutes: 0,
      practiceCorrect: 0,
      practiceTotal: 0,
    })),
  );
  const { tasks, ...fit } = schedule({
    today,
    examDate,
    subjectsPerDay,
    weekMinutes: (hours.weekHours ?? Array<number>(7).fill(hours.dailyHours)).map(toMinutes),
    chapters: inOrder({ subjects: papers, chapters }, orderMode, []).chapters,
    sitting: 1,
    settled: [],
    begunToday: [],
    todayClosed: false,
  });
  return {
    minutes: fit.shortfallMinutes,
    remedy: hoursThatFit(fitInHours(fit), hours),
    studyEnds: tasks.filter(({ type }) => type !== 'revise').at(-1)?.date,
  };
}
