import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacing } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { Card } from './Card';
import { ListCard } from './ListCard';
import { TileGrid, useTileWidth } from './MetricTile';

export type SkeletonBlock = 'tiles' | 'card' | 'chart' | 'rows';

const BAR_HEIGHTS = [36, 62, 90, 104, 84, 58, 50, 60, 80, 108, 94, 40];

/** Grey blocks in the shape of the screen that is loading. */
export function Skeleton({ blocks }: { blocks: readonly SkeletonBlock[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const tileWidth = useTileWidth();

  const figure = (
    <View style={styles.lines}>
      <View style={[styles.line, styles.short]} />
      <View style={[styles.line, styles.figure]} />
      <View style={[styles.line, styles.medium]} />
    </View>
  );
  const shapes: Record<SkeletonBlock, ReactElement> = {
    card: <Card>{figure}</Card>,
    tiles: (
      <TileGrid>
        {[0, 1, 2, 3].map((index) => (
          <Card key={index} style={{ width: tileWidth }}>
            {figure}
          </Card>
        ))}
      </TileGrid>
    ),
    chart: (
      <Card>
        <View style={[styles.line, styles.short]} />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <View key={height} style={[styles.bar, { height }]} />
          ))}
        </View>
      </Card>
    ),
    rows: (
      <ListCard>
        {[0, 1, 2, 3].map((index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.line, styles.short]} />
            <View style={[styles.line, styles.cell]} />
          </View>
        ))}
      </ListCard>
    ),
  };

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.page}>
      {blocks.map((block, index) => (
        <View key={index}>{shapes[block]}</View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { gap: spacing.gap },
  lines: { gap: 10, paddingVertical: 4 },
  line: { height: 10, borderRadius: 6, backgroundColor: colors.divider },
  short: { width: '42%' },
  medium: { width: '55%' },
  figure: { width: '76%', height: 22 },
  cell: { width: '22%' },
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: 19 },
  bars: { height: 150, flexDirection: 'row', alignItems: 'flex-end', gap: 7 },
  bar: { flex: 1, borderRadius: 4, backgroundColor: colors.divider },
}));
