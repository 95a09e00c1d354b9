ALTER TABLE "comments" ADD COLUMN "follows_answer" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "cases" ADD COLUMN "partner_wants_to_talk" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "former_author_id" uuid;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "may_publish" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "statements" ADD CONSTRAINT "statements_former_author_id_users_id_fk" FOREIGN KEY ("former_author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "statements_former_author_id_index" ON "statements" USING btree ("former_author_id") WHERE former_author_id is not null;--> statement-breakpoint
-- Words that were already public stay so, unless their author has reported the case.
update statements set may_publish = true
from cases join verdicts on verdicts.case_id = cases.id and version = 2
where statements.case_id = cases.id and side = 'B' and safety_kind is null and visibility = 'public'
  and not exists (
    select from reports
    where target_type = 'case' and target_id = cases.id and reporter_id = statements.author_id
  );
--> statement-breakpoint
update comments set follows_answer = true
from verdicts join statements on statements.case_id = verdicts.case_id and side = 'B'
where comments.case_id = verdicts.case_id and version = 2 and safety_kind is null
  and coalesce(edited_at, comments.created_at) >= verdicts.created_at;
--> statement-breakpoint
-- However a statement loses its author, nobody is left who could take its consent back.
create function withdraw_consent() returns trigger language plpgsql as $$
begin
  new.may_publish := false;
  return new;
end $$;
--> statement-breakpoint
create trigger statement_lost_author before update of author_id on statements
for each row when (new.author_id is null) execute function withdraw_consent();
--> statement-breakpoint
-- A guest who left a case may sign in to an account that has voted on it.
create or replace function withdraw_party_vote() returns trigger language plpgsql as $$
declare
  party_id uuid := coalesce(new.author_id, new.former_author_id);
begin
  delete from votes where case_id = new.case_id and user_id = any (array(
    select party_id
    union select alias.id from users alias join users party using (mailbox_key) where party.id = party_id
  ));
  return null;
end $$;
--> statement-breakpoint
create trigger juror_had_left_case after update of former_author_id on statements
for each row when (new.former_author_id is not null) execute function withdraw_party_vote();
