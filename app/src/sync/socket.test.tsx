import { useQuery } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { backstage, network, renderPart } from '../../testing';
import { Text } from 'react-native';
import { queryClient } from './client';
import { queryKeys } from './keys';
import { forgetSession, storeSession } from '../stores/session';
import { api } from '../services/api';
import { keepSocketOpen } from './socket';

const STATEMENT =
  'My meeting ran over and my phone was in my coat. I called six times and nobody answered.';

function CaseState({ id }: { id: string }) {
  const { data } = useQuery({
    queryKey: queryKeys.case(id),
    queryFn: () => api('GET /cases/{id}', { path: { id } }),
  });
  return <Text>{data?.state}</Text>;
}

let stop = () => {};
afterEach(() => stop());

async function watchInvitedCase() {
  const [owner, partner] = [await backstage.member(), await backstage.guest()];
  const { id } = await backstage.judgedCase(owner);
  const { data: invite } = await owner.api.post(`/cases/${id}/invite`);
  storeSession(owner.tokens, 'registered');
  stop = keepSocketOpen();
  await waitFor(() => expect(network.frames).toContain('ready'));
  await renderPart(<CaseState id={id} />);
  await screen.findByText('awaitingPartner');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return {
    owner,
    id,
    answer: () => partner.api.post(`/invites/${invite.token}`, { text: STATEMENT }),
  };
}

test('a change on the server shows with no reload', async () => {
  const { answer } = await watchInvitedCase();
  await answer();
  expect(await screen.findByText('final')).toBeOnTheScreen();
});

test('a token that expired while disconnected is renewed, and the missed verdict shows', async () => {
  const { owner, id, answer } = await watchInvitedCase();
  network.cut();
  storeSession({ ...owner.tokens, accessToken: 'expired' }, 'registered');
  await answer();
  await waitFor(async () => expect((await owner.api.get(`/cases/${id}`)).data.state).toBe('final'));
  expect(screen.getByText('awaitingPartner')).toBeOnTheScreen();

  // The first renewal is lost too, which must not end the attempts.
  network.answer('POST /auth/refresh', 'timeout');
  network.isCut = false;
  await waitFor(() => expect(network.sentTo('POST /auth/refresh')).not.toEqual([]));
  network.restore();
  expect(await screen.findByText('final')).toBeOnTheScreen();
});

test('signing out closes the socket', async () => {
  await watchInvitedCase();
  forgetSession();
  await waitFor(() =>
    expect(network.sockets.filter((socket) => socket.readyState !== socket.CLOSED)).toHaveLength(0),
  );
});
