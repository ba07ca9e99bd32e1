import { t } from '@testing/formatting';
import { loadFixture } from '@testing/mockServer';
import { buildLevelsTable } from './buildLevelsTable';
import { changeFirstLevel } from './levelChoice';
import { getRowKey } from './levelRows';
import { listMovers, selectMovers } from './movers';

const data = loadFixture('stats-levels');

function buildGroup(departmentCode, code, name) {
  const department = { department_code: departmentCode, department_name: `Department ${departmentCode}` };
  return { ...data.totals, code, name, ...department, children: [] };
}

describe('changeFirstLevel', () => {
  test('swaps the levels when the second one is chosen first', () => {
    expect(changeFirstLevel({ level1: 'pos', level2: 'group' }, 'group')).toEqual({ level1: 'group', level2: 'pos' });
  });

  test('never divides a group by department', () => {
    expect(changeFirstLevel({ level1: 'pos', level2: 'department' }, 'group').level2).toBeNull();
  });
});

describe('buildLevelsTable', () => {
  const buildGroupTable = (rows) => buildLevelsTable({ ...data, level1: 'group', level2: null, rows }, t);

  test('tells one group code under two departments apart', () => {
    const { rows } = buildGroupTable([buildGroup('1', '7', 'Other'), buildGroup('2', '7', 'Other')]);

    expect(rows.map(({ key, caption }) => [key, caption])).toEqual([
      ['1/7', 'Department 1'],
      ['2/7', 'Department 2'],
    ]);
  });

  test('names the sales without a group', () => {
    expect(buildGroupTable([buildGroup('1', '', null)]).rows[0].label).toBe('Unassigned');
  });

  test("exports a shop's group with the shop and the department", () => {
    const shop = { ...data.totals, code: 'A', name: 'Centro', children: [buildGroup('1', '7', 'Dairy')] };

    const table = buildLevelsTable({ ...data, level1: 'pos', level2: 'group', rows: [shop] }, t);

    expect(table.exportTitles).toEqual(['Point of sale', 'Department', 'Group']);
    expect(table.rows[0].children[0].exportTexts).toEqual(['Centro', 'Department 1', 'Dairy']);
  });
});

test('a separator inside a code does not make two row keys equal', () => {
  expect(getRowKey({ department_code: '1/2', code: '3' })).not.toBe(getRowKey({ department_code: '1', code: '2/3' }));
});

describe('selectMovers', () => {
  const rows = ['10.10', '-80', '0.20', '50'].map((difference, index) => ({
    code: String(index),
    name: `Row ${index}`,
    margin_difference: difference,
  }));
  const allMovers = listMovers({ level1: 'department', rows }, 'department', t);

  test('keeps the largest changes of either sign, gains first', () => {
    expect(selectMovers(allMovers, '-19.70', 3).movers.map(({ difference }) => difference)).toEqual(['50', '-80']);
  });

  test('sums the other rows exactly', () => {
    expect(selectMovers(allMovers, '-19.70', 3).remainder).toEqual({ rowCount: 2, difference: '10.3' });
  });

  test('has no remainder when every row has a bar', () => {
    expect(selectMovers(allMovers, '-19.70', 4).remainder).toBeUndefined();
  });
});
