import { expect, test } from 'vitest';
import { aServer, NOON } from '../../../backend/test/support/perTest.ts';
import { addRivals } from '../../../backend/test/support/rivals.ts';
import { newStudent } from '../../../backend/test/support/student.ts';
import { aPhone } from './support/phone.ts';

const copyOf = ({ leaderboard }, scope) => leaderboard.boards[scope].state.getState();

test('each board outlasts a relaunch offline, with the time of its fetch, and only for its own account', async () => {
  const server = await aServer();
  await addRivals(server, [{ points: 9, level: 'final' }]);
  const [student, phone] = [await newStudent(server), aPhone(server)];
  const { boards } = (await phone.launch(student)).leaderboard;
  await Promise.all([boards.global.refresh(), boards.level.refresh()]);

  server.clock.advance(60_000);
  phone.online = false;
  const relaunched = await phone.launch(student);
  await relaunched.leaderboard.boards.global.refresh();
  expect(copyOf(relaunched, 'global')).toMatchObject({
    data: { fetchedAt: NOON, me: { rank: 2 } },
    error: expect.stringContaining('cannot be reached'),
  });
  expect(copyOf(relaunched, 'level').data).toMatchObject({ fetchedAt: NOON, me: { rank: 1 } });
  expect(copyOf(await phone.launch(await newStudent(server)), 'global').data).toBeNull();
});
