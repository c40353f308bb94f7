export const aChapter = (id: string, estMinutes = 180, changes = {}) => ({
  id,
  subjectId: 'costing',
  estMinutes,
  difficulty: null,
  practiceCorrect: 0,
  practiceTotal: 0,
  studiedMinutes: 0,

  doneByHandAt: null,
  ...changes,
});

export const scored = (percent: number) => ({ practiceCorrect: percent, practiceTotal: 100 });

export const span = (chapterId: string, fromMinute: number, minutes: number, changes = {}) => ({
  chapterId,
  type: 'study' as const,
  round: null,
  fromMinute,
  minutes,
  ...changes,
});

/** The input of `schedule` for a student who has done nothing yet. */
export const aFreshStart = (today: string, examDate: string, dailyMinutes: number) => ({
  today,
  examDate,
  weekMinutes: Array<number>(7).fill(dailyMinutes),
  subjectsPerDay: 1,
  sitting: 1,
  settled: [],
  begunToday: [],
  todayClosed: false,
});
