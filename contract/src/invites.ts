import * as z from 'zod';
import { idSchema, instantSchema } from './common';

/** The app's pages live under this path, clear of the API's routes. */
export const APP_PATH = '/app';
export const INVITE_PATH = `${APP_PATH}/invite`;
export const APP_SCHEME = 'coupleverdict';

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
    /** Given to the two parties only. */
    caseId: idSchema.optional(),
  })
  .meta({ id: 'InvitePreview' });
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
