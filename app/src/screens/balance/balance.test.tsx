import { fireEvent, screen } from '@testing-library/react-native';
import { backstage, launchApp, network } from '../../../testing';

test('a day with no game says so, and a past game shows its result and takes no pick', async () => {
  const game = {
    id: 'past',
    date: '2027-01-01',
    question: 'Call or text?',
    optionA: 'Call',
    optionB: 'Text',
  };
  const past = { game, myChoice: null, total: 3, percentages: { A: 67, B: 33 } };
  const none = { game: null, myChoice: null, total: null, percentages: null };
  network.answer('GET /balance/today', { status: 200, data: none });
  network.answer('GET /balance/archive', {
    status: 200,
    data: { items: [past], nextCursor: null },
  });
  await launchApp({ user: await backstage.member(), path: '/app/balance' });
  await screen.findByText('No game today');

  fireEvent.press(screen.getByText('Past games'));
  expect(await screen.findByText('67%')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Call/ })).toBeNull();
});
