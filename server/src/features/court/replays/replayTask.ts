import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Ending, LoadTask } from '../../aiRequests/task';
import { tellParties } from '../cases/caseEvents';
import { findCaseFile, latestVerdict, lockCaseFile } from '../cases/caseFile';
import { sharedMessages } from '../cases/exhibitSight';
import { isRetold } from '../cases/sharing';
import { cases } from '../cases/tables';
import type { Db } from '../../../platform/database/database';
import { writeReplay } from '../../../judge/replay/replay';
import type { Ruling } from '../../../judge/ruling';
import { replays } from './tables';

/** The partner has read these facts, but never the sentences behind them. */
function withoutOwnersQuotes(ruling: Ruling): Ruling {
  const facts = ruling.facts.map((fact) => ({
    ...fact,
    sources: fact.sources.map(({ side, quote }) => ({ side, quote: side === 'A' ? null : quote })),
  }));
  return { ...ruling, facts };
}

export const loadReplayTask: LoadTask = async ({ db, now }, request) => {
  const file = request.caseId && (await findCaseFile(db, request.caseId));
  const verdict = file && latestVerdict(file);
  if (!file || !verdict) return null;
  const caseId = file.id;
  const { ruling } = verdict;

  async function changeCase(tx: Db, changes: PgUpdateSetSource<typeof cases>): Promise<void> {
    await tx.update(cases).set(changes).where(eq(cases.id, caseId));
    await tellParties(tx, { type: 'case.changed', caseId });
  }

  return {
    lockSubject: (tx) => lockCaseFile(tx, caseId),
    saveFailure: (tx, replayFailure) => changeCase(tx, { replayFailure }),
    async run(model, signal): Promise<Ending> {
      await model.ready();
      // Nothing is made from the partner's statement until it has been heard.
      const heardAnswer = (file.second && file.answer) ?? undefined;
      const messages = await writeReplay(model, {
        statements: { A: file.story, B: heardAnswer },
        ruling: file.second && isRetold(ruling) ? withoutOwnersQuotes(ruling) : ruling,
        sharedMessages: sharedMessages(file, 'A'),
        attempt: file.replayCount,
        signal,
      });
      return {
        async save(tx): Promise<void> {
          await tx.insert(replays).values({
            id: request.id,
            caseId,
            verdictVersion: verdict.version,
            messages,
            createdAt: now(),
          });
          await changeCase(tx, { replayCount: sql`${cases.replayCount} + 1` });
        },
      };
    },
  };
};
