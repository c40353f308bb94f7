import type { Level } from '@cma/core/api/fields.ts';
import type { Chapter } from '@cma/core/api/records.ts';
import type { Flag, Instant } from './columns.ts';

export interface SyllabusTables {
  catalogSubjects: {
    id: string;
    level: Level;
    paper: string;
    code: string;
    paperGroup: string | null;
    elective: Flag;
    title: string;
    position: number;
  };
  catalogChapters: {
    id: string;
    subjectId: string;
    title: string;
    position: number;
    defaultMinutes: number;
    difficulty: number;
    /** Its share of the paper's marks, in hundredths of a per cent. */
    weight: number | null;
    topicId: string | null;
  };
  subjects: { id: string; studentId: string; title: string; position: number; sourceCatalogId: string | null };
  chapters: {
    id: string;
    studentId: string;
    subjectId: string;
    title: string;
    position: number;
    estMinutes: number;
    /** Null until the student or the model gives one. */
    difficulty: number | null;
    status: Chapter['status'];
    completedAt: Instant | null;
    /** The catalogue chapter that it was copied from. These outlast a renaming. */
    catalogPaper: string | null;
    catalogTitle: string | null;
    catalogTopicId: string | null;
    weight: number | null;
    chosenTopicId: string | null;
    practiceCorrect: number;
    practiceTotal: number;
    /** The minutes of its study that done tasks cover. With `doneByHandAt` they decide `status` and `completedAt`. */
    studiedMinutes: number;
    doneByHandAt: Instant | null;
  };
}
