import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { capitalize } from '@/format/dates';
import { useFormat } from '@/format/FormatContext';
import { getEndDate, MIN_DATE, selectPreset, stepPeriod, type DateRange, type PeriodSelection } from '@/format/periods';
import { useToday } from '@/store/hooks';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DatePickerDialog } from './DatePickerDialog';
import { RangeSheet } from './RangeSheet';

export interface PeriodStepperProps {
  selection: PeriodSelection;
  onChange(selection: PeriodSelection): void;
  /** The response for `selection`, once it has loaded. Its dates are the ones printed. */
  resolved: { period: DateRange; previous_period?: DateRange } | undefined;
}

/** Names a selection whose dates the server has not resolved yet. */
function useSelectionLabel(selection: PeriodSelection, endDate: string): string {
  const { t } = useTranslation();
  const { formatDate, formatRange } = useFormat();
  if (!('mode' in selection)) return formatRange(selection);
  switch (selection.mode) {
    case 'day':
      return formatDate(endDate, 'full');
    case 'month':
      return formatDate(endDate, 'monthYear');
    case 'year':
      return formatDate(endDate, 'year');
    default:
      return t('period.weekOf', { date: formatDate(endDate) });
  }
}

/** The period's dates and comparison dates, between the previous and next buttons. Tapping them picks another date. */
export function PeriodStepper({ selection, onChange, resolved }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useFormat();
  const today = useToday();
  const [isEditing, setIsEditing] = useState(false);
  const endDate = getEndDate(selection, today);
  const selectionLabel = useSelectionLabel(selection, endDate);
  const previousSelection = stepPeriod(selection, -1, today);

  function applySelection(newSelection: PeriodSelection) {
    setIsEditing(false);
    onChange(newSelection);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('period.previous')}
        disabled={getEndDate(previousSelection, today) < MIN_DATE}
        onPress={() => onChange(previousSelection)}
      />
      <Touchable
        accessibilityHint={t('period.chooseDate')}
        onPress={() => setIsEditing(true)}
        style={styles.dates}
        testID="period-dates"
      >
        <View style={styles.title}>
          <Text weight="bold" align="center" style={styles.titleText}>
            {capitalize(resolved ? formatRange(resolved.period) : selectionLabel)}
          </Text>
          <Icon name="calendar-blank" size={16} color="primary" />
        </View>
        {resolved?.previous_period && (
          <Text variant="caption" color="secondaryText" align="center">
            {t('common.versus', { value: formatRange(resolved.previous_period) })}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('period.next')}
        disabled={endDate >= today}
        onPress={() => onChange(stepPeriod(selection, 1, today))}
      />
      {'mode' in selection ? (
        <DatePickerDialog
          isVisible={isEditing}
          title={t('period.chooseDate')}
          value={endDate}
          onCancel={() => setIsEditing(false)}
          onConfirm={(date) => applySelection(selectPreset(selection.mode, date, today))}
        />
      ) : (
        isEditing && (
          <RangeSheet initialRange={selection} onApply={applySelection} onClose={() => setIsEditing(false)} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -5 },
  dates: { flex: 1, justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5 },
  titleText: { flexShrink: 1 },
});
