// No foreign keys: sync delivers records in any order, and deletion is a field.
const RECORD_COLUMNS = `
  id TEXT PRIMARY KEY,
  deleted INTEGER NOT NULL,
  field_timestamps TEXT NOT NULL`;

const CATEGORY_COLUMNS = `${RECORD_COLUMNS},
  project_id TEXT NOT NULL,
  name TEXT NOT NULL,
  color TEXT NOT NULL,
  "order" INTEGER NOT NULL`;

export const CREATE_RECORD_TABLES = `
CREATE TABLE projects (${RECORD_COLUMNS},
  name TEXT NOT NULL,
  color TEXT NOT NULL,
  start_date TEXT NOT NULL,
  industry_preset TEXT NOT NULL,
  feature_toggles TEXT NOT NULL,
  required_report_fields TEXT NOT NULL,
  work_week TEXT NOT NULL,
  location TEXT,
  created_at TEXT NOT NULL,
  owner_id TEXT,
  owner_plan TEXT,
  owner_plan_expires_at TEXT
) STRICT;

CREATE TABLE memberships (${RECORD_COLUMNS},
  project_id TEXT NOT NULL,
  user_id TEXT,
  display_name TEXT NOT NULL,
  email TEXT,
  role TEXT NOT NULL,
  status TEXT NOT NULL,
  invited_at TEXT NOT NULL
) STRICT;
CREATE INDEX memberships_project ON memberships (project_id);

CREATE TABLE calendar_exceptions (${RECORD_COLUMNS},
  project_id TEXT NOT NULL,
  date TEXT NOT NULL,
  is_working INTEGER NOT NULL,
  reason TEXT NOT NULL
) STRICT;
CREATE INDEX calendar_exceptions_project ON calendar_exceptions (project_id);

CREATE TABLE work_types (${CATEGORY_COLUMNS}) STRICT;
CREATE INDEX work_types_project ON work_types (project_id);

CREATE TABLE task_groups (${CATEGORY_COLUMNS}) STRICT;
CREATE INDEX task_groups_project ON task_groups (project_id);

CREATE TABLE tasks (${RECORD_COLUMNS},
  project_id TEXT NOT NULL,
  parent_id TEXT,
  "order" INTEGER NOT NULL,
  name TEXT NOT NULL,
  start TEXT NOT NULL,
  propagated_start TEXT,
  duration_days INTEGER NOT NULL,
  is_end_of_day INTEGER NOT NULL,
  work_type_id TEXT,
  group_id TEXT,
  progress INTEGER NOT NULL,
  progress_date TEXT,
  memo TEXT NOT NULL
) STRICT;
CREATE INDEX tasks_project ON tasks (project_id);

CREATE TABLE dependencies (${RECORD_COLUMNS},
  project_id TEXT NOT NULL,
  from_task_id TEXT NOT NULL,
  to_task_id TEXT NOT NULL,
  type TEXT NOT NULL,
  lag_days INTEGER NOT NULL
) STRICT;
CREATE INDEX dependencies_project ON dependencies (project_id);

CREATE TABLE assignments (${RECORD_COLUMNS},
  project_id TEXT NOT NULL,
  task_id TEXT NOT NULL,
  person_name TEXT NOT NULL,
  member_id TEXT,
  hours_per_day REAL NOT NULL
) STRICT;
CREATE INDEX assignments_project ON assignments (project_id);

CREATE TABLE daily_reports (${RECORD_COLUMNS},
  project_id TEXT NOT NULL,
  date TEXT NOT NULL,
  weather TEXT,
  temp_c REAL,
  headcount INTEGER,
  notes TEXT NOT NULL,
  author_id TEXT
) STRICT;
CREATE INDEX daily_reports_project_date ON daily_reports (project_id, date);
CREATE INDEX daily_reports_date ON daily_reports (date);

CREATE TABLE report_entries (${RECORD_COLUMNS},
  project_id TEXT NOT NULL,
  report_id TEXT NOT NULL,
  task_id TEXT NOT NULL,
  task_name TEXT NOT NULL,
  previous_progress INTEGER NOT NULL,
  progress INTEGER
) STRICT;
CREATE INDEX report_entries_project ON report_entries (project_id);
CREATE INDEX report_entries_report ON report_entries (report_id);

CREATE TABLE instructions (${RECORD_COLUMNS},
  project_id TEXT NOT NULL,
  from_name TEXT NOT NULL,
  from_id TEXT,
  to_name TEXT NOT NULL,
  to_id TEXT,
  subject TEXT NOT NULL,
  body TEXT NOT NULL,
  issued_at TEXT NOT NULL,
  received_at TEXT,
  receipt_recorded_by TEXT,
  withdrawn_at TEXT
) STRICT;
CREATE INDEX instructions_project ON instructions (project_id, issued_at);
CREATE INDEX instructions_unreceived ON instructions (to_id) WHERE received_at IS NULL;

CREATE TABLE todos (${RECORD_COLUMNS},
  project_id TEXT,
  text TEXT NOT NULL,
  done INTEGER NOT NULL,
  due_date TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX todos_project ON todos (project_id);

CREATE TABLE memos (${RECORD_COLUMNS},
  project_id TEXT,
  text TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX memos_project ON memos (project_id);

CREATE TABLE text_conflicts (${RECORD_COLUMNS},
  project_id TEXT,
  record_type TEXT NOT NULL,
  record_id TEXT NOT NULL,
  text TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX text_conflicts_record ON text_conflicts (record_id);

CREATE TABLE pending_changes (
  record_type TEXT NOT NULL,
  record_id TEXT NOT NULL,
  project_id TEXT,
  base_timestamps TEXT NOT NULL,
  local_revision INTEGER NOT NULL,
  PRIMARY KEY (record_type, record_id)
) STRICT;
CREATE INDEX pending_changes_project ON pending_changes (project_id);

CREATE TABLE rejected_changes (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  project_id TEXT,
  reason TEXT NOT NULL,
  summary TEXT NOT NULL
) STRICT;

CREATE TABLE sync_state (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;

CREATE TABLE schedule_cache (
  project_id TEXT NOT NULL,
  key TEXT NOT NULL,
  value TEXT NOT NULL,
  PRIMARY KEY (project_id, key)
) STRICT;

CREATE TABLE local_values (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT`;
