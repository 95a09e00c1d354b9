import type {
  Comment,
  Me,
  NewPost,
  Page,
  Post,
  ReportTargetType,
  Tally,
  VoteChoice,
} from '@couple-verdict/contract';
import { sql } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { succeeded, type Client, type Reply } from './client';
import type { Actor, TestServer } from './testServer';

export function members(server: TestServer, count: number): Promise<Actor[]> {
  return Promise.all(Array.from({ length: count }, () => server.member()));
}

export async function jurorNoOf(client: Client): Promise<number> {
  return (await succeeded(client.get<Me>('/me'))).jurorNo;
}

export function posted(author: Client, form: Partial<NewPost> = {}): Promise<Post> {
  return succeeded(
    author.post<Post>('/posts', { title: 'First dates', body: 'Who should pay?', ...form }),
  );
}

/** `path` is the case's or the post's. */
export function commented(author: Client, path: string, text = 'Talk it over.'): Promise<Comment> {
  return succeeded(author.post<Comment>(`${path}/comments`, { text }));
}

export function vote(juror: Client, caseId: string, choice: VoteChoice): Promise<Reply<Tally>> {
  return juror.post<Tally>(`/cases/${caseId}/votes`, { choice });
}

export function report(
  reporter: Client,
  targetType: ReportTargetType,
  targetId: string,
  reason = 'abuse',
): Promise<Reply<unknown>> {
  return reporter.post('/reports', { targetType, targetId, reason });
}

export async function reportedBy(
  reporters: Client[],
  targetType: ReportTargetType,
  targetId: string,
): Promise<void> {
  await Promise.all(reporters.map((reporter) => succeeded(report(reporter, targetType, targetId))));
}

/** Every page of a list. */
export async function listed<Item>(reader: Client, path: string, cursor = ''): Promise<Item[]> {
  const { items, nextCursor } = await succeeded(
    reader.get<Page<Item>>(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`),
  );
  return nextCursor ? [...items, ...(await listed<Item>(reader, path, nextCursor))] : items;
}

export async function listedIds(reader: Client, path: string): Promise<string[]> {
  return (await listed<{ id: string }>(reader, path)).map(({ id }) => id);
}

/** The cases, posts and games whose stored counts differ from a fresh count of the rows. */
export function miscounted(db: Db): Promise<{ id: unknown }[]> {
  return db.select({ id: sql`id` }).from(sql`(
    select id from cases where vote_count <> (select count(*) from votes where case_id = cases.id)
    union all
    select id from posts
    where comment_count <> (select count(*) from comments where post_id = posts.id and not hidden)
    union all
    select id from balance_games where (votes_a, votes_b) <> (
      select count(*) filter (where choice = 'A'), count(*) filter (where choice = 'B')
      from balance_votes where game_id = balance_games.id)
    union all
    select case_id from vote_tallies stored
    full join (select case_id, gender, age_band, choice, count(*) from votes group by 1, 2, 3, 4) fresh
      using (case_id, gender, age_band, choice)
    where stored.count is distinct from fresh.count
  ) wrong`);
}
