import { expect, test } from 'vitest';
import { CHAT, standInWithClient } from './support.ts';

const post = (url, body) =>
  fetch(url, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) });

test('gives canned plan advice', async () => {
  const { model } = await standInWithClient();
  const { text } = await model.ask({ ...CHAT, jsonSchema: { name: 'plan_advice', schema: {} } });
  expect(JSON.parse(text)).toEqual({ breakEveryMin: 45, breakMin: 10, difficulties: [] });
});

test('its control route queues replies, and refuses an unknown mode', async () => {
  const { standIn, model } = await standInWithClient();
  const control = new URL('/control', standIn.url);
  expect((await post(control, { play: ['sulking'] })).status).toBe(400);
  await post(control, { play: ['failing'] });
  expect((await model.ask(CHAT)).ending).toBe('failed');
  expect((await model.ask(CHAT)).ending).toBe('complete');
});
