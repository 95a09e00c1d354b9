import type { Replay, ReplayList, ReplayMessage } from '@couple-verdict/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { answerLink, invitedCase } from '../../../../../e2e/support/invites';
import { backstage, launchApp, network, type TestUser } from '../../../../testing';

const NO_REPLAYS: ReplayList = {
  items: [],
  nextCursor: null,
  remaining: 3,
  pending: 0,
  failure: null,
};

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
const openReplay = (user: TestUser, caseId: string) =>
  launchApp({ user, path: `/app/cases/${caseId}?view=replay` });

async function ownCase() {
  const user = await backstage.member();
  const { id } = await backstage.judgedCase(user, { visibility: 'public' });
  return { user, id, url: `/cases/${id}/replay` };
}

test('the owner makes a replay, shows it all and opens its turning point', async () => {
  const { user, id, url } = await ownCase();
  await openReplay(user, id);
  await press('Make the replay');
  await press('Show all');
  const { messages } = (await user.api.get<ReplayList>(url)).data.items[0]!;
  const kinder = `“${messages.find(({ instead }) => instead)!.instead}”`;
  expect(await screen.findByText(messages.at(-1)!.text)).toBeOnTheScreen();
  expect(screen.getByText('Reconstructed by AI from one statement')).toBeOnTheScreen();
  expect(screen.getAllByText('quoted')).toHaveLength(1);
  expect(screen.queryByText(kinder)).not.toBeOnTheScreen();
  await press(/Turning point/);
  expect(await screen.findByText(kinder)).toBeOnTheScreen();
});

async function showWhole(messages: Partial<ReplayMessage>[]) {
  const { user, id, url } = await ownCase();
  const { data: replay } = await user.api.post<Replay>(url);
  const plain = { sender: 'A', text: 'Hello', time: '21:00', timeGiven: true, quoted: false };
  const blank = { instead: null, caption: null, epilogue: null };
  const whole = messages.map((message) => ({ ...plain, ...blank, ...message }));
  network.answer(`GET ${url}`, {
    status: 200,
    data: { ...NO_REPLAYS, items: [{ ...replay, messages: whole }] },
  });
  await openReplay(user, id);
  await press('Show all');
}

test('long waits and midnight are put into words', async () => {
  await showWhole(['21:00', '22:05', '23:55', '00:03', '22:03', '07:03'].map((time) => ({ time })));
  for (const marker of ['1 hour 5 minutes later', 'Past midnight', 'Next day · 9 hours later'])
    expect(await screen.findByText(marker)).toBeOnTheScreen();
});

test('captions show, and a time that nobody gave is marked and explained', async () => {
  await showWhole([
    { caption: 'Mia waited outside.' },
    { time: '22:00', timeGiven: false, epilogue: 'Mia took a taxi.' },
  ]);
  const shown = [
    'Mia waited outside.',
    '21:00',
    'About 1 hour later',
    'about 22:00',
    'Mia took a taxi.',
  ];
  for (const text of [...shown, /Nobody gave the times/])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a chat that is quoted whole is not called a reconstruction', async () => {
  await showWhole([{ quoted: true }, { sender: 'B', quoted: true }, { quoted: true }]);
  expect(await screen.findByText(/Every message comes word for word/)).toBeOnTheScreen();
  expect(screen.queryByText(/^quoted$|Reconstructed by AI|Nobody gave/)).not.toBeOnTheScreen();
});

test('after a 202 it keeps waiting, and learns of a failure with no word from the socket', async () => {
  const { user, id, url } = await ownCase();
  await openReplay(user, id);
  const make = await screen.findByRole('button', { name: 'Make the replay' });
  const pending = { ...NO_REPLAYS, remaining: 2, pending: 1 };
  network.answer(`POST ${url}`, { status: 202, data: pending });
  network.answer(`GET ${url}`, { status: 200, data: pending });
  fireEvent.press(make);
  await waitFor(() => expect(network.sentTo(`POST ${url}`)).toHaveLength(1));

  await openReplay(user, id);
  expect(await screen.findByText('Writing the replay')).toBeOnTheScreen();
  network.answer(`GET ${url}`, { status: 200, data: { ...NO_REPLAYS, failure: 'modelFailed' } });
  expect(await screen.findByText(/used no replay and no request/)).toBeOnTheScreen();
  network.restore();
  await press('Try again');
  expect(await screen.findByText('2 left')).toBeOnTheScreen();
});

test('when only the reply was lost, no retry is left to spend a second replay', async () => {
  const { user, id, url } = await ownCase();
  await openReplay(user, id);
  network.answer(`POST ${url}`, 'timeout');
  await press('Make the replay');
  expect(await screen.findByText('The server took too long to answer.')).toBeOnTheScreen();
  await user.api.post(url);
  expect(await screen.findByText('2 left')).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});

test('a juror can watch and report, but not make one', async () => {
  const { user, id, url } = await ownCase();
  const juror = await backstage.member();
  await openReplay(juror, id);
  expect(await screen.findByText(/Only the couple can make one/)).toBeOnTheScreen();

  await user.api.post(url);
  await openReplay(juror, id);
  await press('Show all');
  expect(await screen.findByText('Report this answer')).toBeOnTheScreen();
  expect(screen.getAllByText('Submitter')).not.toHaveLength(0);
  expect(screen.queryByText('2 left')).not.toBeOnTheScreen();
});

test('the partner is told when every replay was made from the other side alone', async () => {
  const { owner, courtCase, token } = await invitedCase(backstage);
  for (let made = 0; made < 3; made += 1) await owner.api.post(`/cases/${courtCase.id}/replay`);
  const partner = await backstage.member();
  await answerLink(partner, token);
  await openReplay(partner, courtCase.id);
  expect(await screen.findByText(/from your partner’s story alone/)).toBeOnTheScreen();
  expect(screen.queryByText('Make the replay')).not.toBeOnTheScreen();
});
