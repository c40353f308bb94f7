import { webInput } from '../../styles/ui/webInput.ts';
import { FieldFrame } from '../ui/FieldFrame.tsx';
import type { TimeFieldProps } from './TimeField.types.ts';

export function TimeField({ value, onChange, ...text }: TimeFieldProps) {
  return (
    <FieldFrame {...text}>
      <input
        type="time"
        aria-label={text.label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={webInput(!!text.error)}
      />
    </FieldFrame>
  );
}
