import * as z from 'zod';
import { idSchema, instantSchema, sideSchema } from './common';
import { aiFailureSchema } from './errors';

const replayMessageSchema = z.object({
  sender: sideSchema,
  text: z.string(),
  /** `HH:mm`. A time earlier than the one before it falls on the next day. */
  time: z.string(),
  /** False when no statement gives the time, so that it is reconstructed. */
  timeGiven: z.boolean(),
  /** `YYYY-MM-DD`, where the chat gives it. */
  day: z.string().optional(),
  /** On a message of an exhibit: who filed it, and so could have edited it. */
  suppliedBy: sideSchema.optional(),
  /** The words stand in a statement as a quotation, or in an exhibit. */
  quoted: z.boolean(),
  /** On the turning point alone: what could have been said. */
  instead: z.string().nullable(),
  /** What happened before this message, which nobody would text. */
  caption: z.string().nullable(),
  /** On the last message alone: what happened after it. */
  epilogue: z.string().nullable(),
});
export type ReplayMessage = z.infer<typeof replayMessageSchema>;

export const replaySchema = z
  .object({
    id: idSchema,
    caseId: idSchema,
    /** The verdict whose record it was made from. */
    verdictVersion: z.int(),
    messages: z.array(replayMessageSchema),
    createdAt: instantSchema,
  })
  .meta({ id: 'ChatReplay' });
export type Replay = z.infer<typeof replaySchema>;

export const replayListSchema = z.object({
  /** Oldest first. */
  items: z.array(replaySchema),
  nextCursor: z.null(),
  remaining: z.int(),
  pending: z.int(),
  /** Why the latest try gave no replay. */
  failure: aiFailureSchema.nullable(),
});
export type ReplayList = z.infer<typeof replayListSchema>;
