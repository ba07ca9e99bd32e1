import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_PAGE_WIDTH, spacing } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Toast, type ToastProps } from './Toast';

const TOAST_CLEARANCE = 64;

export interface ScreenProps extends PropsWithChildren {
  header?: ScreenHeaderProps;
  toast?: ToastProps;
}

/** The height of the home bar, unless a tab bar already covers it. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The `contentContainerStyle` of a screen's scroll view or list. */
export function usePageStyle(hasToast: boolean): ViewStyle {
  return {
    flexGrow: 1,
    paddingHorizontal: spacing.page,
    paddingBottom: useBottomInset() + spacing.page + (hasToast ? TOAST_CLEARANCE : 0),
  };
}

/** The frame of every screen: safe areas, keyboard avoidance, header and toast. `children` do their own scrolling. */
export function Screen({ header, toast, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.safeArea, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <View style={styles.page}>
          {header && <ScreenHeader {...header} />}
          {children}
          {toast && <Toast {...toast} bottomInset={bottomInset} />}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

type ScrollScreenProps = ScreenProps & Pick<ScrollViewProps, 'refreshControl'>;

/** A Screen whose children scroll, with the standard gap between them. */
export function ScrollScreen({ children, refreshControl, ...props }: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const pageStyle = usePageStyle(props.toast !== undefined);
  return (
    <Screen {...props}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[pageStyle, styles.content]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  safeArea: { flex: 1, alignItems: 'center' },
  page: { flex: 1, width: '100%', maxWidth: MAX_PAGE_WIDTH },
  content: { gap: spacing.gap, paddingTop: 4 },
}));
