import { useLayoutEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { darkTheme, lightTheme, ThemeContext } from '@/config/theme';
import { DeviceContext, useDevice } from '@/device/DeviceContext';
import type { DeviceServices } from '@/device/types';
import { FormatProvider } from '@/format/FormatContext';
import { createI18n } from '@/lang/createI18n';
import { findLanguage } from '@/lang/languages';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createStore } from '@/store/createStore';
import { useAppSelector } from '@/store/hooks';

/** Applies the language and appearance settings. */
function ConfiguredApp(): ReactElement {
  const device = useDevice();
  const settings = useAppSelector((state) => state.settings);

  const language = settings.language === 'system' ? findLanguage(device.getLanguageTags()) : settings.language;
  const [i18n] = useState(() => createI18n(language));
  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);

  useLayoutEffect(() => device.setAppearance(settings.appearance), [device, settings.appearance]);
  const systemScheme = useColorScheme();
  const isDark = (settings.appearance === 'system' ? systemScheme : settings.appearance) === 'dark';

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={isDark ? darkTheme : lightTheme}>
        <FormatProvider>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <RootNavigator />
        </FormatProvider>
      </ThemeContext>
    </I18nextProvider>
  );
}

export function App({ device }: { device: DeviceServices }): ReactElement {
  const [{ store, persistor }] = useState(() => createStore(device));
  return (
    <DeviceContext value={device}>
      <Provider store={store}>
        <SafeAreaProvider>
          <PersistGate persistor={persistor}>
            <ConfiguredApp />
          </PersistGate>
        </SafeAreaProvider>
      </Provider>
    </DeviceContext>
  );
}
