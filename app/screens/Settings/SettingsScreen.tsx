import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/FormSheet';
import { ListCard } from '@/components/ListCard';
import { MenuRow } from '@/components/MenuRow';
import { ScrollScreen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useDevice } from '@/device/DeviceContext';
import { useFormat } from '@/format/FormatContext';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppDispatch, useIsLicenceActive, useProfile } from '@/store/hooks';
import { signOut } from '@/store/sessionActions';
import { Preferences } from './Preferences';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dispatch = useAppDispatch();
  const { appVersion } = useDevice();
  const { company, email } = useProfile();
  const isLicenceActive = useIsLicenceActive();
  const [isSigningOut, setIsSigningOut] = useState(false);

  const licenceKey = isLicenceActive ? 'settings.licenceValidUntil' : 'settings.licenceExpired';
  const closeSheet = () => setIsSigningOut(false);

  return (
    <ScrollScreen header={{ title: t('screens.settings'), isPushed: true }}>
      <Preferences />

      <SectionHeader title={t('settings.about')} />
      <ListCard>
        <MenuRow
          icon={isLicenceActive ? 'check-decagram' : 'shield-lock-outline'}
          tone={isLicenceActive ? 'positive' : 'negative'}
          title={t(isLicenceActive ? 'settings.licenceActive' : 'errors.LICENCE_EXPIRED')}
          caption={company.licence_expires ? t(licenceKey, { date: formatDate(company.licence_expires) }) : undefined}
        />
        <MenuRow icon="domain" title={company.name} caption={`${company.currency} · ${company.time_zone}`} />
        <MenuRow icon="information" title="Tillsight" caption={t('settings.version', { version: appVersion })} />
      </ListCard>

      <SectionHeader title={t('settings.account')} />
      <ListCard>
        <MenuRow icon="lock" title={t('auth.changePassword')} onPress={() => navigation.navigate('ChangePassword')} />
        <MenuRow
          icon="logout"
          tone="negative"
          title={t('settings.signOut')}
          caption={email}
          onPress={() => setIsSigningOut(true)}
        />
      </ListCard>

      {isSigningOut && (
        <FormSheet
          title={t('settings.signOutTitle')}
          onClose={closeSheet}
          confirmation={{
            title: t('settings.signOutTitle'),
            message: t('settings.signOutMessage'),
            confirmLabel: t('settings.signOut'),
            onCancel: closeSheet,
            onConfirm() {
              closeSheet();
              dispatch(signOut());
            },
          }}
        />
      )}
    </ScrollScreen>
  );
}
