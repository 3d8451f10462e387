-- Up Migration

CREATE TABLE baseline_tasks (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  task_id uuid NOT NULL,
  start date NOT NULL,
  "end" date NOT NULL,
  duration_days integer NOT NULL,
  is_summary boolean NOT NULL,
  saved_on date NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  common_timestamp text NOT NULL,
  field_timestamps jsonb
);
CREATE INDEX ON baseline_tasks (project_id, version);
