import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './SectionHeader';
import { Text } from './Text';

export interface MessageStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action & { isBusy?: boolean };
}

/** Fills the page when there is nothing else to show, and says what to do next. */
export function MessageState({ icon, title, message, action }: MessageStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon name={icon} size={42} color="primary" />
      </View>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="label" color="secondaryText" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 24,
    paddingBottom: 56,
  },
  circle: {
    width: 88,
    height: 88,
    marginBottom: 8,
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { marginTop: 10, minHeight: 44, borderRadius: radius.round },
}));
