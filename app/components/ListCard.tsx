import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/config/theme';
import { Card } from './Card';

/** A card whose children are rows with dividers between them. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
