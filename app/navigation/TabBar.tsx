import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FittedText } from '@/components/FittedText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles } from '@/config/theme';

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
            <FittedText
              variant="caption"
              weight="medium"
              color={focused ? 'primary' : 'secondaryText'}
              maxWidth={width / state.routes.length - 2}
            >
              {title}
            </FittedText>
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
