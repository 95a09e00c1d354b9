ALTER TABLE "cases" ADD COLUMN "wording_safety_kind" text;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "withheld" jsonb DEFAULT '[]'::jsonb NOT NULL;