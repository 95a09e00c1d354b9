import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import type { Settings } from '../settings';

/** Each trusted proxy appends its peer to `X-Forwarded-For`. Entries further left are the client's own claim. */
export function clientAddress(c: Context, { TRUSTED_PROXIES }: Settings): string {
  const peer = getConnInfo(c).remote.address ?? '';
  const hops = [...(c.req.header('X-Forwarded-For')?.split(',') ?? []), peer];
  return hops.at(-1 - TRUSTED_PROXIES)?.trim() ?? peer;
}
