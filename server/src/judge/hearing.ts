import type { Fact, HearingStage, Mode, SafetyKind, Side } from '@couple-verdict/contract';
import { AiFailed, type LanguageModel } from '../model/languageModel';
import { isHeardLanguage, languageOf } from '../text/language';
import { compareFacts } from './record/agreement';
import { holdsDispute } from './record/dispute';
import { factsOf, takeRecord, type SideRecord } from './record/facts';
import { frameIssues, recordedActs } from './record/issues';
import type { Ruling } from './ruling';
import { screenTestimony, type Screening } from './screening';
import type { Sitting } from './sitting';
import { readAccount, textOf, type Statements, type Testimony } from './testimony';
import { narratorCorrection, scaleFor, shareOf, type Seat } from './weigh/scale';
import { weighSeat } from './weigh/weigh';
import { askLines } from './write/lines';
import { composePaper } from './write/paper';

/** Stored with each verdict. Raise it when a question or the arithmetic changes. */
export const PROMPT_VERSION = '3';

export interface HearingRequest {
  statements: Statements;
  mode: Mode;
  /** In a second hearing: the facts of version 1 that the owner shared, as they are stored. */
  shared?: Fact[];
  /** In a second hearing: version 1 has facts that are not in `shared`. */
  keptBack?: boolean;
  /** The end of the story that an amendment added. All of it goes on the record. */
  added?: string;
  signal?: AbortSignal;
  /** Awaited as soon as a disclosure is found. */
  onDisclosure?: (side: Side, kind: SafetyKind) => Promise<void>;
  /** Each draft is whole, and replaces the last. */
  onProgress?: (stage: HearingStage, draft: Partial<Ruling>) => void;
}

interface Heard extends SideRecord, Screening {
  seat: Seat;
}

/** Asks all that one statement alone can answer, while the engine still holds it. */
async function hearSide(
  sitting: Sitting,
  request: HearingRequest,
  side: Side,
  testimony: Testimony,
): Promise<Heard | null> {
  const isAlone = !request.statements.B;
  const screening = await screenTestimony(sitting, testimony);
  const { kind, withheld, withheldMessages } = screening;
  if (kind) await request.onDisclosure?.(side, kind);
  if (kind === 'abuse') return null;
  // A partner's statement in another language is refused before it is stored.
  if (isAlone && !isHeardLanguage(testimony.text))
    throw new AiFailed('otherLanguage', 'The story is in neither English nor Korean.');

  const account = readAccount(side, testimony, withheld, withheldMessages);
  const record = await takeRecord(
    sitting,
    account,
    side === 'A' ? request.shared : undefined,
    request.added,
  );
  if (isAlone && !(await holdsDispute(sitting, record)))
    throw new AiFailed('noDispute', 'The story tells of no dispute.');

  if (side === 'A')
    request.onProgress?.('weighing', { language: sitting.language, facts: factsOf(record) });
  const seat = await weighSeat(sitting, record);
  return { ...record, ...screening, seat };
}

/** Hears one statement or two. Null means that abuse was disclosed, so there is no verdict. */
export async function hearCase(
  model: LanguageModel,
  request: HearingRequest,
): Promise<Ruling | null> {
  const { statements, signal, onProgress, keptBack = false } = request;
  const language = languageOf(statements.A.text, statements.B?.text ?? '');
  const sitting = { model, language, signal };
  onProgress?.('recording', {});
  // The newer statement goes first, so that its writer gets any notice soonest.
  const b = statements.B && (await hearSide(sitting, request, 'B', statements.B));
  const a = b !== null && (await hearSide(sitting, request, 'A', statements.A));
  if (!a) return null;

  // From here on the texts decide which statement comes first, so who filed cannot matter.
  const [first, second] = !b ? [a] : a.account.text <= b.account.text ? [a, b] : [b, a];
  const records = second ? [first, second] : [first];
  const heard = records.map(({ account }) => account.sides.writer);
  const facts = await compareFacts(sitting, factsOf(first), second ? factsOf(second) : []);
  const { name } = model.status();
  const scale = scaleFor(name);
  const acts = recordedActs(records);
  const issues = frameIssues(acts, shareOf(scale, a.seat, b?.seat), first.account.sides.writer);
  const decision = { language, facts, splits: issues.map(({ split }) => split) };

  onProgress?.('writing', decision);
  const withheld = { A: a.withheld, B: b?.withheld ?? [] };
  const tone = records.some(({ kind }) => kind) ? 'normal' : request.mode;
  const circumstances = { language, tone, heard, keptBack, acts };
  const story =
    issues[0]?.act?.story ??
    textOf((first.sentences.length > 0 ? first : (second ?? first)).sentences);
  const lines = await askLines(sitting, { issues, story, heard, tone }, (sofar) =>
    onProgress?.('writing', { ...decision, issues: composePaper(sofar, circumstances).issues }),
  );

  return {
    ...decision,
    ...composePaper(lines, circumstances),
    withheld,
    withheldMessages: { A: a.withheldMessages, B: b?.withheldMessages ?? [] },
    model: name,
    promptVersion: PROMPT_VERSION,
    narratorCorrection: b ? 0 : narratorCorrection(scale, a.seat),
  };
}
