import { chapterHours } from '@cma/core/api/fields.ts';
import { useCallback } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useAccount } from '../useAccount.ts';
import { useFetched } from '../useFetched.ts';
import type { Answers } from './useOnboarding.ts';

/** The papers and typed subjects chosen in onboarding, with the chapters ticked as studied. Null until the catalogue has come. */
export function useChosenPapers() {
  const { study } = useAccount();
  const { control, setValue } = useFormContext<Answers>();
  const [level, paperIds = [], doneIds = [], typed = []] = useWatch({
    control,
    name: ['level', 'catalogSubjectIds', 'doneChapterIds', 'subjects'],
  });
  const { data: catalog } = useFetched(useCallback(() => study.catalog(level), [study, level]));
  if (!catalog && paperIds.length > 0) return null;

  const papers = (catalog ?? [])
    .filter(({ id }) => paperIds.includes(id))
    .map(({ id, title, chapters }) => ({
      id,
      title,
      chapters: chapters.map((chapter) => ({
        ...chapter,
        hours: chapter.defaultHours,
        done: doneIds.includes(chapter.id),
      })),
      mark: (ids: string[], done: boolean) =>
        setValue('doneChapterIds', [...doneIds.filter((each) => !ids.includes(each)), ...(done ? ids : [])]),
    }));
  const subjects = typed.map(({ title, chapters }, subject) => ({
    id: String(subject),
    title,
    chapters: chapters.map((chapter, at) => ({
      id: `${subject}.${at}`,
      title: chapter.title,
      difficulty: null,
      hours: chapterHours.safeParse(chapter.estHours).data ?? 0,
      done: chapter.done ?? false,
    })),
    mark(ids: string[], done: boolean) {
      for (const at of chapters.keys())
        if (ids.includes(`${subject}.${at}`)) setValue(`subjects.${subject}.chapters.${at}.done`, done);
    },
  }));
  return [...papers, ...subjects];
}

export type ChosenPaper = NonNullable<ReturnType<typeof useChosenPapers>>[number];
