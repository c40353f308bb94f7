import { accountApi } from '@cma/core/api/account.ts';
import { examDateProblem } from '@cma/core/api/fields.ts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useFormContext, useFormState, useWatch, type FieldPath } from 'react-hook-form';
import { z } from 'zod';
import { deviceZone, localDay } from '../../utils/dates.ts';
import { useAccount } from '../useAccount.ts';
import { useAction } from '../useAction.ts';

const SUGGESTED_SUBJECTS = 2;

const answers = accountApi.onboard.body.extend({
  // The server judges the zone. A phone's engine can refuse its own, and no field would show why.
  tz: z.string(),
  examDate: accountApi.onboard.body.shape.examDate.superRefine((examDate, context) => {
    const problem = examDateProblem(examDate, localDay(new Date()));
    if (problem) context.addIssue(problem);
  }),
});
export type Answers = z.input<typeof answers>;

/** One form under all three steps, kept on the device, so that neither going back nor a restart loses any of it. */
export function useOnboardingForm() {
  const { onboardingDraft } = useAccount();
  const form = useForm({
    resolver: zodResolver(answers),
    mode: 'onTouched',
    defaultValues: {
      displayName: '',
      catalogSubjectIds: [],
      doneChapterIds: [],
      subjects: [],
      examDate: '',
      dailyHours: 3,
      weekHours: null,
      subjectsPerDay: SUGGESTED_SUBJECTS,
      orderMode: 'syllabus',
      ...onboardingDraft.atLaunch(),
      tz: deviceZone(),
    },
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => void onboardingDraft.keep(values) }),
    [subscribe, onboardingDraft],
  );
  return form;
}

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
  const { study, onboardingDraft } = useAccount();
  const { catalogSubjectIds = [], subjects = [] } = form.getValues();
  const hasSeveral = catalogSubjectIds.length + subjects.length > 1;
  const { run, busy, error } = useAction(async (body: z.output<typeof answers>) => {
    await study.onboard({ body: hasSeveral ? body : { ...body, subjectsPerDay: 1 } });
    await onboardingDraft.drop();
  });
  // The date may be scrolled out of sight.
  const { errors, isSubmitted } = useFormState({ control: form.control, name: 'examDate' });
  return {
    control: form.control,
    hasSeveral,
    busy,
    error,
    dateAtFault: isSubmitted && errors.examDate !== undefined,
    build: () => void form.handleSubmit((body) => run(body))(),
  };
}
