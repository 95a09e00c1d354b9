import { createHmac } from 'node:crypto';
import { randomToken } from '../secrets';
import { single, type Db } from './database';
import { serverSecrets } from './tables';

/** A hash that cannot be recomputed without the server's secret. */
export type KeyedHash = (value: string) => string;

/** The secret is made on first start and kept in the database, so all its servers share it. */
export async function loadKeyedHash(db: Db): Promise<KeyedHash> {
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
