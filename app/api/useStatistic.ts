import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useAppDispatch, useAppSelector, useIsLicenceActive } from '@/store/hooks';
import { resultUsed } from '@/store/results';
import { selectAccessKey } from '@/store/session';
import type { ApiError } from './errors';
import { getCacheKey, useFetchStatisticQuery } from './statistics';
import type { StatisticParams, StatisticPath, StatisticResponse } from './types';

export interface StatisticQuery<Data> {
  /** The newest response for these parameters, from this run of the app or an earlier one. */
  data: Data | undefined;
  fetchedAt: number | undefined;
  error: ApiError | undefined;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

function removeEmptyParams(params: object): Record<string, string> {
  return Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined && value !== null));
}

/**
 * Returns the cached result at once, and refreshes it whenever the screen gains focus.
 * `pos` defaults to the selected shop; pass `pos: null` for all allowed shops.
 */
export function useStatistic<Path extends StatisticPath>(
  path: Path,
  params: StatisticParams<Path> & { pos?: string | null }
): StatisticQuery<StatisticResponse<Path>> {
  const dispatch = useAppDispatch();
  const accessKey = useAppSelector(selectAccessKey);
  const selectedPosId = useAppSelector((state) => state.session.selectedPosId);
  const isLicenceActive = useIsLicenceActive();
  const isActive = useIsFocused() && isLicenceActive;

  const request = { accessKey, path, params: removeEmptyParams({ pos: selectedPosId, ...params }) };
  const key = getCacheKey(request);
  const { error, isFetching, refetch } = useFetchStatisticQuery(request, { skip: !isActive });

  const json = useAppSelector((state) => (isLicenceActive ? state.results.byKey[key]?.json : undefined));
  const fetchedAt = useAppSelector((state) => state.results.byKey[key]?.fetchedAt);
  const data = useMemo(() => (json ? (JSON.parse(json) as StatisticResponse<Path>) : undefined), [json]);

  useEffect(() => {
    if (isActive) dispatch(resultUsed(key));
  }, [dispatch, isActive, key]);

  return {
    data,
    fetchedAt,
    error: error as ApiError | undefined,
    isFetching,
    refetch: async () => (isActive ? refetch() : undefined),
  };
}
