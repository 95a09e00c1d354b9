-- Everything with a report, and everything hidden, since an item outlasts reporters who leave.
create view reported_items as
with reported as (
  select target_type, target_id, count(*)::int as reports, bool_and(upheld) as reviewed,
    max(created_at) as last_reported_at, string_agg(reason, E'\n' order by created_at) as reasons
  from reports group by 1, 2
), out_of_view (target_type, target_id, hidden, upheld) as (
  select 'case', id, hidden, upheld from cases where hidden
  union all select 'post', id, hidden, upheld from posts where hidden
  union all select 'comment', id, hidden, upheld from comments where hidden
)
select target_type, target_id, coalesce(hidden, false) as hidden,
  coalesce(reviewed, upheld, false) as reviewed, coalesce(reports, 0) as reports, last_reported_at,
  reasons, users.juror_no, item.case_id, item.content
from reported full join out_of_view using (target_type, target_id)
cross join lateral (
  -- A partner's statement is left out until the second verdict, as it is for every other reader.
  select owner_id, id, title || E'\n\n' || (
    select string_agg(side || ': ' || text, E'\n\n' order by side) from statements
    where case_id = cases.id
      and (side = 'A' or exists (select from verdicts where case_id = cases.id and version = 2))
  ) from cases where target_type = 'case' and id = target_id
  union all
  select author_id, null, title || E'\n\n' || body
  from posts where target_type = 'post' and id = target_id
  union all
  select author_id, case_id, text from comments where target_type = 'comment' and id = target_id
  union all
  (select null, case_id, jsonb_pretty(ruling)
  from verdicts where target_type = 'verdict' and case_id = target_id order by version desc limit 1)
  union all
  select null, case_id, (
    select string_agg(concat(message ->> 'sender', ': ', message ->> 'text',
      E'\n  instead: ' || (message ->> 'instead')), E'\n')
    from jsonb_array_elements(messages) message
  ) from replays where target_type = 'replay' and id = target_id
  union all
  select null, null, (
    select jsonb_pretty(jsonb_agg(answer order by turn))
    from counsel_exchanges where thread_id = target_id
  ) where target_type = 'counsel'
) item (author_id, case_id, content)
left join users on users.id = item.author_id
order by last_reported_at nulls first;
--> statement-breakpoint
-- False when there is no such case, post or comment.
create function set_hidden(item_type text, item_id uuid, to_hide boolean) returns boolean
language plpgsql as $$
begin
  case item_type
    when 'case' then update cases set hidden = to_hide, upheld = to_hide where id = item_id;
    when 'post' then update posts set hidden = to_hide, upheld = to_hide where id = item_id;
    when 'comment' then
      -- The post that counts it is locked first, as the server does.
      perform from posts where id = (select post_id from comments where id = item_id) for no key update;
      update comments set hidden = to_hide, upheld = to_hide where id = item_id;
    else return false;
  end case;
  return found;
end $$;
--> statement-breakpoint
create function hide_item(item_type text, item_id uuid) returns text language plpgsql as $$
begin
  if item_type not in ('case', 'post', 'comment') then
    raise 'Only a case, a post or a comment can be hidden.';
  elsif not set_hidden(item_type, item_id, true) then
    raise 'There is no % with the id %.', item_type, item_id;
  end if;
  update reports set upheld = true where target_type = item_type and target_id = item_id;
  return 'hidden';
end $$;
--> statement-breakpoint
create function restore_item(item_type text, item_id uuid) returns text language plpgsql as $$
declare
  is_content boolean := set_hidden(item_type, item_id, false);
begin
  delete from reports where target_type = item_type and target_id = item_id;
  if not (is_content or found) then
    raise 'There is no reported % with the id %.', item_type, item_id;
  end if;
  return 'restored';
end $$;
