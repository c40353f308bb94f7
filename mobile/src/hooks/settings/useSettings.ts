import { profile } from '@cma/core/api/account.ts';
import { examDateProblem } from '@cma/core/api/fields.ts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { i18n } from '../../locales/i18n.ts';
import { toast } from '../../store/toast.ts';
import { changedFields } from '../../utils/changedFields.ts';
import { useAccount, useSnapshot } from '../useAccount.ts';
import { useAction } from '../useAction.ts';
import { useLeaveGuard } from '../useLeaveGuard.ts';
import { useOnline } from '../useOnline.ts';
import { useToday } from '../useToday.ts';

const fields = profile
  .pick({ displayName: true, level: true, examDate: true, dailyHours: true, weekHours: true, subjectsPerDay: true })
  .extend({ reminderTime: z.string().min(1, i18n.t('settings:reminder.timeMissing')).nullable() });
type Fields = z.output<typeof fields>;

const PLANNING = ['examDate', 'dailyHours', 'weekHours', 'subjectsPerDay'];

export function useSettings() {
  const { t } = useTranslation('settings');
  const { settings } = useAccount();
  const today = useToday();
  const { displayName, level, examDate, dailyHours, weekHours, subjectsPerDay, reminderTime } = useSnapshot().user;
  const saved = { displayName, level, examDate, dailyHours, weekHours, subjectsPerDay, reminderTime };

  // A date that has come close or passed is no fault until the student changes it.
  const checked = fields.extend({
    examDate: fields.shape.examDate.superRefine((date, context) => {
      const problem = date !== examDate && examDateProblem(date, today);
      if (problem) context.addIssue(problem);
    }),
  });
  const form = useForm({
    resolver: zodResolver(checked),
    mode: 'onTouched',
    values: saved,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control, formState, getValues, handleSubmit, reset, resetField } = form;
  const edited = Object.keys(changedFields(useWatch({ control }), saved)).length > 0;

  const { run, busy, error } = useAction(async (values: Fields) => {
    const changes = changedFields(values, saved);
    const typed = getValues();
    await settings.change(changes);
    const typedSince = changedFields(getValues(), typed);
    reset({ ...values, ...typedSince }, { keepDefaultValues: true, keepDirtyValues: false, keepErrors: false });
    toast.show(t(PLANNING.some((name) => name in changes) ? 'replanned' : 'saved'));
  });

  const faulty = formState.isSubmitted && Object.keys(formState.errors).length > 0;
  return {
    form,
    control,
    edited,
    busy,
    // The field at fault may be scrolled out of sight.
    error: faulty ? t('faulty') : error,
    online: useOnline(),
    guard: useLeaveGuard(edited),
    save: () => void handleSubmit((values) => run(values))(),
    dropTime: () => resetField('reminderTime'),
  };
}

export function useVisibility() {
  const { settings } = useAccount();
  const change = useAction((showOnBoard: boolean) => settings.change({ showOnBoard }));
  return { visible: useSnapshot().user.showOnBoard, change };
}

export type SettingsControl = ReturnType<typeof useSettings>['control'];
