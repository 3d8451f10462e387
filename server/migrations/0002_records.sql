-- Up Migration

-- A scope is a project, or a user's profile and global records; `id` is the project or user id.
-- Every written record takes the next version of its scope. Cursors name a scope by `number`.
CREATE TABLE sync_scopes (
  id uuid PRIMARY KEY,
  number bigint GENERATED ALWAYS AS IDENTITY,
  version bigint NOT NULL DEFAULT 0
);

-- One row. The operator replaces the value after restoring a backup, which resets every cursor.
CREATE TABLE sync_epoch (epoch bigint NOT NULL);
INSERT INTO sync_epoch VALUES (extract(epoch FROM now()) * 1000);

-- Every record table ends with the same columns:
--   version               the scope's version at the last write
--   common_timestamp      the timestamp of every field that field_timestamps does not list
--   field_timestamps      field name -> timestamp
--   seen_text_timestamps  device id -> its latest overwritten text edit (tables with a conflict field)

CREATE TABLE projects (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  color text NOT NULL,
  start_date date NOT NULL,
  industry_preset text NOT NULL,
  feature_toggles jsonb NOT NULL,
  required_report_fields text[] NOT NULL,
  work_week integer[] NOT NULL,
  location jsonb,
  created_at timestamptz NOT NULL,
  owner_id uuid REFERENCES users,
  owner_plan text,
  owner_plan_expires_at timestamptz,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  common_timestamp text NOT NULL,
  field_timestamps jsonb
);
CREATE INDEX ON projects (owner_id);

CREATE TABLE memberships (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  display_name text NOT NULL,
  email text,
  role text NOT NULL,
  status text NOT NULL,
  invited_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  common_timestamp text NOT NULL,
  field_timestamps jsonb
);
CREATE INDEX ON memberships (project_id, version);
CREATE INDEX ON memberships (user_id);
CREATE UNIQUE INDEX ON memberships (email, project_id);
CREATE UNIQUE INDEX ON memberships (project_id) WHERE role = 'owner' AND status = 'active';

CREATE TABLE calendar_exceptions (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  date date NOT NULL,
  is_working boolean NOT NULL,
  reason text NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  common_timestamp text NOT NULL,
  field_timestamps jsonb
);
CREATE INDEX ON calendar_exceptions (project_id, version);

CREATE TABLE work_types (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  name text NOT NULL,
  color text NOT NULL,
  "order" double precision NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  common_timestamp text NOT NULL,
  field_timestamps jsonb
);
CREATE INDEX ON work_types (project_id, version);

CREATE TABLE task_groups (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  name text NOT NULL,
  color text NOT NULL,
  "order" double precision NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  common_timestamp text NOT NULL,
  field_timestamps jsonb
);
CREATE INDEX ON task_groups (project_id, version);

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  parent_id uuid,
  "order" double precision NOT NULL,
  name text NOT NULL,
  start date NOT NULL,
  propagated_start date,
  duration_days integer NOT NULL,
  is_end_of_day boolean NOT NULL,
  work_type_id uuid,
  group_id uuid,
  progress integer NOT NULL,
  progress_date date,
  memo text NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  common_timestamp text NOT NULL,
  field_timestamps jsonb,
  seen_text_timestamps jsonb
);
CREATE INDEX ON tasks (project_id, version);

CREATE TABLE dependencies (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  from_task_id uuid NOT NULL,
  to_task_id uuid NOT NULL,
  type text NOT NULL,
  lag_days integer NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  common_timestamp text NOT NULL,
  field_timestamps jsonb
);
CREATE INDEX ON dependencies (project_id, version);

CREATE TABLE assignments (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  task_id uuid NOT NULL,
  person_name text NOT NULL,
  member_id uuid,
  hours_per_day double precision NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  common_timestamp text NOT NULL,
  field_timestamps jsonb
);
CREATE INDEX ON assignments (project_id, version);

CREATE TABLE daily_reports (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  date date NOT NULL,
  weather text,
  temp_c double precision,
  headcount integer,
  notes text NOT NULL,
  author_id uuid,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  common_timestamp text NOT NULL,
  field_timestamps jsonb,
  seen_text_timestamps jsonb
);
CREATE INDEX ON daily_reports (project_id, version);

CREATE TABLE report_entries (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  report_id uuid NOT NULL,
  task_id uuid NOT NULL,
  task_name text NOT NULL,
  previous_progress integer NOT NULL,
  progress integer,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  common_timestamp text NOT NULL,
  field_timestamps jsonb
);
CREATE INDEX ON report_entries (project_id, version);

CREATE TABLE instructions (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  from_name text NOT NULL,
  from_id uuid,
  to_name text NOT NULL,
  to_id uuid,
  subject text NOT NULL,
  body text NOT NULL,
  issued_at timestamptz NOT NULL,
  received_at timestamptz,
  receipt_recorded_by text,
  withdrawn_at timestamptz,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  common_timestamp text NOT NULL,
  field_timestamps jsonb
);
CREATE INDEX ON instructions (project_id, version);

CREATE TABLE todos (
  id uuid PRIMARY KEY,
  scope_id uuid NOT NULL REFERENCES sync_scopes,
  project_id uuid REFERENCES projects CHECK (project_id = scope_id),
  text text NOT NULL,
  done boolean NOT NULL,
  due_date date,
  created_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  common_timestamp text NOT NULL,
  field_timestamps jsonb
);
CREATE INDEX ON todos (scope_id, version);

CREATE TABLE memos (
  id uuid PRIMARY KEY,
  scope_id uuid NOT NULL REFERENCES sync_scopes,
  project_id uuid REFERENCES projects CHECK (project_id = scope_id),
  text text NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  common_timestamp text NOT NULL,
  field_timestamps jsonb,
  seen_text_timestamps jsonb
);
CREATE INDEX ON memos (scope_id, version);

CREATE TABLE text_conflicts (
  id uuid PRIMARY KEY,
  scope_id uuid NOT NULL REFERENCES sync_scopes,
  project_id uuid REFERENCES projects CHECK (project_id = scope_id),
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  text text NOT NULL,
  created_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  version bigint NOT NULL,
  common_timestamp text NOT NULL,
  field_timestamps jsonb
);
CREATE INDEX ON text_conflicts (scope_id, version);
