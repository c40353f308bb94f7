import { render, screen } from '@testing-library/react-native';
import { Markdown } from '../../src/components/ui/Markdown.tsx';
import { launchAsStudent, openTab, press, type } from '../support/app.tsx';

test('a message is sent in the chosen mode and answered', async () => {
  const call = await launchAsStudent();
  await openTab('Assistant');
  await press('New conversation');
  await press('Solve question', 'radio');
  await type('Message', 'Margin of safety');
  await press('Send');
  expect(await screen.findByTestId('answer')).toHaveTextContent(/^From the built-in notes on .*margin of safety/is);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  const [{ id }] = (await call('GET', '/assistant/threads')).threads;
  expect((await call('GET', `/assistant/threads/${id}`)).messages[0].mode).toBe('solve');
});

test('C1: an answer is formatted, and its figures read as written', () => {
  render(<Markdown look="night" text={'**Profit** is 500*12*3\n\n|Year|Cash|\n|-|-|\n|1|₹900|'} />);
  expect(screen.getByText('Profit')).toHaveStyle({ fontFamily: 'Inter_700Bold' });
  expect(screen.getByText('Profit is 500*12*3')).toBeOnTheScreen();
  expect(screen.getByTestId('table')).toHaveTextContent('YearCash1₹900');
});
