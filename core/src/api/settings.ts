import { z } from 'zod';
import { profile } from './account.ts';
import type { Endpoint } from './endpoint.ts';
import { userRecord } from './records.ts';

export const settingsApi = {
  change: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change any settings. A new name, exam date, hours, subjects a day or order replans',
    access: 'student',
    body: profile
      .extend({
        reminderTime: z.iso.time({ precision: -1, error: 'Enter a time as HH:MM' }).nullable(),
        showOnBoard: z.boolean(),
      })
      .partial(),
    reply: z.object({ user: userRecord }),
  },
} as const satisfies Record<string, Endpoint>;
