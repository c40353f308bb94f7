import { countRequest } from '../hitCounter.ts';
import { refusal } from '../refusal.ts';
import type { StudentScope } from '../student.ts';

const UNDER_WAY = 10;
const AN_HOUR = { name: 'model', limit: 120, windowMs: 3_600_000 };

/** Counts one request to the model, whether it then succeeds, fails or is cancelled. Refuses past the student's caps. */
export async function countModelUse(scope: StudentScope, underWay = 0): Promise<void> {
  if (underWay >= UNDER_WAY)
    throw refusal('rate_limited', `${UNDER_WAY} of your messages are being answered. Wait for one of them`);
  if (!(await countRequest(scope, AN_HOUR, scope.student.id)).allowed) {
    throw refusal(
      'rate_limited',
      `You can ask the AI model ${AN_HOUR.limit} times an hour. The built-in questions and notes still work`,
    );
  }
}
