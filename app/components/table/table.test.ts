import { format, t } from '@testing/formatting';
import { buildComparisonColumns } from './comparison';
import { calculateTableLayout } from './layout';
import { listVisibleRows, sortRows } from './rows';

const buildRow = (label: string, value: string | null, children?) => ({
  key: label,
  label,
  cells: { revenue: { value }, cost: { value }, margin: { value } },
  children,
});
const BY_REVENUE = { columnId: 'revenue', isDescending: true };

test.each([true, false])('a row without a value comes last (descending: %s)', (isDescending) => {
  const rows = [buildRow('missing', null), buildRow('loss', '-5'), buildRow('gain', '10')];

  expect(sortRows(rows, { columnId: 'revenue', isDescending }).at(-1).label).toBe('missing');
});

test('a search opens the parents of the matching children and ignores accents', () => {
  const rows = [buildRow('Drinks', '3', [buildRow('Caffè', '1'), buildRow('Tea', '2')]), buildRow('Fresh', '9')];
  const isExpanded = (_row, isOpenedBySearch: boolean) => isOpenedBySearch;

  const visibleRows = listVisibleRows(rows, { sort: BY_REVENUE, search: 'CAFFE', isExpanded });

  expect(visibleRows.map(({ row }) => row.label)).toEqual(['Drinks', 'Caffè']);
});

test.each([1, 2])('nine-digit amounts fit a 320 pt phone at font scale %s', (fontScale) => {
  const cardWidth = 260;
  const model = { columns: buildComparisonColumns(t), rows: [buildRow('Fresh', '-123456789')] };

  const { columns } = calculateTableLayout(model, format, cardWidth, fontScale);

  expect(columns.reduce((sum, { width }) => sum + width, 0)).toBeLessThanOrEqual(cardWidth);
});
