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

function layOutAmounts(value: string, cardWidth: number, fontScale: number) {
  const model = { columns: buildComparisonColumns(t), rows: [buildRow('Fresh', value)] };
  return calculateTableLayout(model, format, cardWidth, fontScale);
}

test('six-digit amounts fit on one line of a 320 pt phone', () => {
  const { columns } = layOutAmounts('123456', 260, 1);

  expect(columns.reduce((sum, { width }) => sum + width, 0)).toBeLessThanOrEqual(260);
});

test('nine-digit amounts take two lines at full size on a 320 pt phone', () => {
  const { columns, textScale } = layOutAmounts('-123456789', 260, 1);

  expect({ widths: columns.map(({ width }) => width), textScale }).toEqual({
    widths: [130, 130, 130, 130],
    textScale: 1,
  });
});

test('figures follow a text size of 200 %', () => {
  expect(layOutAmounts('123456', 330, 2).textScale).toBe(2);
});
