import { isDeepStrictEqual } from 'node:util';
import type { Fact, HearingStage, Mode } from '@couple-verdict/contract';
import { AiFailed, type LanguageModel } from '../model/languageModel';
import { isHeardLanguage } from '../text/language';
import { admit, evidenceOf, type AdmissionRequest } from './admission';
import { openCaseFile } from './caseFile';
import { narratorCorrectionFor } from './narratorCorrection';
import { takeRecord } from './record';
import { SIDES, type Ruling } from './ruling';
import { correctForNarrator, weigh } from './weigh';
import { writeOpinion } from './write';

export type { Statements, Testimony } from './testimony';

/** Stored with each verdict. Raise it when a prompt, a schema or the arithmetic changes. */
export const PROMPT_VERSION = '2';

type ProgressListener = (stage: HearingStage, draft: Partial<Ruling>) => void;

export interface HearingRequest extends AdmissionRequest {
  mode: Mode;
  /** In a second hearing: the facts of version 1 that the owner shared, as they are stored. */
  shared?: Fact[];
  /** In a second hearing: version 1 has facts that are not in `shared`. */
  keptBack?: boolean;
  /** Each draft is whole and replaces the last: a retry takes back what it had shown. */
  onProgress?: ProgressListener;
}

function onlyChanges(listener: ProgressListener | undefined): ProgressListener {
  let last: unknown;
  return (...progress) => {
    if (!isDeepStrictEqual(progress, last)) listener?.(...progress);
    last = progress;
  };
}

/** Hears one statement or two. Null means that abuse was disclosed, so there is no verdict. */
export async function hearCase(
  model: LanguageModel,
  request: HearingRequest,
): Promise<Ruling | null> {
  const { statements, mode, signal } = request;
  const report = onlyChanges(request.onProgress);
  report('recording', {});
  const withheld = await admit(model, request);
  if (!withheld) return null;
  // A partner's statement in another language is refused before it is stored.
  if (!statements.B && !isHeardLanguage(statements.A.text))
    throw new AiFailed('otherLanguage', 'The story is in neither English nor Korean.');

  const file = openCaseFile(evidenceOf(statements, withheld));
  const sitting = { model, file, signal };
  const { language } = file;
  const { summary, questions, ...record } = await takeRecord(sitting, (issues) =>
    report('recording', issues.length > 0 ? { language, issues } : {}),
  );

  report('weighing', { language, ...record });
  const modelName = model.status().name;
  const narratorCorrection = file.heard.length === 1 ? narratorCorrectionFor(modelName) : 0;
  const weighed = await weigh(sitting, record);
  const splits = correctForNarrator(weighed, file.order[0], narratorCorrection);
  const decision = { language, ...record, splits };

  report('writing', decision);
  const tone = SIDES.some((side) => withheld[side].length > 0) ? 'normal' : mode;
  const opinion = await writeOpinion(sitting, decision, tone, (parts) =>
    report('writing', { ...decision, ...parts }),
  );

  return {
    ...decision,
    ...opinion,
    summary,
    questions: statements.B ? [] : questions,
    withheld,
    model: modelName,
    promptVersion: PROMPT_VERSION,
    narratorCorrection,
  };
}
