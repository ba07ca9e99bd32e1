import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { findLanguage } from '@/lang/languages';
import { useAppDispatch, useIsLicenceActive } from '@/store/hooks';
import { applyProfile } from '@/store/sessionActions';
import { useGetProfileQuery, useUpdateProfileMutation } from './session';

const POLLING_INTERVAL_MS = 300_000;
const RENEWAL_POLLING_INTERVAL_MS = 30_000;

/** Keeps the stored profile current, so that a renewed licence or a changed shop list applies without signing in. */
export function useProfileUpdates(): void {
  const dispatch = useAppDispatch();
  const pollingInterval = useIsLicenceActive() ? POLLING_INTERVAL_MS : RENEWAL_POLLING_INTERVAL_MS;
  const { data, fulfilledTimeStamp } = useGetProfileQuery(undefined, { pollingInterval });

  // An unchanged response is applied too, because a refused statistic may have marked the licence as inactive.
  useEffect(() => {
    if (data) dispatch(applyProfile(data));
  }, [data, dispatch, fulfilledTimeStamp]);

  // E-mails follow the app's language.
  const language = findLanguage([useTranslation().i18n.language]);
  const mailLanguage = data?.language;
  const [updateProfile] = useUpdateProfileMutation();
  useEffect(() => {
    if (mailLanguage && mailLanguage !== language) updateProfile({ language });
  }, [language, mailLanguage, updateProfile]);
}
