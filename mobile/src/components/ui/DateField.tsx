import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { color } from '../../styles/tokens.ts';
import { styles } from '../../styles/ui/Field.styles.ts';
import { formatDay, localDay, noonOf } from '../../utils/dates.ts';
import type { DateFieldProps } from './DateField.types.ts';
import { FieldFrame } from './FieldFrame.tsx';
import { Tappable } from './Tappable.tsx';
import { Txt } from './Txt.tsx';

export function DateField({ value, earliest, onChange, ...text }: DateFieldProps) {
  const { t } = useTranslation();
  const [calendarOpen, setCalendarOpen] = useState(false);
  const picker = {
    value: noonOf(value > earliest ? value : earliest),
    minimumDate: noonOf(earliest),
    onValueChange: (_event: unknown, date: Date) => onChange(localDay(date)),
  };
  const shown = value ? formatDay(value, 'full') : t('chooseDate');

  // Android's picker is a dialog of the system. That of iOS is a view on the page.
  function open() {
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    if (!value) onChange(earliest);
    setCalendarOpen(!calendarOpen);
  }

  return (
    <FieldFrame {...text}>
      <Tappable
        onPress={open}
        aria-label={`${text.label}, ${shown}`}
        style={[styles.box, !!text.error && styles.faulty]}
      >
        <Txt kind="input" tone={value ? 'main' : 'faint'}>
          {shown}
        </Txt>
      </Tappable>
      {calendarOpen && <DateTimePicker {...picker} mode="date" display="inline" accentColor={color.action} />}
    </FieldFrame>
  );
}
