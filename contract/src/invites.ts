import * as z from 'zod';
import { idSchema, instantSchema } from './common';

/** The app's pages live under this path, clear of the API's routes. */
export const APP_PATH = '/app';
export const INVITE_PATH = `${APP_PATH}/invite`;
export const APP_SCHEME = 'coupleverdict';

/** The tokens of a case's links share this many first characters, so that one draft serves them all. */
export const TOKEN_CASE_PART = 8;

export const inviteSchema = z
  .object({
    token: z.string(),
    url: z.string(),
    expiresAt: instantSchema,
    /** The link points at loopback, so it opens only on the server's own computer. */
    localOnly: z.boolean(),
  })
  .meta({ id: 'Invite' });
export type Invite = z.infer<typeof inviteSchema>;

export const invitePreviewSchema = z
  .object({
    status: z.enum(['open', 'expired', 'used', 'own']),
    title: z.string().optional(),
    summary: z.string().optional(),
    questions: z.array(z.string()).optional(),
    isPublic: z.boolean().optional(),
    /** The owner has been told that the partner would rather talk. */
    wantsToTalk: z.boolean().optional(),
    /** Given to the two parties only. */
    caseId: idSchema.optional(),
  })
  .meta({ id: 'InvitePreview' });
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

/** What an open link would show, and what its owner may let the partner read after answering. */
export const inviteRehearsalSchema = invitePreviewSchema
  .extend({
    /** Version 1's facts, in order. `keptBack` is the owner's latest choice. */
    facts: z.array(
      z.object({
        text: z.string(),
        keptBack: z.boolean(),
        /** The number of the exhibit's message that it quotes. */
        message: z.int().optional(),
      }),
    ),
    /** Given when the owner filed one, with their latest choice. */
    exhibit: z.object({ keptBack: z.boolean() }).optional(),
    /** Stands in for the summary and the questions once any fact is kept back. */
    stockSummary: z.string(),
  })
  .meta({ id: 'InviteRehearsal' });
export type InviteRehearsal = z.infer<typeof inviteRehearsalSchema>;

export const newInviteSchema = z.object({
  /** Places in the rehearsal's `facts`, counted from 0. Without it no fact is shared. */
  sharedFacts: z.array(z.int().min(0)).optional(),
  /** Lets the partner read the owner's exhibit, less the messages of facts that are kept back. */
  shareExhibit: z.boolean().optional(),
});
export type NewInvite = z.infer<typeof newInviteSchema>;
