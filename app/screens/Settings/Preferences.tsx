import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ListCard';
import { useDecimalSeparator } from '@/export/useDecimalSeparator';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lang/languages';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged, type DecimalSeparator, type SettingsState } from '@/store/settings';
import { ChoiceRow } from './ChoiceRow';

export function Preferences(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const decimalSeparator = useDecimalSeparator();

  return (
    <ListCard>
      <ChoiceRow<SettingsState['language']>
        icon="translate"
        title={t('settings.language')}
        options={[
          { value: 'system', label: t('settings.followPhone') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={settings.language}
        onChange={(language) => dispatch(settingsChanged({ language }))}
      />
      <ChoiceRow<SettingsState['appearance']>
        icon="theme-light-dark"
        title={t('settings.appearance')}
        options={[
          { value: 'system', label: t('settings.followPhone'), icon: 'cellphone' },
          { value: 'light', label: t('settings.light'), icon: 'white-balance-sunny' },
          { value: 'dark', label: t('settings.dark'), icon: 'weather-night' },
        ]}
        value={settings.appearance}
        onChange={(appearance) => dispatch(settingsChanged({ appearance }))}
      />
      <ChoiceRow<DecimalSeparator>
        icon="file-delimited"
        title={t('settings.decimalSeparator')}
        options={[
          { value: ',', label: t('settings.comma'), caption: t('settings.commaExample') },
          { value: '.', label: t('settings.dot'), caption: t('settings.dotExample') },
        ]}
        value={decimalSeparator}
        onChange={(separator) => dispatch(settingsChanged({ decimalSeparator: separator }))}
      />
    </ListCard>
  );
}
