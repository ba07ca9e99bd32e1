import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Text } from '@/components/Text';
import { radius } from '@/config/layout';
import { createThemedStyles, useTheme } from '@/config/theme';
import { useFormat } from '@/format/FormatContext';
import { DOC_TYPE_COLORS } from './docTypes';

const BAR_HEIGHT = 14;
const ZERO_LABEL_WIDTH = 20;

/** The document types as one stacked bar. Negative values lie left of a zero line, on the same scale. */
export function SplitBar({ rows }: { rows: Schemas['SalesRow'][] }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { formatCurrency, formatNumber } = useFormat();
  const negativeRows = rows.filter((row) => Number(row.revenue) < 0);
  const positiveRows = rows.filter((row) => Number(row.revenue) > 0);
  const getSize = (row: Schemas['SalesRow']) => Math.abs(Number(row.revenue));
  const totalSize = rows.reduce((sum, row) => sum + getSize(row), 0);
  const parts = rows.map((row) => `${t(`sales.docTypes.${row.doc_type}`)} ${formatCurrency(row.revenue)}`);

  const renderSegment = (row: Schemas['SalesRow']) => (
    <View
      key={row.doc_type}
      style={[
        styles.segment,
        { flexGrow: (100 * getSize(row)) / totalSize, backgroundColor: colors[DOC_TYPE_COLORS[row.doc_type]] },
      ]}
      testID={`split-segment-${row.doc_type}`}
    />
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('sales.splitSummary', { parts: parts.join('; ') })}
      style={[styles.bar, totalSize === 0 && styles.emptyBar, negativeRows.length > 0 && styles.labelledBar]}
    >
      {negativeRows.map(renderSegment)}
      {negativeRows.length > 0 && (
        <View style={styles.zeroLine} testID="split-zero-line">
          <Text
            variant="caption"
            color="secondaryText"
            align="center"
            allowFontScaling={false}
            style={styles.zeroLabel}
          >
            {formatNumber(0)}
          </Text>
        </View>
      )}
      {positiveRows.map(renderSegment)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: 14, marginBottom: 4 },
  emptyBar: { borderRadius: radius.round, backgroundColor: colors.divider },
  labelledBar: { marginBottom: 18 },
  segment: { height: BAR_HEIGHT, minWidth: 3, borderRadius: 4 },
  zeroLine: { width: 2, height: BAR_HEIGHT + 10, alignItems: 'center', backgroundColor: colors.text },
  zeroLabel: { position: 'absolute', top: '100%', width: ZERO_LABEL_WIDTH },
}));
