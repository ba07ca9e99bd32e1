import { format, t } from '@testing/formatting';
import { loadFixture } from '@testing/mockServer';
import { buildShopsTable } from './buildShopsTable';
import { rankShops } from './ranking';

const month = loadFixture('stats-shops');
const today = { ...month, period: { from: month.business_date, to: month.business_date } };

function buildShop(name, revenue, hasReported = true) {
  const [shop] = month.rows;
  return { ...shop, pos_id: name, name, has_reported: hasReported, current: { ...shop.current, revenue } };
}

function listRanks(data, rows) {
  return rankShops({ ...data, rows }, 'revenue', false).map(({ shop, rank }) => [shop.name, rank]);
}

test('equal figures share a rank', () => {
  expect(listRanks(month, [buildShop('A', '9'), buildShop('B', '100'), buildShop('C', '100.00')])).toEqual([
    ['B', 1],
    ['C', 1],
    ['A', 3],
  ]);
});

test("a shop that has not reported follows today's ranking, even after a loss", () => {
  expect(listRanks(today, [buildShop('A', '0', false), buildShop('B', '-5')])).toEqual([
    ['B', 1],
    ['A', null],
  ]);
});

test('a shop that has not reported today keeps its rank in the month', () => {
  expect(listRanks(month, [buildShop('A', '70', false)])).toEqual([['A', 1]]);
});

test("the export leaves today's figures of a shop that has not reported empty", () => {
  const data = { ...today, rows: [buildShop('A', '0', false)] };

  const [row] = buildShopsTable(data, rankShops(data, 'revenue', true), t, format).rows;

  expect(row.cells.revenue).toEqual({ value: null, previous: data.rows[0].previous.revenue });
});
