CREATE TABLE "deleted_tokens" (
	"refresh_hash" text PRIMARY KEY NOT NULL,
	"expires_on" date NOT NULL
);
