import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { Services } from '@/store/types';
import { toApiError, type ApiError } from './errors';

export interface ApiRequest extends Pick<AxiosRequestConfig, 'url' | 'method' | 'data' | 'params'> {
  isAnonymous?: boolean;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async ({ isAnonymous, ...config }, { extra }) => {
  const { client } = extra as Services;
  try {
    const response = await (isAnonymous ? client.anonymous : client.authenticated).request(config);
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

export const API_TAGS = ['Profile', 'Statistics', 'AdminCompany', 'AdminUsers'] as const;

/** Each file of this directory injects the endpoints of one area. */
export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: API_TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
