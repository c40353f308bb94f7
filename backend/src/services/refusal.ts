import type { ErrorCode } from '@cma/core/api/errors.ts';

/** A request turned down on purpose. Its message goes to the student, and throwing it rolls a transaction back. */
export interface Refusal extends Error {
  name: 'Refusal';
  code: ErrorCode;
  field?: string;
}

export const refusal = (code: ErrorCode, message: string, field?: string): Refusal =>
  Object.assign(new Error(message), { name: 'Refusal' as const, code, field });

export const isRefusal = (error: unknown): error is Refusal => error instanceof Error && error.name === 'Refusal';

/** Also the answer for another student's id, which must look like one that does not exist. */
export const notFound = (what: string) => refusal('not_found', `That ${what} was not found`);

export const onboardingNeeded = () => refusal('onboarding_needed', 'Finish setting up your account first');
