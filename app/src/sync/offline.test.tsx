import { STAND_IN_CODE } from '@couple-verdict/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backstage, deviceReports, launchApp, network } from '../../testing';
import { saveDraft } from './drafts';

const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const untilStored = (text: string) =>
  waitFor(async () => expect(await AsyncStorage.getItem('cache')).toContain(text));
const markAllRead = () => screen.findByRole('button', { name: 'Mark all read' });
async function openUnreadInbox() {
  const user = await backstage.member();
  await backstage.judgedCase(user);
  await launchApp({ user, path: '/app/inbox' });
}
const untilOnline = () =>
  waitFor(() => expect(screen.queryAllByText(/^No connection/).length).toBe(0));

test('a write while offline gets the toast at once, and is not sent later', async () => {
  await openUnreadInbox();
  const control = await markAllRead();
  network.cut();
  deviceReports('offline');
  fireEvent.press(control);
  expect(screen.getByText('You’re offline. Nothing was sent.')).toBeOnTheScreen();

  network.restore();
  network.frames = [];
  deviceReports('online');
  await waitFor(() => expect(network.frames).toContain('ready'));
  expect(network.sentTo('POST /notices/read')).toEqual([]);
});

test('when the device wrongly reports offline, writes recover once the server answers', async () => {
  await openUnreadInbox();
  await markAllRead();
  deviceReports('offline');
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();

  await untilOnline();
  fireEvent.press(await markAllRead());
  await waitFor(() => expect(network.sentTo('POST /notices/read')).toHaveLength(1));
});

test('after sign-out, another sign-in and a restart offline, only the second account shows', async () => {
  const [first, second] = [await backstage.member(), await backstage.member()];
  await launchApp({ user: first, path: '/app/me' });
  saveDraft('note', 'a private story');
  await untilStored(first.me.email!);

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  fireEvent.press(await screen.findByRole('button', { name: 'I already have an account' }));
  fireEvent.changeText(await screen.findByLabelText('E-mail'), second.me.email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), STAND_IN_CODE);
  await untilStored(second.me.email!);

  network.cut();
  await launchApp({ path: '/app/me' });
  expect(await screen.findByText(second.me.email!)).toBeOnTheScreen();
  const stored = await everythingStored();
  for (const trace of [first.me.id, first.me.email, first.tokens.refreshToken, 'a private story'])
    expect(stored).not.toContain(trace);
});

test('a cache that another account left behind is never shown', async () => {
  const [first, second] = [await backstage.member(), await backstage.member()];
  await launchApp({ user: first, path: '/app/me' });
  await untilStored(first.me.email!);

  network.cut();
  await launchApp({ user: second, path: '/app/me' });
  await screen.findByText(/Can’t reach the server/);
  expect(screen.queryByText(first.me.email!)).toBeNull();
});
