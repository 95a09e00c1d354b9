import * as z from 'zod';

/** `abuse` covers violence, threats, sexual coercion, stalking and coercive control. */
export const safetyKindSchema = z.enum(['selfHarm', 'abuse']);
export type SafetyKind = z.infer<typeof safetyKindSchema>;

/** Abuse outranks self-harm. */
export function gravest(...kinds: (SafetyKind | null | undefined)[]): SafetyKind | null {
  return safetyKindSchema.options.findLast((kind) => kinds.includes(kind)) ?? null;
}

const helplineSchema = z.object({
  purpose: z.enum(['crisis', 'abuse', 'youth', 'emergency', 'directory']),
  name: z.string(),
  phone: z.string().nullable(),
  url: z.string().nullable(),
});
export type Helpline = z.infer<typeof helplineSchema>;

export const safetyNoticeSchema = z
  .object({ kind: safetyKindSchema, helplines: z.array(helplineSchema) })
  .meta({ id: 'SafetyNotice' });
export type SafetyNotice = z.infer<typeof safetyNoticeSchema>;
