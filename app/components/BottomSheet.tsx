import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_PAGE_WIDTH, radius, spacing } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useReducedMotion } from './useReducedMotion';

interface Props extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Set it when `children` is a list that scrolls by itself. */
  hasOwnScroll?: boolean;
}

/**
 * iOS cannot present a sheet, a date picker or the share sheet while another sheet closes. Render the second one
 * inside the first, or change the first one's content.
 */
export function BottomSheet({ isVisible, title, subtitle, onClose, hasOwnScroll, children }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: top + 40 }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: bottom + spacing.page }]}
        >
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text variant="title" role="heading" numberOfLines={3}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="caption" color="secondaryText" style={styles.subtitle}>
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton isPlain icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {hasOwnScroll ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    // In the dark theme the backdrop alone does not set the sheet off from the page.
    boxShadow: `0 -1px 0 ${colors.divider}`,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 8,
    borderRadius: radius.round,
    backgroundColor: colors.previousSeries,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: 6,
    paddingVertical: 8,
  },
  titles: { flex: 1 },
  subtitle: { marginTop: 2, marginBottom: 4 },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.gap, paddingHorizontal: spacing.page },
}));
