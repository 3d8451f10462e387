/** Stamps and queues every switch of `field`, in each project where it is pending without any. */
function buildStatements(field: string, names: readonly string[]): string {
  const isPendingWhole = `record_type = 'project' AND base_timestamps ->> '${field}' IS NOT NULL
    AND instr(base_timestamps, '"${field}.') = 0`;
  const buildAssignment = (column: string): string => {
    const members = names.map((name) => `'${field}.${name}', ${column} ->> '${field}'`);
    return `${column} = json_patch(${column}, json_object(${members.join(', ')}))`;
  };
  return `
UPDATE projects SET ${buildAssignment('field_timestamps')}
WHERE id IN (SELECT record_id FROM pending_changes WHERE ${isPendingWhole});
UPDATE pending_changes SET ${buildAssignment('base_timestamps')} WHERE ${isPendingWhole}`;
}

// An earlier release queued these fields whole. The next edit of one switch would otherwise push
// that switch alone.
export const QUEUE_PENDING_SWITCHES = [
  buildStatements('featureToggles', ['dailyReports', 'instructions', 'workload', 'todos']),
  buildStatements('requiredReportFields', ['weather', 'tempC', 'headcount', 'notes']),
].join(';');
