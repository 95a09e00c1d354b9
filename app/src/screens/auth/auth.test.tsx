import { STAND_IN_CODE } from '@couple-verdict/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backstage, launchApp, network, newAddress } from '../../../testing';
import { readDraft, saveDraft } from '../../sync/drafts';
import { codeIn } from './CodeBoxes';

const press = async (role: string, name: string | RegExp) =>
  fireEvent.press(await screen.findByRole(role, { name }));

async function askForCode(email: string) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await press('button', 'Send code');
  return screen.findByLabelText('6-digit code');
}

async function signIn(email: string) {
  fireEvent.changeText(await askForCode(email), STAND_IN_CODE);
  await press('tab', 'Me');
  await screen.findByText(email);
}

test('a new install is onboarded, and Me shows the juror number', async () => {
  await launchApp();
  await press('radio', 'Female');
  await press('radio', '20s');
  await press('checkbox', 'I understand and agree');
  await press('button', 'Get my juror number');
  await press('button', 'Enter the court');
  await press('tab', 'Me');
  expect(await screen.findByRole('heading', { name: /^Juror No\. \d+$/ })).toBeOnTheScreen();
  expect(screen.getByText('Female · 20s')).toBeOnTheScreen();
});

test('the notice says so when stories go to an outside AI service', async () => {
  const { data: health } = await backstage.api().get('/health');
  network.answer('GET /health', {
    status: 200,
    data: { ...health, model: { ...health.model, outside: true } },
  });
  await launchApp();
  expect(await screen.findByText(/sent to an outside AI service/)).toBeOnTheScreen();
});

test('Sign-in says when the code is on the server’s console, and resends after a wait', async () => {
  const { data: health } = await backstage.api().get('/health');
  network.answer('GET /health', {
    status: 200,
    data: { ...health, standIn: false, codeDelivery: 'console' },
  });
  const now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(now);
  await launchApp({ path: '/app/sign-in' });
  await askForCode(newAddress());
  expect(await screen.findByText(/printed on the server’s console/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();

  clock.mockReturnValue(now + 30_000);
  await press('button', 'Send a new code');
  clock.mockRestore();
  await waitFor(() => expect(network.sentTo('POST /auth/email/start')).toHaveLength(2));
});

test.each([
  ['12', '12'],
  ['123 456', '123456'],
  ['１２３４５６', '123456'],
  ['Your code is 123456. It works for 10 minutes.', '123456'],
  ['10분 안에 123456을 입력하세요', '123456'],
  ['12123456', '123456'],
])('the code in %p is %p', (typed, code) => {
  expect(codeIn(typed)).toBe(code);
});

describe('a draft', () => {
  test('survives a restart, and a guest’s sign-in to an existing account', async () => {
    const member = await backstage.member();
    await launchApp({ user: await backstage.guest() });
    saveDraft('note', 'half a story');
    await launchApp({ path: '/app/me' });
    await press('button', 'Sign in');
    await signIn(member.me.email!);
    expect(readDraft('note')).toBe('half a story');
  });

  test.each([
    ['survives a refused refresh when the same user signs in again', true],
    ['is wiped when a different user signs in after a refused refresh', false],
  ])('%s', async (_title, sameUser) => {
    const [first, other] = [await backstage.member(), await backstage.member()];
    saveDraft('note', 'half a story');
    await first.api.post('/auth/sign-out');
    await launchApp({ user: first, path: '/app/me' });
    await signIn((sameUser ? first : other).me.email!);
    await launchApp();
    expect(readDraft('note')).toBe(sameUser ? 'half a story' : undefined);
  });
});
