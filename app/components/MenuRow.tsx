import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconTile, type IconTone } from './IconTile';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: IconTone;
  title: string;
  caption?: string;
  /** Shown before the chevron. */
  accessory?: ReactNode;
  onPress?(): void;
}

/** A row of a ListCard. */
export function MenuRow({ icon, tone, title, caption, accessory, onPress }: Props): ReactElement {
  return (
    <ListRow onPress={onPress} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text weight="medium">{title}</Text>
        {caption ? (
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        ) : null}
      </View>
      {accessory}
      {onPress && <Icon name="chevron-right" color="secondaryText" />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  texts: { flex: 1 },
});
