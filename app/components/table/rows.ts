import { createSearchFilter } from '@/format/search';
import { LABEL_COLUMN_ID, type TableRow, type TableSort } from './model';

export interface VisibleRow {
  row: TableRow;
  role: 'total' | 'parent' | 'child' | 'plain';
  isExpanded: boolean;
}

const collator = new Intl.Collator('en', { numeric: true });

/** Rows without a value come last in both directions. */
export function sortRows(rows: TableRow[], { columnId, isDescending }: TableSort): TableRow[] {
  const direction = isDescending ? -1 : 1;
  return [...rows].sort((first, second) => {
    if (columnId === LABEL_COLUMN_ID) {
      return direction * collator.compare(first.sortKey ?? first.label, second.sortKey ?? second.label);
    }
    const firstValue = first.cells[columnId]?.value ?? null;
    const secondValue = second.cells[columnId]?.value ?? null;
    if (firstValue === null || secondValue === null) return Number(firstValue === null) - Number(secondValue === null);
    return direction * (Number(firstValue) - Number(secondValue));
  });
}

interface RowOptions {
  sort: TableSort;
  search: string;
  /** `isOpenedBySearch` is true for a row that is listed only because some of its children match. */
  isExpanded(row: TableRow, isOpenedBySearch: boolean): boolean;
}

export function listVisibleRows(rows: TableRow[], { sort, search, isExpanded }: RowOptions): VisibleRow[] {
  const matchesSearch = createSearchFilter(search);
  return sortRows(rows, sort).flatMap((row): VisibleRow[] => {
    const isMatch = matchesSearch(row.label);
    const children = isMatch ? row.children : row.children?.filter((child) => matchesSearch(child.label));
    if (!children?.length) return isMatch ? [{ row, role: 'plain', isExpanded: false }] : [];
    if (!isExpanded(row, !isMatch)) return [{ row, role: 'parent', isExpanded: false }];
    return [
      { row, role: 'parent', isExpanded: true },
      ...sortRows(children, sort).map((child): VisibleRow => ({ row: child, role: 'child', isExpanded: false })),
    ];
  });
}
