import type { ValidRequestOf } from '@cma/core/api/endpoint.ts';
import type { syllabusApi } from '@cma/core/api/syllabus.ts';
import type { Snapshot } from '@cma/core/api/sync.ts';
import { toMinutes } from '@cma/core/calendar/hours.ts';
import { statusOf } from '@cma/core/plan/chapter.ts';
import type { Context } from '../context.ts';
import { deleteChapter, updateChapter } from '../database/repositories/chapters.ts';
import { deleteSubject } from '../database/repositories/subjects.ts';
import { noteAddition } from '../database/repositories/syllabusEdits.ts';
import { retitleTasks } from '../database/repositories/tasks.ts';
import { ownChapter, refreshChapters } from './chapters.ts';
import { changeWithAdvice } from './plan/advice.ts';
import { replan } from './plan/replan.ts';
import { refusal } from './refusal.ts';
import type { StudentScope } from './student.ts';
import { ownSubject } from './subjects.ts';
import { catchUpAndRead } from './sync.ts';

type ChapterEdit = ValidRequestOf<typeof syllabusApi.editChapter>['body'];

/** Call it after a change to the student's subjects or chapters. */
export async function replanAndSync(scope: StudentScope): Promise<Snapshot> {
  await replan(scope, 'manual');
  return catchUpAndRead(scope);
}

/** Runs `add` and replans, unless the student has made the addition with this id already. */
export function addOnce(context: Context, studentId: string, id: string, add: (scope: StudentScope) => Promise<void>) {
  async function change(scope: StudentScope) {
    if (!(await noteAddition(scope.db, studentId, id))) return false;
    await add(scope);
    await replan(scope, 'manual');
    return true;
  }
  return changeWithAdvice(context, studentId, change, catchUpAndRead);
}

export async function removeSubject(scope: StudentScope, id: string): Promise<void> {
  await ownSubject(scope, id);
  await deleteSubject(scope.db, id);
}

export async function removeChapter(scope: StudentScope, id: string): Promise<void> {
  await ownChapter(scope, id);
  await deleteChapter(scope.db, id);
}

export async function editChapter(scope: StudentScope, id: string, { estHours, done, ...plain }: ChapterEdit) {
  const { db, student, now } = scope;
  const chapter = await ownChapter(scope, id);
  const changes = {
    ...plain,
    estMinutes: estHours === undefined ? chapter.estMinutes : toMinutes(estHours),
    doneByHandAt: done === false ? null : (chapter.doneByHandAt ?? (done ? now : null)),
  };
  if (done === false && chapter.status === 'done' && statusOf({ ...chapter, ...changes }) === 'done') {
    throw refusal(
      'invalid_input',
      'Your ticked tasks cover this chapter. Raise its hours to study it more',
      'estHours',
    );
  }
  await updateChapter(db, id, changes);
  await refreshChapters(scope, [id]);
  if (plain.title !== undefined && plain.title !== chapter.title) await retitleTasks(db, student.id, id, plain.title);
}
