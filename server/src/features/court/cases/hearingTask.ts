import type { AiFailure, HearingStage, SafetyKind, Side } from '@couple-verdict/contract';
import { and, eq } from 'drizzle-orm';
import { aiRequests, type AiRequest } from '../../aiRequests/tables';
import type { AiTask, Ending, LoadTask } from '../../aiRequests/task';
import type { Db } from '../../../platform/database/database';
import { hearCase } from '../../../judge/hearing';
import type { Ruling } from '../../../judge/ruling';
import type { LanguageModel } from '../../../model/languageModel';
import { notify } from '../../notices/notify';
import type { Services } from '../../services';
import { advanceCase, tellParties } from './caseEvents';
import { findCaseFile, lockCaseFile, partyIds, type CaseFile } from './caseFile';
import { sharedRecord } from './sharing';
import { disclosesAbuse } from './standing';
import { cases, statements, verdicts } from './tables';

class HearingTask implements AiTask {
  private progressWrites = Promise.resolve();
  private reportedStage: HearingStage = 'queued';
  private hasDisclosure: boolean;

  constructor(
    private readonly services: Services,
    private readonly request: AiRequest,
    private file: CaseFile,
  ) {
    this.hasDisclosure = Boolean(file.story.safetyKind ?? file.answer?.safetyKind);
  }

  async lockSubject(tx: Db): Promise<void> {
    this.file = (await lockCaseFile(tx, this.file.id)) ?? this.file;
  }

  async run(model: LanguageModel, signal: AbortSignal): Promise<Ending> {
    try {
      const ruling = await this.hear(model, signal);
      if (!ruling && this.file.answer) await this.coverDisclosure(model, signal);
      if (!ruling) return { refund: true, save: (tx) => this.saveNoticeInstead(tx) };
      return {
        save: (tx) => this.saveVerdict(tx, ruling),
        afterSave: () => notify(this.services, partyIds(this.file), 'verdictReady'),
      };
    } finally {
      await this.progressWrites;
    }
  }

  /** Every failed second hearing reads the same, so that none gives away the partner's disclosure. */
  saveFailure(tx: Db, failure: AiFailure): Promise<void> {
    return advanceCase(tx, this.file, 'hearingFailed', {
      failure: this.file.answer ? 'modelFailed' : failure,
    });
  }

  private async hear(model: LanguageModel, signal: AbortSignal): Promise<Ruling | null> {
    const { story, answer, first, sharing, mode } = this.file;
    if (model.status().state !== 'ready') this.report('loadingModel', {});
    await model.ready();
    this.report('recording', {});
    if (disclosesAbuse(story) || disclosesAbuse(answer)) return null;
    return hearCase(model, {
      statements: { A: story, B: answer ?? undefined },
      ...(answer && first && sharedRecord(first.ruling, sharing)),
      mode: this.hasDisclosure ? 'normal' : mode,
      signal,
      onProgress: (stage, draft) => this.report(stage, draft),
      onDisclosure: (side, kind) => this.saveDisclosure(side, kind),
    });
  }

  /**
   * A failure that came at once would give the partner's disclosure away. So the story is heard
   * again alone, for the time and the stages of a real hearing, and the result is thrown away.
   */
  private async coverDisclosure(model: LanguageModel, signal: AbortSignal): Promise<void> {
    await hearCase(model, {
      statements: { A: this.file.story },
      mode: 'normal',
      signal,
      onProgress: (stage) => this.report(stage, {}),
    });
  }

  private report(stage: HearingStage, draft: Partial<Ruling>): void {
    const { db, log } = this.services;
    const { id: caseId, answer } = this.file;
    // A second hearing tells only its stage: nothing drawn from the answer shows before version 2.
    if (answer && stage === this.reportedStage) return;
    this.reportedStage = stage;
    const progress = { stage, draft: answer ? null : draft };
    this.progressWrites = this.progressWrites
      .then(async () => {
        await db.update(aiRequests).set(progress).where(eq(aiRequests.id, this.request.id));
        await tellParties(db, { type: 'case.progress', caseId, stage });
      })
      .catch((error: unknown) => log.warn({ error }, 'progress not saved'));
  }

  private saveDisclosure(side: Side, safetyKind: SafetyKind): Promise<void> {
    this.hasDisclosure = true;
    const caseId = this.file.id;
    return this.services.db.transaction(async (tx) => {
      if (side === 'A')
        await tx.update(cases).set({ visibility: 'private' }).where(eq(cases.id, caseId));
      await tx
        .update(statements)
        .set({ safetyKind })
        .where(and(eq(statements.caseId, caseId), eq(statements.side, side)));
    });
  }

  private saveNoticeInstead(tx: Db): Promise<void> {
    return this.file.answer
      ? this.saveFailure(tx, 'modelFailed')
      : advanceCase(tx, this.file, 'heard');
  }

  private async saveVerdict(tx: Db, ruling: Ruling): Promise<void> {
    const { id: caseId, answer } = this.file;
    await tx
      .insert(verdicts)
      .values({ caseId, version: answer ? 2 : 1, ruling, createdAt: this.services.now() });
    await advanceCase(tx, this.file, 'heard', this.hasDisclosure ? { visibility: 'private' } : {});
  }
}

export const loadHearingTask: LoadTask = async (services, request) => {
  const file = request.caseId && (await findCaseFile(services.db, request.caseId));
  return file ? new HearingTask(services, request, file) : null;
};
