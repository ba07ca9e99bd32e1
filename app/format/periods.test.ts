import fc from 'fast-check';
import { countDays, getBusinessDate, shiftDate } from './calendar';
import { changeRange, MAX_PERIOD_DAYS, stepPeriod, YESTERDAY } from './periods';

const TODAY = '2026-11-19';

test('today follows the company’s time zone', () => {
  expect(getBusinessDate(new Date('2026-06-30T22:30:00Z'), 'Europe/Rome')).toBe('2026-07-01');
});

test.each([
  ['day', undefined, YESTERDAY],
  ['week', undefined, '2026-11-15'],
  ['rolling_week', undefined, '2026-11-12'],
  ['month', undefined, '2026-10-31'],
  ['month', '2024-03-31', '2024-02-29'],
  ['year', undefined, '2025-12-31'],
])('stepping back by a %s from %s ends on %s', (mode, to, expected) => {
  expect(stepPeriod({ mode, to }, -1, TODAY)).toEqual({ mode, to: expected });
});

test('stepping forward into the current month returns to the preset', () => {
  expect(stepPeriod({ mode: 'month', to: '2026-10-31' }, 1, TODAY)).toEqual({ mode: 'month' });
});

test('a free range keeps its length when it steps up to today', () => {
  expect(stepPeriod({ from: '2026-11-06', to: '2026-11-15' }, 1, TODAY)).toEqual({ from: '2026-11-10', to: TODAY });
});

test('no sequence of edits gives an invalid range', () => {
  const edit = fc.tuple(fc.constantFrom('from', 'to'), fc.integer({ min: -1500, max: 50 }));
  const property = fc.property(fc.array(edit), (edits) => {
    const { from, to } = edits.reduce(
      (range, [end, offset]) => changeRange(range, end, shiftDate(TODAY, offset), TODAY),
      { from: TODAY, to: TODAY }
    );
    expect(from <= to && to <= TODAY && countDays(from, to) <= MAX_PERIOD_DAYS).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});
