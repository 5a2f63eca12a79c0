-- Up Migration

ALTER TABLE watches ADD COLUMN sample_count int NOT NULL DEFAULT 0;

ALTER TABLE mails ADD COLUMN first_tried_at timestamptz;
