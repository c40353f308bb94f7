import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { outcome } from '../support/http.ts';
import { NOON } from '../support/perTest.ts';
import { aPlanner, lines, studyPlanned, tasksOn, withChapters, withStatus } from '../support/planning.ts';

const titles = (list) => list.map(({ title }) => title).join(' ');
const subject = (title, ...chapters) => ({
  title,
  chapters: chapters.map(([name, difficulty]) => ({ title: name, estHours: 1, difficulty })),
});

test('ticks finish a chapter, and unticking or raising its hours reopens it', async () => {
  const { first, ask, need, tick, untick, sync } = await aPlanner(withChapters(1));
  const path = `/chapters/${first.chapters[0].id}`;
  await tick(first.tasks[0]);
  expect(await sync()).toMatchObject({ chapters: [{ status: 'done', completedAt: NOON }], remainingMinutes: 0 });
  expect((await ask('PATCH', path, { done: false })).body.error.message).toContain('Raise its hours');

  const raised = await need('PATCH', path, { estHours: '1,5', title: 'Z' });
  expect(raised.chapters).toMatchObject([{ status: 'in_progress', completedAt: null }]);
  expect(lines(tasksOn(raised))).toEqual(['10 study Z 60', '10 study Z 30', '10 practice Z 20']);
  await untick(first.tasks[0]);
  const undone = await sync();
  expect([undone.chapters[0].status, lines(tasksOn(undone))]).toEqual(['not_started', lines(tasksOn(raised))]);
});

test('a chapter marked complete leaves the plan with no points, and can be reopened', async () => {
  const { first, need } = await aPlanner();
  const path = `/chapters/${first.chapters[0].id}`;
  const done = await need('PATCH', path, { done: true });
  expect([done.chapters[0].completedAt, lines(tasksOn(done)), done.scoreDays]).toEqual([NOON, ['10 study B 120'], []]);
  expect((await need('PATCH', path, {})).chapters[0].status).toBe('done');
  expect(lines((await need('PATCH', path, { done: false })).tasks)).toEqual(lines(first.tasks));
});

test('deleting a chapter or subject keeps what was earned, and a tick that was still on its way', async () => {
  const { first, need, tick, wait, sync } = await aPlanner();
  await tick(first.tasks[0]);
  wait(1);
  const deleted = await need('DELETE', `/chapters/${first.chapters[0].id}`);
  expect(deleted.tasks[0]).toMatchObject({ chapterId: null, chapterTitle: 'A', status: 'done' });
  expect(studyPlanned(deleted)).toBe(180);
  await need('DELETE', `/subjects/${first.subjects[0].id}`);
  expect(await tick(first.tasks[1])).toEqual(['applied']);
  const after = await sync();
  expect([after.subjects, after.chapters, lines(after.tasks)]).toEqual([[], [], ['10 study A 120', '11 study A 60']]);
  expect(after).toMatchObject({ streak: 2, studyDays: [{ minutes: 120 }, { minutes: 60 }] });
});

test('the same id adds once, even in parallel or after a deletion', async () => {
  const { first, need, ask } = await aPlanner();
  const chapter = { id: randomUUID(), subjectId: first.subjects[0].id, title: 'C', estHours: 1 };
  const papers = { id: randomUUID(), catalogSubjectIds: ['paper-20A'], subjects: [subject('Notes', ['N'])] };
  const [added, again] = await Promise.all([1, 2].map(() => need('POST', '/chapters', chapter)));
  expect([titles(added.chapters), studyPlanned(added), again]).toEqual(['A B C', 420, added]);
  await need('DELETE', `/chapters/${chapter.id}`);
  expect(titles((await need('POST', '/chapters', chapter)).chapters)).toBe('A B');

  await need('POST', '/subjects', papers);
  const { subjects } = await need('POST', '/subjects', papers);
  expect(subjects.map(({ sourceCatalogId }) => sourceCatalogId)).toEqual([null, 'paper-20A', null]);
  for (const [id, message] of [
    ['paper-20A', 'already have'],
    ['paper-20B', 'one elective'],
    ['none', 'catalogue'],
  ]) {
    const { body } = await ask('POST', '/subjects', { id: randomUUID(), catalogSubjectIds: [id] });
    expect(body.error.message).toContain(message);
  }
});

