import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_PAGE_WIDTH, radius, spacing } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import type { Action } from './SectionHeader';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface ToastProps {
  message: string;
  action?: Action;
}

/** Floats over the bottom of its parent. `bottomInset` is the part of the parent that the system covers. */
export function Toast({ message, action, bottomInset }: ToastProps & { bottomInset: number }): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={[styles.layer, { bottom: bottomInset + spacing.gap }]}>
      <View role="alert" style={styles.toast}>
        <Text variant="label" color="onOverlay" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" weight="bold" color="overlayAction">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { position: 'absolute', left: spacing.page, right: spacing.page, alignItems: 'center' },
  toast: {
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.page,
    borderRadius: radius.control,
    backgroundColor: colors.overlay,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
}));
