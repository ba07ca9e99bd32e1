import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from '@/components/useReducedMotion';
import { useTheme } from '@/config/theme';
import { AcceptInvitationScreen } from '@/screens/AcceptInvitation/AcceptInvitationScreen';
import { AdminScreen } from '@/screens/Admin/AdminScreen';
import { ChangePasswordScreen } from '@/screens/ChangePassword/ChangePasswordScreen';
import { ExportsScreen } from '@/screens/Exports/ExportsScreen';
import { FlyerDetailScreen } from '@/screens/Flyers/FlyerDetailScreen';
import { FlyersScreen } from '@/screens/Flyers/FlyersScreen';
import { ForecastScreen } from '@/screens/Forecast/ForecastScreen';
import { GuaranteesScreen } from '@/screens/Guarantees/GuaranteesScreen';
import { InventoryScreen } from '@/screens/Inventory/InventoryScreen';
import { ProfitabilityScreen } from '@/screens/Profitability/ProfitabilityScreen';
import { ResetPasswordScreen } from '@/screens/ResetPassword/ResetPasswordScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { ShopsScreen } from '@/screens/Shops/ShopsScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { StockScreen } from '@/screens/Stock/StockScreen';
import { useAppSelector } from '@/store/hooks';
import { MainTabs } from './MainTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const role = useAppSelector((state) => state.session.profile?.role);
  const animation = useReducedMotion() ? 'none' : 'default';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, card: colors.background },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {/* A full-screen back gesture would take over drags on the charts. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, animation }}>
        {role ? (
          <>
            <Stack.Screen name="Main" component={MainTabs} />
            <Stack.Screen name="Profitability" component={ProfitabilityScreen} />
            <Stack.Screen name="Forecast" component={ForecastScreen} />
            <Stack.Screen name="Shops" component={ShopsScreen} />
            <Stack.Screen name="Flyers" component={FlyersScreen} />
            <Stack.Screen name="FlyerDetail" component={FlyerDetailScreen} />
            <Stack.Screen name="Stock" component={StockScreen} />
            <Stack.Screen name="Inventory" component={InventoryScreen} />
            <Stack.Screen name="Guarantees" component={GuaranteesScreen} />
            <Stack.Screen name="Exports" component={ExportsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
            {role === 'admin' && <Stack.Screen name="Admin" component={AdminScreen} />}
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
