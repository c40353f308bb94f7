import { screen } from '@testing-library/react-native';
import { launchAsStudent, openTab, press, type } from '../support/app.tsx';

test('a message is sent in the chosen mode, and its answer is formatted', async () => {
  const call = await launchAsStudent();
  await openTab('Assistant');
  await press('New conversation');
  await press('Solve question', 'radio');
  await type('Message', 'Find **profit** on 500*12*3');
  await press('Send');
  expect(await screen.findByText('profit')).toHaveStyle({ fontFamily: 'Inter_700Bold' });
  expect(screen.getByTestId('answer')).toHaveTextContent(/Find profit on 500\*12\*3$/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  const [{ id }] = (await call('GET', '/assistant/threads')).threads;
  expect((await call('GET', `/assistant/threads/${id}`)).messages[0].mode).toBe('solve');
});
