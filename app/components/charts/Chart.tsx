import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { usePageMetrics } from '@/config/layout';
import { useTheme } from '@/config/theme';
import { estimateTextWidth, fonts } from '@/config/typography';
import { useFormat } from '@/format/FormatContext';
import { ChartMarks, LinePoint } from './ChartMarks';
import { ChartTooltip, type TooltipContent } from './ChartTooltip';
import { buildSegments, createValueScale, getCenterX, isBarSeries, selectLabelIndexes } from './geometry';
import type { ChartSeries, Plot } from './geometry';
import { useChartSelection } from './useChartSelection';

const AXIS_FONT_SIZE = 11;
const AXIS_HEIGHT = 22;
const LABEL_GAP = 5;
const PLOT_TOP = 34;
const TOOLTIP_TOP = 2;

export interface ChartProps {
  /** One short axis label for each category. */
  labels: readonly string[];
  series: readonly ChartSeries[];
  isStacked?: boolean;
  getTooltip(index: number): TooltipContent;
  /** What a screen reader says instead of the drawing. */
  summary: string;
  /** Follows each tick, such as "%". */
  tickSuffix?: string;
  height?: number;
  /** For the primary-coloured card: light labels and no value axis. */
  isOnPrimary?: boolean;
  testID?: string;
}

/** Bars and lines over categories, as wide as a card's content. The selection is local, so dragging renders only this. */
export function Chart(props: ChartProps): ReactElement {
  const { labels, series, isStacked = false, getTooltip, summary, tickSuffix = '', height = 200, isOnPrimary } = props;
  const { colors } = useTheme();
  const { formatCompact } = useFormat();
  const { cardWidth: width } = usePageMetrics();
  const bottom = height - AXIS_HEIGHT;

  const { plot, ticks, marks } = useMemo(() => {
    const segments = buildSegments(series.filter(isBarSeries), isStacked);
    const lineValues = series.filter((item) => !isBarSeries(item)).flatMap(({ values }) => values.map(Number));
    const values = [...segments.flat().map(({ end }) => end), ...lineValues];
    const axis = createValueScale(values, isOnPrimary ? 8 : PLOT_TOP, bottom);
    const ticks = isOnPrimary ? [] : axis.ticks.map((value) => ({ value, text: formatCompact(value) + tickSuffix }));
    const left = Math.max(0, ...ticks.map(({ text }) => estimateTextWidth(text, AXIS_FONT_SIZE) + LABEL_GAP));
    const plot: Plot = { left, step: (width - left) / Math.max(labels.length, 1), scale: axis.scale };
    return { plot, ticks, marks: <ChartMarks plot={plot} series={series} segments={segments} isStacked={isStacked} /> };
  }, [bottom, formatCompact, isOnPrimary, isStacked, labels.length, series, tickSuffix, width]);

  const [touchedIndex, touchHandlers] = useChartSelection((x) =>
    Math.min(Math.max(Math.floor((x - plot.left) / plot.step), 0), labels.length - 1)
  );
  const selectedIndex = touchedIndex !== null && labels[touchedIndex] !== undefined ? touchedIndex : null;

  const labelWidth = Math.max(1, ...labels.map((label) => estimateTextWidth(label, AXIS_FONT_SIZE)));
  // An outer label may move inwards by half its width to stay inside the drawing.
  const overhang = Math.max((labelWidth - plot.step) / 2, 0);
  const highlightWidth = series.some(isBarSeries) ? Math.min(Math.max(plot.step, 2), 72) : 1.5;
  const font = { fontFamily: fonts.regular, fontSize: AXIS_FONT_SIZE };
  const labelColor = isOnPrimary ? colors.onPrimary : colors.secondaryText;

  return (
    <View>
      <View accessible role="img" aria-label={summary} testID={props.testID ?? 'chart'} {...touchHandlers}>
        <View style={styles.drawing}>
          <Svg width={width} height={height}>
            {selectedIndex !== null && (
              <Rect
                x={getCenterX(plot, selectedIndex) - highlightWidth / 2}
                y={PLOT_TOP / 2}
                width={highlightWidth}
                height={bottom - PLOT_TOP / 2}
                rx={3}
                fill={isOnPrimary ? colors.onPrimaryFaint : colors.divider}
              />
            )}
            {ticks.map(({ value, text }) => {
              const y = plot.scale(value);
              const stroke = value === 0 ? colors.previousSeries : colors.divider;
              return (
                <G key={value}>
                  <Line x1={plot.left} x2={width} y1={y} y2={y} stroke={stroke} />
                  <SvgText x={plot.left - LABEL_GAP} y={y + 4} textAnchor="end" fill={labelColor} {...font}>
                    {text}
                  </SvgText>
                </G>
              );
            })}
            {marks}
            {selectedIndex !== null &&
              series
                .filter((item) => !isBarSeries(item))
                .map((item) => <LinePoint key={item.label} plot={plot} series={item} index={selectedIndex} />)}
            {selectLabelIndexes(labels.length, labelWidth + LABEL_GAP + overhang, plot.step).map((index) => {
              const x = Math.min(Math.max(getCenterX(plot, index), labelWidth / 2), width - labelWidth / 2);
              return (
                <SvgText key={index} x={x} y={height - 5} textAnchor="middle" fill={labelColor} {...font}>
                  {labels[index]}
                </SvgText>
              );
            })}
          </Svg>
        </View>
      </View>
      {selectedIndex !== null && (
        <ChartTooltip {...getTooltip(selectedIndex)} anchorX={getCenterX(plot, selectedIndex)} top={TOOLTIP_TOP} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
