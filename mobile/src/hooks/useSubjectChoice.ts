import type { subjectChoice } from '@cma/core/api/account.ts';
import type { CatalogSubject } from '@cma/core/api/catalog.ts';
import type { Level } from '@cma/core/api/fields.ts';
import { LIMITS } from '@cma/core/limits.ts';
import { readChapterList } from '@cma/core/plan/chapterList.ts';
import { useCallback, useState } from 'react';
import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import type { z } from 'zod';
import { i18n } from '../locales/i18n.ts';
import { toast } from '../store/toast.ts';
import { useAccount } from './useAccount.ts';
import { useFetched } from './useFetched.ts';

/** These hooks work inside any form that has the fields of `subjectChoice`. */
const useChoiceForm = () => useFormContext<Required<z.input<typeof subjectChoice>>>();

const BLANK_CHAPTER = { title: '', estHours: '' };

/** `heldIds` are the papers that the student already has. */
export function usePaperPicker(level: Level, heldIds: (string | null)[]) {
  const { study } = useAccount();
  const catalog = useFetched(useCallback(() => study.catalog(level), [study, level]));
  const { field } = useController({ control: useChoiceForm().control, name: 'catalogSubjectIds' });
  const papers = catalog.data ?? [];
  const hasElective = papers.some(({ id, elective }) => elective && heldIds.includes(id));
  const allTicked = (some: CatalogSubject[]) => some.every(({ id }) => field.value.includes(id));

  /** Why a paper cannot be ticked, or null when it can. */
  function barred({ id, elective }: CatalogSubject) {
    if (heldIds.includes(id)) return 'held';
    return elective && hasElective ? 'otherElective' : null;
  }

  /** Ticks these papers, or unticks them if all are ticked. An elective takes the place of any other. */
  function toggle(some: CatalogSubject[]) {
    const added = allTicked(some) ? [] : some;
    const rivals = added.some(({ elective }) => elective) ? papers.filter(({ elective }) => elective) : [];
    const kept = field.value.filter((ticked) => ![...some, ...rivals].some(({ id }) => id === ticked));
    field.onChange([...kept, ...added.map(({ id }) => id)]);
  }

  const groups = [...new Set(papers.map(({ group }) => group))].map((name) => {
    const compulsory = papers.filter(({ group, elective }) => group === name && !elective);
    return {
      name,
      compulsory,
      onOffer: compulsory.filter((paper) => !barred(paper)),
      electives: papers.filter(({ group, elective }) => group === name && elective),
    };
  });
  return { catalog, groups, allTicked, barred, toggle };
}

/** Removes a blank entry at once, and one that holds typed text after a question. */
function useRemoval(remove: (index: number) => void, holdsText: (index: number) => boolean) {
  const [removing, setRemoving] = useState<number | null>(null);
  return {
    confirming: removing !== null,
    ask: (index: number) => (holdsText(index) ? setRemoving(index) : remove(index)),
    answer(confirmed: boolean) {
      if (confirmed && removing !== null) remove(removing);
      setRemoving(null);
    },
  };
}

export function useTypedSubjects() {
  const { control, getValues } = useChoiceForm();
  const { fields, append, remove } = useFieldArray({ control, name: 'subjects' });
  const removal = useRemoval(remove, (index) => {
    const { title, chapters } = getValues(`subjects.${index}`);
    return title !== '' || chapters.some((chapter) => chapter.title);
  });
  return { fields, add: () => append({ title: '', chapters: [BLANK_CHAPTER] }), removal };
}

export function useTypedChapters(subject: number) {
  const { control, getValues, setValue } = useChoiceForm();
  const { fields, append, insert, remove } = useFieldArray({ control, name: `subjects.${subject}.chapters` });

  /** A pasted list becomes a chapter for each line. A line with no hours takes those of the row. */
  function takeList(index: number, text: string) {
    const row = `subjects.${subject}.chapters.${index}` as const;
    const { estHours: usual } = getValues(row);
    const [first = BLANK_CHAPTER, ...rest] = readChapterList(text).map(({ title, estHours = usual }) => ({
      title,
      estHours,
    }));
    if (fields.length + rest.length > LIMITS.chapters)
      return toast.show(i18n.t('onboarding:subjects.tooMany', { most: LIMITS.chapters }));
    setValue(`${row}.title`, first.title);
    setValue(`${row}.estHours`, first.estHours);
    if (rest.length > 0) insert(index + 1, rest, { shouldFocus: false });
  }
  const removal = useRemoval(remove, (index) => getValues(`subjects.${subject}.chapters.${index}.title`) !== '');
  return { control, fields, takeList, add: () => append(BLANK_CHAPTER), removal };
}
