import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Measure } from '@/format/measures';
import type { RootScreenProps } from '@/navigation/routes';
import { buildTabOptions, renderTabBar } from '@/navigation/TabBar';
import { PeriodTab } from './PeriodTab';

const TABS = [
  { mode: 'day', icon: 'calendar-today' },
  { mode: 'week', icon: 'calendar-week' },
  { mode: 'month', icon: 'calendar-month' },
  { mode: 'year', icon: 'calendar-multiple' },
] as const;

const Tab = createBottomTabNavigator<Record<(typeof TABS)[number]['mode'], undefined>>();

/** The four tabs share one end date and one chart measure. */
export function ProfitabilityScreen({ route }: RootScreenProps<'Profitability'>): ReactElement {
  const { t } = useTranslation();
  const [to, setTo] = useState(route.params?.to);
  const [measure, setMeasure] = useState<Measure>('revenue');
  return (
    <Tab.Navigator tabBar={renderTabBar} backBehavior="none" initialRouteName={route.params?.mode}>
      {TABS.map(({ mode, icon }) => (
        <Tab.Screen key={mode} name={mode} options={buildTabOptions(t(`period.units.${mode}`), icon)}>
          {() => (
            <PeriodTab
              selection={{ mode, to }}
              onChangeSelection={(selection) => setTo(selection.to)}
              measure={measure}
              onChangeMeasure={setMeasure}
            />
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
