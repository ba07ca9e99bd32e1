import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, boolean, object, string } from 'yup';
import type { Schemas } from '@/api/types';
import { buildEmailRule } from '@/components/form/rules';

/** The API's empty list means all shops. The form has a flag for that, so that unticking the last shop grants nothing. */
export interface UserValues {
  email: string;
  role: Schemas['Role'];
  hasAllShops: boolean;
  shopIds: string[];
}

/** `user` is undefined for a new one. */
export function useUserForm(shops: Schemas['AdminShop'][], user?: Schemas['AdminUser']): UseFormReturn<UserValues> {
  const { t } = useTranslation();
  const schema = object({
    email: buildEmailRule(t),
    role: string<Schemas['Role']>().required(),
    hasAllShops: boolean().required(),
    shopIds: array(string().required())
      .required()
      .when(['role', 'hasAllShops'], ([role, hasAllShops], rule) =>
        role === 'admin' || hasAllShops ? rule : rule.min(1, t('admin.users.shopsRequired'))
      ),
  });
  return useForm<UserValues>({
    resolver: yupResolver(schema),
    defaultValues: {
      email: user?.email ?? '',
      role: user?.role ?? 'manager',
      hasAllShops: user?.allowed_pos.length === 0,
      shopIds: shops.map((shop) => shop.id).filter((id) => user?.allowed_pos.includes(id)),
    },
  });
}

export function toAccess({ role, hasAllShops, shopIds }: UserValues): { role: Schemas['Role']; allowed_pos: string[] } {
  return { role, allowed_pos: role === 'admin' || hasAllShops ? [] : shopIds };
}
