import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { SeriesMark } from '@/components/charts/ChartLegend';
import { DeltaBadge } from '@/components/DeltaBadge';
import { Text } from '@/components/Text';
import { useFormat } from '@/format/FormatContext';
import { DOC_TYPE_COLORS } from './docTypes';

interface Props {
  row: Schemas['SalesRow'];
  /** Set when the period ends today. The same-hour change then replaces last year's value. */
  cutoffHour: number | undefined;
}

/** One document type: its value, change, count and share. */
export function SplitRow({ row, cutoffHour }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency, formatDelta, formatHour, formatNumber, formatPercent } = useFormat();
  const sameHourDelta = row.intraday_revenue_delta_percent;
  const comparison =
    cutoffHour === undefined || sameHourDelta === null
      ? t('common.versus', { value: formatCurrency(row.previous_revenue) })
      : t('sales.sameHourDelta', { delta: formatDelta(sameHourDelta), time: formatHour(cutoffHour) });

  return (
    <View accessible style={styles.row} testID={`split-${row.doc_type}`}>
      <View style={styles.line}>
        <View style={styles.group}>
          <SeriesMark color={DOC_TYPE_COLORS[row.doc_type]} />
          <Text weight="medium">{t(`sales.docTypes.${row.doc_type}`)}</Text>
        </View>
        <View style={[styles.group, styles.trailing]}>
          <Text weight="bold">{formatCurrency(row.revenue, { decimals: 2 })}</Text>
          <DeltaBadge value={row.revenue_delta_percent} />
        </View>
      </View>
      <View style={[styles.line, styles.captions]}>
        <Text variant="caption" color="secondaryText">
          {t('sales.countAndShare', {
            value: formatNumber(row.document_count),
            share: formatPercent(row.share_percent),
          })}
        </Text>
        <Text variant="caption" color="secondaryText" style={styles.trailing}>
          {comparison}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3, paddingVertical: 12 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, maxWidth: '100%' },
  trailing: { marginLeft: 'auto' },
  captions: { paddingLeft: 16 },
});
