import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Schemas } from '@/api/types';
import type { PeriodSelection } from '@/format/periods';

export type MainTabParams = {
  Home: undefined;
  /** `group` names the row to reveal. */
  Levels: { period: PeriodSelection; group: { departmentCode: string; code: string } } | undefined;
  CashDesks: undefined;
  Sales: undefined;
  More: undefined;
};

export type RootStackParams = {
  SignIn: undefined;
  AcceptInvitation: undefined;
  ResetPassword: { email?: string } | undefined;
  Main: NavigatorScreenParams<MainTabParams> | undefined;
  /** `to` is the date that all four tabs end on; today by default. `mode` is the first tab shown. */
  Profitability: { to?: string; mode?: 'day' | 'week' | 'month' | 'year' } | undefined;
  Forecast: undefined;
  Shops: { period: PeriodSelection } | undefined;
  Flyers: undefined;
  FlyerDetail: { flyerId: string; name: string; period: PeriodSelection; group?: Schemas['FilterOption'] };
  Stock: undefined;
  Inventory: { groupCode: string } | undefined;
  Guarantees: undefined;
  Exports: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  Admin: { section: 'feed' } | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

declare global {
  // React Navigation types `useNavigation` through this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
