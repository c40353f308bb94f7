import { profile } from '@cma/core/api/account.ts';
import { useController, useFormContext } from 'react-hook-form';
import { z } from 'zod';
import type { Hours } from '../utils/hoursThatFit.ts';

type HoursForm = Pick<z.input<typeof profile>, 'dailyHours' | 'weekHours'>;

/** The hours of whichever form it is inside. */
export function useHoursFields() {
  const { control } = useFormContext<HoursForm>();
  const { field: daily } = useController({ control, name: 'dailyHours' });
  const { field: week } = useController({ control, name: 'weekHours' });
  return {
    hours: { dailyHours: Number(daily.value), weekHours: week.value?.map(Number) ?? null },
    onChange({ dailyHours, weekHours }: Hours) {
      daily.onChange(dailyHours);
      week.onChange(weekHours);
    },
  };
}
