import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { DataTable } from '@/components/table/DataTable';
import { spacing } from '@/config/layout';
import { useFormat } from '@/format/FormatContext';
import { TimeSlotChart } from './TimeSlotChart';
import { buildTimeSlotTable, type SlotMeasure } from './timeSlots';

interface Props {
  data: Schemas['CashDesksResponse'];
  measure: SlotMeasure;
  onChangeMeasure(measure: SlotMeasure): void;
}

/** The time-slot chart, and its table on request. A period with invoices only has no time slots. */
export function TimeSlotSection({ data, measure, onChangeMeasure }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [isTableVisible, setIsTableVisible] = useState(false);
  const model = useMemo(() => buildTimeSlotTable(data, measure, t, format), [data, format, measure, t]);
  if (model.rows.length === 0) return null;
  return (
    <>
      <TimeSlotChart data={data} measure={measure} onChangeMeasure={onChangeMeasure}>
        <Button
          variant="link"
          icon={isTableVisible ? 'chevron-up' : 'chevron-down'}
          label={t(isTableVisible ? 'cashDesks.timeSlots.hideTable' : 'cashDesks.timeSlots.showTable')}
          onPress={() => setIsTableVisible(!isTableVisible)}
          style={styles.toggle}
        />
      </TimeSlotChart>
      {isTableVisible && <DataTable model={model} />}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { marginBottom: -spacing.card },
});
