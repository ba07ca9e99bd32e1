import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ScrollScreen } from '../Screen';
import { Text } from '../Text';

interface Props extends PropsWithChildren {
  title: string;
  icon: IconName;
  introduction: string;
}

export function FormScreen({ title, icon, introduction, children }: Props): ReactElement {
  return (
    <ScrollScreen header={{ title, isPushed: true }}>
      <View style={styles.form}>
        <Card style={styles.introduction}>
          <IconTile icon={icon} />
          <Text variant="label" style={styles.text}>
            {introduction}
          </Text>
        </Card>
        {children}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 18 },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
