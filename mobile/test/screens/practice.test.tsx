import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { launch, launchAsStudent, openTab, press } from '../support/app.tsx';

async function startTest({ instant }) {
  const call = await launchAsStudent();
  await openTab('Practice');
  await press(/^Marginal costing/);
  await press(/^5/, 'radio');
  if (instant) await press(/^Show answers as I go/, 'switch');
  await press('Start test');
  await screen.findByText('1/5');
  return call;
}

test('a marked answer gives a haptic tap, is announced and is explained', async () => {
  await startTest({ instant: true });
  expect(screen.queryByText('Explanation')).toBeNull();
  await press(/^A\./, 'radio');
  expect(await screen.findByText('Explanation')).toBeOnTheScreen();

  const right = screen.queryByText('Your answer, and right') !== null;
  expect(Haptics.notificationAsync.mock.calls).toEqual([[right ? 'success' : 'error']]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(right ? /^Right/ : /^Wrong/),
  );
  expect(screen.getByRole('radio', { name: /^B\./ })).toBeDisabled();
});

test('a closed app resumes at the same question, and the result is the one the server scored', async () => {
  const call = await startTest({ instant: false });
  for (const number of [1, 2, 3, 4, 5]) {
    await screen.findByText(`${number}/5`);
    await press(/^C\./, 'radio');
    if (number === 3) {
      const stem = screen.getByTestId('stem').props.children;
      await screen.unmountAsync();
      launch();
      expect(await screen.findByText(stem)).toBeOnTheScreen();
      expect(screen.getByRole('radio', { name: /^C\./ })).toBeChecked();
    }
    await press(number === 5 ? 'Finish' : 'Next');
  }

  const score = await screen.findByTestId('score');
  const [{ id }] = (await call('GET', '/practice/attempts')).attempts;
  const { questions } = await call('GET', `/practice/attempts/${id}`);
  expect(score).toHaveTextContent(`${questions.filter(({ correctIndex }) => correctIndex === 2).length}/5`);
  expect(screen.getAllByText('Explanation')).toHaveLength(5);
});
