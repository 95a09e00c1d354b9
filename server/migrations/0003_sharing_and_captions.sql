ALTER TABLE "cases" ADD COLUMN "sharing" jsonb DEFAULT '{"facts":[],"summary":true}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "sharing" jsonb DEFAULT '{"facts":[],"summary":true}'::jsonb NOT NULL;--> statement-breakpoint
UPDATE "replays" SET "messages" = (
	SELECT coalesce(jsonb_agg('{"timeGiven": false, "caption": null, "epilogue": null}'::jsonb || "message" ORDER BY "place"), '[]')
	FROM jsonb_array_elements("messages") WITH ORDINALITY AS "stored"("message", "place")
);
