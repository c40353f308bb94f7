import { addHits } from '../../database/repositories/rateCounts.ts';
import { windowEnd } from '../hitCounter.ts';
import { refusal } from '../refusal.ts';
import type { StudentScope } from '../student.ts';

const UNDER_WAY = 10;
const AN_HOUR = { requests: 120, ms: 3_600_000 };

/** Counts one request to the model, whether it then succeeds, fails or is cancelled. Refuses past the student's caps. */
export async function countModelUse({ db, student, now, settings }: StudentScope, underWay = 0): Promise<void> {
  if (underWay >= UNDER_WAY)
    throw refusal('rate_limited', `${UNDER_WAY} of your messages are being answered. Wait for one of them`);
  if (!settings.rateLimits) return;
  const resetsAt = windowEnd(Date.parse(now), AN_HOUR.ms).toISOString();
  if ((await addHits(db, { key: `model:${student.id}`, resetsAt, hits: 1 })) > AN_HOUR.requests) {
    throw refusal(
      'rate_limited',
      `You can ask the AI model ${AN_HOUR.requests} times an hour. The built-in questions and notes still work`,
    );
  }
}
