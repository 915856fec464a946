CREATE TYPE "public"."taxon_rank" AS ENUM('class', 'order', 'family');--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"record_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp with time zone NOT NULL,
	"attempt_count" integer NOT NULL,
	"code_count" integer NOT NULL,
	"code_window_ends_at" timestamp with time zone NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"failure_window_ends_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guide_views" (
	"day" date NOT NULL,
	"species_id" text NOT NULL,
	"view_count" integer NOT NULL,
	CONSTRAINT "guide_views_day_species_id_pk" PRIMARY KEY("day","species_id")
);
--> statement-breakpoint
CREATE TABLE "species_photos" (
	"id" text PRIMARY KEY NOT NULL,
	"full" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "animal_photos" (
	"owner_id" uuid NOT NULL,
	"id" text NOT NULL,
	"content" "bytea" NOT NULL,
	"uploaded_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "animal_photos_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "species" (
	"id" text PRIMARY KEY NOT NULL,
	"family_id" text NOT NULL,
	"keeping_rank" integer NOT NULL,
	"range_lat" double precision NOT NULL,
	"range_lon" double precision NOT NULL,
	"search_names" text[] NOT NULL,
	"guide" jsonb NOT NULL,
	"photo_id" text,
	"content_hash" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"owner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"id" text NOT NULL,
	"updated_at_ms" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"data" jsonb NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "records_owner_id_type_id_pk" PRIMARY KEY("owner_id","type","id")
);
--> statement-breakpoint
CREATE TABLE "taxa" (
	"id" text PRIMARY KEY NOT NULL,
	"rank" "taxon_rank" NOT NULL,
	"name" text NOT NULL,
	"common_name" text NOT NULL,
	"parent_id" text
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "animal_photos" ADD CONSTRAINT "animal_photos_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "species" ADD CONSTRAINT "species_family_id_taxa_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."taxa"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "species" ADD CONSTRAINT "species_photo_id_species_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."species_photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "taxa" ADD CONSTRAINT "taxa_parent_id_taxa_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."taxa"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "species_range_point_index" ON "species" USING btree ("range_lat","range_lon");--> statement-breakpoint
CREATE INDEX "species_updated_at_index" ON "species" USING btree ("updated_at");--> statement-breakpoint
CREATE UNIQUE INDEX "records_owner_version" ON "records" USING btree ("owner_id","version");