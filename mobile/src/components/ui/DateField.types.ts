import type { Day } from '@cma/core/calendar/day.ts';
import type { FieldText } from './FieldFrame.tsx';

export interface DateFieldProps extends FieldText {
  /** '' until a date is chosen. */
  value: Day;
  earliest: Day;
  onChange: (day: Day) => void;
}
