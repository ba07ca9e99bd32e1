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

    requestPasswordReset: build.mutation<unknown, Schemas['PasswordResetAddress']>({
      query: (data) => ({ url: '/auth/password-resets', method: 'POST', data, isAnonymous: true }),
    }),

    /** The server revokes every earlier token, so the new ones are stored. */
    changePassword: build.mutation<null, Schemas['PasswordChange']>({
      async queryFn(change, { extra }) {
        const { client } = extra as Services;
        try {
          await client.setTokens((await client.authenticated.post<Schemas['Tokens']>('/me/password', change)).data);
          return { data: null };
        } catch (error) {
          return { error: toApiError(error) };
        }
      },
    }),

    updateProfile: build.mutation<Schemas['Profile'], Schemas['ProfileUpdate']>({
      query: (data) => ({ url: '/me', method: 'PATCH', data }),
      invalidatesTags: (result) => (result ? ['Profile'] : []),
    }),
  }),
});

export const {
  useChangePasswordMutation,
  useGetProfileQuery,
  useRequestPasswordResetMutation,
  useStartSessionMutation,
  useUpdateProfileMutation,
} = sessionApi;
