import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { ChartTooltip } from '@/components/charts/ChartTooltip';
import { useChartSelection } from '@/components/charts/useChartSelection';
import { usePageMetrics } from '@/config/layout';
import { useTheme } from '@/config/theme';
import { useFormat } from '@/format/FormatContext';
import { formatReceiptCount } from './deskFigures';
import { calculateCellFrame, HeatMapGrid, HOUR_AXIS_HEIGHT, ROW_HEIGHT, WEEKDAY_LABEL_WIDTH } from './HeatMapGrid';
import { formatAverage, type HeatMapCell, type HeatMapModel, type HeatMapRow } from './heatMapModel';
import { HeatMapScale } from './HeatMapScale';

/** Three lines at the default font scale, and the gap to the cell. */
const TOOLTIP_HEIGHT = 68;
const TOOLTIP_GAP = 4;
/** The tooltip may cover the card's title. */
const MIN_TOOLTIP_TOP = -40;

function findIndex(position: number, step: number, count: number): number {
  return Math.min(Math.max(Math.floor(position / step), 0), count - 1);
}

/** Above the row, where the finger does not hide it, or below when the card has no room above. */
function calculateTooltipTop(rowIndex: number, fontScale: number): number {
  const top = rowIndex * ROW_HEIGHT - TOOLTIP_HEIGHT * fontScale;
  return top >= MIN_TOOLTIP_TOP ? top : (rowIndex + 1) * ROW_HEIGHT + TOOLTIP_GAP;
}

/** Receipts per open day, by weekday and hour. */
export function HeatMapCard({ model }: { model: HeatMapModel }): ReactElement {
  const { hours, rows } = model;
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const { cardWidth, fontScale } = usePageMetrics();
  const columnWidth = (cardWidth - WEEKDAY_LABEL_WIDTH) / hours.length;

  const [selectedIndex, touchHandlers] = useChartSelection(
    (x, y) =>
      findIndex(y, ROW_HEIGHT, rows.length) * hours.length +
      findIndex(x - WEEKDAY_LABEL_WIDTH, columnWidth, hours.length)
  );
  const rowIndex = Math.floor((selectedIndex ?? 0) / hours.length);
  const columnIndex = (selectedIndex ?? 0) % hours.length;
  const selectedRow = selectedIndex === null ? undefined : rows[rowIndex];
  const selectedCell = selectedRow?.cells[columnIndex];
  const frame = calculateCellFrame(rowIndex, columnIndex, columnWidth);

  function describeCell({ dayCount }: HeatMapRow, cell: HeatMapCell): string[] {
    if (cell.receiptCount === null) return [t('cashDesks.heatMap.pending')];
    return [
      t('cashDesks.heatMap.average', { value: formatAverage(cell.average, format) }),
      t('cashDesks.heatMap.total', { count: dayCount, receipts: formatReceiptCount(cell.receiptCount, t, format) }),
    ];
  }

  function describePeak({ label, cells }: HeatMapRow): string {
    const peak = cells.reduce((best, cell) => (Number(cell.average) > Number(best.average) ? cell : best));
    return `${label} ${format.formatHour(peak.hour)}, ${formatAverage(peak.average, format)}`;
  }

  const summary = t('cashDesks.heatMap.summary', { peaks: rows.map(describePeak).join('; ') });

  return (
    <Card>
      <CardHeader title={t('cashDesks.heatMap.title')} accessory={t('cashDesks.heatMap.unit')} />
      <View style={styles.plot}>
        <View accessible role="img" aria-label={summary} testID="heat-map" {...touchHandlers}>
          <View style={styles.drawing}>
            <Svg width={cardWidth} height={rows.length * ROW_HEIGHT + HOUR_AXIS_HEIGHT}>
              <HeatMapGrid model={model} columnWidth={columnWidth} />
              {selectedCell && <Rect {...frame} fill="none" stroke={colors.text} strokeWidth={2} />}
            </Svg>
          </View>
        </View>
        <HeatMapScale maximum={model.maximum} />
        {selectedRow && selectedCell && (
          <ChartTooltip
            title={`${selectedRow.label} · ${format.formatHourRange(selectedCell.hour)}`}
            lines={describeCell(selectedRow, selectedCell)}
            anchorX={frame.x + frame.width / 2}
            top={calculateTooltipTop(rowIndex, fontScale)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { marginTop: 10 },
  drawing: { pointerEvents: 'none' },
});
