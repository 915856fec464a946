CREATE TYPE "public"."taxon_rank" AS ENUM('class', 'order', 'family');--> statement-breakpoint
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
CREATE TABLE "taxa" (
	"id" text PRIMARY KEY NOT NULL,
	"rank" "taxon_rank" NOT NULL,
	"name" text NOT NULL,
	"common_name" text NOT NULL,
	"parent_id" text
);
--> statement-breakpoint
ALTER TABLE "species" ADD CONSTRAINT "species_family_id_taxa_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."taxa"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "species" ADD CONSTRAINT "species_photo_id_species_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."species_photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "taxa" ADD CONSTRAINT "taxa_parent_id_taxa_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."taxa"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "species_range_point_index" ON "species" USING btree ("range_lat","range_lon");--> statement-breakpoint
CREATE INDEX "species_updated_at_index" ON "species" USING btree ("updated_at");