import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { buildComparisonCells, buildComparisonColumns } from '@/components/table/comparison';
import type { TableModel, TableRow } from '@/components/table/model';
import type { Level } from './levelChoice';
import { getRowKey, getRowName } from './levelRows';

type LevelRow = Schemas['LevelRow'];

const TOTAL_ROW_KEY = '#total';

export function buildLevelsTable(data: Schemas['LevelsResponse'], t: TFunction): TableModel {
  const levels = data.level2 ? [data.level1, data.level2] : [data.level1];
  // Two departments can have groups of the same name, so a group names its department unless its parent row does.
  const getDepartmentName = (row: LevelRow) => (data.level1 === 'department' ? null : row.department_name);
  const listExportLevels = (level: Level): Level[] =>
    level === 'group' && data.level1 !== 'department' ? ['department', 'group'] : [level];

  function listNames(row: LevelRow): string[] {
    const departmentName = getDepartmentName(row);
    return departmentName ? [departmentName, getRowName(row, t)] : [getRowName(row, t)];
  }

  function buildRow(row: LevelRow, parent?: LevelRow): TableRow {
    const path = parent ? [parent, row] : [row];
    return {
      key: getRowKey(...path),
      label: getRowName(row, t),
      caption: getDepartmentName(row) ?? undefined,
      exportTexts: path.flatMap(listNames),
      cells: buildComparisonCells(row),
    };
  }

  return {
    id: 'levels',
    title: t('levels.title'),
    labelTitle: t(`levels.names.${data.level1}`),
    exportTitles: levels.flatMap(listExportLevels).map((level) => t(`levels.names.${level}`)),
    columns: buildComparisonColumns(t),
    defaultSort: { columnId: 'revenue', isDescending: true },
    isSearchable: true,
    total: { key: TOTAL_ROW_KEY, label: t('common.total'), cells: buildComparisonCells(data.totals) },
    rows: data.rows.map((row) => ({ ...buildRow(row), children: row.children.map((child) => buildRow(child, row)) })),
  };
}
