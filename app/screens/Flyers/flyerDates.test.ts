import { findWholeFlyerRange } from './flyerDates';

const TODAY = '2026-11-19';
const THIS_MONTH = { from: '2026-11-01', to: TODAY };

test.each([
  ['an ended flyer has its own dates', '2026-10-23', '2026-11-05', { from: '2026-10-23', to: '2026-11-05' }],
  ['a running flyer is cut at today', '2026-10-28', '2026-11-25', { from: '2026-10-28', to: TODAY }],
  ['a very long flyer is cut to 366 days', '2024-01-01', '2026-12-31', { from: '2025-11-19', to: TODAY }],
  ['a flyer inside the period needs no other range', '2026-11-13', '2026-11-26', undefined],
])('%s', (_title, start, end, expected) => {
  const flyer = { flyer_id: 'F', name: 'Flyer', start, end, is_active: end >= TODAY };

  expect(findWholeFlyerRange(flyer, THIS_MONTH, TODAY)).toEqual(expected);
});
