import type { DecimalValue } from '@/api/types';
import { TOUCH_TARGET } from '@/config/layout';
import { estimateTextWidth, textVariants, type TextVariant } from '@/config/typography';
import type { NumberFormat } from '@/format/numbers';
import { DELTA_BADGE_PADDING } from '../DeltaBadge';
import type { TableColumn, TableModel, TableRow } from './model';

const COLUMN_GAP = 8;
const MIN_TEXT_SHRINK = 0.8;
const MAX_RESERVED_LABEL_WIDTH = 116;
export const SORT_ICON_WIDTH = 12;
export const CHEVRON_WIDTH = 20;

export interface ColumnLayout extends TableColumn {
  headerTitle: string;
  width: number;
}

export interface TableLayout {
  columns: ColumnLayout[];
  /** The label has its own line above the figures. */
  isStacked: boolean;
  /** Applies to headers and figures. It is below the user's font scale when the columns would not fit. */
  textScale: number;
}

export function formatCell(column: TableColumn, value: DecimalValue, format: NumberFormat): string {
  const { isSigned } = column;
  switch (column.kind) {
    case 'amount':
    case 'count':
      return format.formatNumber(value, { isSigned });
    case 'price':
      return format.formatNumber(value, { decimals: 2, isSigned });
    case 'quantity':
      return format.formatQuantity(value, { isSigned });
    case 'percent':
      return isSigned ? format.formatDelta(value) : format.formatPercent(value);
    case 'delta':
      return column.deltaKind === 'points' ? format.formatPoints(value) : format.formatDelta(value);
  }
}

/** Formatting every cell of a large table is slow, and the widest text belongs to one of these values. */
function findWidestValues(rows: TableRow[], column: TableColumn): number[] {
  let minimum = 0;
  let maximum = 0;
  let hasFraction = false;
  for (const { cells } of rows) {
    for (const value of [Number(cells[column.id]?.value ?? 0), Number(cells[column.id]?.previous ?? 0)]) {
      minimum = Math.min(minimum, value);
      maximum = Math.max(maximum, value);
      hasFraction ||= !Number.isInteger(value);
    }
  }
  const hasDecimals = column.kind === 'quantity' && hasFraction;
  return hasDecimals ? [Math.ceil(minimum) - 0.111, Math.floor(maximum) + 0.111] : [minimum, maximum];
}

function measureColumn(column: TableColumn, rows: TableRow[], format: NumberFormat): ColumnLayout {
  const isMoney = column.kind === 'amount' || column.kind === 'price';
  // A one-character unit stays on the line of the last word.
  const headerTitle = (isMoney ? `${column.title} ${format.currencySymbol}` : column.title).replace(
    / (?=\S$)/,
    '\u00A0'
  );
  const isBadge = column.kind === 'delta';
  const { fontSize } = isBadge ? textVariants.caption : textVariants.label;

  const cellWidths = findWidestValues(rows, column).map(
    (value) => estimateTextWidth(formatCell(column, value, format), fontSize) + (isBadge ? 2 * DELTA_BADGE_PADDING : 0)
  );
  // A header may wrap between its words.
  const wordWidths = headerTitle.split(' ').map((word) => estimateTextWidth(word, textVariants.caption.fontSize));
  const width = Math.max(...cellWidths, Math.max(...wordWidths) + SORT_ICON_WIDTH - COLUMN_GAP / 2) + COLUMN_GAP;
  return { ...column, headerTitle, width };
}

function estimateLongestWidth(texts: string[], variant: TextVariant): number {
  const longestText = texts.reduce((longest, text) => (text.length > longest.length ? text : longest), '');
  return estimateTextWidth(longestText, textVariants[variant].fontSize);
}

/** Equal columns on two lines, for figures that would be too small on one. */
function wrapColumns(columns: ColumnLayout[], width: number, fontScale: number): TableLayout {
  const columnWidth = Math.floor(width / Math.ceil(columns.length / 2));
  return {
    columns: columns.map((column) => ({ ...column, width: columnWidth })),
    isStacked: true,
    textScale: Math.min(fontScale, ...columns.map((column) => columnWidth / column.width)),
  };
}

/** Fits the columns into `width` without horizontal scrolling and without cutting a figure. */
export function calculateTableLayout(
  model: TableModel,
  format: NumberFormat,
  width: number,
  fontScale: number
): TableLayout {
  const rows = [...(model.total ? [model.total] : []), ...model.rows.flatMap((row) => [row, ...(row.children ?? [])])];
  const columns = model.columns
    .filter((column) => column.usage !== 'export')
    .map((column) => measureColumn(column, rows, format));
  const figuresWidth = columns.reduce((sum, column) => sum + column.width, 0);

  const chevronWidth = rows.some((row) => row.children?.length || row.onPress) ? CHEVRON_WIDTH : 0;
  const textWidth = Math.max(
    estimateLongestWidth(
      rows.map(({ label }) => label),
      'label'
    ),
    estimateLongestWidth(
      rows.map(({ caption = '' }) => caption),
      'caption'
    )
  );
  const labelWidth = Math.max((Math.min(textWidth, MAX_RESERVED_LABEL_WIDTH) + chevronWidth) * fontScale, TOUCH_TARGET);

  const spareWidth = width - labelWidth - figuresWidth * fontScale;
  const isStacked = spareWidth < 0 || columns.some((column) => column.hasComparison);
  // Long labels get all the spare width; short ones share it with the figures.
  const sharedWidth = textWidth > MAX_RESERVED_LABEL_WIDTH ? 0 : spareWidth * 0.8;
  const stretch = isStacked ? width / figuresWidth : fontScale + sharedWidth / figuresWidth;
  if (stretch < fontScale * MIN_TEXT_SHRINK) return wrapColumns(columns, width, fontScale);
  return {
    columns: columns.map((column) => ({ ...column, width: Math.floor(column.width * stretch) })),
    isStacked,
    textScale: Math.min(fontScale, stretch),
  };
}
