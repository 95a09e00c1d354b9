import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { openInMemory } from '../../../platform/database/embedded';
import { migrate } from '../../../platform/database/migrations';
import { MIGRATIONS_DIR } from '../../../platform/paths';
import { comments } from '../../community/comments/tables';
import { statements } from '../cases/tables';

const journal = JSON.parse(readFileSync(join(MIGRATIONS_DIR, 'meta/_journal.json'), 'utf8'));
const BEFORE_CONSENT = journal.entries.findIndex(({ tag }: { tag: string }) =>
  tag.endsWith('partner_consent'),
);

/** Each case is named by its title, which its statement and its comments repeat. */
const OLD_ROWS = [
  `users (id) values (md5('owner')::uuid), (md5('partner')::uuid)`,
  `cases (id, owner_id, title, label_a, label_b, mode, visibility, state, hidden)
   select md5(title)::uuid, md5('owner')::uuid, title, 'Me', 'Partner', 'normal', visibility, state, hidden
   from (values ('public', 'public', 'final', false), ('private', 'private', 'final', false),
     ('unheard', 'public', 'failed', false), ('hidden', 'public', 'final', true),
     ('objected', 'public', 'final', true)) old (title, visibility, state, hidden)`,
  `statements (case_id, side, author_id, text) select id, 'B', md5('partner')::uuid, title from cases`,
  `verdicts (case_id, version, ruling, created_at) select id, 2, '{}', '2027-01-02' from cases where state = 'final'`,
  `reports (target_type, target_id, case_id, reporter_id, reporter_key, reason)
   select 'case', id, id, md5('partner')::uuid, 'key', 'privacy' from cases where title = 'objected'`,
  `comments (case_id, author_id, text, created_at, edited_at)
   select id, md5('owner')::uuid, title || ' ' || name, written::date, edited::date
   from cases, (values ('before', '2027-01-01', null), ('edited', '2027-01-01', '2027-01-03'),
     ('after', '2027-01-03', null)) old (name, written, edited)
   where title in ('public', 'unheard')`,
];

it('keeps public only the words that already were, and marks the comments that followed them', async () => {
  const { db, close } = await openInMemory(async (old) => {
    await migrate(old, BEFORE_CONSENT);
    for (const rows of OLD_ROWS) await old.execute(sql.raw(`insert into ${rows}`));
    await migrate(old);
  });
  onTestFinished(close);
  const textsOf = (rows: { text: string }[]) => rows.map(({ text }) => text).sort();

  const agreed = await db
    .select()
    .from(statements)
    .where(sql`may_publish`);
  const marked = await db
    .select()
    .from(comments)
    .where(sql`follows_answer`);

  expect(textsOf(agreed)).toEqual(['hidden', 'public']);
  expect(textsOf(marked)).toEqual(['public after', 'public edited']);
});
