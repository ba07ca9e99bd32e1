import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { DivergingBars, type DivergingBar } from '@/components/charts/DivergingBars';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/format/FormatContext';

const BARS_PER_SIDE = 3;

interface Props {
  rows: Schemas['InventoryRow'][];
  onPressGroup(code: string): void;
}

/** The largest shortages to the left of zero and the largest surpluses to the right. A group can have both. */
export function DifferenceChart({ rows, onPressGroup }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();

  function buildBars(field: 'shortage_qty' | 'surplus_qty', sign: -1 | 1): DivergingBar[] {
    return rows
      .filter((row) => Number(row[field]) > 0)
      .sort((first, second) => Number(second[field]) - Number(first[field]))
      .slice(0, BARS_PER_SIDE)
      .map((row) => {
        const value = sign * Number(row[field]);
        const text = formatQuantity(value, { isSigned: true });
        return { key: `${field}-${row.code}`, label: row.name, value, text, onPress: () => onPressGroup(row.code) };
      });
  }

  const bars = [...buildBars('shortage_qty', -1), ...buildBars('surplus_qty', 1)];
  if (bars.length === 0)
    return <Notice tone="positive" icon="check-circle-outline" message={t('inventory.allMatch')} />;
  return (
    <Card>
      <CardHeader title={t('inventory.largestDifferences')} accessory={t('inventory.inUnits')} />
      <DivergingBars bars={bars} />
    </Card>
  );
}
