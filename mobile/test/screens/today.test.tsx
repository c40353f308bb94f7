import { screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { launchAsStudent, press } from '../support/app.tsx';

jest.mock('expo-keep-awake');

test('the timer holds the screen on only while it runs, and "Mark done" ticks the task', async () => {
  const call = await launchAsStudent();
  await press(/^Marginal costing/);
  await press('Start');
  await screen.findByText('Next break in 50 min.');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await press('Pause');
  await waitFor(() => expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls));

  await press('Mark done');
  expect(await screen.findByRole('checkbox', { name: /^Marginal costing/ })).toBeChecked();
  await waitFor(async () => expect((await call('GET', '/sync')).tasks[0].status).toBe('done'));
});
