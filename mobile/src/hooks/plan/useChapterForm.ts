import { typedChapter } from '@cma/core/api/account.ts';
import type { Chapter } from '@cma/core/api/records.ts';
import { readChapterList } from '@cma/core/plan/chapterList.ts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { changedFields } from '../../utils/changedFields.ts';
import { useAccount } from '../useAccount.ts';
import { useAction } from '../useAction.ts';

/** A title to a line. A line may give its own hours. */
const chapterList = z
  .object({ title: z.string(), estHours: z.union([z.number(), z.string()]), difficulty: z.number().optional() })
  .transform((form, context) => {
    const lines = /[\n\r\t]/.test(form.title.trim()) ? readChapterList(form.title) : [form];
    const parsed = lines.map(({ title, estHours = form.estHours }) =>
      typedChapter.safeParse({ ...form, title, estHours }),
    );
    for (const { path, message } of parsed.find(({ error }) => error)?.error?.issues ?? [])
      context.addIssue({ code: 'custom', path, message });
    return parsed.flatMap(({ data }) => data ?? []);
  });

/** Edits `chapter`, or with none adds one or a list of them to the subject. */
export function useChapterForm(subjectId: string, chapter: Chapter | undefined, onClose: () => void) {
  const { syllabus } = useAccount();
  const [question, ask] = useState<'discard' | 'remove' | null>(null);
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(chapterList),
    defaultValues: {
      title: chapter?.title ?? '',
      estHours: String(chapter?.estHours ?? ''),
      difficulty: chapter?.difficulty,
    },
  });
  const edited = formState.isDirty;

  const { run, busy, error } = useAction(async (list: z.output<typeof chapterList>) => {
    for (const [index, values] of list.entries()) {
      // After a failure the field holds only the chapters that are still to be added.
      if (index > 0)
        setValue(
          'title',
          list
            .slice(index)
            .map(({ title, estHours }) => `${title}\t${estHours}`)
            .join('\n'),
        );
      if (!chapter) await syllabus.addChapter({ ...values, subjectId });
      else if (edited) await syllabus.editChapter(chapter.id, changedFields(values, chapter));
    }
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
