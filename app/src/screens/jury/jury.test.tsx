import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backstage, launchApp, network } from '../../../testing';
import { haptics } from '../../services/haptics';

const choice = (name: string) => screen.findByRole('radio', { name });

async function openPublicCase(as: 'owner' | 'juror') {
  const owner = await backstage.member();
  const { id } = await backstage.judgedCase(owner, { visibility: 'public', labelB: 'Sam' });
  await (await backstage.member()).api.post(`/cases/${id}/votes`, { choice: 'A' });
  await launchApp({
    user: as === 'owner' ? owner : await backstage.member(),
    path: `/app/jury/${id}`,
  });
  return id;
}

test('a vote gives a haptic tap and reveals the split, in words too', async () => {
  const tap = jest.spyOn(haptics, 'tap');
  await openPublicCase('juror');
  const button = await choice('Sam more at fault');
  expect(screen.queryByText('The jury')).toBeNull();
  fireEvent.press(button);
  expect(tap).toHaveBeenCalledTimes(1);
  await screen.findByLabelText(
    'The jury, 2 votes: Submitter more at fault 50%, both equal 0%, Sam more at fault 50%',
  );
  expect(await choice('Sam more at fault')).toBeChecked();
  expect(screen.getByText('Charts by gender and age appear at 5 votes.')).toBeOnTheScreen();
});

test('a vote that fails is not shown as cast, and can be tried again', async () => {
  const id = await openPublicCase('juror');
  network.refuse(`POST /cases/${id}/votes`, 'unavailable');
  fireEvent.press(await choice('Both equal'));
  const retry = await screen.findByText('Try again');
  await waitFor(() => expect(screen.getByRole('radio', { name: 'Both equal' })).not.toBeChecked());
  network.restore();
  fireEvent.press(retry);
  expect(await screen.findByLabelText(/both equal 50%/)).toBeOnTheScreen();
});

test('the owner sees the split without voting, and cannot vote', async () => {
  await openPublicCase('owner');
  await screen.findByLabelText(/^The jury, 1 vote: Submitter more at fault 100%/);
  for (const name of ['Submitter more at fault', 'Both equal', 'Sam more at fault'])
    expect(await choice(name)).toBeDisabled();
});

test('an empty feed prompts a new case', async () => {
  network.answer('GET /cases', { status: 200, data: { items: [], nextCursor: null } });
  await launchApp({ user: await backstage.member(), path: '/app/jury' });
  await screen.findByText('No public cases yet');
  expect(screen.getByRole('button', { name: 'File a case' })).toBeEnabled();
});
