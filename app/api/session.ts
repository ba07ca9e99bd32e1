import { applyProfile } from '@/store/sessionActions';
import type { AppDispatch, Services } from '@/store/types';
import { api, type ApiRequest } from './api';
import { toApiError } from './errors';
import type { Schemas } from './types';

const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProfile: build.query<Schemas['Profile'], undefined>({
      query: () => ({ url: '/me' }),
      providesTags: ['Profile'],
    }),

    /** Signs in through any route that answers with tokens: login, invitation or password reset. */
    startSession: build.mutation<null, Pick<ApiRequest, 'url' | 'data'>>({
      async queryFn({ url, data }, { dispatch, extra }) {
        const { client } = extra as Services;
        try {
          const tokens = await client.anonymous.request<Schemas['Tokens']>({ url, method: 'POST', data });
          await client.setTokens(tokens.data);
          const profile = await client.authenticated.get<Schemas['Profile']>('/me');
          (dispatch as AppDispatch)(applyProfile(profile.data));
          return { data: null };
        } catch (error) {
          return { error: toApiError(error) };
        }
      },
    }),
  }),
});

export const { useGetProfileQuery, useStartSessionMutation } = sessionApi;
