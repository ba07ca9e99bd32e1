import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface Props {
  /** Text, or a control such as MeasureSelect. */
  title: ReactNode;
  /** Shown at the right, or below when it does not fit: a caption, or an element such as ChartLegend. */
  accessory?: ReactNode;
}

export function CardHeader({ title, accessory }: Props): ReactElement {
  return (
    <View style={styles.header}>
      {typeof title === 'string' ? (
        <Text variant="label" weight="medium" role="heading" style={styles.text}>
          {title}
        </Text>
      ) : (
        title
      )}
      {typeof accessory === 'string' ? (
        <Text variant="caption" color="secondaryText" style={styles.text}>
          {accessory}
        </Text>
      ) : (
        accessory
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
  text: { flexShrink: 1 },
});
