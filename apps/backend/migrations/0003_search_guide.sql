CREATE TABLE "search_writers" (
	"writer" "xid8" PRIMARY KEY DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
DROP INDEX "search_keys_by_stem_3";--> statement-breakpoint
DROP INDEX "search_keys_by_gap_0";--> statement-breakpoint
DROP INDEX "search_keys_by_gap_2";--> statement-breakpoint
DROP INDEX "search_keys_by_gap_4";--> statement-breakpoint
DROP INDEX "search_keys_by_gap_6";--> statement-breakpoint
DROP INDEX "search_keys_by_ending";--> statement-breakpoint
ALTER TABLE "search_keys" ADD COLUMN "writer" "xid8" DEFAULT pg_current_xact_id() NOT NULL;--> statement-breakpoint
CREATE INDEX "search_keys_by_writer" ON "search_keys" USING btree ("writer");