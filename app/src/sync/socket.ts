import './messageEvent';
import {
  SOCKET_CLOSE_UNAUTHENTICATED,
  type ClientFrame,
  type CommentTarget,
  type ServerFrame,
} from '@couple-verdict/contract';
import { onlineManager, type QueryKey } from '@tanstack/react-query';
import ReconnectingWebSocket from 'partysocket/ws';
import { useEffect } from 'react';
import { refresh } from './client';
import { queryKeys } from './keys';
import { sessionStatus, useSession } from '../stores/session';
import { SERVER_URL } from '../services/serverAddress';
import { renewTokens } from '../services/tokenRenewal';

const SOCKET_URL = `${SERVER_URL.replace(/^http/, 'ws')}/ws`;
const BACKOFF = {
  // The random part keeps a restarted server from meeting every phone at once.
  minReconnectionDelay: 500 + Math.random() * 1000,
  reconnectionDelayGrowFactor: 2,
  maxReconnectionDelay: 15_000,
  connectionTimeout: 10_000,
};

/** One entry per mounted listener, so two screens may follow the same target. */
const followed = new Set<CommentTarget>();
/** The socket, from the server's `ready` until it closes. */
let readySocket: ReconnectingWebSocket | null = null;

function send(socket: ReconnectingWebSocket | null, frame: ClientFrame): void {
  socket?.send(JSON.stringify(frame));
}

function outdatedBy(frame: ServerFrame): QueryKey[] {
  switch (frame.type) {
    case 'ready':
      return [queryKeys.all];
    case 'case.state':
      return [queryKeys.case(frame.caseId), queryKeys.cases, queryKeys.me];
    case 'case.changed':
      // A case that is deleted or left takes its notices with it.
      return [queryKeys.case(frame.caseId), queryKeys.cases, queryKeys.me, queryKeys.notices];
    case 'notices.changed':
      return [queryKeys.notices];
    case 'case.progress':
      return [queryKeys.case(frame.caseId)];
    case 'counsel.changed':
      return [queryKeys.counselThread(frame.threadId), queryKeys.counselThreads, queryKeys.me];
    case 'subscribed':
    case 'comment.new':
      return [queryKeys.comments(frame)];
    default:
      return [];
  }
}

function connect(): ReconnectingWebSocket | null {
  if (!useSession.getState().tokens) return null;
  let token = '';
  let tokenRejected = false;

  const addressOnceTokenIsFresh = async (): Promise<string> => {
    if (tokenRejected) await renewTokens(token);
    return SOCKET_URL;
  };
  const socket = new ReconnectingWebSocket(addressOnceTokenIsFresh, null, {
    ...BACKOFF,
    maxEnqueuedMessages: 0,
  });

  socket.onopen = () => {
    token = useSession.getState().tokens?.accessToken ?? '';
    send(socket, { type: 'auth', token });
  };
  socket.onmessage = ({ data }: MessageEvent<string>) => {
    const frame = JSON.parse(data) as ServerFrame;
    if (frame.type === 'ready') {
      readySocket = socket;
      followed.forEach((target) => send(socket, { type: 'subscribe', ...target }));
    }
    void refresh(...outdatedBy(frame));
  };
  socket.onclose = ({ code }) => {
    if (readySocket === socket) readySocket = null;
    tokenRejected = code === SOCKET_CLOSE_UNAUTHENTICATED;
  };
  return socket;
}

/** Holds one connection for whoever is signed in. Its frames make the matching queries refetch. */
export function keepSocketOpen(): () => void {
  let socket = connect();
  const stopSession = useSession.subscribe((next, previous) => {
    const sameAccount = next.account?.userId === previous.account?.userId;
    if (sameAccount && sessionStatus(next) === sessionStatus(previous)) return;
    socket?.close();
    socket = connect();
  });
  // A connection that lost its network can look open for minutes.
  const stopOnline = onlineManager.subscribe((online) => {
    if (online) socket?.reconnect();
  });
  return () => {
    stopSession();
    stopOnline();
    socket?.close();
  };
}

/** Keeps a case's or a post's comments fresh while the component is mounted. */
export function useLiveComments({ targetType, targetId }: CommentTarget): void {
  useEffect(() => {
    const target = { targetType, targetId };
    followed.add(target);
    send(readySocket, { type: 'subscribe', ...target });
    return () => {
      followed.delete(target);
      const stillFollowed = [...followed].some((other) => other.targetId === targetId);
      if (!stillFollowed) send(readySocket, { type: 'unsubscribe', ...target });
    };
  }, [targetType, targetId]);
}
