import Big from 'big.js';
import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import type { Level } from './levelChoice';
import { getRowKey, getRowName } from './levelRows';

/** A row of the table with the change of its margin against last year. */
export interface Mover {
  rowKey: string;
  label: string;
  difference: string;
}

export interface MoverSelection {
  /** From the largest gain to the largest loss. */
  movers: Mover[];
  /** The rows without a bar of their own. With it, the differences sum to the total's. */
  remainder?: { rowCount: number; difference: string };
}

/** Lists the rows of `level`, which is one of the response's two, by descending size of their change. */
export function listMovers(data: Schemas['LevelsResponse'], level: Level, t: TFunction): Mover[] {
  const movers = data.rows.flatMap((row): Mover[] => {
    const name = getRowName(row, t);
    if (level === data.level1) return [{ rowKey: getRowKey(row), label: name, difference: row.margin_difference }];
    return row.children.map((child) => ({
      rowKey: getRowKey(row, child),
      label: `${getRowName(child, t)}\u00A0· ${name}`,
      difference: child.margin_difference,
    }));
  });
  const getSize = (mover: Mover) => Math.abs(Number(mover.difference));
  return movers.sort((first, second) => getSize(second) - getSize(first));
}

/** Fills at most `barCount` bars from the result of `listMovers`. The remainder takes the last bar. */
export function selectMovers(allMovers: Mover[], totalDifference: string, barCount: number): MoverSelection {
  const hasRemainder = allMovers.length > barCount;
  const movers = allMovers
    .slice(0, hasRemainder ? barCount - 1 : barCount)
    .sort((first, second) => Number(second.difference) - Number(first.difference));
  if (!hasRemainder) return { movers };
  const difference = movers.reduce((sum, mover) => sum.minus(mover.difference), Big(totalDifference));
  return { movers, remainder: { rowCount: allMovers.length - movers.length, difference: difference.toFixed() } };
}
