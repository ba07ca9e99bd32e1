import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { ScaledText } from '@/components/ScaledText';
import { Text } from '@/components/Text';
import { usePageMetrics } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { DAYS_PER_WEEK, parseDate, shiftDate } from '@/format/calendar';
import { capitalize } from '@/format/dates';
import { useFormat } from '@/format/FormatContext';

const CELL_GAP = 4;
const MAX_TEXT_SCALE = 1.2;
const DAY_STATES = ['elapsed', 'remaining', 'closed'] as const;
const TEXT_COLORS = { elapsed: 'onPrimary', remaining: 'text', closed: 'secondaryText' } as const;

function getDayState(day: Schemas['ForecastDay'], businessDate: string): (typeof DAY_STATES)[number] {
  if (!day.is_open) return 'closed';
  return day.date <= businessDate ? 'elapsed' : 'remaining';
}

interface Props {
  data: Schemas['ForecastResponse'];
  /** What a screen reader says instead of the grid. */
  summary: string;
}

/** The month in weeks from Monday. An open day is filled once it has elapsed, and a closed day is struck through. */
export function OpenDayCalendar({ data, summary }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { cardWidth, fontScale } = usePageMetrics();
  const scale = Math.min(fontScale, MAX_TEXT_SCALE);
  const cellSize = { width: Math.floor((cardWidth - (DAYS_PER_WEEK - 1) * CELL_GAP) / DAYS_PER_WEEK) };
  const leadingDayCount = parseDate(data.period.from).isoWeekday() - 1;
  const firstWeek = Array.from({ length: DAYS_PER_WEEK }, (_item, index) =>
    shiftDate(data.period.from, index - leadingDayCount)
  );

  return (
    <View accessible role="img" aria-label={summary} style={styles.calendar}>
      <View style={styles.grid}>
        {firstWeek.map((date) => (
          <ScaledText key={date} scale={scale} variant="caption" color="secondaryText" align="center" style={cellSize}>
            {capitalize(formatDate(date, 'weekday'))}
          </ScaledText>
        ))}
        {firstWeek.slice(0, leadingDayCount).map((date) => (
          <View key={date} style={cellSize} />
        ))}
        {data.days.map((day) => {
          const state = getDayState(day, data.business_date);
          return (
            <View key={day.date} style={[styles.cell, styles[state], cellSize]}>
              <ScaledText
                scale={scale}
                variant="caption"
                weight="medium"
                color={TEXT_COLORS[state]}
                style={state === 'closed' && styles.closedText}
              >
                {formatDate(day.date, 'day')}
              </ScaledText>
            </View>
          );
        })}
      </View>
      <View style={styles.legend}>
        {DAY_STATES.map((state) => (
          <View key={state} style={styles.legendEntry}>
            <View style={[styles.swatch, styles[state]]} />
            <Text variant="caption" color="secondaryText">
              {t(`forecast.dayStates.${state}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  calendar: { gap: 10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP },
  cell: { height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: 7, borderWidth: 1 },
  elapsed: { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill },
  remaining: { backgroundColor: colors.background, borderColor: colors.primary },
  closed: { borderColor: colors.previousSeries, borderStyle: 'dashed' },
  closedText: { textDecorationLine: 'line-through' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 12 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 10, height: 10, borderRadius: 3, borderWidth: 1 },
}));
