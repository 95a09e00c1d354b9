import {
  idSchema,
  plainDisclosure,
  safetyNotice,
  textsIn,
  type ErrorReply,
} from '@couple-verdict/contract';
import type { MiddlewareHandler } from 'hono';
import { regionOf, type Caller, type Gate } from '../accounts/access';
import type { Services } from '../services';
import { readAtOnce } from './readAtOnce';

type Admit = Gate<Caller>['middleware'][0];

function addNotice(services: Services): MiddlewareHandler {
  return async (c, next) => {
    await next();
    if (!c.error) return;
    // The body may be the very thing that was refused, so nothing is assumed of it.
    const body: unknown = await c.req.json().catch(() => null);
    const { error } = (await c.res.clone().json()) as ErrorReply;
    const kind =
      error.code === 'otherLanguage'
        ? await readAtOnce(services, c.req.path, textsIn(body))
        : plainDisclosure(body);
    if (!kind) return;
    // The gate itself may have refused, before it knew the caller.
    const caller = c.get('caller') as Caller | undefined;
    const { data: caseId } = idSchema.safeParse(/^\/cases\/([^/]+)/.exec(c.req.path)?.[1]);
    if (caller && caseId) await services.holdings.noteSafetyNotice(services.db, caller.id, caseId);
    const reader = caller ?? { region: regionOf(c), ageBand: null };
    c.res = Response.json({ error, safety: safetyNotice(kind, reader) }, { status: c.res.status });
  };
}

/** Someone whose text tells of danger gets the helplines, whatever the request is refused for. */
export function withNoticeOnRefusal(
  services: Services,
  { security, middleware: [admit] }: Gate<Caller>,
): Pick<Gate<Caller>, 'security'> & { middleware: [Admit, Admit] } {
  return { security, middleware: [addNotice(services), admit] };
}
