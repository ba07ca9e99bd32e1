import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DecimalValue } from '@/api/types';
import { DeltaBadge, type DeltaKind } from './DeltaBadge';
import { ShareBar } from './ShareBar';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  caption?: string;
  value: string;
  delta: DecimalValue;
  deltaKind?: DeltaKind;
  sharePercent: DecimalValue;
  onPress?(): void;
}

/** A ranked row of a ListCard: a name, its figure and change, and a share bar. */
export function ShareRow({ label, caption, value, delta, deltaKind, sharePercent, onPress }: Props): ReactElement {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible style={styles.row} {...(onPress && { onPress })}>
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
          <DeltaBadge value={delta} kind={deltaKind} />
        </View>
      </View>
      <ShareBar percent={sharePercent} />
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 12 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, maxWidth: '100%' },
});
