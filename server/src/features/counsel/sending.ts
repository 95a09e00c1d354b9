import { LIMITS, plainDisclosure } from '@couple-verdict/contract';
import { assertMember, type Caller } from '../accounts/access';
import { chargeRequest } from '../aiRequests/allowance';
import { enqueue } from '../aiRequests/queue';
import { single, type Db } from '../../platform/database/database';
import { ApiError } from '../../platform/http/apiError';
import { requestFingerprint } from '../../platform/http/idempotency';
import type { Services } from '../services';
import { counselExchanges, counselThreads, type Exchange } from './tables';
import { exchangesOf, lockLatestExchange, stateOf, tellOwner } from './threads';

export interface Sending {
  owner: Caller;
  text: string;
  idempotencyKey: string | undefined;
}

export interface Sent {
  threadId: string;
  /** Null when this sending gave the model no new work. */
  requestId: string | null;
}

type Screened = Pick<Exchange, 'sendKey' | 'message' | 'heard' | 'safetyKind'>;

function screenAndSave(
  { db }: Services,
  { owner, text, idempotencyKey }: Sending,
  save: (tx: Db, screened: Screened) => Promise<Sent>,
): Promise<Sent> {
  assertMember(owner);
  const screened: Screened = {
    sendKey: requestFingerprint(idempotencyKey, text),
    message: text,
    heard: text,
    // This notice stands until the model has read the message.
    safetyKind: plainDisclosure(text),
  };
  return db.transaction((tx) => save(tx, screened));
}

async function requestAnswer(
  services: Services,
  tx: Db,
  owner: Caller,
  message: Omit<Exchange, 'answer' | 'failure'>,
): Promise<Sent> {
  const exchange = { ...message, answer: null, failure: null };
  const { threadId } = exchange;
  await tx
    .insert(counselExchanges)
    .values(exchange)
    .onConflictDoUpdate({
      target: [counselExchanges.threadId, counselExchanges.turn],
      set: exchange,
    });
  await tellOwner(tx, threadId, owner.id);
  const charge = await chargeRequest(services, tx, owner);
  const request = { kind: 'counsel', userId: owner.id, threadId, charge } as const;
  return { threadId, requestId: await enqueue(services, tx, request) };
}

export function startThread(services: Services, sending: Sending): Promise<Sent> {
  const { owner } = sending;
  return screenAndSave(services, sending, async (tx, screened) => {
    const { sendKey } = screened;
    const { id: threadId } = single(
      await tx
        .insert(counselThreads)
        .values({ ownerId: owner.id, sendKey, createdAt: services.now() })
        .onConflictDoUpdate({
          target: [counselThreads.ownerId, counselThreads.sendKey],
          set: { sendKey },
        })
        .returning(),
    );
    const isRepeat = (await exchangesOf(tx, [threadId])).length > 0;
    if (isRepeat) return { threadId, requestId: null };
    return requestAnswer(services, tx, owner, { ...screened, threadId, turn: 1 });
  });
}

/** After a failure, the new message takes the failed one's place: that is how it is edited. */
export function followUp(services: Services, threadId: string, sending: Sending): Promise<Sent> {
  const { owner } = sending;
  return screenAndSave(services, sending, async (tx, screened) => {
    const latest = await lockLatestExchange(tx, threadId, owner.id);
    const state = stateOf(latest);
    if (state !== 'failed' && latest.sendKey === screened.sendKey)
      return { threadId, requestId: null };
    const turn = state === 'failed' ? latest.turn : latest.turn + 1;
    if (turn > LIMITS.counselTurns) throw new ApiError('turnLimit');
    if (state === 'answering')
      throw new ApiError('wrongState', { message: 'The last message is still being answered.' });
    return requestAnswer(services, tx, owner, { ...screened, threadId, turn });
  });
}

export function retryTurn(services: Services, threadId: string, owner: Caller): Promise<Sent> {
  return services.db.transaction(async (tx) => {
    const latest = await lockLatestExchange(tx, threadId, owner.id);
    if (stateOf(latest) !== 'failed') return { threadId, requestId: null };
    return requestAnswer(services, tx, owner, latest);
  });
}
