import { expect, test } from 'vitest';
import { marksByChapter } from '../../src/practice/mock.ts';
import { paperReadiness } from '../../src/progress/readiness.ts';

const chapters = [50, 30, 20].map((weightPercent, index) => ({
  id: 'abc'[index],
  title: 'abc'[index],
  weightPercent,
  estHours: 1,
}));

test('accuracy is weighted by marks over the tested chapters, and the weakest are those that lose most marks', () => {
  const recent = [
    { chapterId: 'a', correct: 12, total: 20 },
    { chapterId: 'c', correct: 1, total: 4 },
  ];
  // 30 of 50 marks and 5 of 20.
  expect(paperReadiness(chapters, recent)).toMatchObject({
    accuracyPercent: 50,
    untestedPercent: 30,
    weakest: [{ title: 'a' }, { title: 'c' }],
  });
  expect(paperReadiness(chapters, [])).toEqual({ accuracyPercent: null, untestedPercent: 100, weakest: [] });
});

test("a mock's marks add up by chapter, and a chapter with full marks is not among the weakest", () => {
  const asked = (chapterId, ...chosen) => chosen.map((chosenIndex) => ({ chapterId, chosenIndex, correctIndex: 0 }));
  const { chapters: marks, weakest } = marksByChapter([...asked('a', 0, 1), ...asked('b', 0), ...asked('c', null, 2)]);
  expect(marks.map((row) => `${row.marks}/${row.outOf}`)).toEqual(['2/4', '2/2', '0/4']);
  expect(weakest.map(({ chapterId }) => chapterId)).toEqual(['c', 'a']);
});
