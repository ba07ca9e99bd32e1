import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { ScaledText } from '@/components/ScaledText';
import { Touchable } from '@/components/Touchable';
import { usePageMetrics } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { estimateTextWidth, textVariants } from '@/config/typography';

export function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={24} color={focused ? 'primary' : 'secondaryText'} />,
  };
}

/** Replaces the default bar, whose labels are cut off on small phones and with large text. */
function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { fontScale } = usePageMetrics();
  const titleWidths = Object.values(descriptors).map(({ options }) =>
    estimateTextWidth(options.title ?? '', textVariants.caption.fontSize)
  );
  const scale = Math.min(fontScale, (width / state.routes.length - 2) / Math.max(...titleWidths));
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={focused}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            {tabBarIcon?.({ focused, color: '', size: 24 })}
            <ScaledText
              variant="caption"
              weight="medium"
              color={focused ? 'primary' : 'secondaryText'}
              scale={scale}
              numberOfLines={1}
            >
              {title}
            </ScaledText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.background },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 7, paddingBottom: 6 },
}));
