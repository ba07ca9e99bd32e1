import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { SectionHeader } from '@/components/SectionHeader';
import { TableList } from '@/components/table/TableList';
import { useTable } from '@/components/table/useTable';
import { spacing } from '@/config/layout';
import { buildOperatorTable } from './buildDeskTables';
import { DeskSummary } from './DeskSummary';
import type { SlotMeasure } from './timeSlots';
import { TimeSlotSection } from './TimeSlotSection';

/** One desk's figures, hours and operators. `children` precede them. */
export function DeskDetail({
  data,
  children,
}: PropsWithChildren<{ data: Schemas['CashDesksResponse'] }>): ReactElement {
  const { t } = useTranslation();
  const [measure, setMeasure] = useState<SlotMeasure>('receipt_count');
  const operatorModel = useMemo(() => buildOperatorTable(data, t), [data, t]);
  const table = useTable(operatorModel);

  return (
    <TableList table={table} contentContainerStyle={styles.content}>
      {children}
      <DeskSummary data={data} />
      <TimeSlotSection data={data} measure={measure} onChangeMeasure={setMeasure} />
      <SectionHeader title={operatorModel.title} />
    </TableList>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page },
});
