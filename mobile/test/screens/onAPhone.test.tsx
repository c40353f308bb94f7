import NetInfo from '@react-native-community/netinfo';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AccessibilityInfo, AppState, BackHandler, Modal } from 'react-native';
import { launch, launchAsStudent, openTab, press, type } from '../support/app.tsx';

const { system } = Notifications;
const realFetch = globalThis.fetch;
const backHandlers = [];

beforeEach(() => {
  Object.assign(system, { permission: { granted: false, canAskAgain: true }, allows: true });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.push(handler);
    return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
  });
  AppState.addEventListener.mockClear();
});
afterEach(() => {
  globalThis.fetch = realFetch;
  jest.useRealTimers();
});

const moveTo = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([event, tell]) => event === 'change' && tell(state)));
const pressBack = () => act(async () => void backHandlers.findLast((handler) => handler()));

function setNetwork(isConnected) {
  globalThis.fetch = isConnected ? realFetch : () => Promise.reject(new TypeError('Network request failed'));
  return act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
}

/** Only the date moves, as when the system has held the app's timers. */
function passMinutes(minutes) {
  const timers = ['Timeout', 'Interval', 'Immediate'].flatMap((kind) => [`set${kind}`, `clear${kind}`]);
  const others = [
    'nextTick',
    'queueMicrotask',
    'performance',
    'hrtime',
    'requestAnimationFrame',
    'cancelAnimationFrame',
  ];
  jest.useFakeTimers({ doNotFake: [...timers, ...others], now: Date.now() + minutes * 60_000 });
}

test('a test that was being created when the app went to the background is there on return, once', async () => {
  const call = await launchAsStudent();
  await openTab('Practice');
  await press(/^Marginal costing/);
  await press(/^5/, 'radio');
  let cut;
  globalThis.fetch = async (url, init) => {
    const response = await realFetch(url, init);
    return init.method === 'POST' ? new Promise((_, reject) => (cut = reject)) : response;
  };
  await press('Start test');
  await waitFor(() => expect(cut).toBeDefined());
  await moveTo('background');
  globalThis.fetch = realFetch;
  await act(async () => cut(new TypeError('The network connection was lost')));
  await moveTo('active');
  expect(await screen.findByText('1/5')).toBeOnTheScreen();
  expect((await call('GET', '/practice/attempts')).attempts).toHaveLength(1);
});

test('H6: in the background the end of a block is signalled, and on return the block is logged', async () => {
  const call = await launchAsStudent();
  await press(/^Marginal costing/);
  await press('Start');
  await waitFor(() => expect(system.scheduled).toMatchObject([{ content: { title: 'Time for a break' } }]));
  expect(Math.ceil((system.scheduled[0].trigger.date - Date.now()) / 60_000)).toBe(50);
  expect(await system.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  await press('Pause');
  await waitFor(() => expect(system.scheduled).toEqual([]));
  await press('Stop and log');

  await press(/^Marginal costing/);
  passMinutes(-70);
  await press('Start');
  await moveTo('background');
  jest.useRealTimers();
  await moveTo('active');
  expect(await screen.findByText('Time for a break')).toBeOnTheScreen();
  await waitFor(async () => expect((await call('GET', '/sync')).sessions).toMatchObject([{ minutes: 50 }]));
});

test("the system's Back leaves a screen, but asks first when there is typed text", async () => {
  await launchAsStudent();
  await press(/^Marginal costing/);
  await screen.findByText('Ready when you are');
  await pressBack();
  await openTab('Plan');
  await press('Subjects', 'radio');
  await press(/^Costing/);
  await press('Add chapter');
  await type('Title', 'Budgets');
  // Over a sheet, Android gives Back to the sheet's own window.
  await fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose');
  await press('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Budgets');
});

test('a tick made with no network outlasts a restart, and is sent when the network returns', async () => {
  const call = await launchAsStudent();
  await screen.findByRole('checkbox');
  await setNetwork(false);
  await press(/^Marginal costing/, 'checkbox');
  await screen.unmountAsync();
  launch();
  expect(await screen.findByRole('checkbox')).toBeChecked();
  await setNetwork(false);
  await setNetwork(true);
  await waitFor(async () => expect((await call('GET', '/sync')).tasks[0].status).toBe('done'));
});

test("H4: where the channel cannot be made, reminders go to the system's default one", async () => {
  Notifications.setNotificationChannelAsync.mockRejectedValue(new Error('No channels here'));
  await launchAsStudent();
  await press('Settings');
  await press(/^Daily reminder/, 'switch');
  await waitFor(() => expect(system.scheduled).not.toEqual([]));
  expect(system.scheduled[0].trigger.channelId).toBeUndefined();
});

test('H5: a screen reader reaches the progress bar, and hears a toast and an error', async () => {
  await launchAsStudent();
  expect(await screen.findByRole('progressbar', { name: 'Minutes done today' })).toBeOnTheScreen();
  const heard = (text) =>
    waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringContaining(text)),
    );
  await openTab('Plan');
  await press('Regenerate');
  await heard('Plan rebuilt');
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  await press('Regenerate');
  await heard('cannot be reached');
});
