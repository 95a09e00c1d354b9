import { and, eq, ne } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { users, type User } from './tables';

const GMAIL = /^(gmail|googlemail)\.com$/;

/** One spelling for all that reach the same inbox: a `+tag` never counts, nor do Gmail's dots. */
export function mailboxOf(email: string): string {
  const [name = '', domain = ''] = email.replace(/\+[^@]*@/, '@').split('@');
  return GMAIL.test(domain) ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}

/** The ids of the other accounts at this user's mailbox. */
export async function aliasesOf(db: Db, { id, mailboxKey }: User): Promise<string[]> {
  if (!mailboxKey) return [];
  const aliases = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.mailboxKey, mailboxKey), ne(users.id, id)));
  return aliases.map((alias) => alias.id);
}
