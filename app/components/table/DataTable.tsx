import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TableModel } from './model';
import { TableFooter, TableHeader, TableToolbar } from './TableHeader';
import { TableRowView } from './TableRowView';
import { useTable } from './useTable';

/** A short table that renders all its rows. A table that can grow long belongs in a TableList. */
export function DataTable({ model }: { model: TableModel }): ReactElement | null {
  const table = useTable(model);
  if (!table) return null;
  return (
    <View testID={`table-${model.id}`}>
      <TableToolbar table={table} />
      <TableHeader table={table} />
      {table.visibleRows.map((item) => (
        <TableRowView key={item.row.key} table={table} item={item} />
      ))}
      <TableFooter table={table} />
    </View>
  );
}
