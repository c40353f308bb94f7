import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { PercentBars, TrendLine } from '../../src/components/reports/charts.tsx';
import { launchAsStudent, openTab, press } from '../support/app.tsx';

test('Reports shows its figures', async () => {
  await launchAsStudent();
  await openTab('Reports');
  expect(await screen.findByLabelText('Predicted finish: Not enough data')).toBeOnTheScreen();
  expect(screen.getByTestId('completion')).toHaveTextContent('0%');
});

test('both charts draw, each with its text alternative', () => {
  const size = { width: 311, height: 180 };
  render(
    <TrendLine
      {...size}
      leastTop={4}
      accessibilityLabel="Hours"
      data={[0, 7].map((value) => ({ label: `${value} Mar`, value }))}
    />,
  );
  expect(screen.getByRole('image', { name: 'Hours' })).toBeOnTheScreen();
  render(<PercentBars {...size} accessibilityLabel="Shares" data={[{ label: '1', percent: 25, fill: 'blue' }]} />);
  expect(screen.getByRole('image', { name: 'Shares' })).toBeOnTheScreen();
});

test('pulling the leaderboard refreshes it', async () => {
  const call = await launchAsStudent({ displayName: 'Meera' });
  await press('Leaderboard');
  await screen.findByText(/^You are number/);
  await call('PATCH', '/me', { showOnBoard: false });
  await fireEventAsync(screen.UNSAFE_getAllByType(FlatList).at(-1), 'refresh');
  expect(await screen.findByText('You are hidden from the leaderboard.')).toBeOnTheScreen();
  // The other preset has a Meera of its own on the same server.
  expect(screen.queryByLabelText(/Meera \(you\)/)).toBeNull();
});
