import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteUserMutation } from '@/api/admin';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/form/ErrorNotice';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { AccessFields } from './AccessFields';
import { SecretView } from './SecretView';
import { toAccess, useUserForm } from './userForm';

export function InviteSheet({ shops, onClose }: { shops: Schemas['AdminShop'][]; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [inviteUser, { data: invitedUser, error, isLoading }] = useInviteUserMutation();
  const { control, formState, handleSubmit } = useUserForm(shops);
  const submit = handleSubmit((values) => inviteUser({ email: values.email, ...toAccess(values) }));

  if (invitedUser) {
    const message = t('admin.users.invitedMessage', { email: invitedUser.email });
    return (
      <FormSheet title={t('admin.users.invitedTitle')} onClose={onClose}>
        <SecretView message={message} secret={invitedUser.invitation_code} onDone={onClose} />
      </FormSheet>
    );
  }
  return (
    <FormSheet title={t('admin.users.invite')} isDirty={formState.isDirty} onClose={onClose}>
      <TextField
        control={control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="off"
        enterKeyHint="done"
      />
      <AccessFields control={control} shops={shops} />
      <ErrorNotice error={error} />
      <Button label={t('admin.users.sendInvitation')} isBusy={isLoading} onPress={submit} />
    </FormSheet>
  );
}
