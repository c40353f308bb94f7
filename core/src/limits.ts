export const LIMITS = {
  displayName: { min: 2, max: 30 },
  titleLength: 200,
  subjects: 50,
  chapters: 1000,
  chapterHours: { min: 0.5, max: 60 },
  dailyHours: { min: 0.5, max: 14, step: 0.5 },
  examDaysAhead: { min: 7, max: 3 * 365 + 1 },
  reportDetailLength: 500,
  messageLength: 2000,
} as const;

/** What the free tier allows in one of the student's days. */
export const FREE_PER_DAY = { practice: 1, assistant: 10 } as const;
