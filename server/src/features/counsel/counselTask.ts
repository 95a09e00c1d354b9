import { and, eq } from 'drizzle-orm';
import type { Ending, LoadTask } from '../aiRequests/task';
import type { Db } from '../../platform/database/database';
import { readTestimony } from '../../judge/testimony';
import { triage } from '../../judge/triage';
import type { LanguageModel } from '../../model/languageModel';
import { writeAnswer } from './answer';
import { counselExchanges, type Exchange } from './tables';
import { exchangesOf, lockThread, tellOwner } from './threads';
import { withhold } from './withhold';

/** The model's reading finds what the screen missed. Each finding is stored at once. */
async function readForDanger(
  model: LanguageModel,
  exchange: Exchange,
  signal: AbortSignal,
  store: (changes: Partial<Exchange>) => Promise<void>,
): Promise<Exchange> {
  let { safetyKind } = exchange;
  const account = readTestimony({ text: exchange.heard, chatSpeaker: null });
  const { withheld } = await triage(model, {
    account,
    withheld: [],
    signal,
    onDisclosure(kind) {
      if (safetyKind !== 'abuse') safetyKind = kind;
      return store({ safetyKind });
    },
  });
  const quotes = account.sentences.flatMap(({ index, quote }) =>
    withheld.includes(index) ? quote : [],
  );
  return { ...exchange, safetyKind, heard: withhold(exchange.heard, quotes) };
}

export const loadCounselTask: LoadTask = async ({ db }, { threadId, userId }) => {
  const earlier = threadId ? await exchangesOf(db, [threadId]) : [];
  const waiting = earlier.pop();
  if (!threadId || !waiting) return null;

  const change = async (tx: Db, changes: Partial<Exchange>): Promise<void> => {
    await tx
      .update(counselExchanges)
      .set(changes)
      .where(and(eq(counselExchanges.threadId, threadId), eq(counselExchanges.turn, waiting.turn)));
    await tellOwner(tx, threadId, userId);
  };

  return {
    lockSubject: (tx) => lockThread(tx, threadId, userId),
    saveFailure: (tx, failure) => change(tx, { failure }),
    async run(model, signal): Promise<Ending> {
      await model.ready();
      const latest = await readForDanger(model, waiting, signal, (found) => change(db, found));
      const { heard } = latest;
      const answer = heard === '' ? null : await writeAnswer(model, { earlier, latest }, signal);
      return { refund: answer === null, save: (tx) => change(tx, { heard, answer }) };
    },
  };
};
