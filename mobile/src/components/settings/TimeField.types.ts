import type { FieldText } from '../ui/FieldFrame.tsx';

export interface TimeFieldProps extends FieldText {
  /** `HH:MM`. Only a browser's input can leave it ''. */
  value: string;
  onChange: (time: string) => void;
}
