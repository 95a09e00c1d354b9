import { TEXT_LIMITS, type ErrorReply } from '@couple-verdict/contract';
import type { Context } from 'hono';
import type { Caller, Gate } from '../accounts/access';
import { safetyNotice } from '../../safety/helplines';
import { screenText } from '../../safety/screen';

/** Bounds the work that an oversized text can cause. */
const LONGEST_SCREENED = 3 * TEXT_LIMITS.statement.max;

async function addNotice(c: Context<{ Variables: { caller: Caller } }>): Promise<void> {
  // The body may be the very thing that was refused, so nothing is assumed of it.
  const body: unknown = await c.req.json().catch(() => null);
  const texts = Object.values(body ?? {}).filter((value) => typeof value === 'string');
  const disclosure = screenText(texts.join('\n\n').slice(0, LONGEST_SCREENED));
  if (!disclosure) return;
  const { error } = (await c.res.json()) as ErrorReply;
  const safety = safetyNotice(disclosure.kind, c.var.caller);
  c.res = Response.json({ error, safety }, { status: c.res.status });
}

/** Someone whose text tells of danger gets the helplines, whatever the request is refused for. */
export function withNoticeOnRefusal({ security, middleware: [admit] }: Gate<Caller>): Gate<Caller> {
  return {
    security,
    middleware: [
      async (c, next): Promise<void> => {
        await admit(c, next);
        if (c.error) await addNotice(c);
      },
    ],
  };
}
