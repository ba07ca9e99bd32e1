import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconTile, type IconTone } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  const content = (
    <>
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
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  texts: { flex: 1 },
});
