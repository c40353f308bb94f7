import { chaptersStanding, forecastFinish, studyWeeks, syllabusShare } from '@cma/core/progress/reports.ts';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAskAssistant } from '../assistant/useAskAssistant.ts';
import { useSnapshot } from '../useAccount.ts';
import { useOnline } from '../useOnline.ts';
import { useToday } from '../useToday.ts';

/** Every figure comes from the copy on the device, so the reports need no connection. */
export function useReports() {
  const { t } = useTranslation('reports');
  const snapshot = useSnapshot();
  const { user, subjects, chapters, studyDays, remainingMinutes } = snapshot;
  const today = useToday();
  const ask = useAskAssistant();

  const syllabus = useMemo(
    () => ({
      overall: syllabusShare(chapters),
      subjects: subjects.map((subject) => ({
        ...subject,
        ...syllabusShare(chapters.filter(({ subjectId }) => subjectId === subject.id)),
      })),
      weak: chaptersStanding(chapters, 'weak'),
      strong: chaptersStanding(chapters, 'strong'),
    }),
    [subjects, chapters],
  );
  return {
    ...syllabus,
    finish: { ...forecastFinish(snapshot, today), examDate: user.examDate, remainingMinutes },
    weeks: studyWeeks(studyDays, today),
    online: useOnline(),
    askForTips: () => ask({ mode: 'tips', text: t('tips.message'), sendNow: true }),
  };
}
