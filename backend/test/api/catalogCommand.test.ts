import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readCatalogCsv } from '../../src/services/catalog/csv.ts';
import { exportCatalog, importCatalog } from '../../src/services/catalog/curate.ts';
import { aServer } from '../support/perTest.ts';
import { runProgram } from '../support/process.ts';
import { newStudent } from '../support/student.ts';

const HEADER = 'level,paper,code,group,elective,subject,position,chapter,difficulty,hours';
const ROWS = ['foundation,1,FBLC,,no,Laws,1,"Contracts, 1872",4,2.5', 'foundation,1,FBLC,,no,Laws,2,Sale of goods,3,6'];
const file = (...rows) => [HEADER, ...rows].join('\n');

test('export then import changes nothing, with paths from where the command was typed', async () => {
  const { database } = await aServer();
  const folder = mkdtempSync(join(tmpdir(), 'catalog-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const run = (...args) => runProgram('commands/catalog.ts', { ...database.env, INIT_CWD: folder }, args).ended;
  expect((await run('export', 'all.csv')).code).toBe(0);
  expect(readFileSync(join(folder, 'all.csv'), 'utf8')).toMatch(/^\uFEFFlevel,paper,/);
  expect(await run('import', 'all.csv', '--prune')).toEqual({
    code: 0,
    output: 'Papers read: 22. Chapters read: 231.\nNothing changed.\n',
  });

  writeFileSync(join(folder, 'old.csv'), file('foundation,1,FBLC,,no,Café,1,Law,4,2'), 'latin1');
  expect(await Promise.all([run('export', 'all.csv'), run('import', 'old.csv'), run('import')])).toEqual([
    { code: 1, output: expect.stringContaining('already exists') },
    { code: 1, output: expect.stringContaining('Save it as "CSV UTF-8"') },
    { code: 1, output: expect.stringContaining('Usage') },
  ]);
}, 120_000);

test("a spreadsheet's file reads as a clean one", () => {
  const saved = [
    '\uFEFF"Syllabus, ""2022""";;;',
    '',
    'Hours;LEVEL;Paper;Code;Group;Elective;Subject;Position; Chapter ;Difficulty;Notes;',
    '6,00;Foundation;01;FBLC;;FALSE;Laws;2;Sale of goods ;3,0;check;',
    ';;;;;;;;;;;',
    '2,5E+00;foundation;1,0;FBLC;;No;Laws;1;Contracts, 1872;4;;',
  ];
  expect(readCatalogCsv(saved.join('\r\n'))).toEqual(readCatalogCsv(file(...ROWS)));
});

test.each([
  ['foundation,1,FBLC,,no,Laws,3,Partnership,3,61', 'Line 4, hours "61": Give a number from 0.5 to 60'],
  ['foundation,1,FBLC,,no,Laws,3,Partnership,3,', 'Line 4, hours: Give hours or weightPercent'],
  ['foundation,1,FBLC,,no,Laws,3,Partnership,3,2,5', 'Line 4, more cells than columns'],
  ['foundation,1,FBLC,,no,Laws,2,Partnership,3,2', 'Line 4, position: Paper 1 has a chapter 2 on line 3'],
  ['final,1,FBLC,,no,Laws,3,Partnership,3,2', 'Line 4, level: Paper 1 has another on line 2'],
  ['foundation,1,FBLC,,no,Laws,3,"Partnership,3,2', 'line 4'],
])('the row %s is named, and nothing changes', async (row, message) => {
  const { db } = (await aServer()).context;
  const before = await exportCatalog(db);
  await expect(importCatalog(db, file(...ROWS, row), true)).rejects.toThrow(message);
  expect(await exportCatalog(db)).toBe(before);
});

test("an import replaces only its own papers unless pruned, and leaves students' copies alone", async () => {
  const server = await aServer();
  const student = await newStudent(server, { level: 'foundation', catalogSubjectIds: ['paper-1', 'paper-2'] });
  const listed = async () => (await student.need('GET', '/catalog?level=foundation')).subjects;
  const before = await student.sync();
  expect(await importCatalog(server.context.db, file(...ROWS), false)).toMatch(/Changed paper 1.*built-in questions/s);
  expect((await listed()).map(({ paper }) => paper)).toEqual(['1', '2', '3', '4']);
  await importCatalog(server.context.db, file(...ROWS), true);
  expect(await listed()).toMatchObject([{ title: 'Laws', chapters: [{ defaultHours: 2.5 }, { defaultHours: 6 }] }]);
  expect(await student.sync()).toMatchObject({ chapters: before.chapters, tasks: before.tasks });
});

test('text that looks like a formula is exported as text, and comes back the same', async () => {
  const { db } = (await aServer()).context;
  await importCatalog(db, file('final,20A,@X,IV,yes,-Risk,1,=1+1,3,2'), true);
  const exported = await exportCatalog(db);
  expect(exported).toContain("final,20A,'@X,IV,yes,'-Risk,1,'=1+1,3,2");
  expect(await importCatalog(db, exported, true)).toContain('Nothing changed.');
});

test('a retitled chapter keeps its questions and marks, and a file from 0.1.0 takes neither away', async () => {
  const server = await aServer();
  const { db } = server.context;
  const exported = await exportCatalog(db);
  const withoutNewColumns = exported.replace(/,[^,\n]*,[^,\n]*$/gm, '');
  expect(withoutNewColumns.split('\n')[0]).toBe(HEADER);
  expect(await importCatalog(db, withoutNewColumns, true)).toContain('Nothing changed.');

  await importCatalog(db, exported.replace(',Probability,', ',Chance,'), true);
  const { chapters } = await newStudent(server, { level: 'foundation', catalogSubjectIds: ['paper-3'], subjects: [] });
  expect(chapters[6]).toMatchObject({ title: 'Chance', topicId: 'foundation-probability', weightPercent: 15 });
  await expect(importCatalog(db, exported.replace('foundation-probability', 'luck'), true)).rejects.toThrow(
    'Paper 3, chapter 7: the bank has no topic "luck"',
  );
});
