/** Serializes nested objects as XML. An array repeats its element; text is not escaped. */
function toXml(fields): string {
  return Object.entries(fields)
    .flatMap(([name, values]) =>
      [values].flat().map((value) => {
        if (value === undefined) return '';
        return `<${name}>${typeof value === 'object' ? toXml(value) : value}</${name}>\n`;
      }),
    )
    .join('');
}

/** Returns MS Project XML. Tasks get UIDs and IDs from 1, and default to Monday 2027-03-01. */
export function buildProjectXml(tasks, projectFields = {}) {
  const Task = tasks.map((fields, index) => ({
    UID: index + 1,
    ID: index + 1,
    Name: `Task ${index + 1}`,
    OutlineLevel: 1,
    ...buildDates('2027-03-01'),
    ...fields,
  }));
  const content = toXml({ ...projectFields, Tasks: { Task } });
  return `<?xml version="1.0"?>\n<Project xmlns="http://schemas.microsoft.com/project">\n${content}</Project>`;
}

export function buildDates(start: string, end = start) {
  return { Start: `${start}T08:00:00`, Finish: `${end}T17:00:00` };
}

export const CLINIC_XML = buildProjectXml(
  [
    { Name: 'Excavation', ...buildDates('2027-03-01', '2027-03-03') },
    {
      Name: 'Rebar',
      ...buildDates('2027-03-04', '2027-03-10'),
      PredecessorLink: { PredecessorUID: 1 },
    },
  ],
  { Title: 'Riverside Clinic' },
);
