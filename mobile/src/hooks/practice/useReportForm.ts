import { practiceApi } from '@cma/core/api/practice.ts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Report } from '../../store/practice/results.ts';
import { toast } from '../../store/toast.ts';
import { useAccount } from '../useAccount.ts';
import { useAction } from '../useAction.ts';

export function useReportForm(attemptId: string, questionId: string, onSent: () => void) {
  const { t } = useTranslation('review');
  const { results, study } = useAccount();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(practiceApi.report.body),
    defaultValues: { detail: '' },
  });
  const { run, busy, error } = useAction(async (report: Report) => {
    await results.report(attemptId, questionId, report);
    void study.sync();
    toast.show(t('report.sent'));
    onSent();
  });
  return { control, busy, error, edited: formState.isDirty, send: () => void handleSubmit((report) => run(report))() };
}
