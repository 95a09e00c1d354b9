import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { invitedCase } from '../../../../../e2e/support/invites';
import { backstage, launchApp, network } from '../../../../testing';

const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

test('previewing and softening the title invite nobody yet', async () => {
  const user = await backstage.member();
  const { id, summary } = await backstage.judgedCase(user);
  await launchApp({ user, path: `/app/cases/${id}` });
  await press('Invite partner');
  expect(await screen.findByTestId('invitation')).toHaveTextContent(summary!, { exact: false });

  await press('Soften the title or labels');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Us');
  await press('Save');
  expect(await screen.findByText('Title needs at least 5 characters.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Title'), 'About Friday');
  await press('Save');
  await waitFor(() => expect(screen.getByTestId('invitation')).toHaveTextContent(/About Friday/));
  expect((await user.api.get(`/cases/${id}`)).data).toMatchObject({
    title: 'About Friday',
    state: 'judged',
  });
});

test('a fact that is kept back takes the summary off the link, and stays kept back next time', async () => {
  const user = await backstage.member();
  const { id, summary, verdict } = await backstage.judgedCase(user);
  const [first, second] = verdict!.detail.facts.map(({ text }) => text);
  await launchApp({ user, path: `/app/cases/${id}` });
  await press('Invite partner');
  fireEvent.press(await screen.findByRole('checkbox', { name: first, checked: true }));
  expect(screen.getByTestId('invitation')).not.toHaveTextContent(summary!, { exact: false });
  await press('Create the link');

  const url: string = (await screen.findByText(/\/app\/invite\//)).props.children;
  const { data: page } = await backstage.api().get(`/invites/${url.split('/').pop()}`);
  expect(page).toMatchObject({ status: 'open', questions: [] });
  expect(page.summary).not.toBe(summary);

  await launchApp({ user, path: `/app/cases/${id}` });
  await press('Send a new link');
  expect(await screen.findByRole('checkbox', { name: first, checked: false })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: second })).toBeChecked();
});

test('the phone’s share sheet gets the owner’s words and the link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { owner, courtCase, token, expiresAt, path } = await invitedCase(backstage, {
    visibility: 'public',
  });
  const url = `https://court.example.com${path}`;
  network.answer(`POST /cases/${courtCase.id}/invite`, {
    status: 201,
    data: { token, url, expiresAt, localOnly: false },
  });
  await launchApp({ user: owner, path: `/app/cases/${courtCase.id}` });
  await press('Send a new link');
  expect(await screen.findByText(/public, so they can still find your story/)).toBeOnTheScreen();
  await press('Create a new link');

  expect(await screen.findByText(url)).toBeOnTheScreen();
  expect(screen.queryByText(/only on this computer/)).not.toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Your turn, love. ');
  await press('Share message and link');
  expect(share).toHaveBeenCalledWith({ message: `Your turn, love.\n\n${url}` });
});
