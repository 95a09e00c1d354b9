import * as z from 'zod';
import { jurorSchema } from './accounts';
import { caseStateSchema } from './caseStates';
import { idSchema, instantSchema, pageQuerySchema, type Side } from './common';
import { amendmentSchema, factNoteSchema } from './corrections';
import { aiFailureSchema } from './errors';
import { exhibitSchema, newExhibitSchema } from './exhibits';
import { TEXT_LIMITS } from './limits';
import { makingUpSchema } from './makingUp';
import { isSameName } from './partyNames';
import { safetyNoticeSchema } from './safety';
import { limitedText } from './text';
import { ratioSchema, verdictDraftSchema, verdictSchema } from './verdicts';

export const DEFAULT_LABELS: Record<Side, string> = { A: 'Me', B: 'Partner' };

export const modeSchema = z.enum(['normal', 'blunt']);
export type Mode = z.infer<typeof modeSchema>;

const visibilitySchema = z.enum(['private', 'public']);
export type Visibility = z.infer<typeof visibilitySchema>;

const titleSchema = limitedText(TEXT_LIMITS.caseTitle);
const statementTextSchema = limitedText(TEXT_LIMITS.statement);
const speakerSchema = limitedText(TEXT_LIMITS.chatSpeaker).optional();

const statementChatSchema = z.object({
  /** When the text is a pasted chat: the speaker's name under which its author appears. */
  chatSpeaker: speakerSchema,
  /** When that chat is a group's: the name under which the author's partner appears. */
  chatPartner: speakerSchema,
  exhibit: newExhibitSchema.nullish(),
});
export type StatementChat = z.infer<typeof statementChatSchema>;

const labelSchema = limitedText(TEXT_LIMITS.label);

/** What a case is called, and what it calls its parties. */
export const caseWordingSchema = z
  .object({
    title: titleSchema,
    labelA: labelSchema.default(DEFAULT_LABELS.A),
    labelB: labelSchema.default(DEFAULT_LABELS.B),
  })
  .refine(({ labelA, labelB }) => !isSameName(labelA, labelB), {
    path: ['labelB'],
    params: { mustDifferFrom: 'labelA' },
  });
export type CaseWording = z.infer<typeof caseWordingSchema>;

export const newCaseSchema = caseWordingSchema.safeExtend({
  story: statementTextSchema,
  ...statementChatSchema.shape,
  mode: modeSchema.default('normal'),
  visibility: visibilitySchema.default('private'),
});
export type NewCase = z.infer<typeof newCaseSchema>;

/** The partner lets jurors read their words, whenever the case is public. */
export const consentSchema = z.object({ mayPublish: z.boolean() });

export const partnerStatementSchema = z.object({
  mayPublish: consentSchema.shape.mayPublish.optional().describe('False unless given'),
  text: statementTextSchema,
  ...statementChatSchema.shape,
});
export type PartnerStatement = z.infer<typeof partnerStatementSchema>;

export const inviteAnswerSchema = partnerStatementSchema.extend({
  ifPrivate: z.boolean().optional().describe('Refuse with `wrongState` if the case is public'),
});
export type InviteAnswer = z.infer<typeof inviteAnswerSchema>;

export const caseChangesSchema = z
  .object({
    visibility: visibilitySchema,
    title: titleSchema,
    labelA: labelSchema,
    labelB: labelSchema,
  })
  .partial();
export type CaseChanges = z.infer<typeof caseChangesSchema>;

export const caseListQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['mine', 'public']).default('mine'),
  sort: z.enum(['newest', 'votes']).default('newest'),
});
export type CaseListQuery = z.infer<typeof caseListQuerySchema>;

const caseRoleSchema = z.enum(['owner', 'partner', 'juror']);
export type CaseRole = z.infer<typeof caseRoleSchema>;

const hearingStageSchema = z.enum(['queued', 'loadingModel', 'recording', 'weighing', 'writing']);
export type HearingStage = z.infer<typeof hearingStageSchema>;

const hearingProgressSchema = z.object({
  stage: hearingStageSchema,
  /** While queued: how many requests stand before this one. */
  ahead: z.int(),
  /** Empty in a second hearing. */
  draft: verdictDraftSchema,
});
export type HearingProgress = z.infer<typeof hearingProgressSchema>;

/** A case as one reader may see it. What is withheld from them is null. */
export const caseSchema = z
  .object({
    id: idSchema,
    caseNo: z.string(),
    title: z.string(),
    story: z.string().nullable(),
    /** The neutral account that the partner gets in place of the story. */
    summary: z.string().nullable(),
    partnerStatement: z.string().nullable(),
    /** The partner lets jurors read their words. The owner learns it with version 2. */
    mayPublish: z.boolean().nullable(),
    exhibits: z.array(exhibitSchema),
    /** A party's own answer to whether jurors may read the chats. Null while there is none to give. */
    mayPublishExhibits: z.boolean().nullable(),
    labelA: z.string(),
    labelB: z.string(),
    mode: modeSchema,
    visibility: visibilitySchema,
    state: caseStateSchema,
    role: caseRoleSchema,
    /** Null for the partner of a private case, who could otherwise trace the owner's posts. */
    owner: jurorSchema.nullable(),
    hidden: z.boolean(),
    verdict: verdictSchema.nullable(),
    /** Version 1's ratio, once the partner has answered. */
    firstRatio: ratioSchema.nullable(),
    safety: safetyNoticeSchema.nullable(),
    failure: aiFailureSchema.nullable(),
    progress: hearingProgressSchema.nullable(),
    /** The newest link, while the owner waits for an answer. */
    invite: z
      .object({
        createdAt: instantSchema,
        expiresAt: instantSchema,
        /** Since it was made, the partner has said that they would rather talk. */
        wantsToTalk: z.boolean(),
      })
      .nullable(),
    /** One entry per reconciliation step of `verdict`. */
    ticks: z.array(z.object({ done: z.boolean(), canTick: z.boolean() })).nullable(),
    makingUp: makingUpSchema.nullable(),
    /** The reader's words for a step, the rule or a note that brought `safety`. Nobody else reads them. */
    heldWords: z.string().nullable(),
    /** For the owner: the case that they said this one repeats. */
    earlierCaseId: idSchema.nullable(),
    /** For the owner. */
    amendment: amendmentSchema.nullable(),
    /** For the two parties, from version 2. */
    factNotes: z.array(factNoteSchema).nullable(),
    /** What the server would let this reader do now. */
    can: z.object({
      retry: z.boolean(),
      amend: z.boolean(),
      invite: z.boolean(),
      replay: z.boolean(),
      publish: z.boolean(),
      vote: z.boolean(),
    }),
    replayCount: z.int(),
    voteCount: z.int(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Case' });
export type Case = z.infer<typeof caseSchema>;
