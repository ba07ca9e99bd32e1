import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveUpdates } from '@/api/useLiveUpdates';
import { useProfileUpdates } from '@/api/useProfileUpdates';
import { CashDesksScreen } from '@/screens/CashDesks/CashDesksScreen';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { LevelsScreen } from '@/screens/Levels/LevelsScreen';
import { MoreScreen } from '@/screens/More/MoreScreen';
import { SalesScreen } from '@/screens/Sales/SalesScreen';
import type { MainTabParams } from './routes';
import { buildTabOptions, renderTabBar } from './TabBar';

const Tab = createBottomTabNavigator<MainTabParams>();

/** Mounted for as long as the user is signed in. */
export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  useProfileUpdates();
  useLiveUpdates();
  return (
    <Tab.Navigator tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeScreen} options={buildTabOptions(t('screens.home'), 'home-variant')} />
      <Tab.Screen name="Levels" component={LevelsScreen} options={buildTabOptions(t('screens.levels'), 'chart-bar')} />
      <Tab.Screen
        name="CashDesks"
        component={CashDesksScreen}
        options={buildTabOptions(t('screens.cashDesks'), 'cash-register')}
      />
      <Tab.Screen name="Sales" component={SalesScreen} options={buildTabOptions(t('screens.sales'), 'receipt-text')} />
      <Tab.Screen name="More" component={MoreScreen} options={buildTabOptions(t('screens.more'), 'dots-grid')} />
    </Tab.Navigator>
  );
}
