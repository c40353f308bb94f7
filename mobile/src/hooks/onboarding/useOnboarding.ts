import { accountApi } from '@cma/core/api/account.ts';
import { examDateProblem } from '@cma/core/api/fields.ts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormContext, useWatch, type FieldPath } from 'react-hook-form';
import { z } from 'zod';
import { deviceZone, localDay } from '../../utils/dates.ts';
import { useAccount } from '../useAccount.ts';
import { useAction } from '../useAction.ts';

const answers = accountApi.onboard.body.extend({
  // The server judges the zone. A phone's engine can refuse its own, and no field would show why.
  tz: z.string(),
  examDate: accountApi.onboard.body.shape.examDate.superRefine((examDate, context) => {
    const problem = examDateProblem(examDate, localDay(new Date()));
    if (problem) context.addIssue(problem);
  }),
});
type Answers = z.input<typeof answers>;

/** One form under all three steps, so that going back loses nothing. */
export const useOnboardingForm = () =>
  useForm({
    resolver: zodResolver(answers),
    mode: 'onTouched',
    defaultValues: {
      displayName: '',
      catalogSubjectIds: [],
      subjects: [],
      examDate: '',
      dailyHours: 3,
      orderMode: 'syllabus',
      tz: deviceZone(),
    },
  });

function useStep() {
  const form = useFormContext<Answers, unknown, z.output<typeof answers>>();
  const valid = (...fields: FieldPath<Answers>[]) => form.trigger(fields, { shouldFocus: true });
  return { form, valid };
}

export function useProfileStep(onDone: () => void) {
  const { form, valid } = useStep();
  return {
    control: form.control,
    chooseLevel(level: Answers['level']) {
      // Papers belong to a level.
      if (level !== form.getValues('level')) form.setValue('catalogSubjectIds', []);
      form.setValue('level', level, { shouldValidate: true });
    },
    next: () => void valid('level', 'displayName').then((passed) => passed && onDone()),
  };
}

export function useSubjectsStep(onDone: () => void) {
  const { form, valid } = useStep();
  const [tried, setTried] = useState(false);
  const empty = useWatch({
    control: form.control,
    compute: ({ catalogSubjectIds, subjects }) => !catalogSubjectIds?.length && !subjects?.length,
  });

  async function next() {
    setTried(true);
    if (!empty && (await valid('catalogSubjectIds', 'subjects'))) onDone();
  }
  return { level: form.getValues('level'), nothingChosen: tried && empty, next };
}

export function useScheduleStep() {
  const { form } = useStep();
  const { run, busy, error } = useAction(useAccount().study.onboard);
  return { control: form.control, busy, error, build: () => void form.handleSubmit((body) => run({ body }))() };
}
