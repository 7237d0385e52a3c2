CREATE TABLE `cats` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`breedId` text NOT NULL,
	`patternId` text NOT NULL,
	`colors` text NOT NULL,
	`markings` text NOT NULL,
	`drawing` text,
	`sprite` text,
	`personality` text NOT NULL,
	`habits` text NOT NULL,
	`corrections` text NOT NULL,
	`isAngel` integer NOT NULL,
	`roomId` text NOT NULL,
	`mood` integer NOT NULL,
	`moodAt` integer NOT NULL,
	`origin` text NOT NULL,
	`streetKindId` integer,
	`visitPeer` text,
	`visitEndsAt` integer,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`roomId`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE no action
);

CREATE TABLE `dice` (
	`id` integer PRIMARY KEY NOT NULL,
	`seed` integer NOT NULL,
	`rollCount` integer NOT NULL,
	`carriedSteps` integer NOT NULL
);

CREATE TABLE `meetings` (
	`id` integer PRIMARY KEY NOT NULL,
	`kindId` integer,
	`souvenirTypeId` text NOT NULL,
	`walkId` text NOT NULL,
	`at` integer NOT NULL,
	`isFed` integer NOT NULL,
	`isPetted` integer NOT NULL,
	FOREIGN KEY (`kindId`) REFERENCES `streetCats`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`walkId`) REFERENCES `walks`(`id`) ON UPDATE no action ON DELETE no action
);

CREATE TABLE `souvenirs` (
	`id` text PRIMARY KEY NOT NULL,
	`typeId` text NOT NULL,
	`foundAt` integer NOT NULL,
	`walkId` text NOT NULL,
	`roomId` text,
	FOREIGN KEY (`walkId`) REFERENCES `walks`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`roomId`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE no action
);

CREATE INDEX `souvenirsByWalk` ON `souvenirs` (`walkId`);
CREATE TABLE `streetCats` (
	`id` integer PRIMARY KEY NOT NULL,
	`familiarity` integer NOT NULL,
	`state` text NOT NULL,
	`metCount` integer NOT NULL
);

CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`lastSyncAt` integer,
	`lastCount` integer,
	`battery` integer
);

CREATE TABLE `nearbyEvents` (
	`id` text PRIMARY KEY NOT NULL,
	`peerNick` text NOT NULL,
	`catId` text NOT NULL,
	`direction` text NOT NULL,
	`at` integer NOT NULL
);

CREATE TABLE `nearbyMeetings` (
	`id` text PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`leaverId` text
);

CREATE TABLE `furniture` (
	`id` text PRIMARY KEY NOT NULL,
	`catalogId` text NOT NULL,
	`roomId` text,
	`x` integer NOT NULL,
	`y` integer NOT NULL,
	FOREIGN KEY (`roomId`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE no action
);

CREATE TABLE `rooms` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`backgroundId` text NOT NULL,
	`musicTrackId` text NOT NULL
);

CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`isOnboarded` integer NOT NULL,
	`language` text NOT NULL,
	`units` text NOT NULL,
	`strideCm` integer NOT NULL,
	`theme` text NOT NULL,
	`stepSource` text NOT NULL,
	`liveStatus` integer NOT NULL,
	`nearbyOn` integer NOT NULL,
	`nickname` text NOT NULL,
	`isMusicMuted` integer NOT NULL,
	`currentRoomId` text NOT NULL,
	`widgetCatId` text,
	`companionCatId` text,
	FOREIGN KEY (`currentRoomId`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`widgetCatId`) REFERENCES `cats`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`companionCatId`) REFERENCES `cats`(`id`) ON UPDATE no action ON DELETE no action
);

CREATE TABLE `alarms` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`target` integer NOT NULL,
	`baseline` integer NOT NULL,
	`label` text NOT NULL,
	`punctual` integer NOT NULL,
	`repeat` integer NOT NULL,
	`state` text NOT NULL,
	`keptAmount` integer NOT NULL,
	`awaitsSource` integer NOT NULL,
	`round` integer NOT NULL,
	`isPosted` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`armedAt` integer NOT NULL,
	`reachedAt` integer
);

CREATE TABLE `days` (
	`id` text PRIMARY KEY NOT NULL,
	`steps` integer NOT NULL,
	`cm` integer NOT NULL
);

CREATE TABLE `odometer` (
	`id` integer PRIMARY KEY NOT NULL,
	`steps` integer NOT NULL,
	`cm` integer NOT NULL,
	`sources` text NOT NULL
);

CREATE TABLE `walks` (
	`id` text PRIMARY KEY NOT NULL,
	`startAt` integer NOT NULL,
	`endAt` integer,
	`lastStepAt` integer NOT NULL,
	`steps` integer NOT NULL,
	`cm` integer NOT NULL,
	`source` text NOT NULL,
	`coinsEarned` integer NOT NULL,
	`gpsSteps` integer NOT NULL,
	`gpsCm` integer NOT NULL
);

CREATE TABLE `wallet` (
	`id` integer PRIMARY KEY NOT NULL,
	`coins` integer NOT NULL
);

CREATE TABLE `watchAlarm` (
	`id` text PRIMARY KEY NOT NULL
);

CREATE TABLE `watchCommands` (
	`id` text PRIMARY KEY NOT NULL
);

CREATE TABLE `widgetTaps` (
	`id` text PRIMARY KEY NOT NULL,
	`applied` integer NOT NULL
);
