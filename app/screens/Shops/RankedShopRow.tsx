import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeltaBadge } from '@/components/DeltaBadge';
import { ListRow } from '@/components/ListRow';
import { ShareBar } from '@/components/ShareBar';
import { Text } from '@/components/Text';
import { radius } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { useFormat } from '@/format/FormatContext';
import { formatMeasure, formatMeasureDelta, MEASURES, type Measure } from '@/format/measures';
import { NO_VALUE } from '@/format/numbers';
import type { RankedShop } from './ranking';

interface Props {
  entry: RankedShop;
  measure: Measure;
  /** False while the change is the same-hour one, which last year's whole figure would not explain. */
  hasPreviousValue: boolean;
  /** Undefined for a shop that cannot be selected. */
  onPress: (() => void) | undefined;
}

export function RankedShopRow({ entry, measure, hasPreviousValue, onPress }: Props): ReactElement {
  const { shop, rank, value, previous, delta, sharePercent } = entry;
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();

  const notes = [
    sharePercent !== null && t('shops.share', { percent: format.formatPercent(sharePercent) }),
    hasPreviousValue && previous !== null && t('common.versus', { value: formatMeasure(format, measure, previous) }),
    shop.is_archived ? t('shops.archived') : shop.has_reported === false && t('shops.notReported'),
    !shop.is_like_for_like && value !== null && t('shops.notLikeForLike'),
  ].filter(Boolean);
  const valueText = formatMeasure(format, measure, value);
  const description = [
    rank !== null && t('shops.rank', { rank }),
    shop.name,
    `${t(`measures.${measure}`)} ${valueText}`,
    ...notes,
    `${t('common.change')} ${formatMeasureDelta(format, measure, delta)}`,
  ].filter(Boolean);

  return (
    <ListRow aria-label={description.join('; ')} style={styles.row} testID="ranked-shop" onPress={onPress}>
      <View style={[styles.rank, rank === 1 && styles.firstRank]}>
        <Text variant="caption" weight="bold" color={rank === 1 ? 'onPrimary' : 'text'}>
          {rank ?? NO_VALUE}
        </Text>
      </View>
      <View style={styles.details}>
        <View style={styles.line}>
          <Text weight="medium" style={styles.name}>
            {shop.name}
          </Text>
          <Text weight="bold" style={styles.figure}>
            {valueText}
          </Text>
        </View>
        <ShareBar percent={measure === 'margin_percent' ? value : sharePercent} />
        <View style={styles.line}>
          <Text variant="caption" color="secondaryText" style={styles.name}>
            {notes.join(' · ')}
          </Text>
          <View style={styles.figure}>
            <DeltaBadge value={delta} kind={MEASURES[measure].deltaKind} />
          </View>
        </View>
      </View>
    </ListRow>
  );
}

const RANK_SIZE = 26;

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, paddingVertical: 12 },
  rank: {
    minWidth: RANK_SIZE,
    minHeight: RANK_SIZE,
    marginTop: -2,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
  firstRank: { backgroundColor: colors.primaryFill },
  details: { flex: 1, gap: 7 },
  // A long text takes the whole line, and its figure moves below it.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
  name: { flexShrink: 1 },
  figure: { marginLeft: 'auto' },
}));
