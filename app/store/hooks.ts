import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Schemas } from '@/api/types';
import { useDevice } from '@/device/DeviceContext';
import { getBusinessDate } from '@/format/calendar';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** For signed-in screens. Keeps the last profile while the screen leaves after a sign-out. */
export function useProfile(): Schemas['Profile'] {
  const profile = useAppSelector((state) => state.session.profile);
  const lastProfile = useRef(profile);
  lastProfile.current = profile ?? lastProfile.current;
  if (!lastProfile.current) throw new Error('useProfile requires a signed-in user.');
  return lastProfile.current;
}

/** Undefined for the company total. */
export function useSelectedShop(): Schemas['Profile']['shops'][number] | undefined {
  return useAppSelector(({ session }) => session.profile?.shops.find((shop) => shop.id === session.selectedPosId));
}

/** Today's ISO date in the company's time zone. */
export function useToday(): string {
  const timeZone = useAppSelector((state) => state.session.profile?.company.time_zone);
  return getBusinessDate(useDevice().getNow(), timeZone);
}

/** The date is checked on the phone too, so that the licence also expires offline. */
export function useIsLicenceActive(): boolean {
  const company = useAppSelector((state) => state.session.profile?.company);
  const today = useToday();
  return Boolean(company?.licence_active && company.licence_expires && today <= company.licence_expires);
}
