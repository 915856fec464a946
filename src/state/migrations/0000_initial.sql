CREATE TABLE `animals` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`enclosure_id` text,
	`species_id` text,
	`species_name` text,
	`name` text NOT NULL,
	`morph` text,
	`sex` text NOT NULL,
	`hatch_date` text,
	`hatch_date_precision` text NOT NULL,
	`acquired_on` text,
	`clutch_id` text,
	`status` text NOT NULL,
	`status_changed_on` text,
	`photo_id` text,
	`external_id` text,
	`route_index` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `animals_dirty` ON `animals` (`is_dirty`);--> statement-breakpoint
CREATE INDEX `animals_enclosure` ON `animals` (`enclosure_id`);--> statement-breakpoint
CREATE INDEX `animals_clutch` ON `animals` (`clutch_id`);--> statement-breakpoint
CREATE TABLE `care_events` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`animal_id` text,
	`enclosure_id` text,
	`kind` text NOT NULL,
	`value` real,
	`text` text,
	`item_name` text,
	`at` text NOT NULL,
	`schedule_id` text,
	`previous_due` text
);
--> statement-breakpoint
CREATE INDEX `care_events_dirty` ON `care_events` (`is_dirty`);--> statement-breakpoint
CREATE INDEX `care_events_animal_timeline` ON `care_events` (`animal_id`,`at`,`kind`);--> statement-breakpoint
CREATE INDEX `care_events_enclosure_timeline` ON `care_events` (`enclosure_id`,`at`);--> statement-breakpoint
CREATE TABLE `clutches` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`female_id` text NOT NULL,
	`male_id` text,
	`mated_on` text NOT NULL,
	`laid_on` text,
	`egg_count` integer,
	`fertile_count` integer,
	`incubation_temp_c` real,
	`expected_hatch` text,
	`is_expected_hatch_edited` integer NOT NULL,
	`hatched_on` text,
	`hatchling_count` integer,
	`state` text NOT NULL,
	`is_live_birth` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clutches_dirty` ON `clutches` (`is_dirty`);--> statement-breakpoint
CREATE TABLE `enclosures` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`room_id` text NOT NULL,
	`rack_id` text,
	`name` text NOT NULL,
	`length_cm` real,
	`width_cm` real,
	`height_cm` real,
	`type` text,
	`route_index` integer NOT NULL,
	`label_code` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `enclosures_dirty` ON `enclosures` (`is_dirty`);--> statement-breakpoint
CREATE INDEX `enclosures_label_code` ON `enclosures` (`label_code`);--> statement-breakpoint
CREATE INDEX `enclosures_rack` ON `enclosures` (`rack_id`);--> statement-breakpoint
CREATE TABLE `racks` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`room_id` text NOT NULL,
	`name` text NOT NULL,
	`route_index` integer NOT NULL,
	`column_count` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `racks_dirty` ON `racks` (`is_dirty`);--> statement-breakpoint
CREATE TABLE `restore_batches` (
	`id` integer PRIMARY KEY NOT NULL,
	`records` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `restore_commit` (
	`revives_deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rooms` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`name` text NOT NULL,
	`route_index` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `rooms_dirty` ON `rooms` (`is_dirty`);--> statement-breakpoint
CREATE TABLE `schedule_snoozes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`snoozed_until` text
);
--> statement-breakpoint
CREATE INDEX `schedule_snoozes_dirty` ON `schedule_snoozes` (`is_dirty`);--> statement-breakpoint
CREATE TABLE `schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`enclosure_id` text NOT NULL,
	`kind` text NOT NULL,
	`item_name` text,
	`interval_days` integer NOT NULL,
	`next_due` text NOT NULL,
	`paused_until` text,
	`last_completed_on` text
);
--> statement-breakpoint
CREATE INDEX `schedules_dirty` ON `schedules` (`is_dirty`);--> statement-breakpoint
CREATE INDEX `schedules_enclosure` ON `schedules` (`enclosure_id`);--> statement-breakpoint
CREATE TABLE `search_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`query` text NOT NULL,
	`searched_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `search_entries_dirty` ON `search_entries` (`is_dirty`);--> statement-breakpoint
CREATE INDEX `search_entries_searched_at` ON `search_entries` (`searched_at`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` integer NOT NULL,
	`account_id` text,
	`last_synced_at` text
);
