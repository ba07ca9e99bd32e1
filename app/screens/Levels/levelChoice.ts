import type { Schemas } from '@/api/types';

export type Level = Schemas['Level'];

export interface LevelChoice {
  level1: Level;
  level2: Level | null;
}

export const LEVELS: Level[] = ['department', 'group', 'pos'];

export const DEPARTMENT_AND_GROUP: LevelChoice = { level1: 'department', level2: 'group' };

/** The levels that can divide each first level. A group belongs to one department, so departments cannot divide it. */
export const SECOND_LEVELS: Record<Level, Level[]> = {
  department: ['group', 'pos'],
  group: ['pos'],
  pos: ['department', 'group'],
};

/** Choosing the current second level as `level1` swaps the two. A second level that cannot divide `level1` is dropped. */
export function changeFirstLevel(choice: LevelChoice, level1: Level): LevelChoice {
  const level2 = level1 === choice.level2 ? choice.level1 : choice.level2;
  return { level1, level2: level2 && SECOND_LEVELS[level1].includes(level2) ? level2 : null };
}
