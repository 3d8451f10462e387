// An earlier release skipped the baselines that it pulled. Without a cursor they are pulled again.
export const CREATE_BASELINE_TASKS = `
CREATE TABLE baseline_tasks (
  id TEXT PRIMARY KEY,
  deleted INTEGER NOT NULL,
  field_timestamps TEXT NOT NULL,
  project_id TEXT NOT NULL,
  task_id TEXT NOT NULL,
  start TEXT NOT NULL,
  "end" TEXT NOT NULL,
  duration_days INTEGER NOT NULL,
  is_summary INTEGER NOT NULL,
  saved_on TEXT NOT NULL
) STRICT;
CREATE INDEX baseline_tasks_project ON baseline_tasks (project_id);

DELETE FROM sync_state WHERE key = 'cursor'`;
