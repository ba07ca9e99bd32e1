import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteUserMutation, useResendInvitationMutation, useUpdateUserMutation } from '@/api/admin';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/form/ErrorNotice';
import { FormSheet } from '@/components/form/FormSheet';
import { useRequest } from '@/components/form/useRequest';
import { ListCard } from '@/components/ListCard';
import { MenuRow } from '@/components/MenuRow';
import { AccessFields } from './AccessFields';
import { SecretView } from './SecretView';
import { toAccess, useUserForm } from './userForm';
import { getUserStatus } from './userStatus';

interface Props {
  user: Schemas['AdminUser'];
  shops: Schemas['AdminShop'][];
  onClose(): void;
}

export function UserSheet({ user, shops, onClose }: Props): ReactElement {
  const { id, email } = user;
  const { t } = useTranslation();
  const [updateUser] = useUpdateUserMutation();
  const [deleteUser] = useDeleteUserMutation();
  const [resendInvitation, { data: invitedUser }] = useResendInvitationMutation();
  const { send, error, isBusy } = useRequest();
  const [pendingAction, setPendingAction] = useState<'disable' | 'delete'>();
  const { control, formState, handleSubmit } = useUserForm(shops, user);
  const submit = handleSubmit((values) => send(() => updateUser({ id, ...toAccess(values) }), onClose));

  if (invitedUser) {
    return (
      <FormSheet title={t('admin.users.invitedTitle')} onClose={onClose}>
        <SecretView
          message={t('admin.users.invitedMessage', { email })}
          secret={invitedUser.invitation_code}
          onDone={onClose}
        />
      </FormSheet>
    );
  }
  return (
    <FormSheet
      title={t('admin.users.edit')}
      subtitle={`${email} · ${t(`admin.users.statuses.${getUserStatus(user)}`)}`}
      isDirty={formState.isDirty}
      onClose={onClose}
      confirmation={
        pendingAction && {
          title: t(`admin.users.${pendingAction}Title`),
          message: t(`admin.users.${pendingAction}Message`, { email }),
          confirmLabel: t(`admin.users.${pendingAction}`),
          error,
          isBusy,
          onCancel: () => setPendingAction(undefined),
          onConfirm: () =>
            send(() => (pendingAction === 'delete' ? deleteUser(id) : updateUser({ id, disabled: true })), onClose),
        }
      }
    >
      <AccessFields control={control} shops={shops} />
      <ErrorNotice error={error} />
      <Button label={t('common.save')} isBusy={isBusy} onPress={submit} />
      <ListCard>
        {user.status === 'invited' && (
          <MenuRow icon="email-fast" title={t('admin.users.resend')} onPress={() => send(() => resendInvitation(id))} />
        )}
        {user.disabled ? (
          <MenuRow
            icon="account-check"
            title={t('admin.users.enable')}
            onPress={() => send(() => updateUser({ id, disabled: false }), onClose)}
          />
        ) : (
          <MenuRow icon="account-off" title={t('admin.users.disable')} onPress={() => setPendingAction('disable')} />
        )}
        <MenuRow
          icon="delete"
          tone="negative"
          title={t('admin.users.delete')}
          onPress={() => setPendingAction('delete')}
        />
      </ListCard>
    </FormSheet>
  );
}
