import { QueryObserver } from '@tanstack/react-query';
import { queryClient, refresh } from './client';

test('a burst of changes during a first read is followed by one more read', async () => {
  let onServer = 'judging';
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 0, onServer)));
  const observer = new QueryObserver(queryClient, { queryKey: ['case'], queryFn });
  const unsubscribe = observer.subscribe(() => undefined);

  onServer = 'judged';
  await Promise.all([refresh(['case']), refresh(['case']), refresh(['case'])]);
  const { data } = observer.getCurrentResult();
  unsubscribe();
  queryClient.clear();

  expect(data).toBe('judged');
  expect(queryFn).toHaveBeenCalledTimes(2);
});
