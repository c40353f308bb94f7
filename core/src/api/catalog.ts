import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { level } from './fields.ts';

const catalogSubject = z.object({
  id: z.string(),
  level,
  /** ICMAI's paper number, such as `12` or `20A`. */
  paper: z.string(),
  code: z.string(),
  /** `I` to `IV`. Foundation has no groups. */
  group: z.string().nullable(),
  /** A student takes one of a level's electives. */
  elective: z.boolean(),
  title: z.string(),
  position: z.int(),
  chapters: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      position: z.int(),
      defaultHours: z.number(),
      weightPercent: z.number().nullable(),
      difficulty: z.int(),
    }),
  ),
});
export type CatalogSubject = z.infer<typeof catalogSubject>;

export const catalogApi = {
  list: {
    method: 'GET',
    path: '/catalog',
    summary: "List a level's papers and chapters",
    access: 'account',
    query: z.object({ level }),
    reply: z.object({ subjects: z.array(catalogSubject) }),
  },
} as const satisfies Record<string, Endpoint>;
