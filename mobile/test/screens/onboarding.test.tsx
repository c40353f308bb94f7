import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { formatDay, noonOf } from '../../src/utils/dates.ts';
import { inDays, launch, newEmail, openTab, press, type } from '../support/app.tsx';

async function pickExamDate(day) {
  await press(/^Exam date/);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  expect(picker.minimumDate).toEqual(noonOf(inDays(7)));
  await act(() => picker.onValueChange({}, noonOf(day)));
}

test('signs in, keeps the token in the keychain, and onboards with one elective', async () => {
  // As a phone's engine can, this one refuses to be given a time zone, its own included.
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone) throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, options);
  });
  launch();
  await type('Email', 'not an email');
  await press('Continue with email');
  expect(await screen.findByText(/Enter one email address/)).toBeOnTheScreen();
  await type('Email', newEmail());
  await press('Continue with email');

  await press(/^Final/, 'radio');
  expect([...SecureStore.values.values()].join()).toContain('token');
  await type('Display name', 'Asha');
  await press('Continue');

  await press(/^Entrepreneurship/, 'checkbox');
  await press(/^Risk Management/, 'checkbox');
  expect(screen.getByRole('checkbox', { name: /^Entrepreneurship/ })).not.toBeChecked();
  await press('Continue');

  await pickExamDate(inDays(90));
  expect(screen.getByText(formatDay(inDays(90), 'full'))).toBeOnTheScreen();
  await press('Half an hour more');
  expect(screen.getByText('3.5 hours')).toBeOnTheScreen();
  await press('Build plan');

  await openTab('Practice');
  expect(await screen.findByText('8 chapters')).toBeOnTheScreen();
});
