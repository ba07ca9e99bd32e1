import { t } from '@testing/formatting';
import { buildCsv } from './buildCsv';
import { buildBaseName } from './fileNames';

const buildRow = (label: string, value: string | null) => ({ key: label, label, cells: { value: { value } } });

function exportRows(rows, decimalSeparator = '.', overrides = {}) {
  const columns = [{ id: 'value', title: 'Value', kind: 'amount' }];
  return buildCsv({ labelTitle: 'Name', columns, rows, ...overrides }, decimalSeparator, t);
}

const listRecords = (csv: string) => csv.split('\r\n').slice(1, -1);

test('the file has a byte order mark, a header and exact ungrouped numbers', () => {
  expect(exportRows([buildRow('Caffè', '1234567.8900')])).toBe('\uFEFFName,Value\r\nCaffè,1234567.89\r\n');
});

test('a name that looks like a formula gets an apostrophe, and a negative number does not', () => {
  expect(listRecords(exportRows([buildRow('=1+1', '-12.5')], ','))).toEqual(["'=1+1;-12,5"]);
});

test('a figure without a value is an empty cell', () => {
  expect(listRecords(exportRows([buildRow('A', null)]))).toEqual(['A,']);
});

test('a name with the separator or a quote is quoted', () => {
  expect(listRecords(exportRows([buildRow('Pane, "fresco"', '1')]))).toEqual(['"Pane, ""fresco""",1']);
});

test('children replace their parent and the total is left out', () => {
  const parent = { ...buildRow('Fresh', '3'), children: [buildRow('Fish', '1'), buildRow('Meat', '2')] };

  expect(listRecords(exportRows([parent], '.', { total: buildRow('Total', '3') }))).toEqual(['Fish,1', 'Meat,2']);
});

test.each([
  [{ name: '../Città Alta', code: '1' }, 'citta-alta'],
  [{ name: '商店', code: 'S7' }, 's7'],
  [undefined, 'company'],
])('the file name of the shop %j holds only safe characters', (shop, expected) => {
  expect(buildBaseName('sales', shop, { from: '2026-11-01', to: '2026-11-19' })).toBe(
    `sales_${expected}_2026-11-01_2026-11-19`
  );
});
