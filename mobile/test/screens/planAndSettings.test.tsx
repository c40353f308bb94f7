import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
// The app loads this late. Compiling it inside a test would use up the test's time.
import '../../src/components/plan/SortableRows.tsx';
import { launchAsStudent, openTab, press, type } from '../support/app.tsx';

// Reanimated's stock stand-in lacks much that the sortable list uses. The real one runs on the stand-in for worklets.
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated'));

const { system } = Notifications;
const scheduledTimes = () => [
  ...new Set(system.scheduled.map(({ trigger }) => trigger.date.toTimeString().slice(0, 5))),
];

async function pickTime(time) {
  await press(/^Reminder time/);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  expect(picker.mode).toBe('time');
  await act(() => picker.onValueChange({}, new Date(`2027-01-15T${time}:00`)));
}

beforeEach(() => Object.assign(system, { permission: { granted: false, canAskAgain: true }, allows: true }));

test('adds a chapter and moves it up', async () => {
  const call = await launchAsStudent();
  await openTab('Plan');
  await press('Subjects', 'radio');
  await press(/^Costing/);
  await press('Add chapter');
  await type('Title', 'Budgets');
  await type('Hours to study it', '1,5');
  await press('Save');
  await press('Reorder');
  await press('Move Budgets up');
  await press('Save order');
  await screen.findByText('Order saved');
  expect((await call('GET', '/sync')).tasks[0]).toMatchObject({ chapterTitle: 'Budgets', minutes: 90 });
});

test('N1: a reminder asks for permission, follows the picker, and goes on signing out', async () => {
  await launchAsStudent();
  await press('Settings');
  await press(/^Daily reminder/, 'switch');
  await waitFor(() => expect(scheduledTimes()).toEqual(['19:00']));
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(system.scheduled[0]).toMatchObject({
    content: { body: expect.stringMatching(/^You have \d tasks? to do today/) },
    trigger: { type: 'date', channelId },
  });

  await pickTime('06:05');
  await press('Save');
  await waitFor(() => expect(scheduledTimes()).toEqual(['06:05']));
  await press('Sign out');
  await screen.findByLabelText('Email');
  await waitFor(() => expect(system.scheduled).toEqual([]));
});

test('N1: deleting the account takes its reminders off the phone', async () => {
  await launchAsStudent();
  await press('Settings');
  await press(/^Daily reminder/, 'switch');
  await waitFor(() => expect(scheduledTimes()).toEqual(['19:00']));
  await press('Delete account');
  await type('Type DELETE to confirm', 'DELETE');
  await press('Delete for good');
  await screen.findByText(/Your account is deleted/);
  expect(system.scheduled).toEqual([]);
});

test("with permission denied, Settings gives the hint and opens the phone's settings", async () => {
  system.allows = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launchAsStudent();
  await press('Settings');
  await press(/^Daily reminder/, 'switch');
  await press('Open phone settings');
  expect(screen.getByText(/Notifications are off for this app/)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalled();
  expect(system.scheduled).toEqual([]);
});
