ALTER TABLE "cases" ADD COLUMN "amendment" jsonb;--> statement-breakpoint
ALTER TABLE "party_records" ADD COLUMN "fact_notes" jsonb DEFAULT '[]'::jsonb NOT NULL;