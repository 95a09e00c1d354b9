import { REGION_HEADER } from '@couple-verdict/contract';
import type { Context, MiddlewareHandler } from 'hono';
import { ApiError } from '../../platform/http/apiError';
import type { Services } from '../services';
import type { User } from './tables';
import { signedInUserOf, type SignedInUser } from './tokens';

/** The account behind a request, with the country that its device reports. */
export type Caller = SignedInUser & { region: string | null };

/** Spread into a route: it documents the need for a token, and sets `c.var.caller`. */
export interface Gate<Who> {
  security: Record<string, string[]>[];
  middleware: [MiddlewareHandler<{ Variables: { caller: Who } }>];
}

export interface Gates {
  /** No token is needed, but one that is sent must be good. */
  optional: Gate<Caller | null>;
  anyAccount: Gate<Caller>;
  /** Guests too. A case's routes take this, so that a private one is not found for a guest either. */
  onboarded: Gate<Caller>;
  /** Onboarded and signed in. */
  member: Gate<Caller>;
}

export function isGuest(user: User): boolean {
  return user.mailboxKey === null;
}

function assertOnboarded(user: User): void {
  if (!user.noticeAcceptedAt) throw new ApiError('onboardingRequired');
}

export function assertMember(user: User): void {
  assertOnboarded(user);
  if (isGuest(user)) throw new ApiError('signInRequired');
}

export function regionOf(c: Context): string | null {
  const firstLanguage = /^[a-z]{2,3}(?:-[a-z]{4})?-([a-z]{2})\b/i.exec(
    c.req.header('Accept-Language') ?? '',
  );
  return (c.req.header(REGION_HEADER) || firstLanguage?.[1])?.toUpperCase() ?? null;
}

export function bearerToken(c: Context): string | undefined {
  return /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
}

export function gates(services: Services): Gates {
  async function identify(c: Context): Promise<Caller> {
    const token = bearerToken(c);
    const user = token ? await signedInUserOf(services, token) : null;
    if (!user) throw new ApiError('unauthenticated');
    if (c.req.method !== 'GET') await services.rateLimits.spend('writesPerAccount', user.id);
    return { ...user, region: regionOf(c) };
  }

  function requiring(check?: (user: User) => void): Gate<Caller> {
    return {
      security: [{ bearer: [] }],
      middleware: [
        async (c, next): Promise<void> => {
          const caller = await identify(c);
          check?.(caller);
          c.set('caller', caller);
          await next();
        },
      ],
    };
  }

  return {
    optional: {
      security: [{ bearer: [] }, {}],
      middleware: [
        async (c, next): Promise<void> => {
          c.set('caller', c.req.header('Authorization') ? await identify(c) : null);
          await next();
        },
      ],
    },
    anyAccount: requiring(),
    onboarded: requiring(assertOnboarded),
    member: requiring(assertMember),
  };
}
