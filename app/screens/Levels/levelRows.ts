import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';

type LevelRow = Schemas['LevelRow'];
type RowIdentity = Pick<LevelRow, 'code'> & Partial<Pick<LevelRow, 'department_code'>>;

/** Returns the table key of a first-level row, or of a second-level row after its parent. It never contains `#`. */
export function getRowKey(...path: RowIdentity[]): string {
  return path
    .flatMap(({ code, department_code }) => (department_code ? [department_code, code] : [code]))
    .map(encodeURIComponent)
    .join('/');
}

export function getRowName(row: LevelRow, t: TFunction): string {
  return row.name ?? t('levels.unassigned');
}
