import { onTestFinished } from 'vitest';
import { connectModel } from '../../src/services/ai/model.ts';
import { startStandInModel } from '../../src/services/ai/standIn/server.ts';

export const modelAt = (baseUrl, settings = {}) =>
  connectModel({
    baseUrl,
    model: 'stand-in',
    timeoutMs: 60_000,
    deadlineMs: 100_000,
    parallel: 8,
    reasoningTokens: 0,
    ...settings,
  });

/** A stand-in that lasts for the current test, and a client for it. */
export async function standInWithClient(settings = {}) {
  const standIn = await startStandInModel();
  onTestFinished(() => standIn.close());
  return { standIn, model: modelAt(standIn.url, settings) };
}

export const CHAT = {
  messages: [{ role: 'user', content: 'What is contribution?' }],
  maxTokens: 100,
  temperature: 0.2,
};
