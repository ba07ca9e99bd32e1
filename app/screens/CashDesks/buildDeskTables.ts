import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import type { TableColumn, TableModel, TableRow } from '@/components/table/model';
import { COMPARED_FIGURES, formatCodeName, getDeskCell, type DeskFigure } from './deskFigures';

/** With more shops than this, the table opens as a list of shops. */
const MAX_EXPANDED_SHOP_COUNT = 5;

function buildColumns(t: TFunction): TableColumn[] {
  const buildColumn = (id: DeskFigure, kind: TableColumn['kind']): TableColumn => ({
    id,
    kind,
    title: t(`cashDesks.figures.${id}`),
    hasComparison: true,
  });
  const average = buildColumn('average_receipt', 'price');
  return [
    buildColumn('receipt_count', 'count'),
    buildColumn('invoice_count', 'count'),
    { ...buildColumn('total_revenue', 'amount'), emphasis: 'strong' },
    { ...average, title: t('cashDesks.shortAverage'), exportTitle: average.title },
    {
      id: 'receipt_with_invoice_count',
      title: t('cashDesks.figures.receipt_with_invoice_count'),
      kind: 'count',
      usage: 'export',
    },
    { ...buildColumn('receipt_revenue', 'amount'), hasComparison: false, usage: 'export' },
    { ...buildColumn('invoice_revenue', 'amount'), hasComparison: false, usage: 'export' },
  ];
}

function buildCells(comparison: Schemas['DeskComparison']): TableRow['cells'] {
  return {
    ...Object.fromEntries(COMPARED_FIGURES.map((figure) => [figure, getDeskCell(comparison, figure)])),
    receipt_with_invoice_count: { value: comparison.receipt_with_invoice_count },
  };
}

/** Codes belong to a shop, so the key and the exported text name both. */
function buildRow(kind: 'desks' | 'operators', code: string, row: Schemas['DeskShopRow'], t: TFunction): TableRow {
  return {
    key: `${row.pos_id}/${code}`,
    label: formatCodeName(kind, code, t),
    exportTexts: [row.pos_name, code],
    cells: buildCells(row),
  };
}

function buildTable(kind: 'desks' | 'operators', rows: TableRow[], t: TFunction): Omit<TableModel, 'id'> {
  const labelTitle = t(`cashDesks.${kind}.label`);
  return {
    title: t(`cashDesks.${kind}.title`),
    labelTitle,
    exportTitles: [t('common.shop'), labelTitle],
    columns: buildColumns(t),
    rows,
    defaultSort: { columnId: 'total_revenue', isDescending: true },
  };
}

interface DeskTableOptions {
  isGroupedByShop: boolean;
  onOpenDesk(desk: Schemas['DeskRow']): void;
}

export function buildDeskTable(
  { shops, desks }: Schemas['CashDesksResponse'],
  { isGroupedByShop, onOpenDesk }: DeskTableOptions,
  t: TFunction
): TableModel {
  const buildDeskRow = (desk: Schemas['DeskRow']): TableRow => ({
    ...buildRow('desks', desk.desk_code, desk, t),
    onPress: () => onOpenDesk(desk),
  });
  const buildShopRow = (shop: Schemas['DeskShopRow']): TableRow => ({
    key: shop.pos_id,
    label: shop.pos_name,
    cells: buildCells(shop),
    children: desks.filter((desk) => desk.pos_id === shop.pos_id).map(buildDeskRow),
  });
  return {
    ...buildTable('desks', isGroupedByShop ? shops.map(buildShopRow) : desks.map(buildDeskRow), t),
    id: 'cash-desks',
    isExpandedByDefault: shops.length <= MAX_EXPANDED_SHOP_COUNT,
  };
}

export function buildOperatorTable({ operators }: Schemas['CashDesksResponse'], t: TFunction): TableModel {
  const rows = operators.map((operator) => buildRow('operators', operator.operator_code, operator, t));
  return { ...buildTable('operators', rows, t), id: 'operators' };
}
