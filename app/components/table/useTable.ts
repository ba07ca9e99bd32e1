import { useCallback, useMemo, useState } from 'react';
import { usePageMetrics } from '@/config/layout';
import { useFormat } from '@/format/FormatContext';
import { calculateTableLayout, type TableLayout } from './layout';
import { LABEL_COLUMN_ID, type TableModel, type TableRow, type TableSort } from './model';
import { listVisibleRows, type VisibleRow } from './rows';

export interface Table {
  model: TableModel;
  layout: TableLayout;
  visibleRows: VisibleRow[];
  sort: TableSort;
  search: string;
  /** A new object for each `revealRow` call, so that the list scrolls again for the same row. */
  revealedRow: { key: string } | undefined;
  setSort(sort: TableSort): void;
  /** Sorts by the column, or reverses the order when it is the sorted one. */
  toggleSort(columnId: string): void;
  setSearch(search: string): void;
  setExpanded(key: string, isExpanded: boolean): void;
  /** Expands and highlights the row, and scrolls to it. */
  revealRow(key: string): void;
}

/** The sort, search and expansion state of a table. `model` must be memoised, and is undefined while loading. */
export function useTable(model: TableModel | undefined): Table | undefined {
  const format = useFormat();
  const { cardWidth, fontScale } = usePageMetrics();
  const [chosenSort, setSort] = useState<TableSort>();
  const [typedSearch, setSearch] = useState('');
  const [expansion, setExpansion] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [revealedRow, setRevealedRow] = useState<{ key: string }>();

  const isSortValid =
    chosenSort?.columnId === LABEL_COLUMN_ID ||
    model?.columns.some(({ id, usage }) => id === chosenSort?.columnId && usage !== 'export');
  const sort = isSortValid ? chosenSort : model?.defaultSort;
  const search = model?.isSearchable ? typedSearch : '';

  const layout = useMemo(
    () => model && calculateTableLayout(model, format, cardWidth, fontScale),
    [cardWidth, fontScale, format, model]
  );

  const visibleRows = useMemo((): VisibleRow[] => {
    if (!model || !sort) return [];
    const isExpanded = (row: TableRow, isOpenedBySearch: boolean) =>
      expansion.get(row.key) ?? (isOpenedBySearch || model.isExpandedByDefault === true);
    const rows = listVisibleRows(model.rows, { sort, search, isExpanded });
    return model.total && search === '' ? [{ row: model.total, role: 'total', isExpanded: false }, ...rows] : rows;
  }, [expansion, model, search, sort]);

  const setExpanded = useCallback(
    (key: string, isExpanded: boolean) => setExpansion((current) => new Map(current).set(key, isExpanded)),
    []
  );

  if (!model || !layout || !sort) return undefined;
  return {
    model,
    layout,
    visibleRows,
    sort,
    search,
    revealedRow,
    setSort,
    setExpanded,
    setSearch(newSearch) {
      setSearch(newSearch);
      setExpansion(new Map());
    },
    toggleSort: (columnId) =>
      setSort({
        columnId,
        isDescending: sort.columnId === columnId ? !sort.isDescending : columnId !== LABEL_COLUMN_ID,
      }),
    revealRow(key) {
      const parent = model.rows.find((row) => row.children?.some((child) => child.key === key));
      setSearch('');
      setExpanded(parent?.key ?? key, true);
      setRevealedRow({ key });
    },
  };
}
