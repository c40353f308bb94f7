import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../store/toast.ts';
import { useAccount } from '../useAccount.ts';
import { useAction } from '../useAction.ts';
import { useLeaveGuard } from '../useLeaveGuard.ts';
import { useOrderedSubjects } from './useOrderedSubjects.ts';

/** A list that can be dragged mounts and measures all its rows, so a long one is shown a part at a time. */
const PART_SIZE = 40;

interface Movable {
  id: string;
  title: string;
}

/** A draft order of one subject's chapters, or with no `subjectId` of the subjects. Saving it replans once. */
export function useReorder(subjectId: string | undefined) {
  const { t } = useTranslation('plan');
  const { syllabus } = useAccount();
  const subjects = useOrderedSubjects();
  const inForce: Movable[] = subjectId ? (subjects.find(({ id }) => id === subjectId)?.chapters ?? []) : subjects;
  const [draft, setDraft] = useState<Movable[] | null>(null);
  const [offset, setOffset] = useState(0);
  const items = draft ?? inForce;
  const edited = items.some(({ id }, index) => id !== inForce[index]?.id);
  const guard = useLeaveGuard(edited);

  function move(from: number, to: number) {
    const next = [...items];
    next.splice(to, 0, ...next.splice(from, 1));
    setDraft(next);
    setOffset(to - (to % PART_SIZE));
    toast.show(t('reorder.moved', { title: next[to]?.title, place: to + 1, count: next.length }));
  }

  const save = useAction(async () => {
    const ids = items.map(({ id }) => id);
    await (subjectId ? syllabus.orderChapters(subjectId, ids) : syllabus.orderSubjects(ids));
    toast.show(t('reorder.saved'));
    guard.leaveSaved();
  });

  const parts = Array.from({ length: Math.ceil(items.length / PART_SIZE) }, (_, index) => ({
    first: index * PART_SIZE + 1,
    last: Math.min((index + 1) * PART_SIZE, items.length),
  }));
  const shown = items.slice(offset, offset + PART_SIZE);
  return { shown, count: items.length, parts, offset, setOffset, move, edited, save, guard };
}
