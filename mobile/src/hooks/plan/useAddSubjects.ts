import { subjectChoice } from '@cma/core/api/account.ts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { toast } from '../../store/toast.ts';
import { useAccount, useSnapshot } from '../useAccount.ts';
import { useAction } from '../useAction.ts';
import { useLeaveGuard } from '../useLeaveGuard.ts';

export function useAddSubjects() {
  const { t } = useTranslation('plan');
  const { syllabus } = useAccount();
  const { user, subjects: held } = useSnapshot();
  const [level, setLevel] = useState(user.level);
  const form = useForm({
    resolver: zodResolver(subjectChoice),
    mode: 'onTouched',
    defaultValues: { catalogSubjectIds: [], subjects: [] },
  });
  const count = useWatch({
    control: form.control,
    compute: ({ catalogSubjectIds = [], subjects = [] }) => catalogSubjectIds.length + subjects.length,
  });
  const guard = useLeaveGuard(count > 0);
  const { run, busy, error } = useAction(async (choice: z.output<typeof subjectChoice>) => {
    await syllabus.addSubjects(choice);
    toast.show(t('add.added'));
    guard.leaveSaved();
  });

  return {
    form,
    level,
    setLevel,
    heldIds: held.map(({ sourceCatalogId }) => sourceCatalogId),
    count,
    guard,
    busy,
    error,
    add: () => void form.handleSubmit((choice) => run(choice))(),
  };
}
