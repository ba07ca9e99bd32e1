import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useFormat } from '@/format/FormatContext';
import { SCREEN_ICONS } from '@/navigation/icons';
import { describeFlyerDates } from './flyerDates';

interface Props {
  /** Shown until `flyer` has loaded. */
  name: string;
  flyer: Schemas['FlyerSummary'] | undefined;
}

export function FlyerHeading({ name, flyer }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card style={styles.card}>
      <IconTile icon={SCREEN_ICONS.flyers} />
      <View style={styles.texts}>
        <Text variant="heading" role="heading">
          {flyer?.name ?? name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {flyer ? describeFlyerDates(flyer, t, format) : ' '}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 4, marginBottom: 7 },
  texts: { flex: 1 },
});
