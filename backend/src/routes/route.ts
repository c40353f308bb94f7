import type { IncomingHttpHeaders } from 'node:http';
import type { Endpoint, ReplyOf, ValidRequestOf } from '@cma/core/api/endpoint.ts';
import type { Request, Response } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import { onboardingNeeded, refusal } from '../services/refusal.ts';
import { withStudent, type StudentScope } from '../services/student.ts';
import type { Caller } from '../services/tokens.ts';

export interface Route {
  endpoint: Endpoint;
  serve(context: Context, request: Request, response: Response): Promise<void>;
}

/** A handler's answer when the request was taken but has no result yet: 202 and an empty object. */
export const ACCEPTED = Symbol('accepted');

interface CallerBy {
  public: unknown;
  account: Caller;
  student: Caller;
}
type Call<E extends Endpoint> = ValidRequestOf<E> & {
  headers: IncomingHttpHeaders;
  address: string;
} & CallerBy[E['access']];
type Answer<E extends Endpoint> = Promise<ReplyOf<E> | typeof ACCEPTED>;

function checkAccess({ access }: Endpoint, { caller, wasDeleted }: Response['locals']): void {
  if (access === 'public') return;
  if (wasDeleted) throw refusal('unauthorized', 'This account was deleted', 'account');
  if (!caller) throw refusal('unauthorized', 'Sign in to continue');
  if (access === 'student' && !caller.onboarded) throw onboardingNeeded();
}

function validate(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  const issue = result?.error?.issues[0];
  if (issue) throw refusal('invalid_input', issue.message, issue.path.join('.') || undefined);
  return result?.data;
}

/** Serves an endpoint as it is declared: its access, its validation and its status. */
export function route<E extends Endpoint>(endpoint: E, handler: (context: Context, call: Call<E>) => Answer<E>): Route {
  return {
    endpoint,
    async serve(context, request, response) {
      const { caller } = response.locals;
      checkAccess(endpoint, response.locals);
      const call: unknown = {
        ...caller,
        headers: request.headers,
        address: ipKeyGenerator(request.ip ?? ''),
        params: validate(endpoint.params, request.params),
        query: validate(endpoint.query, request.query),
        body: validate(endpoint.body, request.body),
      };
      // Each part has passed this endpoint's own schema, which the compiler cannot follow through a generic.
      const handle = () => handler(context, call as Call<E>);
      const answer = await (caller ? context.turns.admit(caller.accountId, handle) : handle());
      if (answer === ACCEPTED) response.status(202).json({});
      else response.status(endpoint.status ?? 200).json(answer);
    },
  };
}

/** A route whose whole work is one transaction on the signed-in student. See `withStudent`. */
export const studentRoute = <E extends Endpoint & { access: 'student' }>(
  endpoint: E,
  handler: (scope: StudentScope, call: Call<E>) => Answer<E>,
): Route => route(endpoint, (context, call) => withStudent(context, call.accountId, (scope) => handler(scope, call)));
