export const aChapter = (id: string, estMinutes = 180, changes = {}) => ({
  id,
  subjectId: 'costing',
  estMinutes,
  difficulty: null,
  practiceCorrect: 0,
  practiceTotal: 0,
  studiedMinutes: 0,
  practisedMinutes: 0,
  doneByHandAt: null,
  ...changes,
});

export const scored = (percent: number) => ({ practiceCorrect: percent, practiceTotal: 100 });
