import { createNumberFormat } from './numbers';

const english = createNumberFormat('en', 'EUR');
const italian = createNumberFormat('it', 'EUR');

test.each([
  ['1.005', '€1.01'],
  ['-1.005', '−€1.01'],
  ['-0.004', '€0.00'],
  ['999999999999.994', '€999,999,999,999.99'],
  [null, '—'],
])('the amount %s is shown as %s', (value, expected) => {
  expect(english.formatCurrency(value, { decimals: 2 })).toBe(expected);
});

test('Italian groups thousands with dots and ends with the currency', () => {
  expect(italian.formatCurrency('1234.5', { decimals: 2 })).toBe('1.234,50\u00A0€');
});

test.each([
  ['25', '+25.0\u00A0%'],
  ['-70', '−70.0\u00A0%'],
  ['0.04', '0.0\u00A0%'],
  [null, '—'],
])('the change %s is shown as %s', (value, expected) => {
  expect(english.formatDelta(value)).toBe(expected);
});

test.each([
  [1500, '1.5k'],
  [-20_000_000, '−20M'],
  [0.25, '0.25'],
])('the tick %s is shown as %s', (value, expected) => {
  expect(english.formatCompact(value)).toBe(expected);
});
