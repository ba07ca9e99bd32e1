import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { HeadlineFigure } from '@/components/HeadlineFigure';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/config/theme';
import { useFormat } from '@/format/FormatContext';
import { SplitBar } from './SplitBar';
import { SplitRow } from './SplitRow';

/** The period's total, and its split into receipts, invoices and delivery notes. */
export function SplitCard({ data }: { data: Schemas['SalesResponse'] }): ReactElement {
  const { totals, rows } = data;
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatCurrency } = useFormat();
  return (
    <Card style={styles.card}>
      <View accessible testID="sales-total">
        <Text variant="caption" color="secondaryText">
          {t('sales.total')}
        </Text>
        <HeadlineFigure value={formatCurrency(totals.revenue, { decimals: 2 })} delta={totals.revenue_delta_percent} />
        <Text variant="caption" color="secondaryText">
          {t('common.versus', { value: formatCurrency(totals.previous_revenue) })}
        </Text>
      </View>
      <SplitBar rows={rows} />
      {rows.map((row, index) => (
        <View key={row.doc_type} style={index > 0 && styles.divider}>
          <SplitRow row={row} cutoffHour={data.intraday_comparison?.cutoff_hour} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingBottom: 2 },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
