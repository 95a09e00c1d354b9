import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { backstage, network, renderPart, SAMPLE_CASE } from '../../testing';
import { AppText, Button, SafetyNotice } from '../components';
import { api } from '../services/api';
import { storeSession } from '../stores/session';
import { useWrite } from './useWrite';

function Filing({ story = SAMPLE_CASE.story }) {
  const write = useWrite({ send: (body: typeof SAMPLE_CASE) => api('POST /cases', { body }) });
  return (
    <>
      <Button label="File" onPress={() => write.run({ ...SAMPLE_CASE, story })} />
      <AppText>{write.data ? 'Filed' : write.fields.story}</AppText>
      {write.safety && <SafetyNotice notice={write.safety} />}
    </>
  );
}

const file = () => fireEvent.press(screen.getByRole('button', { name: 'File' }));

beforeEach(async () => storeSession((await backstage.member()).tokens, 'registered'));

test('a double tap sends once', async () => {
  await renderPart(<Filing />);
  file();
  file();
  await screen.findByText('Filed');
  expect(network.sentTo('POST /cases')).toHaveLength(1);
});

test('a guest is led to Sign-in, and nothing is sent', async () => {
  storeSession((await backstage.guest()).tokens, 'guest');
  await renderPart(<Filing />);
  file();
  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  expect(network.sentTo('POST /cases')).toEqual([]);
});

test.each(['timeout', { status: 500 }] as const)(
  '%j offers a retry, which sends the same text',
  async (outcome) => {
    network.answer('POST /cases', outcome);
    await renderPart(<Filing />);
    file();
    const retry = await screen.findByText('Try again');
    network.restore();
    fireEvent.press(retry);
    await screen.findByText('Filed');
    const [first, second] = network.sentTo('POST /cases');
    expect(second!.data).toBe(first!.data);
  },
);

test('the server’s field errors reach the screen', async () => {
  await renderPart(<Filing story="Too short" />);
  file();
  expect(await screen.findByText(/50/)).toBeOnTheScreen();
});

test('the daily limit is named with no retry, and its safety notice can be called', async () => {
  const helplines = [{ purpose: 'crisis', name: 'Lifeline', phone: '555-0100', url: null }];
  network.refuse('POST /cases', 'dailyLimit', { safety: { kind: 'selfHarm', helplines } });
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await renderPart(<Filing />);
  file();
  await screen.findByText(/today’s limit of 10 AI requests/);
  expect(screen.queryByText('Try again')).toBeNull();

  fireEvent.press(await screen.findByRole('link', { name: 'Call Lifeline, 555-0100' }));
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:5550100'));
});
