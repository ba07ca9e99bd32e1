import type { DecimalValue, Schemas } from '@/api/types';
import { getComparisonCell, type ComparedCell, type Measure } from '@/format/measures';

type ShopRow = Schemas['ShopRow'];

/** A shop's or a total's figures. */
export type ShopFigures = Schemas['Comparison'] & Pick<ShopRow, 'intraday_comparison'>;

/** The measure that each ranking displays. */
export const RANKING_MEASURES = {
  revenue: 'revenue',
  margin: 'margin',
  margin_percent: 'margin_percent',
  change: 'revenue',
} as const satisfies Record<string, Measure>;

export type Ranking = keyof typeof RANKING_MEASURES;

export const RANKINGS = Object.keys(RANKING_MEASURES) as Ranking[];

export interface RankedShop extends ComparedCell {
  shop: ShopRow;
  /** Equal figures share a rank. It is null for a shop without the ranked figure. */
  rank: number | null;
  /** Null for margin %, which does not add up, and for a negative total, which would reverse each share's sign. */
  sharePercent: DecimalValue;
}

/** With `isSameHour`, the change is that of the same-hour comparison, where there is one. */
export function getComparedCell(comparison: ShopFigures, measure: Measure, isSameHour: boolean): ComparedCell {
  const baseline = (isSameHour && comparison.intraday_comparison) || comparison;
  return { ...getComparisonCell(baseline, measure), value: comparison.current[measure] };
}

/** True when the period is today alone and the shop has not reported. Its figures are missing, not zero. */
export function isShopPending({ period }: Schemas['ShopsResponse'], shop: ShopRow): boolean {
  return shop.has_reported === false && period.from === period.to;
}

/** Orders the shops from the highest figure to the lowest. Shops without one come last. */
export function rankShops(data: Schemas['ShopsResponse'], ranking: Ranking, isSameHour: boolean): RankedShop[] {
  const measure = RANKING_MEASURES[ranking];
  const entries = data.rows.map((shop) => {
    if (isShopPending(data, shop)) return { shop, value: null, previous: null, delta: null, sharePercent: null };
    const sharePercent = measure === 'margin_percent' ? null : shop[`${measure}_share_percent`];
    return { shop, ...getComparedCell(shop, measure, isSameHour), sharePercent };
  });

  const getFigure = (entry: ComparedCell) => (ranking === 'change' ? entry.delta : entry.value);
  const sortedEntries = entries
    .filter((entry) => getFigure(entry) !== null)
    .sort((first, second) => Number(getFigure(second)) - Number(getFigure(first)));
  const figures = sortedEntries.map((entry) => Number(getFigure(entry)));
  return [
    ...sortedEntries.map((entry) => ({ ...entry, rank: figures.indexOf(Number(getFigure(entry))) + 1 })),
    ...entries.filter((entry) => getFigure(entry) === null).map((entry) => ({ ...entry, rank: null })),
  ];
}
