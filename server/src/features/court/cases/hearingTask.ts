import {
  gravest,
  plainDisclosure,
  type AiFailure,
  type HearingStage,
  type SafetyKind,
  type Side,
} from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import { aiRequests, type AiRequest } from '../../aiRequests/tables';
import type { AiTask, Ending, LoadTask } from '../../aiRequests/task';
import { single, type Db } from '../../../platform/database/database';
import { hearCase } from '../../../judge/hearing';
import type { Ruling } from '../../../judge/ruling';
import type { LanguageModel } from '../../../model/languageModel';
import { readDangerKind } from '../../../safety/reading';
import { sentencesAt } from '../../../safety/withholding';
import { recordNotice } from '../../notices/recordNotice';
import type { Services } from '../../services';
import { carrySteps } from '../makingUp/carrySteps';
import { scheduleCheckIn } from '../makingUp/checkIn';
import { addAmendment, cancelReplays, failAmendment, storyWith } from './amendment';
import { advanceCase, tellParties } from './caseEvents';
import { findCaseFile, lockCaseFile, partyIds, type CaseFile } from './caseFile';
import {
  amendmentInHearing,
  disclosureOf,
  noticeFor,
  saveDisclosure,
  statementOf,
} from './disclosures';
import { sharedRecord } from './sharing';
import { cases, statements, verdicts } from './tables';

class HearingTask implements AiTask {
  private progressWrites = Promise.resolve();
  private reportedStage: HearingStage = 'queued';
  private hasDisclosure: boolean;
  private readonly amendment: string | undefined;

  constructor(
    private readonly services: Services,
    private readonly request: AiRequest,
    private file: CaseFile,
  ) {
    this.hasDisclosure = Boolean(disclosureOf(file, 'A') ?? disclosureOf(file, 'B'));
    this.amendment = amendmentInHearing(file);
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
        // The partner may have erased their statement while it was heard.
        save: (tx) =>
          this.disclosesAbuse() && !this.amendment
            ? this.saveNoticeInstead(tx)
            : this.saveVerdict(tx, ruling),
      };
    } finally {
      await this.progressWrites;
    }
  }

  async saveFailure(tx: Db, failure: AiFailure): Promise<void> {
    if (this.amendment) return this.endAmendment(tx, this.amendment, failure);
    const { id, answer } = this.file;
    const side = answer ? 'B' : 'A';
    // With no model to ask, the plain words decide.
    if (failure === 'judgeUnavailable' && noticeFor(this.file, side) === 'abuse') {
      await saveDisclosure(tx, id, side, 'abuse');
      return this.saveNoticeInstead(tx);
    }
    // Every failed second hearing reads the same, so that none gives away the partner's disclosure.
    await advanceCase(tx, this.file, 'hearingFailed', {
      failure: answer ? 'modelFailed' : failure,
    });
    await this.tellOfEnd(tx, 'hearingFailed');
  }

  /** For an amendment that got no ruling. If the model never read it, its plain words decide. */
  private async endAmendment(tx: Db, text: string, failure: AiFailure): Promise<void> {
    const { id, story } = this.file;
    const wasRead = this.reportedStage === 'weighing' || this.reportedStage === 'writing';
    const kind = gravest(story.safetyKind, wasRead ? null : plainDisclosure(text));
    if (kind) await saveDisclosure(tx, id, 'A', kind);
    if (kind === 'abuse') {
      await addAmendment(tx, this.file, text);
      await cancelReplays(tx, id);
      return advanceCase(tx, this.file, 'heard');
    }
    await failAmendment(tx, this.file, text, failure);
    await this.tellOfEnd(tx, 'hearingFailed');
  }

  /** A second hearing's notice is the same however it ended. */
  private tellOfEnd(tx: Db, outcome: 'verdictReady' | 'hearingFailed'): Promise<void> {
    const { id: caseId, answer } = this.file;
    const kind = answer ? 'secondHearingEnded' : outcome;
    return recordNotice(this.services, tx, { kind, userIds: partyIds(this.file), caseId });
  }

  private async hear(model: LanguageModel, signal: AbortSignal): Promise<Ruling | null> {
    const { answer, first, sharing, mode } = this.file;
    const story = this.amendment ? storyWith(this.file, this.amendment) : this.file.story;
    if (model.status().state !== 'ready') this.report('loadingModel', {});
    await model.ready();
    this.report('recording', {});
    if (!first) await this.readWording(model, signal);
    if (this.disclosesAbuse()) return null;
    return hearCase(model, {
      statements: { A: story, B: answer ?? undefined },
      ...(answer && first && sharedRecord(first.ruling, sharing)),
      added: this.amendment,
      mode: this.hasDisclosure ? 'normal' : mode,
      signal,
      onProgress: (stage, draft) => this.report(stage, draft),
      onDisclosure: (side, kind) => this.noteDisclosure(side, kind),
    });
  }

  private disclosesAbuse(): boolean {
    return gravest(disclosureOf(this.file, 'A'), disclosureOf(this.file, 'B')) === 'abuse';
  }

  private async readWording(model: LanguageModel, signal: AbortSignal): Promise<void> {
    const { id, title, labelA, labelB } = this.file;
    const inTitle = await readDangerKind(model, title, signal);
    const wordingSafetyKind = gravest(inTitle, plainDisclosure([labelA, labelB]));
    if (!wordingSafetyKind) return;
    await this.services.db.update(cases).set({ wordingSafetyKind }).where(eq(cases.id, id));
    await this.noteDisclosure('A', wordingSafetyKind);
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

  private noteDisclosure(side: Side, kind: SafetyKind): Promise<void> {
    this.hasDisclosure = true;
    return this.services.db.transaction(async (tx) => {
      await this.lockSubject(tx);
      // A statement that was erased meanwhile keeps its mark.
      if (disclosureOf(this.file, side) !== 'abuse')
        await saveDisclosure(tx, this.file.id, side, kind);
      await this.lockSubject(tx);
    });
  }

  private saveNoticeInstead(tx: Db): Promise<void> {
    return this.file.answer || this.amendment
      ? this.saveFailure(tx, 'modelFailed')
      : advanceCase(tx, this.file, 'heard');
  }

  private async saveVerdict(tx: Db, ruling: Ruling): Promise<void> {
    const { id: caseId, answer, first } = this.file;
    if (this.amendment) await addAmendment(tx, this.file, this.amendment);
    if (answer) {
      const withheld = sentencesAt(answer.text, ruling.withheld.B);
      await tx.update(statements).set({ withheld }).where(statementOf(caseId, 'B'));
    }
    const saved = single(
      await tx
        .insert(verdicts)
        .values({ caseId, version: answer ? 2 : 1, ruling, createdAt: this.services.now() })
        .returning(),
    );
    if (this.amendment && first) await carrySteps(tx, this.file, first, saved);
    await advanceCase(tx, this.file, 'heard');
    await this.tellOfEnd(tx, 'verdictReady');
    await scheduleCheckIn(this.services, tx, caseId, partyIds(this.file));
  }
}

export const loadHearingTask: LoadTask = async (services, request) => {
  const file = request.caseId && (await findCaseFile(services.db, request.caseId));
  return file ? new HearingTask(services, request, file) : null;
};
