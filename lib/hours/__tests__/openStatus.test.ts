import fc from 'fast-check';
import { getLocalTime } from '@/lib/hours/localTime';
import { getOpenStatus } from '@/lib/hours/openStatus';

const MINUTE_MS = 60_000;
const STEP_MS = 30 * MINUTE_MS;
const DAY_MS = 48 * STEP_MS;
const PARAMETERS = { seed: 20270705, numRuns: 300 };

const toIsoString = (ms) => new Date(ms).toISOString();
const parseTimeMs = (time) => Date.parse(`1970-01-01T${time}Z`);

const timeArbitrary = fc.nat(47).map((step) => toIsoString(step * STEP_MS).slice(11, 16));
const monthDayArbitrary = fc.nat(365).map((day) => toIsoString(Date.UTC(2024, 0, 1 + day)).slice(5, 10));
const rowArbitrary = fc
  .tuple(
    fc.nat(6),
    timeArbitrary,
    timeArbitrary,
    fc.option(fc.tuple(monthDayArbitrary, monthDayArbitrary), { freq: 2 }),
  )
  .map(([dayOfWeek, opens, closes, season]) => {
    return { dayOfWeek, opens, closes, seasonStart: season?.[0] ?? null, seasonEnd: season?.[1] ?? null };
  });
const hoursArbitrary = fc.array(rowArbitrary, { minLength: 1, maxLength: 14, size: 'max' });
const instantArbitrary = fc.nat(48 * 731).map((step) => Date.UTC(2027, 0, 1) + step * STEP_MS);

/** The reference implementation: tests each row against the two dates on which it could have started. */
function isOpenAt(hours, instantMs) {
  const todayMs = instantMs - (instantMs % DAY_MS);
  return [todayMs - DAY_MS, todayMs].some((dayMs) =>
    hours.some(({ dayOfWeek, opens, closes, seasonStart, seasonEnd }) => {
      if (dayOfWeek !== new Date(dayMs).getUTCDay()) return false;
      const monthDay = toIsoString(dayMs).slice(5, 10);
      const passedBoundCount = Number(monthDay >= seasonStart) + Number(monthDay <= seasonEnd);
      if (seasonStart && passedBoundCount < (seasonStart <= seasonEnd ? 2 : 1)) return false;
      const elapsedMs = instantMs - dayMs - parseTimeMs(opens);
      return elapsedMs >= 0 && elapsedMs < ((parseTimeMs(closes) - parseTimeMs(opens) + DAY_MS) % DAY_MS || DAY_MS);
    }),
  );
}

const getStatus = (hours, instantMs) => getOpenStatus(hours, getLocalTime(new Date(instantMs), 'UTC'));

it('is open exactly when a row covers the instant', () => {
  fc.assert(
    fc.property(hoursArbitrary, instantArbitrary, (hours, instantMs) => {
      expect(getStatus(hours, instantMs).state.startsWith('open')).toBe(isOpenAt(hours, instantMs));
    }),
    PARAMETERS,
  );
});

it('names the first instant at which the state differs as the next change', () => {
  fc.assert(
    fc.property(hoursArbitrary, instantArbitrary, (hours, instantMs) => {
      const { change } = getStatus(hours, instantMs);
      fc.pre(Boolean(change));
      const isOpen = isOpenAt(hours, instantMs);
      let expectedMs = instantMs;
      while (isOpenAt(hours, expectedMs) === isOpen) expectedMs += STEP_MS;

      const changeMs = instantMs - (instantMs % DAY_MS) + change.dayOffset * DAY_MS + parseTimeMs(change.time);
      expect(toIsoString(changeMs)).toBe(toIsoString(expectedMs));
    }),
    PARAMETERS,
  );
});
