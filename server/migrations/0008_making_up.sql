CREATE TABLE "joint_records" (
	"case_id" uuid PRIMARY KEY NOT NULL,
	"done_steps" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"rule" text,
	"rule_agreed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "party_records" (
	"case_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"rewordings" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"proposed_rule" text,
	"check_in" jsonb,
	"held_words" text,
	"safety_kind" text,
	CONSTRAINT "party_records_case_id_user_id_pk" PRIMARY KEY("case_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "cases" ADD COLUMN "earlier_case_id" uuid;--> statement-breakpoint
ALTER TABLE "joint_records" ADD CONSTRAINT "joint_records_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "party_records" ADD CONSTRAINT "party_records_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "party_records" ADD CONSTRAINT "party_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "party_records_user_id_index" ON "party_records" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_earlier_case_id_cases_id_fk" FOREIGN KEY ("earlier_case_id") REFERENCES "public"."cases"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cases_earlier_case_id_index" ON "cases" USING btree ("earlier_case_id") WHERE earlier_case_id is not null;--> statement-breakpoint
-- Ticks move from the verdict to the case. Their time was not kept.
insert into joint_records (case_id, done_steps)
select case_id, jsonb_agg(jsonb_build_object('verdictId', id, 'position', place, 'doneAt', null))
from verdicts, jsonb_array_elements(done_steps) as place
group by case_id;
--> statement-breakpoint
ALTER TABLE "verdicts" DROP COLUMN "done_steps";
--> statement-breakpoint
-- What a party wrote belongs to whoever holds their statement, so it moves or goes when its author does.
create function move_party_record() returns trigger language plpgsql as $$
begin
  if new.author_id is null then
    delete from party_records where case_id = old.case_id and user_id = old.author_id;
  else
    update party_records set user_id = new.author_id
    where case_id = old.case_id and user_id = old.author_id;
  end if;
  return null;
end $$;
--> statement-breakpoint
create trigger party_changed_hands after update of author_id on statements
for each row execute function move_party_record();
