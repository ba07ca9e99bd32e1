import { memo, type ReactElement } from 'react';
import { G, Rect, Text as SvgText } from 'react-native-svg';
import { selectLabelIndexes } from '@/components/charts/geometry';
import { useTheme } from '@/config/theme';
import { estimateTextWidth, fonts } from '@/config/typography';
import type { HeatMapModel } from './heatMapModel';

export const ROW_HEIGHT = 28;
export const WEEKDAY_LABEL_WIDTH = 32;
export const HOUR_AXIS_HEIGHT = 18;
const FONT_SIZE = 11;
const MIN_OPACITY = 0.08;

/** `intensity` runs from 0 to 1. The lowest one still differs from the card's colour. */
export function calculateOpacity(intensity: number): number {
  return MIN_OPACITY + (1 - MIN_OPACITY) * Math.max(intensity, 0);
}

export function calculateCellFrame(
  rowIndex: number,
  columnIndex: number,
  columnWidth: number
): Record<'x' | 'y' | 'width' | 'height' | 'rx', number> {
  const gap = Math.min(columnWidth / 8, 3);
  return {
    x: WEEKDAY_LABEL_WIDTH + columnIndex * columnWidth + gap / 2,
    y: rowIndex * ROW_HEIGHT + gap / 2,
    width: columnWidth - gap,
    height: ROW_HEIGHT - gap,
    rx: Math.min(columnWidth / 4, 5),
  };
}

interface Props {
  model: HeatMapModel;
  columnWidth: number;
}

/** The cells and both axes. It is memoised, so that dragging renders only the selection. */
export const HeatMapGrid = memo(function HeatMapGrid({ model, columnWidth }: Props): ReactElement {
  const { hours, rows, maximum } = model;
  const { colors } = useTheme();
  const font = { fontFamily: fonts.regular, fontSize: FONT_SIZE, fill: colors.secondaryText };

  function getPaint(average: string | null) {
    if (average === null) return { fill: 'none', stroke: colors.previousSeries, strokeDasharray: [2, 3] };
    if (Number(average) <= 0) return { fill: colors.divider, opacity: 0.6 };
    return { fill: colors.primary, opacity: calculateOpacity(Number(average) / Number(maximum)) };
  }

  return (
    <G>
      {rows.map(({ label, cells }, rowIndex) => (
        <G key={label}>
          <SvgText x={0} y={(rowIndex + 0.5) * ROW_HEIGHT + 4} {...font}>
            {label}
          </SvgText>
          {cells.map(({ hour, average }, columnIndex) => (
            <Rect key={hour} {...calculateCellFrame(rowIndex, columnIndex, columnWidth)} {...getPaint(average)} />
          ))}
        </G>
      ))}
      {selectLabelIndexes(hours.length, estimateTextWidth('00 ', FONT_SIZE), columnWidth).map((index) => (
        <SvgText
          key={index}
          x={WEEKDAY_LABEL_WIDTH + (index + 0.5) * columnWidth}
          y={rows.length * ROW_HEIGHT + HOUR_AXIS_HEIGHT - 4}
          textAnchor="middle"
          {...font}
        >
          {hours[index]}
        </SvgText>
      ))}
    </G>
  );
});
