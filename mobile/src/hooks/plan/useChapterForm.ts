import { typedChapter } from '@cma/core/api/account.ts';
import type { Chapter } from '@cma/core/api/records.ts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { changedFields } from '../../utils/changedFields.ts';
import { useAccount } from '../useAccount.ts';
import { useAction } from '../useAction.ts';

/** Edits `chapter`, or with none adds one to the subject. */
export function useChapterForm(subjectId: string, chapter: Chapter | undefined, onClose: () => void) {
  const { syllabus } = useAccount();
  const [question, ask] = useState<'discard' | 'remove' | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(typedChapter),
    defaultValues: {
      title: chapter?.title ?? '',
      estHours: String(chapter?.estHours ?? ''),
      difficulty: chapter?.difficulty,
    },
  });
  const edited = formState.isDirty;

  const { run, busy, error } = useAction(async (values: z.output<typeof typedChapter>) => {
    if (!chapter) await syllabus.addChapter({ ...values, subjectId });
    else if (edited) await syllabus.editChapter(chapter.id, changedFields(values, chapter));
    onClose();
  });
  const removal = useAction(async () => {
    if (chapter) await syllabus.removeChapter(chapter.id);
    onClose();
  });

  return {
    control,
    edited,
    busy,
    error,
    removal,
    question,
    ask,
    save: () => void handleSubmit((values) => run(values))(),
    close: () => (edited ? ask('discard') : onClose()),
  };
}
