import { fireEvent, screen } from '@testing-library/react-native';
import { backstage, launchApp, network } from '../../../testing';

const WORRY = 'My girlfriend is moving to Busan and I am nervous about the distance.';

const ask = async () =>
  fireEvent.press(await screen.findByRole('button', { name: 'Ask Dami and Sol' }));

test('a worry keeps its text and its key through a timeout and a restart, so it costs one request', async () => {
  await launchApp({ user: await backstage.member(), path: '/app/counsel/new' });
  fireEvent.changeText(await screen.findByLabelText('Your worry'), WORRY);
  network.answer('POST /counsel/threads', 'timeout');
  await ask();
  await screen.findByText('The server took too long to answer.');

  network.restore();
  await launchApp({ path: '/app/counsel/new' });
  await ask();
  await screen.findByText('Report this answer');
  const sent = network.sentTo('POST /counsel/threads');
  const keys = sent.map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
