CREATE TABLE `question_counts` (
	`version_id` text NOT NULL,
	`local_date` text NOT NULL,
	`question_id` text NOT NULL,
	`metric` text NOT NULL,
	`count` integer NOT NULL,
	PRIMARY KEY(`version_id`, `question_id`, `metric`, `local_date`),
	FOREIGN KEY (`version_id`) REFERENCES `form_versions`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `response_counts` (
	`version_id` text NOT NULL,
	`local_date` text NOT NULL,
	`status` text NOT NULL,
	`count` integer NOT NULL,
	PRIMARY KEY(`version_id`, `local_date`, `status`),
	FOREIGN KEY (`version_id`) REFERENCES `form_versions`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `ai_draft_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`prompt` text NOT NULL,
	`engine` text NOT NULL,
	`result_json` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entitlements` (
	`id` integer PRIMARY KEY NOT NULL,
	`user_id` text,
	`active` integer NOT NULL,
	`expires_at` integer,
	`is_payment_pending` integer NOT NULL,
	`checked_at` integer NOT NULL,
	`latest_observed_time` integer NOT NULL,
	`is_session_expired` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value_json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `form_backups` (
	`form_id` text PRIMARY KEY NOT NULL,
	`backed_up_at` integer NOT NULL,
	FOREIGN KEY (`form_id`) REFERENCES `forms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `form_versions` (
	`id` text PRIMARY KEY NOT NULL,
	`form_id` text NOT NULL,
	`number` integer NOT NULL,
	`published_at` integer NOT NULL,
	`device_name` text NOT NULL,
	`definition_json` text NOT NULL,
	FOREIGN KEY (`form_id`) REFERENCES `forms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `form_versions_by_form` ON `form_versions` (`form_id`);--> statement-breakpoint
CREATE TABLE `forms` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`status` text NOT NULL,
	`current_version_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`draft_json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `kiosk_configs` (
	`form_id` text PRIMARY KEY NOT NULL,
	`settings_json` text NOT NULL,
	FOREIGN KEY (`form_id`) REFERENCES `forms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `kiosk_pins` (
	`form_id` text PRIMARY KEY NOT NULL,
	`pin_hash` text NOT NULL,
	`pin_salt` text NOT NULL,
	`recovery_code_hash` text NOT NULL,
	`recovery_code_salt` text NOT NULL,
	`failed_attempt_count` integer NOT NULL,
	FOREIGN KEY (`form_id`) REFERENCES `forms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `retention_policies` (
	`form_id` text PRIMARY KEY NOT NULL,
	`retention_days` integer NOT NULL,
	`last_run_at` integer NOT NULL,
	FOREIGN KEY (`form_id`) REFERENCES `forms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `unsaved_edits` (
	`form_id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`definition_json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `answers` (
	`response_id` text NOT NULL,
	`question_id` text NOT NULL,
	`value` text NOT NULL,
	`attachment_path` text,
	PRIMARY KEY(`response_id`, `question_id`),
	FOREIGN KEY (`response_id`) REFERENCES `responses`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX `answers_by_attachment` ON `answers` (`attachment_path`) WHERE attachment_path is not null;--> statement-breakpoint
CREATE TABLE `pending_responses` (
	`id` text PRIMARY KEY NOT NULL,
	`form_id` text NOT NULL,
	`version_id` text NOT NULL,
	`language` text NOT NULL,
	`started_at` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`source` text NOT NULL,
	`locale` text NOT NULL,
	`last_activity_at` integer NOT NULL,
	`current_question_id` text,
	`inputs_json` text NOT NULL,
	FOREIGN KEY (`form_id`) REFERENCES `forms`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`version_id`) REFERENCES `form_versions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `responses` (
	`id` text PRIMARY KEY NOT NULL,
	`form_id` text NOT NULL,
	`version_id` text NOT NULL,
	`language` text NOT NULL,
	`started_at` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`status` text NOT NULL,
	`submitted_at` integer NOT NULL,
	`local_date` text NOT NULL,
	`device_name` text NOT NULL,
	`drop_off_question_id` text,
	`search_text` text NOT NULL,
	FOREIGN KEY (`form_id`) REFERENCES `forms`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`version_id`) REFERENCES `form_versions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `responses_by_time` ON `responses` (`form_id`,`local_date`,`submitted_at`,`id`);