CREATE TABLE "catalog_changes" (
	"revision" integer PRIMARY KEY NOT NULL,
	"festival_ids" bigint[] NOT NULL
);
--> statement-breakpoint
CREATE INDEX "schedule_items_companions_index" ON "schedule_items" USING gin ("companions") WHERE "schedule_items"."companions" <> '{}';