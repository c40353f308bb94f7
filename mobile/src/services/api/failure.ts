import type { ErrorCode } from '@cma/core/api/errors.ts';

/** A call that did not succeed. `status` is 0 when no reply of our server came. */
export class ApiFailure extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export const failedWith = (error: unknown, code: ErrorCode | 'unreachable' | 'slow'): boolean =>
  error instanceof ApiFailure && error.code === code;

/** The server understood and said no, so sending the same again cannot help. A new sign-in can cure a 401. */
export const isRefusal = (error: unknown): boolean =>
  error instanceof ApiFailure && error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
