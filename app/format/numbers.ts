import Big from 'big.js';
import type { DecimalValue } from '@/api/types';

export const NO_VALUE = '—';
const MINUS = '−';
const NO_BREAK_SPACE = '\u00A0';

interface NumberOptions {
  decimals?: number;
  /** Prints a plus sign before a positive value. */
  isSigned?: boolean;
}

export interface NumberFormat {
  currencySymbol: string;
  formatNumber(value: DecimalValue, options?: NumberOptions): string;
  formatCurrency(value: DecimalValue, options?: NumberOptions): string;
  /** Up to three decimals, without trailing zeros. */
  formatQuantity(value: DecimalValue, options?: Pick<NumberOptions, 'isSigned'>): string;
  formatPercent(value: DecimalValue): string;
  formatDelta(value: DecimalValue): string;
  formatPoints(value: DecimalValue): string;
  /** For axis ticks: 1.5k, 20M. */
  formatCompact(value: number): string;
}

/** Rounds half up in exact decimals; a binary float would turn 1.005 into 1.00. */
export function roundDecimal(value: string | number, decimals: number): number {
  return Big(value).round(decimals, Big.roundHalfUp).toNumber();
}

/** The sign and the compact form are built here, because Hermes on iOS has no `signDisplay` or compact notation. */
export function createNumberFormat(locale: string, currency: string): NumberFormat {
  const intlFormats = new Map<string, Intl.NumberFormat>();
  const compactUnits = [
    { size: 1e9, suffix: locale === 'it' ? 'Mld' : 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'k' },
  ];

  function formatSigned(value: DecimalValue, options: Intl.NumberFormatOptions, isSigned = false): string {
    if (value === null) return NO_VALUE;
    const key = JSON.stringify(options);
    const intlFormat = intlFormats.get(key) ?? new Intl.NumberFormat(locale, { ...options, useGrouping: true });
    intlFormats.set(key, intlFormat);

    const rounded = roundDecimal(value, options.maximumFractionDigits ?? 0);
    const sign = rounded < 0 ? MINUS : rounded > 0 && isSigned ? '+' : '';
    return sign + intlFormat.format(Math.abs(rounded));
  }

  const formatNumber: NumberFormat['formatNumber'] = (value, { decimals = 0, isSigned } = {}) =>
    formatSigned(value, { minimumFractionDigits: decimals, maximumFractionDigits: decimals }, isSigned);

  const formatCurrency: NumberFormat['formatCurrency'] = (value, { decimals = 0, isSigned } = {}) =>
    formatSigned(
      value,
      { style: 'currency', currency, minimumFractionDigits: decimals, maximumFractionDigits: decimals },
      isSigned
    );

  const formatQuantity: NumberFormat['formatQuantity'] = (value, { isSigned } = {}) =>
    formatSigned(value, { maximumFractionDigits: 3 }, isSigned);

  const formatWithUnit = (value: DecimalValue, unit: string, isSigned: boolean) =>
    value === null ? NO_VALUE : formatNumber(value, { decimals: 1, isSigned }) + NO_BREAK_SPACE + unit;

  return {
    currencySymbol: formatCurrency(0).replace(/[\d\s]/g, ''),
    formatNumber,
    formatCurrency,
    formatQuantity,
    formatPercent: (value) => formatWithUnit(value, '%', false),
    formatDelta: (value) => formatWithUnit(value, '%', true),
    formatPoints: (value) => formatWithUnit(value, 'pt', true),
    formatCompact(value) {
      const unit = compactUnits.find(({ size }) => Math.abs(value) >= size);
      return unit ? formatQuantity(value / unit.size) + unit.suffix : formatQuantity(value);
    },
  };
}
