import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { AppText, PagedList } from '.';
import { network, renderPart } from '../../testing';
import { refresh } from '../sync/client';
import { sendRequest } from '../services/http';
import { usePages } from '../queries/usePages';

const ROUTE = 'GET /things';
const serve = (items: string[], nextCursor: string | null = null) =>
  network.answer(ROUTE, { status: 200, data: { items, nextCursor } });

function Things() {
  const query = usePages<string>(
    ['things'],
    async (cursor) => sendRequest(ROUTE as 'GET /posts', { query: { cursor } }) as never,
  );
  return (
    <PagedList
      query={query}
      keyOf={String}
      renderItem={(thing) => <AppText>{thing}</AppText>}
      empty={{ icon: 'add', title: 'Nothing yet' }}
    />
  );
}

test('the next page follows the cursor, and an item that moved shows once', async () => {
  serve(['one', 'two'], 'after-two');
  await renderPart(<Things />);
  const last = await screen.findByText('two');
  serve(['two', 'three']);
  fireEvent(last, 'endReached');
  await screen.findByText('three');
  expect(screen.getAllByText('two')).toHaveLength(1);
  expect(network.sentTo(ROUTE).at(-1)!.params).toEqual({ cursor: 'after-two' });
});

test('a failure is shown with a retry, not as an empty list', async () => {
  network.answer(ROUTE, 'timeout');
  await renderPart(<Things />);
  const retry = await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('Nothing yet')).toBeNull();
  serve([]);
  fireEvent.press(retry);
  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});

test('offline with nothing saved says so, and loads on reconnection', async () => {
  serve(['one']);
  onlineManager.setOnline(false);
  await renderPart(<Things />);
  await screen.findByText('No connection');
  onlineManager.setOnline(true);
  expect(await screen.findByText('one')).toBeOnTheScreen();
});

test('saved items outlast a failed update, but not a withdrawal', async () => {
  serve(['one']);
  await renderPart(<Things />);
  await screen.findByText('one');

  network.answer(ROUTE, 'timeout');
  await refresh(['things']);
  await screen.findByText(/Couldn’t update/);
  expect(screen.getByText('one')).toBeOnTheScreen();

  network.refuse(ROUTE, 'notFound');
  await refresh(['things']);
  await screen.findByText('Not available');
  network.answer(ROUTE, 'timeout');
  await refresh(['things']);
  await screen.findByText('That didn’t load');
  expect(screen.queryByText('one')).toBeNull();
});
