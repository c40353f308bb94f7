import { z } from 'zod';

/** One API call, declared once: the server validates with it and the app calls through it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  /** `public` needs no token, `account` needs one, and `student` needs onboarding too. */
  access: 'public' | 'account' | 'student';
  /** The status of a success. 200 unless given. */
  status?: 201 | 202;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  reply: z.ZodType;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** What the server has once the request is validated. */
export type ValidRequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;

export const idParams = z.object({ id: z.uuid() });
export const emptyReply = z.object({});
