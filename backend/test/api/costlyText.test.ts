import { expect, test } from 'vitest';
import { aBusyStudent } from '../support/busyStudent.ts';
import { testClock } from '../support/clock.ts';
import { aServer, aServerProcess } from '../support/perTest.ts';
import { ENDPOINTS, fieldsOf, send, validRequest, withField } from '../support/requests.ts';
import { newStudent } from '../support/student.ts';

/** Marks of two classes in turn, which normalising must sort, and runs on which a pattern may backtrack. */
const costly = (length) => [
  `a${'\u0301\u0316'.repeat(length / 2)}`,
  `a${' '.repeat(length)}b`,
  `${'1'.repeat(length)}x`,
  `${'a.'.repeat(length / 2)}@`,
  '\ufdfa'.repeat(length),
  '👩\u200d'.repeat(length / 3),
];

test('O1: every text field refuses costly text, in a server with a small heap that stays answering', async () => {
  const server = await aServer({ clock: testClock() });
  const capped = await aServerProcess({ ...server.database.env, NODE_OPTIONS: '--max-old-space-size=128' });
  const student = await aBusyStudent(server);
  for (const endpoint of ENDPOINTS) {
    const request = await validRequest(server, endpoint, student);
    for (const { path } of fieldsOf(request.parts).filter(({ value }) => typeof value === 'string')) {
      for (const text of path.startsWith('body') ? costly(240_000) : ['1'.repeat(8000), `${'a.'.repeat(4000)}@`]) {
        const { status } = await send(capped, endpoint, withField(request, path, text), AbortSignal.timeout(10_000));
        expect.soft(Math.floor(status / 100), `${endpoint.name} ${path} ${text.slice(0, 3)}`).toBe(4);
      }
    }
  }
});

test.each([
  ['\u3164\u3164\u3164', 400],
  ['\u2800\u2800', 400],
  ['\u0301\u0301\u0301', 400],
  ['Asha\u202e001', 400],
  [`Asha${'\u0301'.repeat(31)}`, 400],
  ['\u202aAsha\u202c', 'Asha'],
  ['श्री राम', 'श्री राम'],
  ['عائشہ', 'عائشہ'],
])('O13: the name %j gives %j', async (displayName, expected) => {
  const { status, body } = await (await newStudent(await aServer())).ask('PATCH', '/me', { displayName });
  expect(body.user?.displayName ?? status).toBe(expected);
});
