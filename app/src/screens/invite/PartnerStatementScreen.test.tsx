import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  answerLink,
  invitedCase,
  SAMPLE_ANSWER,
  SAMPLE_DISCLOSURE,
} from '../../../../e2e/support/invites';
import { backstage, launchApp, network } from '../../../testing';
import { expireSession } from '../../stores/session';

const FINAL = 'Final · both sides heard';

const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
async function send(name: string) {
  await press(name);
  await press('Yes, send it');
}
const choose = async (name: string) => fireEvent.press(await screen.findByRole('radio', { name }));
const write = async (text: string) =>
  fireEvent.changeText(await screen.findByLabelText('Your side'), text);
const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function fillProfile() {
  await choose('Male');
  await choose('30s');
  fireEvent.press(await screen.findByRole('checkbox'));
}

test('a newcomer types at once, and gets an account only when all is filled in', async () => {
  const { path, token, courtCase } = await invitedCase(backstage);
  await launchApp({ path });
  expect(await screen.findByText(courtCase.summary!)).toBeOnTheScreen();
  expect(screen.getByText(courtCase.verdict!.detail.questions[0]!)).toBeOnTheScreen();
  expect(screen.getByText(/Jurors do only if you agree/)).toBeOnTheScreen();

  await write('Not my fault.');
  await press('Send as a guest');
  expect(await screen.findByText(/needs at least 50 characters/)).toBeOnTheScreen();
  await write(SAMPLE_ANSWER);
  await press('Send as a guest');
  await waitFor(async () => expect(await everythingStored()).toContain(SAMPLE_ANSWER));
  expect(await everythingStored()).not.toContain(token);
  expect(network.sentTo('POST /auth/guest')).toEqual([]);

  await fillProfile();
  await send('Send as a guest');
  expect(await screen.findByText(FINAL)).toBeOnTheScreen();
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain('draft:');
});

test('the partner is told when the case is already public', async () => {
  await launchApp({ path: (await invitedCase(backstage, { visibility: 'public' })).path });
  expect(await screen.findByText(/This case is public, but/)).toBeOnTheScreen();
});

test('a statement in another language is told so, and keeps its text and its link', async () => {
  const spanish = 'Llegué tarde porque la reunión se alargó, y después la llamé seis veces.';
  await launchApp({ user: await backstage.member(), path: (await invitedCase(backstage)).path });
  await write(spanish);
  await send('Send my side');
  expect(await screen.findByText(/reads English and Korean only/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your side')).toHaveDisplayValue(spanish);
  await write(SAMPLE_ANSWER);
  await send('Send my side');
  expect(await screen.findByText(FINAL)).toBeOnTheScreen();
});

test('a pasted chat goes out with the speaker that the partner picked', async () => {
  const { path, token } = await invitedCase(backstage);
  await launchApp({ user: await backstage.member(), path });
  await write('[Mina] [7:25 PM] Are you close?\n[Joon] [7:50 PM] The meeting ran over, I am sorry');
  await choose('Joon');
  await send('Send my side');
  expect(await screen.findByText(FINAL)).toBeOnTheScreen();
  expect(JSON.parse(network.sentTo(`POST /invites/${token}`)[0]!.data).chatSpeaker).toBe('Joon');
});

test('own, used and unknown links each get their own message', async () => {
  const { owner, path, token } = await invitedCase(backstage);
  await launchApp({ user: owner, path });
  expect(await screen.findByText('This link is for your partner')).toBeOnTheScreen();
  for (const mangled of [path.slice(0, -1), `${path}%`]) {
    await launchApp({ path: mangled });
    expect(await screen.findByText('We can’t find this link')).toBeOnTheScreen();
  }

  const partner = await backstage.guest();
  await answerLink(partner, token);
  await launchApp({ user: partner, path });
  expect(await screen.findByText('This link was already used')).toBeOnTheScreen();
  await press('See the verdict');
  expect(await screen.findByText(FINAL)).toBeOnTheScreen();
});

test('text for a link that expired under it is kept until its writer deletes it', async () => {
  const { path, token } = await invitedCase(backstage);
  await launchApp({ user: await backstage.member(), path });
  await write(SAMPLE_ANSWER);
  network.refuse(`POST /invites/${token}`, 'inviteExpired');
  await press('Send my side');
  const confirm = await screen.findByText('Yes, send it');
  network.answer(`GET /invites/${token}`, { status: 200, data: { status: 'expired' } });
  fireEvent.press(confirm);
  expect(await screen.findByText('This link has expired')).toBeOnTheScreen();

  await launchApp({ path });
  expect(await screen.findByText(SAMPLE_ANSWER)).toBeOnTheScreen();
  await press('Delete my text');
  await press('Delete');
  await waitFor(() => expect(screen.queryByText(SAMPLE_ANSWER)).not.toBeOnTheScreen());
  expect(await everythingStored()).not.toContain(SAMPLE_ANSWER);
});

test('a draft is not taken for the different statement that its writer sent from elsewhere', async () => {
  const { path, token } = await invitedCase(backstage);
  const partner = await backstage.member();
  await launchApp({ user: partner, path });
  await write('A first attempt, on my other phone.');
  await answerLink(partner, token);
  await launchApp({ path });
  expect(await screen.findByText('A first attempt, on my other phone.')).toBeOnTheScreen();
  expect(screen.getByText('See the verdict')).toBeOnTheScreen();
});

test('a disclosure gets its notice even when the link has closed under it', async () => {
  const { owner, courtCase, path } = await invitedCase(backstage);
  await launchApp({ path });
  await write(SAMPLE_DISCLOSURE);
  await fillProfile();
  await owner.api.delete(`/cases/${courtCase.id}`);
  await press('Send as a guest');
  expect(await screen.findAllByRole('link', { name: /^(Call|Open)/ })).not.toHaveLength(0);
  expect(await screen.findByText('We can’t find this link')).toBeOnTheScreen();
  expect(screen.getByText(SAMPLE_DISCLOSURE)).toBeOnTheScreen();
});

test('a failed send keeps the text, also for a guest whose earlier sign-in had ended', async () => {
  const { path, token } = await invitedCase(backstage);
  await launchApp({ user: await backstage.member(), path });
  await write(SAMPLE_ANSWER);
  expireSession();
  await fillProfile();
  network.answer(`POST /invites/${token}`, 'unreachable');
  await send('Send as a guest');
  expect(await screen.findByText(/Your text is kept/)).toBeOnTheScreen();

  network.restore();
  await launchApp({ path });
  expect(await screen.findByDisplayValue(SAMPLE_ANSWER)).toBeOnTheScreen();
  await send('Send as a guest');
  expect(await screen.findByText(FINAL)).toBeOnTheScreen();
});
