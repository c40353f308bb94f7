import { webInput } from '../../styles/ui/webInput.ts';
import type { DateFieldProps } from './DateField.types.ts';
import { FieldFrame } from './FieldFrame.tsx';

export function DateField({ value, earliest, onChange, ...text }: DateFieldProps) {
  return (
    <FieldFrame {...text}>
      <input
        type="date"
        aria-label={text.label}
        value={value}
        min={earliest}
        onChange={(event) => onChange(event.target.value)}
        style={webInput(!!text.error)}
      />
    </FieldFrame>
  );
}
