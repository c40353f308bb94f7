import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';

/** How many rows the board shows, and over how many days, today included, it sums points. */
export const BOARD = { size: 100, days: 30 } as const;

export const BOARD_SCOPES = ['global', 'level'] as const;
export type BoardScope = (typeof BOARD_SCOPES)[number];

/** All that other students may learn of someone. */
const boardRow = z.object({
  /** Equal points share a rank, and the next rank is skipped: 1, 1, 3. */
  rank: z.int(),
  displayName: z.string(),
  points: z.int(),
  streak: z.int(),
  /** Marks the caller's row, since names need not be unique. */
  isMe: z.boolean(),
});
export type BoardRow = z.infer<typeof boardRow>;

/** `me` is null for a hidden student. */
export const board = z.object({ rows: z.array(boardRow), me: boardRow.nullable() });
export type Board = z.infer<typeof board>;

export const leaderboardApi = {
  read: {
    method: 'GET',
    path: '/leaderboard',
    summary: "Get the top 100 by the last 30 days' points, and the student's own row",
    access: 'student',
    query: z.object({ scope: z.enum(BOARD_SCOPES, 'Choose global or level').default('global') }),
    reply: board,
  },
} as const satisfies Record<string, Endpoint>;
