import type { subjectChoice } from '@cma/core/api/account.ts';
import type { CatalogSubject } from '@cma/core/api/catalog.ts';
import type { Level } from '@cma/core/api/fields.ts';
import { useCallback, useState } from 'react';
import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import type { z } from 'zod';
import { useAccount } from './useAccount.ts';
import { useFetched } from './useFetched.ts';

/** These hooks work inside any form that has the fields of `subjectChoice`. */
const useChoiceForm = () => useFormContext<Required<z.input<typeof subjectChoice>>>();

const BLANK_CHAPTER = { title: '', estHours: '' };

export function usePaperPicker(level: Level) {
  const { study } = useAccount();
  const catalog = useFetched(useCallback(() => study.catalog(level), [study, level]));
  const { field } = useController({ control: useChoiceForm().control, name: 'catalogSubjectIds' });
  const papers = catalog.data ?? [];
  const allTicked = (some: CatalogSubject[]) => some.every(({ id }) => field.value.includes(id));

  /** Ticks these papers, or unticks them if all are ticked. An elective takes the place of any other. */
  function toggle(some: CatalogSubject[]) {
    const added = allTicked(some) ? [] : some;
    const kept = papers.filter(
      (paper) =>
        allTicked([paper]) && !some.includes(paper) && !(paper.elective && added.some(({ elective }) => elective)),
    );
    field.onChange(papers.filter((paper) => kept.includes(paper) || added.includes(paper)).map(({ id }) => id));
  }

  const groups = [...new Set(papers.map(({ group }) => group))].map((name) => ({
    name,
    compulsory: papers.filter(({ group, elective }) => group === name && !elective),
    electives: papers.filter(({ group, elective }) => group === name && elective),
  }));
  return { catalog, groups, allTicked, toggle };
}

export function useTypedSubjects() {
  const { control, getValues } = useChoiceForm();
  const { fields, append, remove } = useFieldArray({ control, name: 'subjects' });
  const [removing, setRemoving] = useState<number | null>(null);
  return {
    fields,
    add: () => append({ title: '', chapters: [BLANK_CHAPTER] }),
    confirming: removing !== null,
    askToRemove(index: number) {
      const { title, chapters } = getValues(`subjects.${index}`);
      if (title || chapters.some((chapter) => chapter.title)) setRemoving(index);
      else remove(index);
    },
    answer(confirmed: boolean) {
      if (confirmed && removing !== null) remove(removing);
      setRemoving(null);
    },
  };
}

export function useTypedChapters(subject: number) {
  const { control } = useChoiceForm();
  const { fields, append, remove } = useFieldArray({ control, name: `subjects.${subject}.chapters` });
  return { control, fields, add: () => append(BLANK_CHAPTER), remove };
}
