import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing, TOUCH_TARGET, usePageMetrics } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { Icon, type IconName } from './Icon';
import type { Action } from './SectionHeader';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  icon: IconName;
  message: string;
  tone?: 'neutral' | 'positive' | 'warning' | 'negative';
  action?: Action;
  accessory?: ReactNode;
  testID?: string;
}

/** A banner of one or two lines. */
export function Notice({ icon, message, tone = 'neutral', action, accessory, testID }: Props): ReactElement {
  const styles = useStyles();
  const { isLargeText } = usePageMetrics();
  const isNeutral = tone === 'neutral';
  const color = isNeutral ? 'text' : tone;
  useAnnouncement(isNeutral ? undefined : message);
  return (
    <View
      role={isNeutral ? undefined : 'alert'}
      style={[styles.notice, styles[tone], isLargeText && styles.wrapped]}
      testID={testID}
    >
      <Icon name={icon} size={18} color={isNeutral ? 'primary' : tone} />
      <Text
        variant="label"
        weight={isNeutral ? 'regular' : 'medium'}
        color={color}
        style={[styles.message, isLargeText && styles.fullLine]}
      >
        {message}
      </Text>
      {accessory}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" weight="bold" color={isNeutral ? 'primary' : tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.card,
    borderRadius: radius.control,
  },
  neutral: { backgroundColor: colors.card },
  positive: { backgroundColor: colors.positiveFill },
  warning: { backgroundColor: colors.warningFill },
  negative: { backgroundColor: colors.negativeFill },
  message: { flex: 1, paddingVertical: 10 },
  // The accessory or action moves below the message.
  wrapped: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, paddingVertical: 6 },
  fullLine: { minWidth: '80%' },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
}));
