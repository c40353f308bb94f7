import type { Chapter } from '@cma/core/api/records.ts';
import type { Snapshot } from '@cma/core/api/sync.ts';
import { toHours } from '@cma/core/calendar/hours.ts';
import { percentOf } from '@cma/core/practice/scoring.ts';
import { chaptersStanding, forecastFinish, studyWeeks, syllabusShare } from '@cma/core/progress/reports.ts';

const CHAPTERS_A_LIST = 6;
const WEEKS = 4;

/** The figures that Reports shows, for the model to draw tips from. With a subject, only its chapters are listed. */
export function performanceOf(snapshot: Snapshot, subjectId: string | null) {
  const { today, user, subjects, studyDays, remainingMinutes } = snapshot;
  const practised = snapshot.chapters.filter(
    (chapter) => chapter.practice.total > 0 && (subjectId === null || chapter.subjectId === subjectId),
  );
  const [weak, strong] = [chaptersStanding(practised, 'weak'), chaptersStanding(practised, 'strong')];
  const list = (chapters: Chapter[]) =>
    chapters.slice(0, CHAPTERS_A_LIST).map(({ title, subjectId, practice }) => ({
      chapter: title,
      subject: subjects.find(({ id }) => id === subjectId)?.title,
      accuracyPercent: percentOf(practice.correct, practice.total),
      questionsAnswered: practice.total,
    }));
  const { forecast } = forecastFinish(snapshot, today);
  return {
    today,
    examDate: user.examDate,
    plannedHoursAWeek: user.weekHours?.reduce((sum, hours) => sum + hours) ?? 7 * user.dailyHours,
    hoursStudied: studyWeeks(studyDays, today)
      .slice(-WEEKS)
      .map(({ monday, minutes }) => ({ weekFrom: monday, hours: toHours(minutes) })),
    streakDays: snapshot.streak,
    syllabusPercentDone: syllabusShare(snapshot.chapters).percent,
    studyHoursLeft: toHours(remainingMinutes),
    predictedFinish: forecast.kind === 'dated' ? forecast.date : null,
    weakChapters: list(weak),
    middlingChapters: list(practised.filter((chapter) => !weak.includes(chapter) && !strong.includes(chapter))),
    strongChapters: list(strong),
  };
}
