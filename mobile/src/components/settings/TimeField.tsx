import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { styles } from '../../styles/ui/Field.styles.ts';
import { FieldFrame } from '../ui/FieldFrame.tsx';
import { Tappable } from '../ui/Tappable.tsx';
import { Txt } from '../ui/Txt.tsx';
import type { TimeFieldProps } from './TimeField.types.ts';

/** The picker takes a whole date. On this one no clock changes. */
const PLAIN_DAY = '2027-01-15';

export function TimeField({ value, onChange, ...text }: TimeFieldProps) {
  const [wheelOpen, setWheelOpen] = useState(false);
  const picker = {
    mode: 'time',
    value: new Date(`${PLAIN_DAY}T${value}:00`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toTimeString().slice(0, 'HH:MM'.length)),
  } as const;
  const shown = picker.value.toLocaleTimeString('en-IN', { hour: 'numeric', minute: '2-digit' });
  const open = () => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setWheelOpen(!wheelOpen));
  return (
    <FieldFrame {...text}>
      <Tappable onPress={open} aria-label={`${text.label}, ${shown}`} style={styles.box}>
        <Txt kind="input">{shown}</Txt>
      </Tappable>
      {wheelOpen && <DateTimePicker {...picker} display="spinner" />}
    </FieldFrame>
  );
}
