ALTER TABLE "statements" ADD COLUMN "chat_partner" text;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "exhibit" jsonb;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "may_publish_exhibits" boolean DEFAULT false NOT NULL;