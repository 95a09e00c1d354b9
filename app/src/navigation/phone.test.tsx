// What only a phone does to the running app: links, the back button, the keyboard and the share sheet.
import { APP_SCHEME } from '@couple-verdict/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  Linking,
  Modal,
  Platform,
  Share,
} from 'react-native';
import { invitedCase } from '../../../e2e/support/invites';
import { backstage, launchApp, SAMPLE_CASE } from '../../testing';
import { SERVER_URL } from '../services/serverAddress';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

async function openLink(url: string) {
  const listening = jest.mocked(Linking.addEventListener).mock;
  await act(async () => listening.lastCall![1]({ url }));
}

async function openLineToSend() {
  const user = await backstage.member();
  await launchApp({ user, path: `/app/cases/${(await backstage.judgedCase(user)).id}` });
  fireEvent.press((await screen.findAllByText('Edit and send'))[0]!);
  fireEvent.changeText(await screen.findByLabelText('Your message'), 'Sorry I left.');
}

test.each([
  ['the app’s scheme', `${APP_SCHEME}:/`],
  ['the server’s address', SERVER_URL],
])('an invite by %s opens in the running app, with a messenger’s tag on it', async (_, origin) => {
  const { path } = await invitedCase(backstage);
  await launchApp({ user: await backstage.guest(), path: '/app/me' });
  await screen.findAllByRole('tab');

  await openLink(`${origin}${path}?utm_source=chat`);

  expect(await screen.findByLabelText('Your side')).toBeOnTheScreen();
});

test('a link to no screen leaves what is being typed', async () => {
  await launchApp({ user: await backstage.member(), path: '/app/cases/new' });
  fireEvent.changeText(await screen.findByLabelText('Title'), SAMPLE_CASE.title);
  await openLink(`${APP_SCHEME}://oauth?code=late`);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(SAMPLE_CASE.title);
});

test('the keyboard closes when a story is sent', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await launchApp({ user: await backstage.member(), path: '/app/cases/new' });
  fireEvent.changeText(await screen.findByLabelText('Title'), SAMPLE_CASE.title);
  fireEvent.changeText(screen.getByLabelText('Story'), SAMPLE_CASE.story);
  await press('Ask the judge');
  await waitFor(() => expect(dismiss).toHaveBeenCalled());
});

test('a line is copied when the share sheet cannot open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('No activity'));
  await openLineToSend();
  await press('Send');
  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('Sorry I left.'));
});

if (Platform.OS === 'ios') {
  test('a dismissed share sheet leaves the line open', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValueOnce({ action: Share.dismissedAction });
    await openLineToSend();
    await press('Send');
    await act(() => share.mock.results.at(-1)!.value);
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Sorry I left.');
  });
} else {
  const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  test('Back leads from a linked form to the tabs and then out, and the draft is kept', async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await launchApp({ user: await backstage.member(), path: '/app/cases/new' });
    fireEvent.changeText(await screen.findByLabelText('Story'), SAMPLE_CASE.story);

    await pressBack();
    expect(await screen.findAllByRole('tab')).toHaveLength(6);
    expect(exit).not.toHaveBeenCalled();
    await pressBack();
    expect(exit).toHaveBeenCalled();

    await launchApp({ path: '/app/cases/new' });
    expect(await screen.findByLabelText('Story')).toHaveDisplayValue(SAMPLE_CASE.story);
  });

  test('Back closes an open sheet, and stays on its screen', async () => {
    await openLineToSend();
    // Android gives the button to the sheet's own window.
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByLabelText('Your message')).not.toBeOnTheScreen();
    expect(screen.getAllByText('Edit and send')[0]).toBeOnTheScreen();
  });
}
