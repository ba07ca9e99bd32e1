import { api } from './api';
import type { Schemas } from './types';

type WithId<Changes> = Partial<Changes> & { id: string };

// An admin may change their own account, and shops appear in the profile and in the users' lists.
const USER_TAGS = ['AdminUsers', 'Profile'] as const;
const SHOP_TAGS = ['AdminCompany', 'AdminUsers', 'Profile'] as const;

const adminApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAdminCompany: build.query<Schemas['AdminCompany'], undefined>({
      query: () => ({ url: '/admin/company' }),
      providesTags: ['AdminCompany'],
    }),
    replaceFeedKey: build.mutation<Schemas['FeedKey'], undefined>({
      query: () => ({ url: '/admin/company/feed-key', method: 'POST' }),
      invalidatesTags: ['AdminCompany'],
    }),

    listUsers: build.query<Schemas['AdminUserList'], undefined>({
      query: () => ({ url: '/admin/users' }),
      providesTags: ['AdminUsers'],
    }),
    inviteUser: build.mutation<Schemas['InvitedUser'], Omit<Schemas['NewUser'], 'language'>>({
      query: (data) => ({ url: '/admin/users', method: 'POST', data }),
      invalidatesTags: ['AdminUsers'],
    }),
    resendInvitation: build.mutation<Schemas['InvitedUser'], string>({
      query: (id) => ({ url: `/admin/users/${id}/invitation`, method: 'POST' }),
      invalidatesTags: ['AdminUsers'],
    }),
    updateUser: build.mutation<Schemas['AdminUser'], WithId<Schemas['UserUpdate']>>({
      query: ({ id, ...data }) => ({ url: `/admin/users/${id}`, method: 'PATCH', data }),
      invalidatesTags: USER_TAGS,
    }),
    deleteUser: build.mutation<unknown, string>({
      query: (id) => ({ url: `/admin/users/${id}`, method: 'DELETE' }),
      invalidatesTags: USER_TAGS,
    }),

    createShop: build.mutation<Schemas['AdminShop'], Schemas['NewShop']>({
      query: (data) => ({ url: '/admin/pos', method: 'POST', data }),
      invalidatesTags: SHOP_TAGS,
    }),
    updateShop: build.mutation<Schemas['AdminShop'], WithId<Schemas['ShopUpdate']>>({
      query: ({ id, ...data }) => ({ url: `/admin/pos/${id}`, method: 'PATCH', data }),
      invalidatesTags: SHOP_TAGS,
    }),
    deleteShop: build.mutation<Schemas['ShopDeletion'], string>({
      query: (id) => ({ url: `/admin/pos/${id}`, method: 'DELETE' }),
      invalidatesTags: SHOP_TAGS,
    }),
  }),
});

export const {
  useCreateShopMutation,
  useDeleteShopMutation,
  useDeleteUserMutation,
  useGetAdminCompanyQuery,
  useInviteUserMutation,
  useListUsersQuery,
  useReplaceFeedKeyMutation,
  useResendInvitationMutation,
  useUpdateShopMutation,
  useUpdateUserMutation,
} = adminApi;
