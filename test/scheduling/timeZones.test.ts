import { execFileSync } from 'node:child_process';

describe.each([
  ['America/Los_Angeles', ['2027-02-28', '2027-03-01']],
  ['Asia/Tokyo', ['2027-03-01', '2027-03-02']],
])('in %s', (timeZone, expectedLocalDates) => {
  let results;

  beforeAll(() => {
    const nodeArguments = ['--import', 'tsx', require.resolve('./printDateResults.ts')];
    const env = { ...process.env, TZ: timeZone };
    results = JSON.parse(execFileSync(process.execPath, nodeArguments, { env, encoding: 'utf8' }));
  });

  it('schedules across both clock changes', () => {
    expect(results.taskDates).toEqual([
      ['2027-03-12', '2027-03-15'],
      ['2027-11-05', '2027-11-08'],
    ]);
  });

  it('does date arithmetic without a shift', () => {
    expect(results).toMatchObject({ weekday: 1, nextDate: '2027-11-08', dayCount: 2 });
  });

  it('converts a date to a local Date and back', () => {
    expect(results.noonDate).toBe('2027-03-14');
  });

  it('reads an instant as the local date', () => {
    expect(results.localDates).toEqual(expectedLocalDates);
  });
});
