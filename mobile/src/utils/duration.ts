import { toMinutes } from '@cma/core/calendar/hours.ts';
import { t } from '../locales/i18n.ts';

/** 45 min, 2 h, 1 h 30 min. */
export function formatMinutes(total: number): string {
  const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
  if (parts.hours === 0) return t('duration.minutes', parts);
  return t(parts.minutes ? 'duration.both' : 'duration.hours', parts);
}

export const formatHours = (hours: number): string => formatMinutes(toMinutes(hours));
