import { LIMITS, plainDisclosure } from '@couple-verdict/contract';
import { and, eq } from 'drizzle-orm';
import { assertMember, type Caller } from '../accounts/access';
import { holdAccount } from '../accounts/holdAccount';
import { chargeRequest } from '../aiRequests/allowance';
import { enqueue } from '../aiRequests/queue';
import { single, type Db } from '../../platform/database/database';
import { ApiError } from '../../platform/http/apiError';
import { earlierTry, requestFingerprint } from '../../platform/http/idempotency';
import type { Services } from '../services';
import { counselExchanges, counselThreads, type Exchange } from './tables';
import { deleteThread, exchangesOf, lockLatestExchange, stateOf, tellOwner } from './threads';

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

/** Tries under one key leave one thread, as last sent, unless the first has been talked on in. */
export function startThread(services: Services, sending: Sending): Promise<Sent> {
  const { owner } = sending;
  return screenAndSave(services, sending, async (tx, screened) => {
    const { sendKey } = screened;
    const createdAt = services.now();
    await holdAccount(tx, owner.id);
    const columns = { fingerprint: counselThreads.sendKey, createdAt: counselThreads.createdAt };
    const tries = await tx
      .select()
      .from(counselThreads)
      .where(
        and(
          eq(counselThreads.ownerId, owner.id),
          await earlierTry(tx, sendKey, createdAt, columns),
        ),
      );
    const repeated = tries.find((earlier) => earlier.sendKey === sendKey);
    if (repeated) return { threadId: repeated.id, requestId: null };
    for (const { id } of tries)
      if ((await exchangesOf(tx, [id])).length === 1) await deleteThread(tx, id, owner.id);

    const { id: threadId } = single(
      await tx.insert(counselThreads).values({ ownerId: owner.id, sendKey, createdAt }).returning(),
    );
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
