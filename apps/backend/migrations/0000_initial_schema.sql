CREATE SEQUENCE "public"."feed_positions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"handle" text NOT NULL,
	"display_name" text NOT NULL,
	"avatar_url" text,
	"genres" text[] DEFAULT '{}' NOT NULL,
	"is_editor" boolean DEFAULT false NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"discoverable" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle"),
	CONSTRAINT "users_handle_form" CHECK ("users"."handle" ~ '^[a-z0-9_]{3,20}$')
);
--> statement-breakpoint
CREATE TABLE "artists" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"imported_key" text,
	"mbid" text,
	"genres" text[] DEFAULT '{}' NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"popularity" integer DEFAULT 0 NOT NULL,
	"edited_fields" text[] DEFAULT '{}' NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "artists_mbid_unique" UNIQUE("mbid")
);
--> statement-breakpoint
CREATE TABLE "booking_corrections" (
	"festival_id" bigint NOT NULL,
	"artist_id" bigint NOT NULL,
	CONSTRAINT "booking_corrections_festival_id_artist_id_pk" PRIMARY KEY("festival_id","artist_id")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"festival_id" bigint NOT NULL,
	"artist_id" bigint NOT NULL,
	"day" date,
	"announced" boolean DEFAULT false NOT NULL,
	CONSTRAINT "bookings_festival_id_artist_id_pk" PRIMARY KEY("festival_id","artist_id")
);
--> statement-breakpoint
CREATE TABLE "catalog_revision" (
	"id" smallint PRIMARY KEY DEFAULT 1 NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "festival_sources" (
	"source" text NOT NULL,
	"source_id" text NOT NULL,
	"festival_id" bigint NOT NULL,
	CONSTRAINT "festival_sources_source_source_id_festival_id_pk" PRIMARY KEY("source","source_id","festival_id")
);
--> statement-breakpoint
CREATE TABLE "festivals" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"series_id" bigint NOT NULL,
	"name" text NOT NULL,
	"start_date" date,
	"end_date" date,
	"dates_confirmed" boolean DEFAULT true NOT NULL,
	"usual_month" smallint,
	"timezone" text NOT NULL,
	"day_start_hour" smallint DEFAULT 6 NOT NULL,
	"venue_name" text,
	"city" text NOT NULL,
	"country" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"genres" text[] DEFAULT '{}' NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"website" text,
	"cancelled" boolean DEFAULT false NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"popularity" integer DEFAULT 0 NOT NULL,
	"source" text NOT NULL,
	"sourced_at" timestamp with time zone NOT NULL,
	"edited_fields" text[] DEFAULT '{}' NOT NULL,
	"lineup_version" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"state" text DEFAULT 'undated' NOT NULL,
	"starts_at" timestamp with time zone,
	"ends_at" timestamp with time zone,
	CONSTRAINT "festivals_dates" CHECK (("festivals"."start_date" is null) = ("festivals"."end_date" is null) and "festivals"."start_date" <= "festivals"."end_date"),
	CONSTRAINT "festivals_place" CHECK ("festivals"."lat" between -90 and 90 and "festivals"."lng" between -180 and 180)
);
--> statement-breakpoint
CREATE TABLE "series" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sets" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"festival_id" bigint NOT NULL,
	"stage_id" bigint NOT NULL,
	"billing" text NOT NULL,
	"artist_ids" bigint[] DEFAULT '{}' NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"cancelled" boolean DEFAULT false NOT NULL,
	"edited_fields" text[] DEFAULT '{}' NOT NULL,
	"imported_as" jsonb,
	CONSTRAINT "sets_end_after_start" CHECK ("sets"."ends_at" > "sets"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "stages" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"festival_id" bigint NOT NULL,
	"name" text NOT NULL,
	"imported_name" text,
	"color_hex" text NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"edited_fields" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contact_digests" (
	"owner_id" uuid NOT NULL,
	"digest" text NOT NULL,
	CONSTRAINT "contact_digests_owner_id_digest_pk" PRIMARY KEY("owner_id","digest")
);
--> statement-breakpoint
CREATE TABLE "own_digests" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"digest" text NOT NULL,
	CONSTRAINT "own_digests_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "activity" (
	"position" bigint PRIMARY KEY DEFAULT nextval('feed_positions') NOT NULL,
	"actor_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"festival_id" bigint,
	"post_id" uuid,
	"at" timestamp with time zone NOT NULL,
	"status" text,
	"away_from" bigint,
	"away_until" bigint
);
--> statement-breakpoint
CREATE TABLE "feed_reads" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"position" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "festival_news" (
	"position" bigint PRIMARY KEY DEFAULT nextval('feed_positions') NOT NULL,
	"festival_id" bigint NOT NULL,
	"topic" text NOT NULL,
	"artist_ids" bigint[] DEFAULT '{}' NOT NULL,
	"for_followers" boolean NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"post_id" uuid,
	"reply_id" uuid,
	"festival_id" bigint,
	"moved_set_ids" bigint[] DEFAULT '{}' NOT NULL,
	"cancelled_set_ids" bigint[] DEFAULT '{}' NOT NULL,
	"lineup_version" bigint,
	"created_at" timestamp with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	CONSTRAINT "notices_once" UNIQUE NULLS NOT DISTINCT("user_id","kind","actor_id","post_id","reply_id","festival_id","lineup_version")
);
--> statement-breakpoint
CREATE TABLE "artist_follows" (
	"user_id" uuid NOT NULL,
	"artist_id" bigint NOT NULL,
	"following" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"capped_stamps" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "artist_follows_user_id_artist_id_pk" PRIMARY KEY("user_id","artist_id")
);
--> statement-breakpoint
CREATE TABLE "attendance" (
	"user_id" uuid NOT NULL,
	"festival_id" bigint NOT NULL,
	"status" text,
	"added_manually" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"capped_stamps" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "attendance_user_id_festival_id_pk" PRIMARY KEY("user_id","festival_id")
);
--> statement-breakpoint
CREATE TABLE "past_editions" (
	"user_id" uuid NOT NULL,
	"series_id" bigint NOT NULL,
	"year" smallint NOT NULL,
	"went" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"capped_stamps" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "past_editions_user_id_series_id_year_pk" PRIMARY KEY("user_id","series_id","year")
);
--> statement-breakpoint
CREATE TABLE "schedule_items" (
	"user_id" uuid NOT NULL,
	"set_id" bigint NOT NULL,
	"festival_id" bigint NOT NULL,
	"id" uuid NOT NULL,
	"alert_minutes" smallint DEFAULT 15 NOT NULL,
	"attended" boolean,
	"note" text,
	"companions" uuid[] DEFAULT '{}' NOT NULL,
	"shared_with_friends" boolean DEFAULT false NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"capped_stamps" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "schedule_items_user_id_set_id_pk" PRIMARY KEY("user_id","set_id"),
	CONSTRAINT "schedule_items_alert" CHECK ("schedule_items"."alert_minutes" in (0, 5, 10, 15, 30))
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"placeholder" text NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "post_photos" (
	"post_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"photo_id" uuid NOT NULL,
	CONSTRAINT "post_photos_post_id_position_pk" PRIMARY KEY("post_id","position")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"festival_id" bigint,
	"stage_id" bigint,
	"created_at" timestamp with time zone NOT NULL,
	"arrived_at" timestamp with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reactions" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"reacted" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"capped_stamps" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "reactions_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "replies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"arrival_order" bigserial,
	"deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"person_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"details" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"outcome" text
);
--> statement-breakpoint
CREATE TABLE "festival_suggestions" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"place" text NOT NULL,
	"details" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "festival_suggestions_once" UNIQUE("user_id","name")
);
--> statement-breakpoint
CREATE TABLE "search_keys" (
	"kind" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"key" text COLLATE "C" NOT NULL,
	"depth" smallint NOT NULL,
	"standing" integer NOT NULL,
	"words" "tsvector" NOT NULL,
	"entry" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"push_token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"registered_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "friend_links" (
	"user_id" uuid NOT NULL,
	"friend_id" uuid NOT NULL,
	"friendship_id" uuid NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "friend_links_user_id_friend_id_pk" PRIMARY KEY("user_id","friend_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"responded_at" timestamp with time zone,
	CONSTRAINT "friendships_two_people" CHECK ("friendships"."requester_id" <> "friendships"."addressee_id")
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_corrections" ADD CONSTRAINT "booking_corrections_festival_id_festivals_id_fk" FOREIGN KEY ("festival_id") REFERENCES "public"."festivals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_corrections" ADD CONSTRAINT "booking_corrections_artist_id_artists_id_fk" FOREIGN KEY ("artist_id") REFERENCES "public"."artists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_festival_id_festivals_id_fk" FOREIGN KEY ("festival_id") REFERENCES "public"."festivals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_artist_id_artists_id_fk" FOREIGN KEY ("artist_id") REFERENCES "public"."artists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "festival_sources" ADD CONSTRAINT "festival_sources_festival_id_festivals_id_fk" FOREIGN KEY ("festival_id") REFERENCES "public"."festivals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "festivals" ADD CONSTRAINT "festivals_series_id_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."series"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sets" ADD CONSTRAINT "sets_festival_id_festivals_id_fk" FOREIGN KEY ("festival_id") REFERENCES "public"."festivals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sets" ADD CONSTRAINT "sets_stage_id_stages_id_fk" FOREIGN KEY ("stage_id") REFERENCES "public"."stages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stages" ADD CONSTRAINT "stages_festival_id_festivals_id_fk" FOREIGN KEY ("festival_id") REFERENCES "public"."festivals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_digests" ADD CONSTRAINT "contact_digests_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "own_digests" ADD CONSTRAINT "own_digests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_festival_id_festivals_id_fk" FOREIGN KEY ("festival_id") REFERENCES "public"."festivals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_reads" ADD CONSTRAINT "feed_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "festival_news" ADD CONSTRAINT "festival_news_festival_id_festivals_id_fk" FOREIGN KEY ("festival_id") REFERENCES "public"."festivals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_reply_id_replies_id_fk" FOREIGN KEY ("reply_id") REFERENCES "public"."replies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_festival_id_festivals_id_fk" FOREIGN KEY ("festival_id") REFERENCES "public"."festivals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "artist_follows" ADD CONSTRAINT "artist_follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "artist_follows" ADD CONSTRAINT "artist_follows_artist_id_artists_id_fk" FOREIGN KEY ("artist_id") REFERENCES "public"."artists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_festival_id_festivals_id_fk" FOREIGN KEY ("festival_id") REFERENCES "public"."festivals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_editions" ADD CONSTRAINT "past_editions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_editions" ADD CONSTRAINT "past_editions_series_id_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."series"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD CONSTRAINT "schedule_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD CONSTRAINT "schedule_items_set_id_sets_id_fk" FOREIGN KEY ("set_id") REFERENCES "public"."sets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD CONSTRAINT "schedule_items_festival_id_festivals_id_fk" FOREIGN KEY ("festival_id") REFERENCES "public"."festivals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_photos" ADD CONSTRAINT "post_photos_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_photos" ADD CONSTRAINT "post_photos_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_festival_id_festivals_id_fk" FOREIGN KEY ("festival_id") REFERENCES "public"."festivals"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_stage_id_stages_id_fk" FOREIGN KEY ("stage_id") REFERENCES "public"."stages"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replies" ADD CONSTRAINT "replies_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replies" ADD CONSTRAINT "replies_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_person_id_users_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "festival_suggestions" ADD CONSTRAINT "festival_suggestions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friend_links" ADD CONSTRAINT "friend_links_friendship_id_friendships_id_fk" FOREIGN KEY ("friendship_id") REFERENCES "public"."friendships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_users_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "artists_name_key_index" ON "artists" USING btree ("name_key");--> statement-breakpoint
CREATE INDEX "artists_imported_key_index" ON "artists" USING btree ("imported_key") WHERE "artists"."imported_key" is not null;--> statement-breakpoint
CREATE INDEX "booking_corrections_artist_id_index" ON "booking_corrections" USING btree ("artist_id");--> statement-breakpoint
CREATE INDEX "bookings_artist_id_festival_id_index" ON "bookings" USING btree ("artist_id","festival_id");--> statement-breakpoint
CREATE INDEX "festival_sources_festival_id_index" ON "festival_sources" USING btree ("festival_id");--> statement-breakpoint
CREATE INDEX "festivals_series_id_index" ON "festivals" USING btree ("series_id");--> statement-breakpoint
CREATE INDEX "festivals_ends_at_index" ON "festivals" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "sets_festival_id_starts_at_index" ON "sets" USING btree ("festival_id","starts_at");--> statement-breakpoint
CREATE INDEX "sets_stage_id_index" ON "sets" USING btree ("stage_id");--> statement-breakpoint
CREATE INDEX "sets_artist_ids_index" ON "sets" USING gin ("artist_ids");--> statement-breakpoint
CREATE INDEX "stages_festival_id_index" ON "stages" USING btree ("festival_id");--> statement-breakpoint
CREATE INDEX "contact_digests_digest_index" ON "contact_digests" USING btree ("digest");--> statement-breakpoint
CREATE INDEX "own_digests_digest_index" ON "own_digests" USING btree ("digest");--> statement-breakpoint
CREATE INDEX "activity_actor_id_kind_position_index" ON "activity" USING btree ("actor_id","kind","position");--> statement-breakpoint
CREATE UNIQUE INDEX "activity_once" ON "activity" USING btree ("actor_id","kind",coalesce("festival_id", 0)) WHERE "activity"."kind" <> 'post';--> statement-breakpoint
CREATE INDEX "activity_going" ON "activity" USING btree ("festival_id","position","actor_id","status","away_from","away_until") WHERE "activity"."kind" = 'going';--> statement-breakpoint
CREATE INDEX "activity_festival_id_kind_index" ON "activity" USING btree ("festival_id","kind");--> statement-breakpoint
CREATE UNIQUE INDEX "activity_post_id_index" ON "activity" USING btree ("post_id") WHERE "activity"."post_id" is not null;--> statement-breakpoint
CREATE INDEX "festival_news_festival_id_position_index" ON "festival_news" USING btree ("festival_id","position");--> statement-breakpoint
CREATE INDEX "notices_user_id_id_index" ON "notices" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "notices_actor_id_index" ON "notices" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "notices_post_id_index" ON "notices" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "notices_reply_id_index" ON "notices" USING btree ("reply_id");--> statement-breakpoint
CREATE INDEX "notices_festival_id_index" ON "notices" USING btree ("festival_id");--> statement-breakpoint
CREATE INDEX "artist_follows_artist_id_index" ON "artist_follows" USING btree ("artist_id");--> statement-breakpoint
CREATE INDEX "attendance_festival_id_index" ON "attendance" USING btree ("festival_id");--> statement-breakpoint
CREATE INDEX "past_editions_series_id_index" ON "past_editions" USING btree ("series_id");--> statement-breakpoint
CREATE INDEX "schedule_items_festival_id_user_id_index" ON "schedule_items" USING btree ("festival_id","user_id");--> statement-breakpoint
CREATE INDEX "schedule_items_set_id_index" ON "schedule_items" USING btree ("set_id");--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "post_photos_photo_id_index" ON "post_photos" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "posts_author_id_index" ON "posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "posts_festival_id_index" ON "posts" USING btree ("festival_id");--> statement-breakpoint
CREATE INDEX "posts_stage_id_index" ON "posts" USING btree ("stage_id");--> statement-breakpoint
CREATE INDEX "reactions_user_id_index" ON "reactions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "replies_post_id_index" ON "replies" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "replies_author_id_index" ON "replies" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open" ON "reports" USING btree ("subject_id","reporter_id") WHERE "reports"."outcome" is null;--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_person_id_index" ON "reports" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "search_keys_by_key" ON "search_keys" USING btree ("kind","key","depth","standing","id");--> statement-breakpoint
CREATE INDEX "search_keys_by_owner" ON "search_keys" USING btree ("id","kind","key");--> statement-breakpoint
CREATE INDEX "search_keys_by_stem_2" ON "search_keys" USING btree ("kind",left(key, 2),"depth","standing","key");--> statement-breakpoint
CREATE INDEX "search_keys_by_stem_3" ON "search_keys" USING btree ("kind",left(key, 3),"depth","standing","key");--> statement-breakpoint
CREATE INDEX "search_keys_by_stem_4" ON "search_keys" USING btree ("kind",left(key, 4),"depth","standing","key");--> statement-breakpoint
CREATE INDEX "search_keys_by_gap_0" ON "search_keys" USING btree ((left(key, 0) || substr(key, 3)),"depth","standing") WHERE length(key) > 2;--> statement-breakpoint
CREATE INDEX "search_keys_by_gap_2" ON "search_keys" USING btree ((left(key, 2) || substr(key, 5)),"depth","standing") WHERE length(key) > 2;--> statement-breakpoint
CREATE INDEX "search_keys_by_gap_4" ON "search_keys" USING btree ((left(key, 4) || substr(key, 7)),"depth","standing") WHERE length(key) > 4;--> statement-breakpoint
CREATE INDEX "search_keys_by_gap_6" ON "search_keys" USING btree ((left(key, 6) || substr(key, 9)),"depth","standing") WHERE length(key) > 6;--> statement-breakpoint
CREATE INDEX "search_keys_by_ending" ON "search_keys" USING btree (reverse(key)) WHERE depth = 0;--> statement-breakpoint
CREATE INDEX "search_keys_by_words" ON "search_keys" USING gin ("words") WITH (fastupdate=off) WHERE depth = 0;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "friend_links_feed" ON "friend_links" USING btree ("user_id","friend_id") WHERE not "friend_links"."muted";--> statement-breakpoint
CREATE INDEX "friend_links_friendship_id_index" ON "friend_links" USING btree ("friendship_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_pair" ON "friendships" USING btree (least("requester_id", "addressee_id"),greatest("requester_id", "addressee_id"));--> statement-breakpoint
CREATE INDEX "friendships_requester_id_index" ON "friendships" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "friendships_addressee_id_index" ON "friendships" USING btree ("addressee_id");