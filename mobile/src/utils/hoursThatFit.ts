import type { Plan, User } from '@cma/core/api/records.ts';
import { toHours, toMinutes } from '@cma/core/calendar/hours.ts';
import { withExtraMinutes } from '@cma/core/plan/schedule.ts';
import { i18n } from '../locales/i18n.ts';
import { formatHours } from './duration.ts';

export type Hours = Pick<User, 'dailyHours' | 'weekHours'>;

/** The hours to offer a student whose plan is short, in words too. A week of their own keeps its shape if it can. */
export function hoursThatFit(
  { hoursToFit, extraHoursToFit }: Pick<Plan, 'hoursToFit' | 'extraHoursToFit'>,
  { dailyHours, weekHours }: Hours,
) {
  if (weekHours && extraHoursToFit) {
    const longer = withExtraMinutes(weekHours.map(toMinutes), toMinutes(extraHoursToFit)).map(toHours);
    return {
      hours: { dailyHours, weekHours: longer },
      words: i18n.t('today:shortfall.extra', { hours: formatHours(extraHoursToFit) }),
    };
  }
  if (!hoursToFit) return null;
  return {
    hours: { dailyHours: hoursToFit, weekHours: null },
    words: i18n.t('today:shortfall.daily', { hours: formatHours(hoursToFit) }),
  };
}
