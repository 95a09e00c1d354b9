import { createHash, createHmac, randomBytes } from 'node:crypto';
import { single, type Db } from './database/database';
import { serverSecrets } from './database/tables';

/** 32 letters and digits: a messenger can drop punctuation from the end of a link. */
export function randomToken(): string {
  return randomBytes(16).toString('hex');
}

/** For values too random to guess, which need no key. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** The secret is made on first start and kept in the database, so all its servers share it. */
export async function loadKeyedHash(db: Db): Promise<(value: string) => string> {
  const name = 'hashKey';
  const secret = single(
    await db
      .insert(serverSecrets)
      .values({ name, value: randomToken() })
      .onConflictDoUpdate({ target: serverSecrets.name, set: { name } })
      .returning(),
  );
  return (value) => createHmac('sha256', secret.value).update(value).digest('base64url');
}