test('a reorder starts from the order in force, and syllabus order brings the original back', async () => {
  const subjects = [subject('One', ['A', 1], ['B', 4]), subject('Two', ['C', 2], ['D', 5], ['E', 3])];
  const { first, need, change, sync } = await aPlanner({ subjects });
  const [one, two] = first.subjects;
  function orderOf(snapshot) {
    const planned = snapshot.tasks.filter(({ type }) => type === 'practice').map(({ chapterTitle }) => chapterTitle);
    expect(planned.join(' ')).toBe(titles(snapshot.chapters));
    return `${snapshot.user.orderMode}: ${titles(snapshot.subjects)}: ${titles(snapshot.chapters)}`;
  }
  await change({ orderMode: 'hardest' });
  expect(orderOf(await sync())).toBe('hardest: Two One: D B E C A');
  const chapterIds = [first.chapters[2].id, first.chapters[0].id, randomUUID()];
  const moved = await need('PUT', `/subjects/${two.id}/order`, { chapterIds });
  expect([orderOf(moved), moved.subjects]).toEqual(['custom: Two One: C D E B A', [two, one]]);
  expect(orderOf(await need('PUT', '/subjects/order', { subjectIds: [one.id] }))).toBe('custom: One Two: B A C D E');
  const added = await need('POST', '/chapters', { id: randomUUID(), subjectId: one.id, title: 'F', estHours: 1 });
  expect(orderOf(added)).toBe('custom: One Two: B A F C D E');
  await change({ orderMode: 'syllabus' });
  expect(orderOf(await sync())).toBe('syllabus: One Two: A B F C D E');
});

test("another student's subject or chapter gives 404", async () => {
  const { server, first, sync } = await aPlanner();
  const other = await aPlanner({}, server);
  const [subjectId, id] = [first.subjects[0].id, first.chapters[0].id];
  const typed = { title: 'X', estHours: 1 };
  for (const call of [
    ['DELETE', `/subjects/${subjectId}`],
    ['PUT', `/subjects/${subjectId}/order`, { chapterIds: [] }],
    ['POST', '/chapters', { ...typed, id: randomUUID(), subjectId }],
    ['POST', '/chapters', { ...typed, id, subjectId: other.first.subjects[0].id }],
    ['PATCH', `/chapters/${id}`, typed],
    ['DELETE', `/chapters/${id}`],
  ]) {
    expect(outcome(await other.ask(...call)), call[1]).toBe('404 not_found');
  }
  expect([await sync(), await other.sync()]).toEqual([first, other.first]);
});

test('the largest syllabus is planned in full, and refuses one more chapter', async () => {
  const chapters = Array.from({ length: 20 }, (_, index) => ({ title: `Part ${index}`, estHours: 15 }));
  const subjects = Array.from({ length: 50 }, (_, index) => ({ title: `Paper ${index}`, chapters }));
  const { first, ask, regenerate } = await aPlanner({ subjects, dailyHours: 14, examDate: '2030-03-10' });
  const after = await regenerate();
  expect([studyPlanned(after), withStatus(after, 'pending').length]).toEqual([900_000, first.tasks.length]);
  const extra = { id: randomUUID(), subjectId: first.subjects[0].id, ...chapters[0] };
  expect((await ask('POST', '/chapters', extra)).body.error.message).toContain('at most 1000 chapters');
});

test('settings replan only when they change, and a bad one saves nothing', async () => {
  const { first, ask, need, change, wait, sync, doToday } = await aPlanner({ examDate: '2027-03-17' });
  await change({});
  await change({ dailyHours: 2, reminderTime: '07:30', showOnBoard: false, level: 'final' });
  const quiet = await sync();
  expect(quiet).toMatchObject({
    plan: first.plan,
    user: { reminderTime: '07:30', showOnBoard: false, level: 'final' },
  });
  expect((await need('GET', '/leaderboard?scope=global')).rows).toEqual([]);

  await doToday();
  wait(1);
  for (const bad of [{ examDate: '2027-03-16' }, { tz: 'IST' }, { reminderTime: '7pm' }, { dailyHours: 15 }]) {
    const { body } = await ask('PATCH', '/me', { displayName: 'Meera', ...bad });
    expect(body.error).toMatchObject({ code: 'invalid_input', field: Object.keys(bad)[0] });
  }
  expect((await sync()).user).toEqual(quiet.user);
  await change({ displayName: 'Meera', examDate: '2027-03-17', reminderTime: null });
  expect(await sync()).toMatchObject({
    plan: { reason: 'settings' },
    user: { displayName: 'Meera', reminderTime: null },
  });
});
