import type { AxiosResponseTransformer } from 'axios';
import { getBusinessDate, shiftDate } from '@/format/calendar';
import { YESTERDAY } from '@/format/periods';
import { resultCached, resultRemoved } from '@/store/results';
import { licenceRefused, selectAccessKey } from '@/store/session';
import type { RootState, Services } from '@/store/types';
import { api } from './api';
import { toApiError } from './errors';

export interface StatisticRequest {
  /** The `selectAccessKey` of the user who asked. */
  accessKey: string;
  path: string;
  params: Record<string, string>;
}

export function getCacheKey({ accessKey, path, params }: StatisticRequest): string {
  return JSON.stringify([accessKey, path, Object.entries(params).sort()]);
}

function buildUrl({ path, params }: StatisticRequest, today: string): { url: string; params: object } {
  const query = Object.entries(params)
    .filter(([name]) => !path.includes(`{${name}}`))
    .map(([name, value]) => [name, name === 'to' && value === YESTERDAY ? shiftDate(today, -1) : value]);
  const url = path.replace(/\{(\w+)\}/g, (_placeholder, name: string) => encodeURIComponent(params[name] ?? ''));
  return { url, params: Object.fromEntries(query) };
}

/** The cache stores a response as text, so only the body of an error is parsed here. */
const keepSuccessAsText: AxiosResponseTransformer = (text: string, headers, status) =>
  status !== 200 && String(headers['content-type']).includes('json') ? JSON.parse(text) : text;

const statisticsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Downloads a statistic into the result cache, from which the screens read it. */
    fetchStatistic: build.query<null, StatisticRequest>({
      async queryFn(request, { dispatch, extra, getState }) {
        const { client, device } = extra as Services;
        const key = getCacheKey(request);
        const timeZone = (getState() as RootState).session.profile?.company.time_zone;
        const { url, params } = buildUrl(request, getBusinessDate(device.getNow(), timeZone));
        // The user may sign out, or lose a shop, while the request is pending.
        const isStillAuthorized = () => selectAccessKey(getState() as RootState) === request.accessKey;
        try {
          const response = await client.authenticated.get<string>(url, {
            params,
            transformResponse: keepSuccessAsText,
          });
          if (isStillAuthorized()) {
            dispatch(resultCached({ key, json: response.data, fetchedAt: device.getNow().getTime() }));
          }
          return { data: null };
        } catch (error) {
          const apiError = toApiError(error);
          if (apiError.status === 403 && isStillAuthorized()) {
            dispatch(apiError.code === 'LICENCE_EXPIRED' ? licenceRefused() : resultRemoved(key));
            dispatch(api.util.invalidateTags(['Profile']));
          }
          return { error: apiError };
        }
      },
      providesTags: ['Statistics'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useFetchStatisticQuery } = statisticsApi;
