import type { ReactElement } from 'react';
import { SectionHeader } from '@/components/SectionHeader';
import { DataTable } from '@/components/table/DataTable';
import type { TableModel } from '@/components/table/model';

/** The figures of the time-slot chart. A period with invoices only has no time slots. */
export function TimeSlotSection({ model }: { model: TableModel }): ReactElement | null {
  if (model.rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={model.title} />
      <DataTable model={model} />
    </>
  );
}
