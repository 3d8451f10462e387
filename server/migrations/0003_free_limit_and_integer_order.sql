-- Up Migration

ALTER TABLE work_types ALTER COLUMN "order" TYPE bigint;
ALTER TABLE task_groups ALTER COLUMN "order" TYPE bigint;
ALTER TABLE tasks ALTER COLUMN "order" TYPE bigint;

ALTER TABLE projects ADD COLUMN is_beyond_free_limit boolean NOT NULL DEFAULT false;
