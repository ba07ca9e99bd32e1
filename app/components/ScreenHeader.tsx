import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET, usePageMetrics } from '@/config/layout';
import { FittedText } from './FittedText';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The width that `actions` keep when the title is long. */
const MIN_ACTIONS_WIDTH = 150;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A pushed screen has a back button and a smaller title. */
  isPushed?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, isPushed, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contentWidth } = usePageMetrics();
  const titleWidth = contentWidth - (isPushed ? BACK_BUTTON_WIDTH : 0) - (actions ? MIN_ACTIONS_WIDTH : 0);
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {isPushed && (
          <IconButton
            isPlain
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
            style={styles.back}
          />
        )}
        <FittedText
          variant={isPushed ? 'title' : 'largeTitle'}
          role="heading"
          maxWidth={titleWidth}
          style={styles.title}
        >
          {title}
        </FittedText>
        <View style={styles.actions}>{actions}</View>
      </View>
      {subtitle !== undefined && (
        <Text variant="caption" color="secondaryText" style={[styles.subtitle, isPushed && styles.indented]}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const BACK_BUTTON_WIDTH = 32;

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page, paddingTop: 6, paddingBottom: 6 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  back: { marginLeft: BACK_BUTTON_WIDTH - TOUCH_TARGET },
  title: { flexShrink: 0, marginRight: 8 },
  actions: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  subtitle: { marginTop: -3, marginBottom: 4 },
  indented: { marginLeft: BACK_BUTTON_WIDTH, marginTop: -6 },
});
