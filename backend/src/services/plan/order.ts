import { arranged, inOrder } from '@cma/core/plan/order.ts';
import { listChapters } from '../../database/repositories/chapters.ts';
import { updateStudent } from '../../database/repositories/students.ts';
import { listSubjects } from '../../database/repositories/subjects.ts';
import { findCustomOrder, putCustomOrder } from '../../database/repositories/syllabusEdits.ts';
import { notFound } from '../refusal.ts';
import type { StudentScope } from '../student.ts';

/** The student's subjects and chapters, in the order in force. */
export async function readSyllabus({ db, student: { id, orderMode } }: StudentScope) {
  const syllabus = { subjects: await listSubjects(db, id), chapters: await listChapters(db, id) };
  return inOrder(syllabus, orderMode, orderMode === 'custom' ? await findCustomOrder(db, id) : []);
}

/**
 * Makes the order in force the custom one, with the subjects, or one subject's chapters, rearranged.
 * An id that is not among them is ignored: another phone may just have deleted it.
 */
export async function reorder(scope: StudentScope, ids: string[], subjectId?: string): Promise<void> {
  const { db, student } = scope;
  const { subjects, chapters } = await readSyllabus(scope);
  if (subjectId !== undefined && !subjects.some(({ id }) => id === subjectId)) throw notFound('subject');

  const moved: { id: string }[] = subjectId ? chapters.filter((chapter) => chapter.subjectId === subjectId) : subjects;
  const order = [...arranged(moved, ids), ...subjects, ...chapters].map(({ id }) => id);
  await putCustomOrder(db, student.id, [...new Set(order)]);
  scope.student = await updateStudent(db, student.id, { orderMode: 'custom' });
}
