CREATE TABLE `analyses` (
	`id` text PRIMARY KEY NOT NULL,
	`takeId` text NOT NULL,
	`createdAt` text NOT NULL,
	`freeGrant` integer NOT NULL,
	`summary` text NOT NULL,
	`phrases` text NOT NULL,
	FOREIGN KEY (`takeId`) REFERENCES `takes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `analyses_takeId_unique` ON `analyses` (`takeId`);--> statement-breakpoint
CREATE TABLE `deletions` (
	`filePath` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`recordedAt` text NOT NULL,
	`localDay` text NOT NULL,
	`joiningName` text,
	`joiningAt` integer
);
--> statement-breakpoint
CREATE TABLE `feedback` (
	`id` text PRIMARY KEY NOT NULL,
	`category` text,
	`message` text NOT NULL,
	`createdAt` text NOT NULL,
	`status` text DEFAULT 'queued' NOT NULL,
	`failures` integer DEFAULT 0 NOT NULL,
	`dueAtMs` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `milestones` (
	`code` text PRIMARY KEY NOT NULL,
	`earnedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `songs` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`titleKey` text NOT NULL,
	`titleSearch` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `songs_titleKey_unique` ON `songs` (`titleKey`);--> statement-breakpoint
CREATE TABLE `takes` (
	`id` text PRIMARY KEY NOT NULL,
	`songId` text,
	`kind` text NOT NULL,
	`filePath` text NOT NULL,
	`durationMs` integer NOT NULL,
	`recordedAt` text NOT NULL,
	`localDay` text NOT NULL,
	`recordedAtMs` integer NOT NULL,
	`note` text NOT NULL,
	`noteSearch` text NOT NULL,
	`listenCount` integer DEFAULT 0 NOT NULL,
	`lastListenedAt` text,
	`analysisStatus` text DEFAULT 'none' NOT NULL,
	`peaks` text,
	FOREIGN KEY (`songId`) REFERENCES `songs`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `takes_filePath_unique` ON `takes` (`filePath`);--> statement-breakpoint
CREATE INDEX `takes_by_date` ON `takes` (`localDay`,`recordedAtMs`,`id`);--> statement-breakpoint
CREATE INDEX `takes_by_song` ON `takes` (`songId`,`localDay`,`recordedAtMs`,`id`);--> statement-breakpoint
CREATE TABLE `tallies` (
	`name` text PRIMARY KEY NOT NULL,
	`count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `traceBlocks` (
	`analysisId` text NOT NULL,
	`position` integer NOT NULL,
	`data` text NOT NULL,
	PRIMARY KEY(`analysisId`, `position`),
	FOREIGN KEY (`analysisId`) REFERENCES `analyses`(`id`) ON UPDATE no action ON DELETE cascade
);
