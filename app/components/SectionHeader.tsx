import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress(): void;
}

export function SectionHeader({ title, action }: { title: string; action?: Action }): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 44, marginTop: -2, marginBottom: -10 },
  title: { flex: 1, paddingVertical: 8 },
});
