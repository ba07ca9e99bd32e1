import Big from 'big.js';
import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import type { DecimalValue } from '@/api/types';
import type { TableCell, TableColumn, TableModel } from '@/components/table/model';
import type { DecimalSeparator } from '@/store/settings';

const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

interface NumberColumn {
  title: string;
  columnId: string;
  field: keyof TableCell;
}

/** A spreadsheet would run text that starts like a formula. Papa's own option would also escape negative numbers. */
function escapeText(text: string): string {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text;
}

function formatDecimal(value: DecimalValue | undefined, decimalSeparator: DecimalSeparator): string {
  return value === null || value === undefined ? '' : Big(value).toFixed().replace('.', decimalSeparator);
}

function listNumberColumns(column: TableColumn, t: TFunction): NumberColumn[] {
  const title = column.exportTitle ?? column.title;
  const columnId = column.id;
  if (!column.hasComparison) return [{ title, columnId, field: 'value' }];
  const deltaKey = column.deltaKind === 'points' ? 'csv.deltaPoints' : 'csv.deltaPercent';
  return [
    { title, columnId, field: 'value' },
    { title: t('csv.previous', { column: title }), columnId, field: 'previous' },
    { title: t(deltaKey, { column: title }), columnId, field: 'delta' },
  ];
}

/** Writes the lowest-level rows with exact values and no total, so that each column sums to the screen's total. */
export function buildCsv(table: TableModel, decimalSeparator: DecimalSeparator, t: TFunction): string {
  const numberColumns = table.columns
    .filter(({ usage }) => usage !== 'display')
    .flatMap((column) => listNumberColumns(column, t));
  const header = [...(table.exportTitles ?? [table.labelTitle]), ...numberColumns.map(({ title }) => title)];
  const records = table.rows
    .flatMap((row) => (row.children?.length ? row.children : [row]))
    .map((row) => [
      ...(row.exportTexts ?? [row.label]).map(escapeText),
      ...numberColumns.map(({ columnId, field }) => formatDecimal(row.cells[columnId]?.[field], decimalSeparator)),
    ]);
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return `${BYTE_ORDER_MARK}${Papa.unparse([header.map(escapeText), ...records], { delimiter })}\r\n`;
}
