import type { Post } from '@couple-verdict/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backstage, launchApp, network } from '../../../testing';
import { queryClient } from '../../sync/client';

const press = async (name: string, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function openAnothersPost() {
  const author = await backstage.member();
  const { data: post } = await author.api.post<Post>('/posts', {
    title: 'Hello',
    body: 'Anyone up?',
  });
  await launchApp({ user: await backstage.member(), path: `/app/board/${post.id}` });
  await screen.findByText('No comments yet');
  return { id: post.id };
}

test('a post keeps its draft and its key through a timeout and a restart', async () => {
  const user = await backstage.member();
  await launchApp({ user, path: '/app/board/write' });
  await type('Body', 'Whose sofa stays?');
  await press('Post');
  await screen.findByText('Title needs at least 2 characters.');
  await type('Title', 'Moving in');
  network.answer('POST /posts', 'timeout');
  await press('Post');
  await screen.findByText('The server took too long to answer.');

  network.restore();
  await launchApp({ path: '/app/board/write' });
  await press('Post');
  await waitFor(() => expect(screen.queryByLabelText('Body')).toBeNull());
  const keys = network.sentTo('POST /posts').map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect((await user.api.get('/posts?scope=mine')).data.items).toMatchObject([
    { title: 'Moving in', body: 'Whose sofa stays?' },
  ]);
});

test('words typed while a comment is on its way stay in the field', async () => {
  await openAnothersPost();
  await type('Comment', 'I am.');
  const send = await screen.findByRole('button', { name: 'Send', disabled: false });
  fireEvent.press(send);
  fireEvent.changeText(screen.getByLabelText('Comment'), 'I am. And you?');
  expect(await screen.findByDisplayValue('And you?')).toBeOnTheScreen();
  expect(await screen.findByText('I am.')).toBeOnTheScreen();
});

test('a comment arrives live, and leaves when its writer is blocked', async () => {
  const { id } = await openAnothersPost();
  await (await backstage.member()).api.post(`/posts/${id}/comments`, { text: 'Nobody?' });
  await screen.findByText('Nobody?');
  await press('Comment options');
  await press('Block this juror');
  await press('Block');
  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('a report needs a reason, and the longest note fits beside it', async () => {
  const { id } = await openAnothersPost();
  await press('Post options');
  await press('Report');
  await press('Send report');
  await screen.findByText('Reason: choose one.');
  const note = '가'.repeat(480);
  await press('Identifies someone', 'radio');
  await type('Note', note);
  await press('Send report');
  await screen.findByText('Report sent. Thank you.');
  expect(network.sentTo('POST /reports').map(({ data }) => JSON.parse(data))).toEqual([
    { targetType: 'post', targetId: id, reason: `identifying: ${note}` },
  ]);
});

test('a post that was deleted since the board loaded is not shown from the list', async () => {
  const author = await backstage.member();
  const title = `Second thoughts of ${author.me.jurorNo}`;
  const { data: post } = await author.api.post<Post>('/posts', { title, body: 'Too private.' });
  await launchApp({ user: await backstage.member(), path: '/app/board' });
  const card = await screen.findByText(title);
  await waitFor(() => expect(network.frames).toContain('ready'));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await author.api.delete(`/posts/${post.id}`);
  fireEvent.press(card);
  await screen.findByText('Not available');
  await waitFor(() => expect(screen.queryAllByText(title, { hidden: true }).length).toBe(0));
});
