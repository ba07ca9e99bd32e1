import type { DecimalValue } from '@/api/types';
import type { DeltaKind } from '../DeltaBadge';

/** `amount` is whole currency units, `price` has cents, and `delta` is a change shown as a badge. */
export type ColumnKind = 'amount' | 'price' | 'count' | 'quantity' | 'percent' | 'delta';

export interface TableColumn {
  id: string;
  /** Without the currency sign, which the header adds. */
  title: string;
  /** Replaces `title` in the CSV file, where there is room for more words. */
  exportTitle?: string;
  kind: ColumnKind;
  emphasis?: 'strong' | 'muted';
  /** Its cells carry `previous` and `delta`. Rows then show last year below, and the change of the sorted column. */
  hasComparison?: boolean;
  deltaKind?: DeltaKind;
  /** Prints a plus sign before positive values. */
  isSigned?: boolean;
  /** Restricts the column to the screen or to the CSV file. By default it is in both. */
  usage?: 'display' | 'export';
}

export interface TableCell {
  value: DecimalValue;
  previous?: DecimalValue;
  delta?: DecimalValue;
}

export interface TableRow {
  /** Unique in the table, children included. */
  key: string;
  label: string;
  caption?: string;
  /** Orders the rows by their label column when `label` does not, as for dates. */
  sortKey?: string;
  /** The row's text cells in the CSV file, one for each of the table's `exportTitles`. Defaults to the label. */
  exportTexts?: string[];
  /** By column id. */
  cells: Record<string, TableCell>;
  /** Tapping the row expands them. The CSV file holds them instead of this row. */
  children?: TableRow[];
  onPress?(): void;
}

export const LABEL_COLUMN_ID = 'label';

/** A shorter table is read at a glance, and shows no search field. */
export const MIN_SEARCHABLE_ROW_COUNT = 10;

export interface TableSort {
  columnId: string;
  isDescending: boolean;
}

/** One table of a screen. The same model is displayed and exported. */
export interface TableModel {
  /** The first part of the CSV file's name, such as `cash-desks`. */
  id: string;
  /** Names the table when the user chooses which one to export. */
  title: string;
  labelTitle: string;
  /** The titles of the CSV file's text columns. Defaults to `labelTitle`. */
  exportTitles?: string[];
  columns: TableColumn[];
  rows: TableRow[];
  /** Displayed first and never exported, so that a spreadsheet's SUM is right. */
  total?: TableRow;
  defaultSort: TableSort;
  isSearchable?: boolean;
  isExpandedByDefault?: boolean;
}
