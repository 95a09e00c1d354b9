-- Counts are kept by triggers, so that they follow cascading deletes and console edits too.
-- They fire per statement, so deleting a case with 50,000 votes runs one once.
create function count_votes() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then
    update vote_tallies t set count = t.count - gone.count
    from (select case_id, gender, age_band, choice, count(*) from removed group by 1, 2, 3, 4) gone
    where (t.case_id, t.gender, t.age_band, t.choice)
      = (gone.case_id, gone.gender, gone.age_band, gone.choice);
    delete from vote_tallies where count = 0 and case_id in (select case_id from removed);
  end if;
  if tg_op <> 'DELETE' then
    insert into vote_tallies (case_id, gender, age_band, choice, count)
    select case_id, gender, age_band, choice, count(*) from added group by 1, 2, 3, 4
    on conflict (case_id, gender, age_band, choice)
      do update set count = vote_tallies.count + excluded.count;
  end if;

  if tg_op = 'INSERT' then
    update cases set vote_count = vote_count + cast_now.count
    from (select case_id, count(*) from added group by 1) cast_now where id = cast_now.case_id;
  elsif tg_op = 'DELETE' then
    update cases set vote_count = vote_count - gone.count
    from (select case_id, count(*) from removed group by 1) gone where id = gone.case_id;
  end if;
  return null;
end $$;
--> statement-breakpoint
create trigger votes_added after insert on votes
referencing new table as added for each statement execute function count_votes();
--> statement-breakpoint
create trigger votes_changed after update on votes
referencing old table as removed new table as added for each statement execute function count_votes();
--> statement-breakpoint
create trigger votes_removed after delete on votes
referencing old table as removed for each statement execute function count_votes();
--> statement-breakpoint
create function count_comments() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    update posts set comment_count = comment_count + written.count
    from (select post_id, count(*) from added where not hidden group by 1) written
    where id = written.post_id;
  elsif tg_op = 'DELETE' then
    update posts set comment_count = comment_count - gone.count
    from (select post_id, count(*) from removed where not hidden group by 1) gone
    where id = gone.post_id;
  else
    update posts set comment_count = comment_count + old.hidden::int - new.hidden::int
    where id = new.post_id;
  end if;
  return null;
end $$;
--> statement-breakpoint
create trigger comments_added after insert on comments
referencing new table as added for each statement execute function count_comments();
--> statement-breakpoint
create trigger comments_removed after delete on comments
referencing old table as removed for each statement execute function count_comments();
--> statement-breakpoint
create trigger comment_hidden_or_restored after update of hidden on comments
for each row when (old.hidden <> new.hidden) execute function count_comments();
--> statement-breakpoint
-- Keeps each game's tally equal to its votes, also when a deleted account takes its votes along.
create function count_balance_votes() returns trigger language plpgsql as $$
declare
  direction integer := case tg_op when 'INSERT' then 1 else -1 end;
  vote record;
begin
  -- In one order, so that two accounts deleted at once cannot deadlock.
  for vote in select game_id, choice from changed order by game_id loop
    update balance_games
    set votes_a = votes_a + direction * (vote.choice = 'A')::integer,
        votes_b = votes_b + direction * (vote.choice = 'B')::integer
    where id = vote.game_id;
  end loop;
  return null;
end $$;
--> statement-breakpoint
create trigger balance_votes_added after insert on balance_votes
referencing new table as changed for each statement execute function count_balance_votes();
--> statement-breakpoint
create trigger balance_votes_removed after delete on balance_votes
referencing old table as changed for each statement execute function count_balance_votes();
--> statement-breakpoint
-- A juror who turns out to be the partner loses the vote that they cast before answering.
create function withdraw_party_vote() returns trigger language plpgsql as $$
begin
  delete from votes where case_id = new.case_id and user_id = new.author_id;
  return null;
end $$;
--> statement-breakpoint
create trigger juror_became_partner after insert or update of author_id on statements
for each row when (new.side = 'B' and new.author_id is not null) execute function withdraw_party_vote();
--> statement-breakpoint
-- A cascade reaches a vote before the case that counts it, the reverse of every other write, and
-- would deadlock with them. So an account's deletion first locks each case and post that it will
-- touch, in one order. Deletions then take turns, for the rows that two accounts share.
create function lock_before_leaving() returns trigger language plpgsql as $$
begin
  perform from cases where id = any (array(
    select case_id from statements where author_id = old.id
    union select case_id from votes where user_id = old.id
    union select case_id from comments where author_id = old.id
    union select case_id from reports where reporter_id = old.id
  )) order by id for no key update;
  perform from posts where id = any (array(
    select id from posts where author_id = old.id
    union select post_id from comments where author_id = old.id
    union select post_id from reports where reporter_id = old.id
  )) order by id for no key update;
  perform pg_advisory_xact_lock(hashtext('couple-verdict account deletion'));
  return old;
end $$;
--> statement-breakpoint
create trigger account_leaving before delete on users
for each row execute function lock_before_leaving();
