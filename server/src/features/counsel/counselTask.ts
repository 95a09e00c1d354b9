import { and, eq } from 'drizzle-orm';
import type { Ending, LoadTask } from '../aiRequests/task';
import type { Db } from '../../platform/database/database';
import { kindOf, readDanger } from '../../safety/reading';
import { sentencesAt, withoutSentences } from '../../safety/withholding';
import { protectiveAnswer, writeAnswer } from './answer';
import { counselExchanges, type Exchange } from './tables';
import { exchangesOf, lockThread, tellOwner } from './threads';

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
    saveFailure(tx, failure): Promise<void> {
      // With no model to ask, the plain words decide, and protective advice needs none.
      const answer =
        failure === 'judgeUnavailable' && protectiveAnswer({ earlier, latest: waiting });
      return change(tx, answer ? { answer } : { failure });
    },
    async run(model, signal): Promise<Ending> {
      await model.ready();
      const { message } = waiting;
      const danger = await readDanger(model, message, signal);
      const safetyKind = kindOf(danger);
      // The notice does not wait for the answer.
      if (safetyKind !== waiting.safetyKind) await change(db, { safetyKind });

      const heard = withoutSentences(message, sentencesAt(message, danger.selfHarm));
      const conversation = { earlier, latest: { heard, safetyKind, answer: null } };
      const protective = protectiveAnswer(conversation);
      const written =
        protective || heard === '' ? null : await writeAnswer(model, conversation, signal);
      return {
        refund: written === null,
        save: (tx) => change(tx, { heard, answer: protective ?? written }),
      };
    },
  };
};
