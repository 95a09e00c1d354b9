import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import type { Settings } from '../settings';

/** One IPv6 subscriber commonly holds a whole /56, and can send from any address in it. */
const NETWORK_BYTES = 56 / 8;
/** Some proxies add the client's port, which differs for each connection. */
const WITH_PORT = /^(?:\[(.+)\](?::\d+)?|([\d.]+):\d+)$/;

function networkOf(hop: string): string | null {
  const address = hop.trim().replace(WITH_PORT, '$1$2');
  if (!ipaddr.isValid(address)) return null;
  return ipaddr.process(address).toByteArray().slice(0, NETWORK_BYTES).join('.');
}

/** Each trusted proxy appends its peer to `X-Forwarded-For`. Entries further left are the client's own claim. */
export function clientAddress(c: Context, { TRUSTED_PROXIES }: Settings): string {
  const peer = getConnInfo(c).remote.address ?? '';
  const hops = [...(c.req.header('X-Forwarded-For')?.split(',') ?? []), peer];
  return networkOf(hops.at(-1 - TRUSTED_PROXIES) ?? '') ?? networkOf(peer) ?? peer;
}
