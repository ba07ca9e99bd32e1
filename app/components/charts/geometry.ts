import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import type { DecimalValue } from '@/api/types';
import type { ColorName } from '@/config/colors';

const TICK_COUNT = 3;
const MAX_BAR_WIDTH = 28;
const BAR_RADIUS = 3;

export interface ChartSeries {
  label: string;
  color: ColorName;
  /** One for each category. Null leaves a gap. */
  values: readonly DecimalValue[];
  /** An area is a line with a tint below it. Defaults to `bar`. */
  type?: 'bar' | 'line' | 'dashed' | 'area';
}

export type ValueScale = ScaleLinear<number, number>;

export interface Plot {
  left: number;
  /** The width of one category. */
  step: number;
  scale: ValueScale;
}

/** The value range of one bar. */
export interface Segment {
  start: number;
  end: number;
}

export function isBarSeries(series: ChartSeries): boolean {
  return (series.type ?? 'bar') === 'bar';
}

/** Stacked positive values grow upwards from zero and negative ones downwards, so that they never overlap. */
export function buildSegments(barSeries: readonly ChartSeries[], isStacked: boolean): Segment[][] {
  const positiveTotals: number[] = [];
  const negativeTotals: number[] = [];
  return barSeries.map(({ values }) =>
    values.map((decimal, index) => {
      const value = Number(decimal);
      const totals = value < 0 ? negativeTotals : positiveTotals;
      const start = isStacked ? (totals[index] ?? 0) : 0;
      totals[index] = start + value;
      return { start, end: start + value };
    })
  );
}

/** A scale that includes zero and ends on round ticks. Values that are all zero get the range 0 to 1. */
export function createValueScale(
  values: number[],
  top: number,
  bottom: number
): { scale: ValueScale; ticks: number[] } {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(0, ...values);
  const isFlat = minimum === maximum;
  const scale = scaleLinear([minimum, isFlat ? 1 : maximum], [bottom, top]).nice(TICK_COUNT);
  return { scale, ticks: isFlat ? [0] : scale.ticks(TICK_COUNT) };
}

export function getCenterX({ left, step }: Plot, index: number): number {
  return left + (index + 0.5) * step;
}

/** A bar from `baseY` to `tipY`, rounded at its tip. */
function buildBar(x: number, width: number, baseY: number, tipY: number): string {
  const radius = Math.min(BAR_RADIUS, width / 2, Math.abs(tipY - baseY));
  const cornerY = tipY + Math.sign(baseY - tipY) * radius;
  const right = x + width;
  return `M${x},${baseY}V${cornerY}Q${x},${tipY} ${x + radius},${tipY}H${right - radius}Q${right},${tipY} ${right},${cornerY}V${baseY}Z`;
}

/** All bars of one series as one path. The series takes slot `slotIndex` of the `slotCount` in each category. */
export function buildBarsPath(plot: Plot, segments: Segment[], slotIndex: number, slotCount: number): string {
  const slotWidth = Math.min((plot.step * 0.76) / slotCount, MAX_BAR_WIDTH);
  const gap = slotCount > 1 ? Math.min(slotWidth * 0.12, 2) : 0;
  return segments
    .map(({ start, end }, index) => {
      if (start === end) return '';
      const x = getCenterX(plot, index) + (slotIndex - slotCount / 2) * slotWidth + gap / 2;
      return buildBar(x, slotWidth - gap, plot.scale(start), plot.scale(end));
    })
    .join('');
}

export function buildLinePath(plot: Plot, values: readonly DecimalValue[]): string {
  const generator = line<DecimalValue>((_value, index) => getCenterX(plot, index))
    .y((value) => plot.scale(Number(value)))
    .defined((value) => value !== null)
    .curve(curveMonotoneX);
  return generator(values) ?? '';
}

export function buildAreaPath(plot: Plot, values: readonly DecimalValue[]): string {
  const generator = area<DecimalValue>((_value, index) => getCenterX(plot, index))
    .y0(plot.scale(0))
    .y1((value) => plot.scale(Number(value)))
    .defined((value) => value !== null)
    .curve(curveMonotoneX);
  return generator(values) ?? '';
}

/** Returns the indexes of the labels to print: every n-th, so that they do not touch. */
export function selectLabelIndexes(labelCount: number, labelWidth: number, step: number): number[] {
  const interval = Math.ceil(labelWidth / step);
  return Array.from({ length: Math.ceil(labelCount / interval) }, (_item, index) => index * interval);
}
