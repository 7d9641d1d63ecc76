import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { PITCH_LIMIT_PRESETS } from './pitch-limit';
import { addWorkloads, addCalendarDays, nextOutingDay, readinessOn, restDays } from './rest';

const { ages17to18, ages19to22, weekly500, none } = PITCH_LIMIT_PRESETS;
const smart = ages17to18.limit;

afterEach(() => vi.unstubAllEnvs());

test.each([
  [0, 0],
  [30, 0],
  [31, 1],
  [45, 1],
  [46, 2],
  [60, 2],
  [61, 3],
  [80, 3],
  [81, 4],
  [130, 4],
])('%i pitches call for %i days of rest', (pitches, days) => {
  expect(restDays(smart, pitches)).toBe(days);
});

test('the oldest group rests a fifth day from 106 pitches', () => {
  expect([105, 106].map((pitches) => restDays(ages19to22.limit, pitches))).toEqual([4, 5]);
});

describe('readiness', () => {
  test('two days of rest after a Saturday end on Tuesday', () => {
    const workload = { '2027-04-17': 50 };
    expect(readinessOn(smart, workload, '2027-04-19').resting).toEqual({
      bar: { rule: 'rest', day: '2027-04-17', pitches: 50 },
      restedFrom: '2027-04-20',
    });
    expect(readinessOn(smart, workload, '2027-04-20')).toEqual({
      today: 0,
      week: 50,
      last: { day: '2027-04-17', pitches: 50 },
      resting: null,
    });
  });

  test('the games of a doubleheader add up', () => {
    const workload = addWorkloads([{ '2027-04-17': 25 }, { '2027-04-17': 25 }]);
    expect(readinessOn(smart, workload, '2027-04-17')).toMatchObject({ today: 50, resting: null });
    expect(nextOutingDay(smart, workload, '2027-04-17')).toBe('2027-04-20');
  });

  test('the daily limit, reached in game one, bars him from game two', () => {
    expect(readinessOn(smart, { '2027-04-17': 105 }, '2027-04-17').resting).toEqual({
      bar: { rule: 'daily', pitches: 105 },
      restedFrom: '2027-04-22',
    });
  });

  test('nobody pitches a third day in a row, however few the pitches', () => {
    const workload = { '2027-12-30': 3, '2027-12-31': 1 };
    expect(readinessOn(smart, workload, '2027-12-31').resting).toBeNull();
    expect(readinessOn(smart, workload, '2028-01-01').resting).toEqual({
      bar: { rule: 'daysInARow', days: 2 },
      restedFrom: '2028-01-02',
    });
  });

  test('a game without a pitch is not a day of pitching', () => {
    const workload = { '2027-04-16': 0, '2027-04-17': 9 };
    expect(readinessOn(smart, workload, '2027-04-18').resting).toBeNull();
  });

  test('the seven days roll', () => {
    const workload = { '2027-08-01': 160, '2027-08-03': 170, '2027-08-06': 170 };
    expect(readinessOn(weekly500.limit, workload, '2027-08-07').resting).toEqual({
      bar: { rule: 'weekly', pitches: 500 },
      restedFrom: '2027-08-08',
    });
    expect(readinessOn(weekly500.limit, workload, '2027-08-08').week).toBe(340);
  });

  test('a short outing during his rest does not shorten it', () => {
    const workload = { '2027-04-10': 90, '2027-04-12': 5 };
    expect(readinessOn(smart, workload, '2027-04-13').resting?.restedFrom).toBe('2027-04-15');
  });

  test('later games do not reach back', () => {
    const workload = { '2027-04-10': 40, '2027-04-12': 105 };
    expect(readinessOn(smart, workload, '2027-04-11').resting?.restedFrom).toBe('2027-04-12');
  });

  test('without a limit, everyone is rested', () => {
    expect(readinessOn(none.limit, { '2027-04-16': 180 }, '2027-04-17').resting).toBeNull();
  });

  test.each([
    ['America/New_York', '2027-03-13', '2027-03-16'],
    ['America/New_York', '2027-11-06', '2027-11-09'],
    ['America/Santiago', '2027-09-04', '2027-09-07'],
    ['Pacific/Auckland', '2027-04-03', '2027-04-06'],
  ])('a change of the clocks in %s after %s moves nothing', (zone, day, restedFrom) => {
    vi.stubEnv('TZ', zone);
    expect(nextOutingDay(smart, { [day]: 50 }, day)).toBe(restedFrom);
  });

  test('he is barred until the day named, and free on it', () => {
    const limits = fc.constantFrom(...Object.values(PITCH_LIMIT_PRESETS).map(({ limit }) => limit));
    const counts = fc.array(fc.oneof(fc.constant(0), fc.nat(180)), { maxLength: 9 });
    const today = '2027-03-15';
    fc.assert(
      fc.property(limits, counts, (limit, pitches) => {
        const workload = Object.fromEntries(
          pitches.map((n, ago) => [addCalendarDays(today, -ago), n]),
        );
        const free = readinessOn(limit, workload, today).resting?.restedFrom ?? today;
        expect(readinessOn(limit, workload, free).resting).toBeNull();
        for (let day = today; day < free; day = addCalendarDays(day, 1)) {
          expect(readinessOn(limit, workload, day).resting?.restedFrom).toBe(free);
        }
      }),
      { seed: 5, numRuns: 100 },
    );
  });
});
