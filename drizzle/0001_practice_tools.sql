CREATE TABLE `marks` (
	`id` text PRIMARY KEY NOT NULL,
	`takeId` text NOT NULL,
	`atMs` integer NOT NULL,
	`text` text NOT NULL,
	`textSearch` text NOT NULL,
	FOREIGN KEY (`takeId`) REFERENCES `takes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `marks_by_take` ON `marks` (`takeId`,`atMs`);--> statement-breakpoint
CREATE TABLE `unreadableFiles` (
	`filePath` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE `analyses` ADD `engineVersion` integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `analyses` ADD `spelling` text DEFAULT 'sharps' NOT NULL;--> statement-breakpoint
ALTER TABLE `analyses` ADD `longestPhrase` text;--> statement-breakpoint
ALTER TABLE `analyses` ADD `notes` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `drafts` ADD `label` text;--> statement-breakpoint
ALTER TABLE `drafts` ADD `marks` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `songs` ADD `lyrics` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `takes` ADD `starred` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `takes` ADD `number` integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `takes` ADD `savedDay` text;--> statement-breakpoint
ALTER TABLE `takes` ADD `sizeBytes` integer;--> statement-breakpoint
CREATE INDEX `takes_by_saved_day` ON `takes` (`savedDay`);--> statement-breakpoint
CREATE INDEX `takes_by_size` ON `takes` (`sizeBytes`);