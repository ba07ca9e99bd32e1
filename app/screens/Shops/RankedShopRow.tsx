import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ShareRow } from '@/components/ShareRow';
import { Text } from '@/components/Text';
import { radius } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { useFormat } from '@/format/FormatContext';
import { formatMeasure, MEASURES, type Measure } from '@/format/measures';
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

  return (
    <View style={styles.row} testID="ranked-shop">
      <View style={[styles.rank, rank === 1 && styles.firstRank]}>
        <Text
          variant="caption"
          weight="bold"
          color={rank === 1 ? 'onPrimary' : 'text'}
          aria-label={rank === null ? undefined : t('shops.rank', { rank })}
        >
          {rank ?? NO_VALUE}
        </Text>
      </View>
      <View style={styles.figures}>
        <ShareRow
          label={shop.name}
          caption={notes.join(' · ') || undefined}
          value={formatMeasure(format, measure, value)}
          delta={delta}
          deltaKind={MEASURES[measure].deltaKind}
          sharePercent={measure === 'margin_percent' ? value : sharePercent}
          onPress={onPress}
        />
      </View>
    </View>
  );
}

const RANK_SIZE = 26;

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  rank: {
    minWidth: RANK_SIZE,
    minHeight: RANK_SIZE,
    marginTop: 14,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
  firstRank: { backgroundColor: colors.primaryFill },
  figures: { flex: 1 },
}));
