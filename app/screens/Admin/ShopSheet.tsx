import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useCreateShopMutation, useDeleteShopMutation, useUpdateShopMutation } from '@/api/admin';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/form/ErrorNotice';
import { FormSheet } from '@/components/form/FormSheet';
import { MAX_SHOP_CODE_LENGTH, MAX_SHOP_NAME_LENGTH } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { useRequest } from '@/components/form/useRequest';

interface Props {
  /** Undefined for a new shop. */
  shop: Schemas['AdminShop'] | undefined;
  onClose(): void;
}

export function ShopSheet({ shop, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [createShop] = useCreateShopMutation();
  const [updateShop] = useUpdateShopMutation();
  const [deleteShop] = useDeleteShopMutation();
  const { send, error, isBusy } = useRequest();
  const [isRemoving, setIsRemoving] = useState(false);
  const removal = shop?.has_statistics ? 'archive' : 'delete';

  const schema = object({
    name: string().trim().required(t('admin.shops.nameRequired')),
    code: string().trim().required(t('admin.shops.codeRequired')),
  });
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { name: shop?.name ?? '', code: shop?.code ?? '' },
  });
  const submit = handleSubmit((values) =>
    send(() => (shop ? updateShop({ id: shop.id, ...values }) : createShop(values)), onClose)
  );

  return (
    <FormSheet
      title={t(shop ? 'admin.shops.edit' : 'admin.shops.add')}
      isDirty={formState.isDirty}
      onClose={onClose}
      confirmation={
        shop &&
        isRemoving && {
          title: t(`admin.shops.${removal}Title`),
          message: t(`admin.shops.${removal}Message`, { name: shop.name }),
          confirmLabel: t(`admin.shops.${removal}`),
          error,
          isBusy,
          onCancel: () => setIsRemoving(false),
          onConfirm: () => send(() => deleteShop(shop.id), onClose),
        }
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('admin.shops.name')}
        maxLength={MAX_SHOP_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('code')}
      />
      <TextField
        control={control}
        name="code"
        label={t('admin.shops.code')}
        hint={t('admin.shops.codeHint')}
        maxLength={MAX_SHOP_CODE_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={error} />
      <Button label={t('common.save')} isBusy={isBusy} onPress={submit} />
      {shop?.archived_on ? (
        <Button
          variant="secondary"
          label={t('admin.shops.restore')}
          onPress={() => send(() => updateShop({ id: shop.id, archived: false }), onClose)}
        />
      ) : (
        shop && <Button variant="destructive" label={t(`admin.shops.${removal}`)} onPress={() => setIsRemoving(true)} />
      )}
    </FormSheet>
  );
}
