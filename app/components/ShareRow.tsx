import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DecimalValue } from '@/api/types';
import { DeltaBadge } from './DeltaBadge';
import { ListRow } from './ListRow';
import { ShareBar } from './ShareBar';
import { Text } from './Text';

interface Props {
  label: string;
  caption?: string;
  value: string;
  delta: DecimalValue;
  sharePercent: DecimalValue;
  onPress?(): void;
}

/** A ranked row of a ListCard: a name, its figure and change, and a share bar. */
export function ShareRow({ label, caption, value, delta, sharePercent, onPress }: Props): ReactElement {
  return (
    <ListRow style={styles.row} onPress={onPress}>
      <View style={styles.line}>
        <View style={styles.names}>
          <Text variant="label" weight="medium">
            {label}
          </Text>
          {caption !== undefined && (
            <Text variant="caption" color="secondaryText">
              {caption}
            </Text>
          )}
        </View>
        <View style={styles.figures}>
          <Text variant="label" weight="medium">
            {value}
          </Text>
          <View style={styles.badge}>
            <DeltaBadge value={delta} />
          </View>
        </View>
      </View>
      <ShareBar percent={sharePercent} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 12 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  names: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  badge: { minWidth: 62, alignItems: 'flex-end' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
});
