import { once, setMaxListeners } from 'node:events';
import { createServer } from 'node:http';
import { Readable, pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import faultCases from '../../../core/test/fixtures/fault-cases.json' with { type: 'json' };
import { MAX_REPLY_BYTES } from '../../src/services/ai/model.ts';
import { echoAnswer } from '../../src/services/ai/standIn/echo.ts';
import { CHAT, modelAt, standInWithClient } from './support.ts';

const ECHO = echoAnswer('What is contribution?');
const HALF = ECHO.slice(0, ECHO.length / 2);
const event = (delta, finish_reason = null) => `data: ${JSON.stringify({ choices: [{ delta, finish_reason }] })}\n\n`;

/** A server that sends `start`, then `repeated` for ever if there is one. */
async function rawServer({ status = 200, start = '', repeated = '' }) {
  const headers = [];
  const server = createServer((request, response) => {
    headers.push(request.headers);
    function* body() {
      yield start;
      while (repeated) yield repeated;
    }
    pipeline(Readable.from(body()), response.writeHead(status), () => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}/v1`, headers };
}

test('streams a whole answer, with the limits it was given', async () => {
  const { standIn, model } = await standInWithClient();
  const pieces = [];
  expect(await model.ask({ ...CHAT, onText: (piece) => pieces.push(piece) })).toEqual({
    text: ECHO,
    ending: 'complete',
  });
  expect(pieces.join('')).toBe(ECHO);
  expect(standIn.lastRequest).toMatchObject({ model: 'stand-in', max_tokens: 100, temperature: 0.2 });
});

test.each([
  ['failing', { text: '', ending: 'failed', status: 500 }],
  ['dropping', { text: HALF, ending: 'failed' }],
  [
    { reply: 'Sales less', finishReason: 'length' },
    { text: 'Sales less', ending: 'cut off' },
  ],
])('%j gives the text so far, in one call', async (turn, reply) => {
  const { standIn, model } = await standInWithClient();
  standIn.play(turn);
  expect(await model.ask(CHAT)).toEqual(reply);
  expect(standIn.calls).toBe(1);
});

test.each([
  ['stalling', { timeoutMs: 1000 }, 'silent'],
  ['slow', { deadlineMs: 1000 }, 'overdue'],
  ['endless', {}, 'too long'],
])('hangs up on a %s model', async (mode, settings, ending) => {
  const { standIn, model } = await standInWithClient(settings);
  standIn.play(mode);
  const reply = await model.ask(CHAT);
  expect(reply.ending).toBe(ending);
  expect(reply.text.length).toBeLessThanOrEqual(MAX_REPLY_BYTES);
  await expect.poll(() => standIn.openReplies, { timeout: 20_000 }).toBe(0);
});

test('waits past the silence limit for a model that keeps talking', async () => {
  const { standIn, model } = await standInWithClient({ timeoutMs: 2000 });
  standIn.play({ reply: ECHO, overMs: 3000 });
  expect((await model.ask(CHAT)).ending).toBe('complete');
});

test('cancelling stops the call, and a cancelled request is never sent', async () => {
  const { standIn, model } = await standInWithClient();
  const controller = new AbortController();
  standIn.play('stalling');
  const request = { ...CHAT, signal: controller.signal, onText: () => controller.abort() };
  expect(await model.ask(request)).toEqual({ text: 'This', ending: 'cancelled' });
  expect(await model.ask(request)).toEqual({ text: '', ending: 'cancelled' });
  expect(standIn.calls).toBe(1);
  await expect.poll(() => standIn.openReplies, { timeout: 20_000 }).toBe(0);
});

test.each([
  ['one endless line', { start: 'data: ', repeated: 'x'.repeat(65_536) }, 'too long'],
  ['endless comments', { repeated: `: ${'x'.repeat(999)}\n\n` }, 'too long'],
  ['an endless error', { status: 500, repeated: 'x'.repeat(65_536) }, 'too long'],
  ['endless reasoning', { repeated: event({ reasoning_content: 'x'.repeat(999) }) }, 'too long'],
  ['a page that is no stream', { start: '<html>Welcome</html>' }, 'failed'],
  ['an event that is not JSON', { start: 'data: {oops\n\n' }, 'failed'],
  ['reasoning, then nothing', { start: event({ reasoning: 'Hmm' }) + event({}, 'stop') }, 'complete'],
])('%s gives no text', async (_, script, ending) => {
  const { url } = await rawServer(script);
  expect(await modelAt(url).ask(CHAT)).toMatchObject({ text: '', ending });
});

/** A server that writes each piece after its pause in milliseconds. */
async function pacedServer(...script) {
  const server = createServer(async (_, response) => {
    for (const [pause, piece] of script) response.write(await sleep(pause, piece));
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/v1`;
}

test('A9: the first word may take longer than a silence, and pings are signs of life', async () => {
  const pings = Array.from({ length: 30 }, () => [50, ': ping\n\n']);
  const url = await pacedServer([1500, event({ content: 'Sales' })], ...pings, [
    0,
    event({ content: ' rise' }, 'stop'),
  ]);
  expect(await modelAt(url, { timeoutMs: 1000 }).ask(CHAT)).toEqual({ text: 'Sales rise', ending: 'complete' });
});

test.each(faultCases.stream)(
  'A5: content sent as a list of parts is read, without its reasoning: %#',
  async ({ deltas, right }) => {
    const { url } = await rawServer({ start: deltas.map((delta) => event(delta)).join('') + event({}, 'stop') });
    expect(await modelAt(url).ask(CHAT)).toEqual({ text: right, ending: 'complete' });
  },
);

test('A10: reasoning has tokens of its own', async () => {
  const { standIn, model } = await standInWithClient({ reasoningTokens: 2000 });
  await model.ask(CHAT);
  expect(standIn.lastRequest.max_tokens).toBe(2100);
});

test('A11: one student has half the slots, calls wait their turn, and too many waiting fail at once', async () => {
  const { standIn, model } = await standInWithClient({ parallel: 2 });
  standIn.play('stalling');
  const flood = new AbortController();
  setMaxListeners(100, flood.signal);
  const ask = () => model.ask({ ...CHAT, studentId: 'asha', signal: flood.signal });
  const held = Array.from({ length: 33 }, ask);
  await expect.poll(() => standIn.calls, { timeout: 20_000 }).toBe(1);
  expect((await model.ask({ ...CHAT, studentId: 'ravi' })).ending).toBe('complete');
  held.push(ask());
  expect((await ask()).ending).toBe('busy');
  flood.abort();
  expect(new Set((await Promise.all(held)).map(({ ending }) => ending))).toEqual(new Set(['cancelled']));
  expect(standIn.calls).toBe(2);
});

test('keeps the text before an error in mid-stream', async () => {
  const { url } = await rawServer({ start: `${event({ content: 'Sales' })}data: {"error":{"message":"full"}}\n\n` });
  expect(await modelAt(url).ask(CHAT)).toEqual({ text: 'Sales', ending: 'failed' });
});

test('stops at 1 MB without splitting a character', async () => {
  const { url } = await rawServer({ repeated: event({ content: '₹'.repeat(1000) }) });
  expect((await modelAt(url).ask(CHAT)).text).toBe('₹'.repeat(Math.floor(MAX_REPLY_BYTES / 3)));
});

test('sends its own key, and nothing from OPENAI_* variables', async () => {
  const { url, headers } = await rawServer({ start: event({}, 'stop') });
  for (const name of ['API_KEY', 'ORG_ID', 'PROJECT_ID']) vi.stubEnv(`OPENAI_${name}`, 'foreign');
  vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'x-extra: foreign');
  onTestFinished(() => void vi.unstubAllEnvs());
  await modelAt(url).ask(CHAT);
  await modelAt(url, { apiKey: 'ours' }).ask(CHAT);
  expect(headers.map(({ authorization }) => authorization)).toEqual([undefined, 'Bearer ours']);
  expect(JSON.stringify(headers)).not.toContain('foreign');
});

test('refuses to connect without an address', () => {
  expect(() => modelAt('')).toThrow('AI_BASE_URL');
});
