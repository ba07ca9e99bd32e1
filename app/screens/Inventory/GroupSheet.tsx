import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { BottomSheet } from '@/components/BottomSheet';
import { Footnote } from '@/components/Footnote';
import { MovementChart } from '@/components/stat/MovementChart';
import { DataTable } from '@/components/table/DataTable';
import { useFormat } from '@/format/FormatContext';
import type { DateRange } from '@/format/periods';
import { CountTiles } from './CountTiles';
import { buildMonthTable, describeCountDates } from './inventoryTables';

interface Props {
  group: Schemas['InventoryRow'];
  period: DateRange;
  onClose(): void;
}

/** One group's count, with its purchases and sales month by month. */
export function GroupSheet({ group, period, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const model = useMemo(
    () => buildMonthTable({ period, months: group.months, totals: group }, t, format),
    [format, group, period, t]
  );
  return (
    <BottomSheet isVisible title={group.name} subtitle={describeCountDates(group, t, format)} onClose={onClose}>
      <CountTiles figures={group} />
      <MovementChart period={period} months={group.months} totals={group} />
      <DataTable model={model} />
      <Footnote>{t('inventory.groupFootnote')}</Footnote>
    </BottomSheet>
  );
}
