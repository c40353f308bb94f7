import { z } from 'zod';

export const ERROR_STATUS = {
  invalid_input: 400,
  wrong_code: 400,
  sign_in_failed: 400,
  unauthorized: 401,
  free_limit: 402,
  billing_unavailable: 403,
  not_found: 404,
  onboarding_needed: 409,
  already_onboarded: 409,
  answer_final: 409,
  answer_not_final: 409,
  generation_running: 409,
  generation_cancelled: 409,
  topic_needed: 409,
  model_needed: 409,
  too_few_questions: 409,
  nothing_due: 409,
  exam_passed: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  generation_failed: 502,
  assistant_failed: 502,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    /** Fit to show to a student. */
    message: z.string(),
    /** For `invalid_input`: the path of the first field at fault, such as `subjects.0.title`. For `unauthorized`: `account` once that is deleted. */
    field: z.string().optional(),
  }),
});
