import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET, usePageMetrics } from '@/config/layout';
import { estimateTextWidth, textVariants } from '@/config/typography';
import { FittedText } from './FittedText';
import { IconButton } from './IconButton';
import { Text } from './Text';

const BACK_BUTTON_WIDTH = 32;
/** The width of the shop selector that shows "Company total" in full. */
const SELECTOR_WIDTH = 162;
const MIN_TITLE_SCALE = 0.72;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A pushed screen has a back button and a smaller title. */
  isPushed?: boolean;
  /** Beside the title, or on the subtitle's line when both would not fit. */
  selector?: ReactNode;
  /** An icon button at the end of the title's line. */
  action?: ReactNode;
}

export function ScreenHeader({ title, subtitle, isPushed, selector, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contentWidth, fontScale, isLargeText } = usePageMetrics();

  const variant = isPushed ? 'title' : 'largeTitle';
  const lineWidth = contentWidth - (isPushed ? BACK_BUTTON_WIDTH : 0) - (action ? TOUCH_TARGET : 0);
  const sharedTitleWidth = lineWidth - (selector ? SELECTOR_WIDTH * fontScale : 0);
  const minTitleWidth = estimateTextWidth(title, textVariants[variant].fontSize) * MIN_TITLE_SCALE * fontScale;
  const isSelectorBelow = Boolean(selector) && sharedTitleWidth < minTitleWidth;

  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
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
          variant={variant}
          role="heading"
          maxWidth={isSelectorBelow ? lineWidth : sharedTitleWidth}
          style={styles.title}
        >
          {title}
        </FittedText>
        <View style={styles.controls}>
          {!isSelectorBelow && selector}
          {action}
        </View>
      </View>
      <View style={isLargeText ? styles.stackedLines : styles.secondLine}>
        {isSelectorBelow && selector}
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="secondaryText"
            align={isSelectorBelow && !isLargeText ? 'right' : 'left'}
            style={[
              !isLargeText && styles.subtitle,
              !isSelectorBelow && styles.raised,
              isPushed && !isSelectorBelow && styles.indented,
            ]}
          >
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page, paddingVertical: 6 },
  titleLine: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  back: { marginLeft: BACK_BUTTON_WIDTH - TOUCH_TARGET },
  title: { flexShrink: 0, marginRight: 6 },
  controls: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  secondLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  stackedLines: { alignItems: 'flex-start' },
  subtitle: { flex: 1, minWidth: 100 },
  raised: { marginTop: -3, marginBottom: 4 },
  indented: { marginLeft: BACK_BUTTON_WIDTH, marginTop: -6 },
});
